import { LocationsService } from '../../src/locations/locations.service.js';
import { insertStaffMember } from '../../src/staff/staff.repository.js';
import { readBody } from '../support/api-client.js';
import { buildLocationInput } from './garages.js';
import { signUpUser } from './users.js';

export function createLocation({ server, garage }, overrides = {}) {
  const input = buildLocationInput({ name: 'Queen East', ...overrides });
  return server.app.get(LocationsService).addLocation(server.database, garage.id, input);
}

/** Returns the API client of a new staff member who works at `locationId` only. */
export async function createStaffMember(
  admin,
  { role = 'mechanic', locationId = admin.locationId } = {},
) {
  const { server, garage } = admin;
  const member = await signUpUser(server, { name: 'Sam Okafor', role: 'garage' });
  await insertStaffMember(server.database, {
    garageId: garage.id,
    userId: member.user.id,
    role,
    locationIds: [locationId],
  });
  return Object.assign(member, { user: await readBody(member.get('/me')), garage, locationId });
}
