import type { CustomerAccount } from '@/api/schema.generated';
import { colors } from '@/constants/theme';

export const AGEING_PERIODS: {
  name: keyof CustomerAccount['ageing'];
  label: string;
  color: string;
}[] = [
  { name: 'notDue', label: 'Not due', color: colors.success },
  { name: 'days1To30', label: '1–30 days', color: colors.warning },
  { name: 'days31To60', label: '31–60 days', color: colors.danger },
  { name: 'days61To90', label: '61–90 days', color: colors.danger },
  { name: 'over90Days', label: 'Over 90 days', color: colors.danger },
];

export function getOverdueColor(overdueDays: number): string {
  return overdueDays > 30 ? colors.danger : colors.warning;
}
