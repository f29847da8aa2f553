import { readBody } from '../support/api-client.js';
import { signUpUser } from './users.js';

export function buildLocationInput(overrides = {}) {
  return {
    name: 'Dupont Street',
    address: '214 Dupont St',
    town: 'Toronto',
    countryCode: 'CA',
    phone: '+14165550110',
    slotMinutes: 60,
    bays: 1,
    hours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
      weekday,
      opensAt: '09:00',
      closesAt: '17:00',
    })),
    ...overrides,
  };
}

export function buildGarageInput({ location = {}, ...overrides } = {}) {
  return {
    name: 'Northside Auto',
    currency: 'CAD',
    taxRatePct: 20,
    location: buildLocationInput(location),
    ...overrides,
  };
}

/** Returns the admin's API client, with its `garage` and the `locationId` of the first location. */
export async function createGarage(server, overrides = {}) {
  const admin = await signUpUser(server, { name: 'Amira Malik', role: 'garage' });
  const garage = await readBody(admin.post('/garages').send(buildGarageInput(overrides)));
  const user = await readBody(admin.get('/me'));
  return Object.assign(admin, { user, garage, locationId: garage.locations[0].id });
}
