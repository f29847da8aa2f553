import { beforeEach, describe, expect, it } from 'vitest';
import { addLineGroup, approveLines, LABOUR_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import { createJob, editJob, getTrackedJob, reloadJob } from '../factories/jobs.js';
import { createStaffMember } from '../factories/staff.js';
import {
  addTimeEntry,
  buildEntryInput,
  getTorontoInstant,
  listTimeEntries,
  startTimer,
  stopTimer,
} from '../factories/time-entries.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let mechanic;
let job;

beforeEach(async () => {
  server.clock.setTime(getTorontoInstant('08:00'));
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin);
  job = await createJob(admin);
  server.clock.setTime(getTorontoInstant('15:00'));
});

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };

function getHours(client = admin, path = '', query = {}) {
  return readBody(client.get(`/reports/hours${path}`).query({ ...JANUARY, ...query }));
}

async function addAssignedGroup() {
  const group = await addLineGroup(admin, job, { lines: [{ ...LABOUR_LINE, qty: 3 }] });
  const update = { mechanicId: mechanic.user.staff.id };
  return readBody(admin.patch(`/line-groups/${group.id}`).send(update));
}

async function runTimerOvernight() {
  await startTimer(mechanic, job);
  server.clock.setTime(getTorontoInstant('08:00', 14));
  await stopTimer(mechanic, job);
}

it("bills labour to the group's mechanic, or else to the job's", async () => {
  await editJob(admin, job, { mechanicId: admin.user.staff.id });
  await addAssignedGroup();
  await createInvoice(admin, { job });

  expect((await getHours()).byMechanic).toMatchObject([
    { mechanicId: admin.user.staff.id, billedHours: 2 },
    { mechanicName: 'Sam Okafor', billedHours: 3 },
  ]);
});

it('moves billed hours to a mechanic who is assigned after invoicing', async () => {
  await createInvoice(admin, { job });
  await editJob(admin, job, { mechanicId: mechanic.user.staff.id });

  expect((await getHours(mechanic)).billedHours).toBe(2);
});

it('reverses the hours of a void invoice', async () => {
  await requestVoid(admin, await createInvoice(admin, { job })).expect(200);

  expect((await getHours(admin, '/billed')).items).toMatchObject([{ hours: -2 }, { hours: 2 }]);
});

it('flags an overnight timer without counting it', async () => {
  await runTimerOvernight();

  expect(await getHours()).toMatchObject({ clockedHours: 0, overnightCount: 1 });
});

it('counts an overnight timer after its correction', async () => {
  await runTimerOvernight();
  const [entry] = await listTimeEntries(admin, job);

  await admin
    .patch(`/time-entries/${entry.id}`)
    .send({ endedAt: getTorontoInstant('17:00') })
    .expect(200);

  expect(await getHours()).toMatchObject({ clockedHours: 2, overnightCount: 0 });
});

it("hides a colleague's hours from a mechanic", async () => {
  await addTimeEntry(admin, job);
  await addTimeEntry(admin, job, buildEntryInput(mechanic, '09:00', '10:00'));

  expect((await getHours(mechanic)).clockedHours).toBe(1);
  expect((await getHours(mechanic, '/clocked', { mechanicId: admin.user.staff.id })).items).toEqual(
    [],
  );
});

it('writes the totals and local times to the CSV', async () => {
  await addTimeEntry(admin, job, buildEntryInput(mechanic));

  const { text } = await admin.get('/reports/hours/csv').query(JANUARY).expect(200);

  expect(text).toContain('Sam Okafor,1.5,0,0');
  expect(text).toContain('Sam Okafor,JC-000001,2026-01-13 09:00,2026-01-13 10:30,1.5');
});

describe("a group's mechanic", () => {
  it('is listed on the job', async () => {
    await addAssignedGroup();

    expect(await reloadJob(admin, job)).toMatchObject({
      groupMechanicIds: [mechanic.user.staff.id],
      groups: [{ mechanicName: 'Sam Okafor' }],
    });
  });

  it('is notified of the assignment and of the approval', async () => {
    await addAssignedGroup();
    await approveLines(admin, job);

    const { items } = await readBody(mechanic.get('/me/notifications'));

    expect(items.filter(({ refId }) => refId === job.id)).toHaveLength(2);
  });

  it('is unassigned on leaving the garage', async () => {
    await addAssignedGroup();
    await admin.delete(`/staff/${mechanic.user.staff.id}`).expect(204);

    expect((await reloadJob(admin, job)).groupMechanicIds).toEqual([]);
  });

  it('must belong to the garage', async () => {
    const group = await addLineGroup(admin, job);
    const mechanicId = (await createGarage(server)).user.staff.id;

    await admin.patch(`/line-groups/${group.id}`).send({ mechanicId }).expect(404);

    expect((await reloadJob(admin, job)).groupMechanicIds).toEqual([]);
  });

  it('is hidden from the customer, with their timer', async () => {
    await addAssignedGroup();
    await startTimer(mechanic, job);
    await createInvoice(admin, { job });

    expect(JSON.stringify(await getTrackedJob(admin, job))).not.toContain(mechanic.user.staff.id);
  });
});
