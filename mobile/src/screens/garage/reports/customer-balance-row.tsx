import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CustomerBalance } from '@/api/schema.generated';
import { formatCount, joinDetails } from '@/lib/text';
import { getOverdueColor } from '../customer-account/ageing-periods';
import { AmountRow } from './amount-row';

export function CustomerBalanceRow({
  customerId,
  customerName,
  balance,
  invoiceCount,
  overdueDays,
}: CustomerBalance): ReactElement {
  const navigation = useNavigation();
  const isOverdue = overdueDays > 0;
  const overdueLabel = `${invoiceCount > 1 ? 'up to ' : ''}${formatCount(overdueDays, 'day')} overdue`;
  return (
    <AmountRow
      title={customerName}
      subtitle={joinDetails(formatCount(invoiceCount, 'invoice'), isOverdue && overdueLabel)}
      subtitleColor={isOverdue ? getOverdueColor(overdueDays) : undefined}
      amount={balance}
      onPress={() => navigation.navigate('Customer', { customerId })}
    />
  );
}
