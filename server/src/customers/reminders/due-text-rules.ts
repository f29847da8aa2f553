import { findPhoneCountryCode } from '../../common/phone.js';
import { formatMessageDate } from '../../notifications/message-time-rules.js';

const DEFAULT_COUNTRY_CODE = 'US';

interface DueReminder {
  title: string;
  dueDate: string | null;
  dueOdometer: number | null;
  odometerUnit: string;
}

/** An account stores no region, so the country of `ownerPhone` selects the formats. */
export function createDueText(reminder: DueReminder, ownerPhone: string): string {
  const { title, dueDate, dueOdometer, odometerUnit } = reminder;
  const countryCode = findPhoneCountryCode(ownerPhone) ?? DEFAULT_COUNTRY_CODE;
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  const numberFormat = new Intl.NumberFormat(`${language}-${countryCode}`, {
    numberingSystem: 'latn',
  });
  const limits = [
    dueDate !== null && `on ${formatMessageDate(dueDate, countryCode, 'numeric')}`,
    dueOdometer !== null && `at ${numberFormat.format(dueOdometer)} ${odometerUnit}`,
  ];
  return `${title}: due ${limits.filter(Boolean).join(' or ')}.`;
}
