import type { ReactElement } from 'react';
import type { Payment } from '@/api/schema.generated';
import { AmountText } from '@/components/money/amount-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { formatCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import { formatPaymentTitle } from './payment-messages';

interface PaymentRowProps {
  payment: Pick<Payment, 'kind' | 'isDeposit' | 'method' | 'amount' | 'date'>;
  currency: string;
  /** Follows the date. */
  detail: string;
  onPress?: () => void;
}

export function PaymentRow({ payment, currency, detail, onPress }: PaymentRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const { icon } = PAYMENT_METHOD_APPEARANCE[payment.method];
  const isRefund = payment.kind === 'refund';
  const amount = isRefund && payment.amount > 0 ? -payment.amount : payment.amount;
  return (
    <ListRow
      title={formatPaymentTitle(payment)}
      subtitle={joinDetails(formatCalendarDate(payment.date), detail)}
      leading={
        !isNarrowWindow && (
          <IconTile icon={icon} color={isRefund ? colors.danger : colors.success} />
        )
      }
      trailing={
        <Row gap="xs">
          <AmountText variant="label" amount={amount} currency={currency} />
          {onPress && <Icon name="chevron-right" color={colors.textMuted} />}
        </Row>
      }
      onPress={onPress}
    />
  );
}
