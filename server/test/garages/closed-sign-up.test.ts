import { expect, it } from 'vitest';
import { buildGarageInput, createGarage } from '../factories/garages.js';
import { createStaffMember } from '../factories/staff.js';
import { buildSignUpInput, signUpUser } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { startServer, useTestServer } from '../support/test-server.js';

const server = useTestServer({ isGarageSignUpOpen: false });

/** Creates a garage through a second instance with open sign-up, and returns its admin on `server`. */
async function createExistingGarage() {
  const openServer = await startServer(server.databaseUrl);
  const { token, garage, locationId } = await createGarage(openServer).finally(() =>
    openServer.app.close(),
  );
  return Object.assign(createApiClient(server, token), { garage, locationId });
}

it('rejects a new garage', async () => {
  const client = await signUpUser(server, { role: 'garage' });

  const response = await client.post('/garages').send(buildGarageInput()).expect(403);

  expect(response.body.code).toBe('GARAGE_SIGN_UP_CLOSED');
});

it('signs up a vehicle owner', async () => {
  const input = buildSignUpInput({ role: 'owner' });

  const { user } = await readBody(createApiClient(server).post('/auth/signup').send(input));

  expect(user.role).toBe('owner');
});

it('lets invited staff sign up and join an existing garage', async () => {
  const admin = await createExistingGarage();

  const mechanic = await createStaffMember(admin);

  expect(mechanic.user.staff.garageId).toBe(admin.garage.id);
});

it('reports the setting without a session', async () => {
  const settings = await readBody(createApiClient(server).get('/server-settings'));

  expect(settings.isGarageSignUpOpen).toBe(false);
});
