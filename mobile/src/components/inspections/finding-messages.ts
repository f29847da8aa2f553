import type { Finding } from '@/api/schema.generated';
import { RATING_APPEARANCE } from '@/constants/inspection-ratings';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';

export function getFindingBadge({ isRepaired, rating }: Finding): { label: string; color: string } {
  const { label, color } = RATING_APPEARANCE[rating];
  return isRepaired ? { label: 'Repaired', color: colors.success } : { label, color };
}

/** Formats the counts like "1 repaired · 2 advisory · 12 good", in the order of `findings`. */
export function formatFindingCounts(findings: Finding[]): string {
  const countByLabel = new Map<string, number>();
  for (const { label } of findings.map(getFindingBadge)) {
    countByLabel.set(label, (countByLabel.get(label) ?? 0) + 1);
  }
  return joinDetails(
    ...[...countByLabel].map(([label, findingCount]) => `${findingCount} ${label.toLowerCase()}`),
  );
}

/** The `note` of a repaired finding describes its state before the repair. */
export function formatFindingNote({ isRepaired, rating, note }: Finding): string | null {
  return isRepaired ? joinDetails(`Was ${rating}`, note) : note;
}
