import { getCurrencyDecimals } from '../currencies.js';

export interface PdfFormats {
  formatMoney: (amount: number, currency?: string) => string;
  formatNumber: (value: number) => string;
  /** Takes a `YYYY-MM-DD` date. */
  formatDate: (date: string) => string;
}

/** The decimals of `currency`, or more for a stored `amount` such as 2183.5 JPY. */
function getAmountDecimals(amount: number, currency = ''): number {
  const exactDecimals = [0, 2, 3].find((count) => Number(amount.toFixed(count)) === amount);
  return Math.max(getCurrencyDecimals(currency), exactDecimals ?? 0);
}

/** English wording, with the number and date conventions of `countryCode`. */
export function createPdfFormats(countryCode: string, defaultCurrency?: string): PdfFormats {
  const locale = `en-${countryCode}`;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    formatMoney: (amount, currency = defaultCurrency) => {
      const decimalCount = getAmountDecimals(amount, currency);
      return amount.toLocaleString(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      });
    },
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (date) => dateFormat.format(new Date(date)),
  };
}
