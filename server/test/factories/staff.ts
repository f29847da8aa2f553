import { randomUUID } from 'node:crypto';
import { readBody } from '../support/api-client.js';
import { buildLocationInput } from './garages.js';
import { captureCode, signUpUser } from './users.js';

export function createLocation(admin, overrides = {}) {
  const input = buildLocationInput({ name: 'Queen East', ...overrides });
  return readBody(admin.post('/locations').send(input));
}

export function buildInviteInput(admin, overrides = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    role: 'mechanic',
    locationIds: [admin.locationId],
    ...overrides,
  };
}

export function requestInvite(admin, overrides = {}) {
  return admin.post('/staff/invites').send(buildInviteInput(admin, overrides));
}

export function captureInviteCode(server, email, action) {
  return captureCode(server, email, /(?<=invite code: )\S+/, action);
}

/** Returns the invite, with the `code` from its email. */
export async function createInvite(admin, overrides = {}) {
  const input = buildInviteInput(admin, overrides);
  let invite;
  const code = await captureInviteCode(admin.server, input.email, async () => {
    invite = await readBody(requestInvite(admin, input));
  });
  return { ...invite, code };
}

export function requestMembership(client, code) {
  return client.post('/me/membership').send({ code });
}

/** Invites `client` to `locationId` only, and accepts the invite. */
export async function joinGarage(
  client,
  admin,
  { role = 'mechanic', locationId = admin.locationId } = {},
) {
  const { code } = await createInvite(admin, {
    email: client.user.email,
    role,
    locationIds: [locationId],
  });
  const user = await readBody(requestMembership(client, code));
  return Object.assign(client, { user, garage: admin.garage, locationId });
}

/** Returns the API client of a new staff member. `options` are those of `joinGarage`. */
export async function createStaffMember(admin, options = {}) {
  const client = await signUpUser(admin.server, { name: 'Sam Okafor', role: 'garage' });
  return joinGarage(client, admin, options);
}

export function restrictMechanicBilling(admin) {
  return readBody(admin.patch(`/garages/${admin.garage.id}`).send({ canMechanicsBill: false }));
}
