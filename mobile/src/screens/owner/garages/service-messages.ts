import type { DirectoryLocation, OfferedService } from '@/api/schema.generated';
import { localizeSpelling } from '@/lib/spelling';
import { joinDetails } from '@/lib/text';

const MINUTES_PER_HOUR = 60;

const PARTS_COVERAGE_LABELS: Record<OfferedService['partsCoverage'], string> = {
  none: localizeSpelling('labour only'),
  some: 'some parts extra',
  all: 'parts included',
};

/** For example "About 1 h 30 min · parts included". */
export function formatServiceDetails({
  defaultLabourHours,
  partsCoverage,
  taxable,
}: OfferedService): string {
  const totalMinutes = Math.max(1, Math.round(defaultLabourHours * MINUTES_PER_HOUR));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const duration = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
  if (!taxable && partsCoverage === 'none') {
    return joinDetails(`About ${duration}`, 'no tax');
  }
  return joinDetails(
    `About ${duration}`,
    PARTS_COVERAGE_LABELS[partsCoverage],
    !taxable && localizeSpelling('no tax on labour'),
  );
}

export function describePriceTax({ isTaxInclusive, hasAutomaticFees }: DirectoryLocation): string {
  return joinDetails(
    isTaxInclusive ? 'Prices include tax' : 'Prices before tax',
    hasAutomaticFees && 'fees extra',
  );
}
