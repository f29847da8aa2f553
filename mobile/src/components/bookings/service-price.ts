import { formatMoney } from '@/lib/money';

/** A listed price covers labour only. */
export function formatServicePrice(price: number, currency: string): string {
  return `From ${formatMoney(price, currency)} plus parts and tax`;
}
