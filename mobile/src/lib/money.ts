import { currencies } from 'countries-list/currencies';
import { formatNumber } from './intl-formats';

export const CURRENCY_DATA_BY_CODE = new Map(Object.entries(currencies));

/** The ISO 4217 decimals of `currency`, or more for a stored `amount` such as 2183.5 JPY. */
export function getMoneyDecimals(currency: string, amount = 0): number {
  const currencyDecimals = CURRENCY_DATA_BY_CODE.get(currency)?.decimals ?? 2;
  const exactDecimals = [0, 2, 3].find((count) => Number(amount.toFixed(count)) === amount);
  return Math.max(currencyDecimals, exactDecimals ?? 0);
}

export function formatMoney(amount: number, currency: string): string {
  const decimalCount = getMoneyDecimals(currency, amount);
  return formatNumber(amount, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

export function formatQuantity(quantity: number): string {
  return formatNumber(quantity, { maximumFractionDigits: 3 });
}
