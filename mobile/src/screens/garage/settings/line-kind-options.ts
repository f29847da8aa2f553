import * as yup from 'yup';
import type { LocationTax } from '@/api/schema.generated';
import type { Option } from '@/components/ui/chips';
import { localizeSpelling } from '@/lib/spelling';

type LineKind = LocationTax['lineKinds'][number];
export type WorkKind = Exclude<LineKind, 'fee'>;

export const LABELS_BY_KIND: Record<LineKind, string> = {
  labour: localizeSpelling('Labour'),
  part: 'Parts',
  sublet: 'Sublet',
  fee: 'Fees',
};

export const WORK_KINDS: WorkKind[] = ['labour', 'part', 'sublet'];
export const TAXABLE_KINDS: LineKind[] = [...WORK_KINDS, 'fee'];

export function createLineKindsSchema<Kind extends LineKind>(kinds: Kind[]): yup.Schema<Kind[]> {
  return yup.array(yup.string().oneOf(kinds).required()).min(1, 'Choose at least one').required();
}

export function listLineKindOptions(kinds: LineKind[]): Option<LineKind>[] {
  return kinds.map((value) => ({ value, label: LABELS_BY_KIND[value] }));
}

/** For example "labour, parts". */
export function formatLineKinds(kinds: LineKind[]): string {
  return kinds.map((kind) => LABELS_BY_KIND[kind].toLowerCase()).join(', ');
}
