import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { getCalendarDate } from '../../src/common/calendar.js';
import { requestAccountDeletion } from '../factories/account-lifecycle.js';
import { listChanges } from '../factories/changes.js';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { buildJobInput, createJob } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

/** Sends `update` to `path`, and returns the values of the newest change. */
async function recordUpdate(path, update) {
  await readBody(admin.patch(path).send(update));
  return (await listChanges(admin))[0].values;
}

describe('stores the old and new value of', () => {
  it("a part's price", async () => {
    const { id } = await createPart(admin);

    expect(await recordUpdate(`/parts/${id}`, { price: 35 })).toEqual({ price: [30, 35] });
  });

  it("a service's rate", async () => {
    const { id } = await createService(admin);

    expect(await recordUpdate(`/services/${id}`, { labourRate: 50 })).toEqual({
      labourRate: [45, 50],
    });
  });

  it("a customer's name", async () => {
    const { id } = await createCustomer(admin);

    expect(await recordUpdate(`/customers/${id}`, { name: 'Noor Aziz' })).toEqual({
      name: ['Noor Haddad', 'Noor Aziz'],
    });
  });

  it("a vehicle's year", async () => {
    const customer = await createCustomer(admin);
    const { id } = await createCustomerVehicle(admin, customer.id);

    expect(await recordUpdate(`/customers/${customer.id}/vehicles/${id}`, { year: 2020 })).toEqual({
      year: [2019, 2020],
    });
  });

  it('a role', async () => {
    const { id } = (await createStaffMember(admin)).user.staff;

    expect(await recordUpdate(`/staff/${id}`, { role: 'advisor' })).toEqual({
      role: ['mechanic', 'advisor'],
    });
  });

  it("a garage's setting", async () => {
    expect(await recordUpdate(`/garages/${admin.garage.id}`, { taxRatePct: 13 })).toEqual({
      taxRatePct: [20, 13],
    });
  });

  it("a location's setting", async () => {
    const [{ id, bays }] = admin.garage.locations;

    expect(await recordUpdate(`/locations/${id}`, { bays: 9 })).toEqual({ bays: [bays, 9] });
  });
});

describe('filters by', () => {
  it('person', async () => {
    const mechanic = await createStaffMember(admin);
    await createCustomer(mechanic);
    await createPart(admin);

    expect(await listChanges(admin, { staffId: mechanic.user.staff.id })).toMatchObject([
      { entity: 'customer' },
      { entity: 'staff' },
    ]);
  });

  it('kind', async () => {
    await createPart(admin);
    await createCustomer(admin);

    expect(await listChanges(admin, { kind: 'catalog' })).toMatchObject([{ entity: 'part' }]);
  });

  it('period', async () => {
    for (const name of ['First', 'Second', 'Third']) {
      await createPart(admin, { name });
      server.clock.advanceMinutes(2 * minutesInDay);
    }
    const [, { at }] = await listChanges(admin);
    const date = getCalendarDate(at, admin.garage.locations[0].timeZone);

    expect(await listChanges(admin, { from: date, to: date })).toMatchObject([
      { subject: 'Second' },
    ]);
  });
});

it('rolls the entries back with a failed request', async () => {
  const input = buildJobInput(admin, { mechanicId: admin.garage.id });
  await admin.post('/jobs').send(input).expect(404);

  expect(await listChanges(admin)).toEqual([]);
});

it('keeps only the name of a deleted customer', async () => {
  const { id } = await createCustomer(admin);
  await recordUpdate(`/customers/${id}`, { email: 'noor@example.com' });
  await readBody(admin.delete(`/customers/${id}`));

  expect(await listChanges(admin)).toMatchObject([
    { action: 'deleted', subject: 'Noor Haddad', fields: [] },
  ]);
});

describe('after a mechanic deletes their account', () => {
  let staffId;

  beforeEach(async () => {
    const mechanic = await createStaffMember(admin);
    staffId = mechanic.user.staff.id;
    await createJob(admin, { mechanicId: staffId });
    await readBody(requestAccountDeletion(mechanic));
  });

  it('attributes the unassignment to them', async () => {
    expect((await listChanges(admin))[0]).toMatchObject({ entity: 'assignment', staffId });
  });

  it('lists them as a former author', async () => {
    const { items } = await readBody(admin.get('/changes/authors'));

    expect(items.at(-1)).toEqual({ id: staffId, name: 'Sam Okafor', isFormer: true });
  });
});
