import type { AutomaticFee, LocationTax } from '@/api/schema.generated';
import {
  formatOpeningPeriod,
  type OpeningPeriod,
} from '@/components/locations/opening-hours-rules';
import type { Option } from '@/components/ui/chips';
import { addCalendarDays, formatCalendarDate, formatDateAtTime } from '@/lib/dates';
import { formatMoney, formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatLineKinds } from '../settings/line-kind-options';

/** Any Sunday: adding an ISO weekday gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

export interface FormatContext {
  currency: string;
  timeZone: string;
}

export function formatText(value: string | number): string {
  return String(value);
}

export function formatFlag(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export function formatAmount(amount: number, { currency }: FormatContext): string {
  return formatMoney(amount, currency);
}

export function formatRate(ratePct: number): string {
  return `${formatQuantity(ratePct)}%`;
}

export function formatDate(date: string): string {
  return formatCalendarDate(date);
}

export function formatInstant(instant: string, { timeZone }: FormatContext): string {
  return formatDateAtTime(instant, timeZone);
}

export function formatTax({ name, ratePct, lineKinds }: LocationTax): string {
  return `${name} ${formatRate(ratePct)} (${formatLineKinds(lineKinds)})`;
}

export function formatFee(fee: AutomaticFee, context: FormatContext): string {
  const { description, amount = 0, ratePct, maxAmount, lineKinds, taxable } = fee;
  const terms = joinDetails(
    ratePct ? formatRate(ratePct) : formatAmount(amount, context),
    lineKinds && formatLineKinds(lineKinds),
    maxAmount !== undefined && `at most ${formatAmount(maxAmount, context)}`,
    taxable === false && 'no tax',
  );
  return `${description} (${terms})`;
}

export function formatWeekdayPeriod(period: OpeningPeriod): string {
  const date = addCalendarDays(REFERENCE_SUNDAY, period.weekday);
  return `${formatCalendarDate(date, { weekday: 'short' })} ${formatOpeningPeriod(period)}`;
}

export function formatServicePart({ name, qty }: { name: string; qty: number }): string {
  return `${formatQuantity(qty)} × ${name}`;
}

export function createLabelFormatter(
  labels: Record<string, string | { label: string }>,
): (value: string) => string {
  return (value) => {
    const entry = labels[value] ?? value;
    return typeof entry === 'string' ? entry : entry.label;
  };
}

export function createOptionFormatter(options: Option<string>[]): (value: string) => string {
  return (value) => options.find((option) => option.value === value)?.label ?? value;
}
