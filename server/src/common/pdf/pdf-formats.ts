import { formatTownLine } from '../addresses.js';
import { getCurrencyDecimals } from '../currencies.js';
import { localizeSpelling } from '../spelling.js';
import { toLocalTime } from '../time-zones/time-zone-rules.js';

const EUROPEAN_SCRIPTS = new Set(['Latn', 'Cyrl', 'Grek']);
const VAT_NUMBER_COUNTRIES = new Set(['GB', 'IE']);

export interface PdfFormats {
  formatMoney: (amount: number, currency?: string) => string;
  formatNumber: (value: number) => string;
  /** Takes 19 for 19%. */
  formatPercent: (ratePct: number) => string;
  formatTownLine: (town: string, postcode: string | null) => string;
  formatTaxId: (taxId: string) => string;
  /** Takes a `YYYY-MM-DD` date. */
  formatDate: (date: string) => string;
  formatInstant: (instant: Date | string, timeZone: string) => string;
  localizeSpelling: (text: string) => string;
}

/** The decimals of `currency`, or more for a stored `amount` such as 2183.5 JPY. */
function getAmountDecimals(amount: number, currency = ''): number {
  const exactDecimals = [0, 2, 3].find((count) => Number(amount.toFixed(count)) === amount);
  return Math.max(getCurrencyDecimals(currency), exactDecimals ?? 0);
}

/**
 * The locale of the country's main language, because `en-DE` and its like use different separators
 * for money and for numbers. A language in another script is replaced by English.
 */
function getDocumentLocale(countryCode: string): string {
  const { language, script = '' } = new Intl.Locale(`und-${countryCode}`).maximize();
  const [locale] = Intl.NumberFormat.supportedLocalesOf(`${language}-${countryCode}`);
  return locale && EUROPEAN_SCRIPTS.has(script) ? locale : `en-${countryCode}`;
}

/** The conventions of `countryCode`. The wording is English, so other locales get numeric dates. */
export function createPdfFormats(countryCode: string, defaultCurrency?: string): PdfFormats {
  const locale = getDocumentLocale(countryCode);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 4,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    ...(locale.startsWith('en-')
      ? { dateStyle: 'long' }
      : { year: 'numeric', month: '2-digit', day: '2-digit' }),
  });
  // Creating a format takes much longer than applying it.
  const moneyFormats: Record<string, Intl.NumberFormat> = {};
  return {
    formatMoney: (amount, currency = defaultCurrency) => {
      const decimalCount = getAmountDecimals(amount, currency);
      const format = (moneyFormats[`${currency} ${decimalCount}`] ??= new Intl.NumberFormat(
        locale,
        {
          style: 'currency',
          currency,
          minimumFractionDigits: decimalCount,
          maximumFractionDigits: decimalCount,
        },
      ));
      return format.format(amount);
    },
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (ratePct) => percentFormat.format(ratePct / 100),
    formatTownLine: (town, postcode) => formatTownLine(town, postcode, countryCode),
    formatTaxId: (taxId) =>
      `${VAT_NUMBER_COUNTRIES.has(countryCode) ? 'VAT no.' : 'Tax ID'} ${taxId}`,
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatInstant: (instant, timeZone) => {
      const localTime = toLocalTime(instant, timeZone);
      const time = localTime.toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' });
      return `${dateFormat.format(localTime)}, ${time}`;
    },
    localizeSpelling: (text) => localizeSpelling(text, countryCode),
  };
}
