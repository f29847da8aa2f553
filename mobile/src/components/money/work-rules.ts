import type { EstimateLine } from '@/api/schema.generated';
import { formatCount } from '@/lib/text';

/** A null `groupId` selects the discounts on the whole job. */
export function listGroupLines<Line extends { groupId: string | null }>(
  lines: Line[],
  groupId: string | null,
): Line[] {
  return lines.filter((line) => line.groupId === groupId);
}

/** True when `lines` add to approved work or increase it. */
export function isExtraWork(lines: EstimateLine[]): boolean {
  return (
    lines.some((line) => !line.isPreviouslyApproved) &&
    lines.some((line) => line.isPreviouslyApproved || line.previousValues !== null)
  );
}

/** Formats a group's content, such as "Labour and 2 parts" or "Optional · labour and 1 part". */
export function formatGroupContent(lines: EstimateLine[], isOptional: boolean): string {
  if (isExtraWork(lines)) {
    return isOptional ? 'Optional extra' : 'Extra on approved work';
  }
  const partCount = lines.filter((line) => line.kind === 'part').length;
  const content = [
    lines.some((line) => line.kind === 'labour') && 'Labour',
    partCount > 0 && formatCount(partCount, 'part'),
  ]
    .filter(Boolean)
    .join(' and ');
  if (!isOptional) {
    return content;
  }
  return lines.length === 1 ? 'Optional' : `Optional · ${content.toLowerCase()}`;
}
