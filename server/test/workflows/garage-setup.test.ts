import { expect, it } from 'vitest';
import { buildGarageInput, createGarage } from '../factories/garages.js';
import { signUpUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function requestSetup(location, role = 'garage') {
  const client = await signUpUser(server, { role });
  return client.post('/garages').send(buildGarageInput({ location }));
}

it('makes the creator the admin of the first location', async () => {
  const admin = await createGarage(server);

  expect(admin.user.staff).toMatchObject({ role: 'admin', locationIds: [admin.locationId] });
});

it('asks for coordinates when the town is unknown', async () => {
  const response = await requestSetup({ town: 'Nonexistentville' });

  expect(response.body.code).toBe('UNKNOWN_TOWN');
});

it('rejects a period that closes before it opens', async () => {
  const response = await requestSetup({
    hours: [{ weekday: 1, opensAt: '17:00', closesAt: '09:00' }],
  });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['location.hours.0.closesAt']);
});

it('rejects overlapping periods', async () => {
  const period = { weekday: 1, opensAt: '09:00', closesAt: '13:00' };

  const response = await requestSetup({ hours: [period, { ...period, opensAt: '12:00' }] });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['location.hours']);
});

it('accepts an owner account', async () => {
  expect((await requestSetup({}, 'owner')).status).toBe(201);
});

it('refuses a second garage for one user', async () => {
  const admin = await createGarage(server);

  expect((await admin.post('/garages').send(buildGarageInput())).body.code).toBe('ALREADY_STAFF');
});
