import { expect, it } from 'vitest';
import { reloadJob } from '../factories/jobs.js';
import { requestVehicleMerge } from '../factories/merges.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const clients = useReleasedServer();

it('merges the released vehicles with one plate key', async () => {
  const { customerId } = await reloadJob(clients.admin, RELEASED_RECORDS.jobs.received);
  const [vehicle, duplicate] = await listAllItems(
    clients.admin,
    `/customers/${customerId}/vehicles`,
  );

  const request = requestVehicleMerge(
    clients.admin,
    { customerId, vehicleId: vehicle.id },
    duplicate.id,
  );

  expect((await readBody(request)).vehicles).toMatchObject([{ id: vehicle.id }]);
});
