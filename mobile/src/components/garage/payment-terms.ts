import { createNumberSchema } from '@/lib/field-schemas';
import { formatCount } from '@/lib/text';

export const paymentTermsDaysSchema = createNumberSchema({ min: 0, max: 365 });

export function formatPaymentTerms(dayCount: number): string {
  return dayCount === 0 ? 'due on receipt' : `due in ${formatCount(dayCount, 'day')}`;
}
