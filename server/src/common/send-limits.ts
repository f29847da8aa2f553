import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

/** Limits that all garages of a server share. A count applies to a window of 24 hours. */
export interface SendLimits {
  dailySmsCount: number;
  dailyCodeCount: number;
  /** The part of `dailyCodeCount` that one client IP address may use. */
  dailyCodeCountPerAddress: number;
  dailyEmailCount: number;
  /** ISO 3166-1 alpha-2 codes of the countries that may receive SMS. Empty allows every country. */
  allowedCountryCodes: string[];
}

const messageCountSchema = z.coerce.number().int().positive();

export const sendLimitsEnvironmentSchema = z.object({
  SERVER_DAILY_SMS_LIMIT: messageCountSchema.default(5000),
  SERVER_DAILY_CODE_LIMIT: messageCountSchema.default(500),
  ADDRESS_DAILY_CODE_LIMIT: messageCountSchema.default(50),
  SERVER_DAILY_EMAIL_LIMIT: messageCountSchema.default(2000),
  SMS_ALLOWED_COUNTRIES: z
    .string()
    .default('')
    .transform((text): string[] => text.toUpperCase().match(/[^\s,]+/g) ?? [])
    .refine(
      (countryCodes) => countryCodes.every((countryCode) => isSupportedCountry(countryCode)),
      'Expected comma-separated ISO 3166-1 alpha-2 codes, such as CA,US',
    ),
});

export function createSendLimits(
  environment: z.output<typeof sendLimitsEnvironmentSchema>,
): SendLimits {
  return {
    dailySmsCount: environment.SERVER_DAILY_SMS_LIMIT,
    dailyCodeCount: environment.SERVER_DAILY_CODE_LIMIT,
    dailyCodeCountPerAddress: environment.ADDRESS_DAILY_CODE_LIMIT,
    dailyEmailCount: environment.SERVER_DAILY_EMAIL_LIMIT,
    allowedCountryCodes: environment.SMS_ALLOWED_COUNTRIES,
  };
}
