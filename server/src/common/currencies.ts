const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
/** Their symbols are in GSM-7, and their users write amounts like `en-US`. */
const SYMBOL_CURRENCIES = ['GBP', 'USD'];

/** The minor unit of ISO 4217. `Intl` reports display conventions, which vary by ICU version. */
export function getCurrencyDecimals(currency: string): 0 | 2 | 3 {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Uses the ISO 4217 code outside `SYMBOL_CURRENCIES`, because GSM-7 lacks most currency symbols. */
export function formatMessageAmount(amount: number, currency: string): string {
  if (SYMBOL_CURRENCIES.includes(currency)) {
    return amount.toLocaleString('en-US', { style: 'currency', currency });
  }
  return `${amount.toFixed(getCurrencyDecimals(currency))} ${currency}`;
}
