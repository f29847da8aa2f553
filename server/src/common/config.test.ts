import { expect, it } from 'vitest';
import { parseEnvironment } from './config.js';

const VARIABLES = {
  DATABASE_URL: 'postgres://localhost/baylight',
  WEB_APP_URL: 'https://app.example.com',
  MEDIA_DIRECTORY: '/var/lib/baylight/media',
  SIGNING_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Baylight <mail@example.com>',
  SMS_GATEWAY_URL: 'https://sms.example.com',
  PUSH_GATEWAY_URL: 'https://push.example.com',
};

it('applies the defaults of optional variables', () => {
  expect(parseEnvironment(VARIABLES)).toMatchObject({ PORT: 3000, TRUSTED_PROXY_COUNT: 0 });
});

it('rejects a MIN_APP_VERSION without three numbers', () => {
  expect(() => parseEnvironment({ ...VARIABLES, MIN_APP_VERSION: '2' })).toThrow('MIN_APP_VERSION');
});

it.each(Object.keys(VARIABLES))('names %s when it is invalid', (variableName) => {
  expect(() => parseEnvironment({ ...VARIABLES, [variableName]: '' })).toThrow(variableName);
});

it.each([
  ['GARAGE_SIGN_UP', 'false'],
  ['PRIVACY_POLICY_URL', 'example.com/privacy'],
])('rejects %s=%s', (variableName, value) => {
  expect(() => parseEnvironment({ ...VARIABLES, [variableName]: value })).toThrow(variableName);
});
