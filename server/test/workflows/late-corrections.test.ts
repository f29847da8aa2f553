import { beforeEach, describe, expect, it } from 'vitest';
import { addLineGroup, approveLines, LABOUR_LINE, PART_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import { createJob, editJob, reloadJob } from '../factories/jobs.js';
import { changeOrderStatus, createPartOrder, createSupplier } from '../factories/part-orders.js';
import { createPart } from '../factories/parts.js';
import { createStaffMember } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const FEBRUARY = { from: '2026-02-01', to: '2026-02-28' };

const server = useTestServer();
let admin, mechanic, job;

beforeEach(async () => {
  server.clock.setTime('2026-01-30T15:00Z');
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin);
  job = await createJob(admin, { mechanicId: admin.user.staff.id });
});

describe("a change of mechanic after the invoice's month", () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createInvoice(admin, { job });
    server.clock.setTime('2026-02-02T15:00Z');
    await editJob(admin, job, { mechanicId: mechanic.user.staff.id });
  });

  async function getBilledHours(period) {
    const { byMechanic } = await readBody(admin.get('/reports/hours').query(period));
    const [previousHours, newHours] = [admin, mechanic].map(
      ({ user }) => byMechanic.find(({ mechanicId }) => mechanicId === user.staff.id)?.billedHours,
    );
    return { previousHours, newHours };
  }

  it("keeps the billed hours of the invoice's month", async () => {
    expect(await getBilledHours(JANUARY)).toEqual({ previousHours: 2 });
  });

  it('moves the billed hours in the month of the change', async () => {
    expect(await getBilledHours(FEBRUARY)).toEqual({ previousHours: -2, newHours: 2 });
  });

  it('subtracts a later void from the new mechanic', async () => {
    await readBody(requestVoid(admin, invoice));

    expect(await getBilledHours(FEBRUARY)).toEqual({ previousHours: -2, newHours: 0 });
  });
});

describe('the reassignment of an approved group', () => {
  beforeEach(async () => {
    const { id } = await addLineGroup(admin, job, {
      lines: [{ ...LABOUR_LINE, qty: 3 }, PART_LINE],
    });
    await approveLines(admin, job, [LABOUR_LINE]);
    await readBody(admin.patch(`/line-groups/${id}`).send({ mechanicId: mechanic.user.staff.id }));
  });

  it("moves its hours to the workload of the group's mechanic", async () => {
    expect((await readBody(admin.get('/insights'))).workloads).toMatchObject([
      { mechanicId: mechanic.user.staff.id, openJobCount: 1, labourHours: 3 },
      { mechanicId: admin.user.staff.id, openJobCount: 1, labourHours: 2 },
    ]);
  });

  it("notifies the group's mechanic of a later receipt", async () => {
    const line = (await reloadJob(admin, job)).lineItems.find(({ kind }) => kind === 'part');
    const item = { lineItemId: line.id, qty: 1 };
    const order = await createPartOrder(admin, await createSupplier(admin), item);

    await changeOrderStatus(admin, order, 'received');

    expect((await listAllItems(mechanic, '/me/notifications'))[0].kind).toBe('parts_received');
  });
});

it.each([
  ['an earlier', 0, 20],
  ['the last', 1, 11],
])(
  "uses the last receipt's cost after a correction of %s one",
  async (_name, index, expectedCost) => {
    const [part, supplier] = await Promise.all([createPart(admin), createSupplier(admin)]);
    const orderIds: string[] = [];
    for (const unitCost of [10, 20]) {
      server.clock.advanceMinutes(1);
      const order = await createPartOrder(admin, supplier, { partId: part.id, qty: 1 });
      orderIds.push((await changeOrderStatus(admin, order, 'received', { unitCost })).id);
    }

    await readBody(admin.patch(`/part-orders/${orderIds[index]}`).send({ unitCost: 11 }));

    expect((await readBody(admin.get(`/parts/${part.id}`))).cost).toBe(expectedCost);
  },
);
