import { formatNumber } from '@/lib/intl-formats';

export function formatWholeMoney(amount: number, currency: string): string {
  return formatNumber(amount, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}

export function formatHours(hours: number): string {
  return `${formatNumber(hours, { maximumFractionDigits: 1 })} h`;
}
