import type { Part } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { colors } from '@/constants/theme';
import { getWorkIcon } from '@/lib/work-icons';

export function getStockStatus(part: Part): { label: string; icon: SolidIconName; color: string } {
  if (part.isArchived) {
    return { label: 'Archived', icon: 'box-archive', color: colors.textMuted };
  }
  if (part.isLowStock && part.qty <= 0) {
    return { label: 'Out of stock', icon: 'circle-exclamation', color: colors.danger };
  }
  if (part.isLowStock) {
    return { label: 'Low stock', icon: 'triangle-exclamation', color: colors.warning };
  }
  const label = part.qty > 0 ? 'In stock' : 'Out of stock';
  return { label, icon: getWorkIcon(part.name, 'gear'), color: colors.textMuted };
}
