import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCustomerInput,
  createCustomer,
  createCustomerVehicle,
} from '../factories/customers.js';
import { getLocalDate, listFollowUps, setFollowUpStatus } from '../factories/follow-ups.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob, getFirstOwnVehicle } from '../factories/history.js';
import { importFile } from '../factories/imports.js';
import { requestTransfer, requestVehicleMerge } from '../factories/merges.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, runScheduledTask, useTestServer } from '../support/test-server.js';

const HEADER = 'Plate,VIN,Date,Odometer,Work,Total,Invoice Number,Next Due Date';
const VIN = '1FTBR1C8XMKA12347';
const BELT_ROW = 'cktr-482,,2024-03-03,41200,Timing belt,912.50,0417,2025-03-03';
const OIL_ROW = 'CKTR482,,2024-09-01,,Oil change,,,';

const server = useTestServer();
let admin;
let vehicle;

async function createVehicle(overrides, customerOverrides = {}) {
  const { id: customerId, phone } = await createCustomer(admin, customerOverrides);
  const { id: vehicleId } = await createCustomerVehicle(admin, customerId, overrides);
  return { customerId, vehicleId, phone };
}

function importRows(rows, query?) {
  return importFile(admin, 'history', [HEADER, ...rows].join('\n'), query);
}

function getServicePage({ customerId, vehicleId }, query = {}) {
  const path = `/customers/${customerId}/vehicles/${vehicleId}/imported-services`;
  return readBody(admin.get(path).query(query));
}

async function listDescriptions(vehicleKey, query?) {
  return (await getServicePage(vehicleKey, query)).items.map(({ description }) => description);
}

beforeEach(async () => {
  admin = await createGarage(server);
  vehicle = await createVehicle({ vin: VIN });
});

it('stores every field', async () => {
  await importRows([BELT_ROW]);

  expect((await getServicePage(vehicle)).items).toMatchObject([
    {
      date: '2024-03-03',
      odometer: 41_200,
      odometerUnit: 'km',
      description: 'Timing belt',
      total: 912.5,
      documentNumber: '0417',
      nextDueDate: '2025-03-03',
    },
  ]);
});

it('stores a blank total as null', async () => {
  await importRows([OIL_ROW]);

  expect((await getServicePage(vehicle)).items).toMatchObject([{ total: null }]);
});

it('writes nothing in a dry run', async () => {
  expect(await importRows([BELT_ROW], { dryRun: true })).toMatchObject({ createdCount: 1 });
  expect(await listDescriptions(vehicle)).toEqual([]);
});

it('adds nothing when repeated', async () => {
  await importRows([BELT_ROW, OIL_ROW]);

  expect(await importRows([BELT_ROW, OIL_ROW])).toMatchObject({
    createdCount: 0,
    existingCount: 2,
  });
});

it('matches by plate when the VIN cell is a placeholder', async () => {
  await importRows(['CKTR482,N/A,2024-03-03,,Clutch,,,']);

  expect(await listDescriptions(vehicle)).toEqual(['Clutch']);
});

it('matches no vehicle by a placeholder VIN', async () => {
  await createVehicle({ plate: 'OTHER 1', vin: 'UNKNOWN' });

  const { problems } = await importRows(['OLD123,UNKNOWN,2024-03-03,,Clutch,,,']);

  expect(problems).toMatchObject([{ cause: 'unknown_vehicle' }]);
});

it('matches a vehicle with a changed plate by VIN', async () => {
  await importRows([`OLD123,${VIN},2024-03-03,,Clutch,,,`]);

  expect(await listDescriptions(vehicle)).toEqual(['Clutch']);
});

it.each(['NONE1,', 'CKTR482,2HGFC2F59KH000001'])(
  'reports the unknown vehicle %s',
  async (cells) => {
    const { problems } = await importRows([`${cells},2024-03-03,,Clutch,,,`]);

    expect(problems).toMatchObject([{ line: 2, cause: 'unknown_vehicle' }]);
  },
);

it('reports a plate that two vehicles have', async () => {
  await createVehicle({});

  expect((await importRows([BELT_ROW])).problems).toMatchObject([{ cause: 'ambiguous_vehicle' }]);
});

it.each(['belt', '0417'])('finds an entry by the search %s', async (search) => {
  await importRows([BELT_ROW, OIL_ROW]);

  expect(await listDescriptions(vehicle, { search })).toEqual(['Timing belt']);
});

it('lists the older entry on the second page', async () => {
  await importRows([BELT_ROW, OIL_ROW]);
  const { nextCursor } = await getServicePage(vehicle, { limit: 1 });

  expect(await listDescriptions(vehicle, { cursor: nextCursor })).toEqual(['Timing belt']);
});

it("is absent from the owner's history", async () => {
  const owner = await createOwner(server);
  await createVehicle({ plate: 'OWN1' }, { name: owner.user.name, phone: owner.user.phone });
  await importRows(['OWN1,,2024-03-03,,Clutch,80,,']);
  const { id } = await getFirstOwnVehicle(owner);

  expect(await listAllItems(owner, `/me/vehicles/${id}/service-records`)).toEqual([]);
});

it('moves with a merged vehicle', async () => {
  const duplicate = await createCustomerVehicle(admin, vehicle.customerId, { plate: 'DUP1' });
  await importRows(['DUP1,,2024-03-03,,Clutch,,,']);

  await readBody(requestVehicleMerge(admin, vehicle, duplicate.id));

  expect(await listDescriptions(vehicle)).toEqual(['Clutch']);
});

it('adds nothing when repeated after a transfer', async () => {
  await importRows([BELT_ROW]);
  await readBody(requestTransfer(admin, vehicle, { newCustomer: buildCustomerInput() }));

  expect(await importRows([BELT_ROW])).toMatchObject({ createdCount: 0, existingCount: 1 });
});

describe('a next due date', () => {
  const dueDate = getLocalDate(9);

  beforeEach(async () => {
    await importRows([`CKTR482,,2024-06-01,,Full service,,,${dueDate}`]);
  });

  it('is a follow-up', async () => {
    expect(await listFollowUps(admin)).toMatchObject([
      { kind: 'service_due', date: dueDate, customerId: vehicle.customerId, jobId: null },
    ]);
  });

  it('is in the follow-up count', async () => {
    expect(await readBody(admin.get('/follow-ups/count'))).toMatchObject({ openCount: 1 });
  });

  it.each([
    ['a newer entry', () => importRows([OIL_ROW])],
    ['a later job', async () => deliverJob(admin, await createRepeatJob(admin, vehicle))],
    ['deletion', () => readBody(admin.delete(`/customers/${vehicle.customerId}`))],
    [
      'completion',
      async () => setFollowUpStatus(admin, (await listFollowUps(admin))[0], { status: 'done' }),
    ],
  ])('is no follow-up after %s', async (_event, applyEvent) => {
    await applyEvent();

    expect(await listFollowUps(admin)).toEqual([]);
  });

  it('can be texted by staff', async () => {
    const [{ id }] = await listFollowUps(admin);

    await readBody(admin.post(`/follow-ups/${id}/texts`).send({ text: 'Time for a service:' }));

    expect(await listSentMessages(server, vehicle.phone)).toHaveLength(1);
  });

  it('causes no automatic text', async () => {
    await readBody(
      admin.patch(`/garages/${admin.garage.id}`).send({ shouldTextServiceReminders: true }),
    );
    server.clock.setTime(`${getLocalDate(1)}T17:00:00Z`);

    await runScheduledTask(server, 'text_service_reminders');

    expect(await listSentMessages(server, vehicle.phone)).toEqual([]);
  });
});
