import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTakingsPayments } from '@/api/reports';
import type { PaymentMethod } from '@/api/schema.generated';
import type { DateRange } from '@/components/periods/period-rules';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { localizeSpelling } from '@/lib/spelling';
import { joinDetails } from '@/lib/text';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import { RecordListScreen } from './record-list-screen';
import { TakingsPaymentRow } from './takings-payment-row';

export function TakingsPaymentsScreen({
  route: { params },
}: StaticScreenProps<DateRange & { method?: PaymentMethod; byName?: string }>): ReactElement {
  const { method, byName } = params;
  const query = useTakingsPayments({ ...params, locationId: useSelectedLocation()?.id });
  return (
    <RecordListScreen
      title={joinDetails(
        localizeSpelling('Takings'),
        method && PAYMENT_METHOD_APPEARANCE[method].label,
        byName,
      )}
      range={params}
      query={query}
      renderItem={(payment) => <TakingsPaymentRow payment={payment} range={params} />}
    />
  );
}
