export interface PdfFormats {
  formatMoney: (amount: number, currency?: string) => string;
  formatNumber: (value: number) => string;
  /** Takes a `YYYY-MM-DD` date. */
  formatDate: (date: string) => string;
}

/** English wording, with the number and date conventions of `countryCode`. */
export function createPdfFormats(countryCode: string, defaultCurrency?: string): PdfFormats {
  const locale = `en-${countryCode}`;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    formatMoney: (amount, currency = defaultCurrency) =>
      amount.toLocaleString(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (date) => dateFormat.format(new Date(date)),
  };
}
