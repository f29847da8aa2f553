import { expect, it } from 'vitest';
import { createSendLimits, sendLimitsEnvironmentSchema } from './send-limits.js';

it('has finite limits by default', () => {
  expect(createSendLimits(sendLimitsEnvironmentSchema.parse({}))).toEqual({
    dailySmsCount: 5000,
    dailyCodeCount: 500,
    dailyCodeCountPerAddress: 50,
    dailyEmailCount: 2000,
    allowedCountryCodes: [],
  });
});

it('ignores case and spaces in SMS_ALLOWED_COUNTRIES', () => {
  const environment = sendLimitsEnvironmentSchema.parse({ SMS_ALLOWED_COUNTRIES: 'ca, US' });

  expect(environment.SMS_ALLOWED_COUNTRIES).toEqual(['CA', 'US']);
});

it('rejects an unknown country code', () => {
  expect(() => sendLimitsEnvironmentSchema.parse({ SMS_ALLOWED_COUNTRIES: 'UK' })).toThrow(
    'ISO 3166-1',
  );
});
