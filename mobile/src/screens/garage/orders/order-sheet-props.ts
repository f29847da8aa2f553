import type { PartOrder } from '@/api/schema.generated';

export type OrderFormName = 'edit' | 'receipt' | 'return' | 'credit';

export interface OrderSheetProps {
  order: PartOrder;
  onClose: () => void;
}
