import { SMS_CALLBACK_SECRET } from '../../dev/sms-callback-secret.js';
import { createApiClient, readBody } from '../support/api-client.js';

export function requestSmsCallback(server, callbackName, query = {}, method = 'get') {
  const request = createApiClient(server)[method](`/sms-callbacks/${callbackName}`);
  return request.query({ secret: SMS_CALLBACK_SECRET, ...query });
}

export function sendSmsReceipt(server, id, status) {
  return readBody(requestSmsCallback(server, 'receipts', { id, status }));
}

export function sendSmsReply(server, senderPhone, text = 'Is it ready?', id?) {
  return readBody(requestSmsCallback(server, 'replies', { senderPhone, text, id }));
}
