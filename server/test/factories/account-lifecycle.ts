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
