import type { Option } from '@/components/ui/chips';

/** The options of a form's `isPercentage` field. */
export const PRICE_TYPE_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'Fixed amount' },
  { value: true, label: 'Percentage' },
];
