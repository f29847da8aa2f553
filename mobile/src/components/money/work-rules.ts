import type { EstimateLine } from '@/api/schema.generated';
import { localizeSpelling } from '@/lib/spelling';
import { formatCount } from '@/lib/text';

/** A null `groupId` selects the automatic fees and the discounts on the whole job. */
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

/** True for an approved discount whose removal has no answer. */
export function isPendingRemoval({
  kind,
  unitPrice,
  ratePct,
  previousValues,
}: Pick<EstimateLine, 'kind' | 'unitPrice' | 'ratePct' | 'previousValues'>): boolean {
  return kind === 'discount' && unitPrice === 0 && ratePct === null && previousValues !== null;
}

/** Formats a group's content, such as "Labour and 2 parts" or "Optional · labour and 1 part". */
export function formatGroupContent(lines: EstimateLine[], isOptional: boolean): string {
  if (isExtraWork(lines)) {
    return isOptional ? 'Optional extra' : 'Extra on approved work';
  }
  const countLines = (kind: EstimateLine['kind']): number =>
    lines.filter((line) => line.kind === kind).length;
  const phrases = [
    countLines('labour') > 0 && localizeSpelling('labour'),
    countLines('part') > 0 && formatCount(countLines('part'), 'part'),
    countLines('sublet') > 0 && 'outside work',
    countLines('fee') > 0 && formatCount(countLines('fee'), 'fee'),
  ].filter(Boolean);
  const content = [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
  if (!isOptional) {
    return content.charAt(0).toUpperCase() + content.slice(1);
  }
  return lines.length === 1 ? 'Optional' : `Optional · ${content}`;
}
