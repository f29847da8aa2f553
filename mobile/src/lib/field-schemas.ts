import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import * as yup from 'yup';
import { formatNumber } from './intl-formats';
import { getDecimalSeparator } from './locale';
import { getMoneyDecimals } from './money';
import { parseNumberCandidates } from './numbers';
import { parsePhone } from './phone';

export const shortTextSchema = yup.string().trim().max(200, 'Use at most 200 characters').defined();

export const MAX_LONG_TEXT_LENGTH = 4000;

export const longTextSchema = yup
  .string()
  .trim()
  .max(MAX_LONG_TEXT_LENGTH, 'Use at most 4,000 characters')
  .defined();

/** A `YYYY-MM-DD` date up to the device's current date. */
export const pastDateSchema = yup
  .string()
  .required('Choose a day')
  .test('date', 'Choose today or an earlier day', (date) => !isFuture(parseISO(date)));

export const emailSchema = shortTextSchema.matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
  message: 'Enter an email like name@example.com',
  excludeEmptyString: true,
});

/** Outputs E.164. A national number is read in `countryCode`. */
export function createPhoneSchema(countryCode: string | undefined): yup.StringSchema<string> {
  return yup
    .string()
    .required('Enter a phone number')
    .transform((text: string) => parsePhone(text, countryCode) ?? text)
    .test(
      'phone',
      'Enter a full phone number, with its area code',
      (text) => !text || Boolean(parsePhone(text)),
    );
}

/** Like `createPhoneSchema`, but accepts blank text. */
export function createOptionalPhoneSchema(
  countryCode: string | undefined,
): yup.StringSchema<string> {
  return createPhoneSchema(countryCode).trim().notRequired().nonNullable().defined();
}

interface NumberRules {
  min: number;
  max: number;
  decimalCount?: number;
  /** Replaces the default message for a value outside the range. */
  rangeMessage?: string;
}

/** Converts the text of a number field. Blank text becomes undefined: add `required` to refuse it. */
export function createNumberSchema({
  min,
  max,
  decimalCount = 0,
  rangeMessage = `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}`,
}: NumberRules): yup.NumberSchema {
  function getTypeErrorMessage({ originalValue }: { originalValue: unknown }): string {
    const candidates = parseNumberCandidates(String(originalValue), decimalCount, max);
    if (candidates.length > 1) {
      return `Enter ${candidates.join(' or ').replace('.', getDecimalSeparator())}`;
    }
    return decimalCount === 0
      ? 'Enter a whole number'
      : `Enter a number with up to ${decimalCount} decimals`;
  }

  return yup
    .number()
    .transform((value: number, text: unknown) => {
      if (typeof text !== 'string') {
        return value;
      }
      if (text.trim() === '') {
        return undefined;
      }
      const candidates = parseNumberCandidates(text, decimalCount, max);
      return candidates.length === 1 ? candidates[0] : NaN;
    })
    .typeError(getTypeErrorMessage)
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

interface MoneyRules extends Partial<Pick<NumberRules, 'max' | 'rangeMessage'>> {
  /** A saved price or balance. Its decimals are accepted even if the currency has fewer. */
  storedAmount?: number;
}

export function createMoneySchema(
  currency: string,
  { storedAmount, ...rules }: MoneyRules = {},
): yup.NumberSchema {
  const decimalCount = getMoneyDecimals(currency, storedAmount);
  return createNumberSchema({ min: 0, max: 99_999_999, decimalCount, ...rules });
}

export const quantitySchema = createNumberSchema({ min: 0.001, max: 99_999, decimalCount: 3 });

/** The rate of a fee or discount. */
export const percentageSchema = createNumberSchema({
  min: 0.001,
  max: 100,
  decimalCount: 3,
  rangeMessage: 'Enter more than 0 and at most 100',
}).required('Enter the percentage');
