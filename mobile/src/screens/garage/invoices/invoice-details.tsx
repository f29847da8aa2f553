import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Invoice, Payment } from '@/api/schema.generated';
import { InvoiceBalanceCard } from '@/components/invoices/invoice-balance-card';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { TotalsSummary } from '@/components/money/totals-summary';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tiles';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, formatDayAndTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { describeInvoiceDate, PAYMENT_METHOD_APPEARANCE } from './invoice-messages';

function PaymentRow({ payment, invoice }: { payment: Payment; invoice: Invoice }): ReactElement {
  const { label, icon } = PAYMENT_METHOD_APPEARANCE[payment.method];
  const isRefund = payment.kind === 'refund';
  const time = formatDayAndTime(payment.at, invoice.timeZone, useCurrentTime());
  return (
    <ListRow
      title={`${label} ${isRefund ? 'refund' : 'payment'}`}
      subtitle={joinDetails(getFirstName(payment.byName), time, payment.note)}
      leading={<IconTile icon={icon} color={isRefund ? colors.danger : colors.success} />}
      trailing={
        <Text variant="label">
          {formatMoney(isRefund ? -payment.amount : payment.amount, invoice.currency)}
        </Text>
      }
    />
  );
}

export function InvoiceDetails({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigation();
  const date = describeInvoiceDate(invoice, useCurrentTime());
  const { currency, vehicle, jobId } = invoice;
  return (
    <ScrollContent>
      {invoice.status === 'void' && (
        <Banner
          icon="slash"
          color={colors.danger}
          message={`Voided by ${invoice.voidedByName}: ${invoice.voidReason}`}
        />
      )}
      <InvoiceBalanceCard title={date.text} invoice={invoice} currency={currency} />
      {invoice.payments.length > 0 && (
        <Section title="Payments">
          <ListCard>
            {invoice.payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} invoice={invoice} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="Work and parts">
        <ListCard>
          {invoice.lines.map((line) => (
            <PricedLineRow key={line.id} line={line} currency={currency} isListRow />
          ))}
          <TotalsSummary totals={invoice} currency={currency} />
        </ListCard>
      </Section>
      <Section title="Details">
        <ListCard>
          <ListRow
            title={`Job ${invoice.jobNumber}`}
            subtitle={joinDetails(formatVehicleName(vehicle), vehicle.plate)}
            leading={<IconTile icon="car" />}
            onPress={() => navigation.navigate('JobCard', { jobId }, { pop: true })}
          />
          <ListRow
            title={`Billed to ${invoice.customer.name}`}
            subtitle={invoice.customer.address}
            leading={<IconTile icon="user" color={colors.violet} />}
          />
          <ListRow
            title={`Issued on ${formatCalendarDate(invoice.issueDate)}`}
            subtitle={`Payable by ${formatCalendarDate(invoice.dueDate)}`}
            leading={<IconTile icon="calendar" color={colors.blue} />}
          />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
