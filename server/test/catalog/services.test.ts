import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { buildServiceInput, createService } from '../factories/services.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestArchivedState(service, isArchived) {
  return admin.patch(`/services/${service.id}`).send({ isArchived });
}

it('creates the starter services with the garage', async () => {
  const services = [buildServiceInput({ name: 'Brakes' }), buildServiceInput({ name: 'Tyres' })];

  const newAdmin = await createGarage(server, { services });

  expect(await listAllItems(newAdmin, '/services', { limit: 1 })).toMatchObject(services);
});

it('rounds the price half up', async () => {
  const service = await createService(admin, { defaultLabourHours: 0.5, labourRate: 80.05 });

  expect(service.price).toBe(40.03);
});

it('rejects a name that differs only in case', async () => {
  await createService(admin, { name: 'Brakes' });

  const response = await admin.post('/services').send(buildServiceInput({ name: 'BRAKES' }));

  expect(response.body.code).toBe('DUPLICATE_SERVICE_NAME');
});

it('lists an archived service only with isArchived', async () => {
  await readBody(requestArchivedState(await createService(admin), true));

  expect(await listAllItems(admin, '/services')).toEqual([]);
  expect(await listAllItems(admin, '/services', { isArchived: true })).toHaveLength(1);
});

it('refuses to restore a service whose name was reused', async () => {
  const service = await createService(admin);
  await readBody(requestArchivedState(service, true));
  await createService(admin, { name: service.name });

  expect((await requestArchivedState(service, false)).body.code).toBe('DUPLICATE_SERVICE_NAME');
});
