import { randomUUID } from 'node:crypto';
import { createApiClient, readBody } from '../support/api-client.js';
import { captureCode, PASSWORD } from './users.js';

export const NEW_PASSWORD = 'battery-staple';

export function requestSignIn(server, email, password = PASSWORD) {
  return createApiClient(server).post('/auth/login').send({ email, password });
}

export function requestResetCode(server, email) {
  return createApiClient(server).post('/auth/password-reset/code').send({ email });
}

export function captureResetCode(server, email) {
  return captureCode(server, email, /^\d{6}/, () => readBody(requestResetCode(server, email)));
}

export function requestAccountDeletion(account, password = PASSWORD) {
  return account.post('/me/deletion').send({ password });
}

export function requestGarageClosure(admin, password = PASSWORD) {
  return admin.post(`/garages/${admin.garage.id}/closure`).send({ password });
}

export function requestEmailCode(account, email, password = PASSWORD) {
  return account.post('/me/email/code').send({ email, password });
}

/** Requests a change to a new address, and returns that `email` with its `code`. */
export async function startEmailChange(account) {
  const email = `${randomUUID()}@example.com`;
  const code = await captureCode(account.server, email, /^\d{6}/, () =>
    readBody(requestEmailCode(account, email)),
  );
  return { email, code };
}

export function requestLocationArchive(admin, locationId = admin.locationId) {
  return admin.post(`/locations/${locationId}/archive`);
}
