import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useJob } from '@/api/jobs';
import type { Invoice, Payment } from '@/api/schema.generated';
import { InvoiceBalanceCard } from '@/components/invoices/invoice-balance-card';
import { AmountText } from '@/components/money/amount-text';
import { PricedLineRow } from '@/components/money/priced-line-row';
import { TotalsSummary } from '@/components/money/totals-summary';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate, formatDayAndTime } from '@/lib/dates';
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
        <AmountText
          variant="label"
          amount={isRefund ? -payment.amount : payment.amount}
          currency={invoice.currency}
        />
      }
    />
  );
}

export function InvoiceDetails({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigation();
  const date = describeInvoiceDate(invoice, useCurrentTime());
  const { currency, vehicle, jobId } = invoice;
  // The invoice's snapshot of the vehicle has no `bodyType` or `paintColor`.
  const { data: job } = useJob(jobId);
  return (
    <ScrollContent>
      {invoice.status === 'void' && (
        <Banner
          icon="slash"
          color={colors.danger}
          message={`Voided by ${invoice.voidedByName}: ${invoice.voidReason}`}
        />
      )}
      <InvoiceBalanceCard
        title={date.text}
        isOverdue={date.isOverdue}
        invoice={invoice}
        currency={currency}
      />
      <ListCard>
        <ListRow
          title={formatVehicleName(vehicle)}
          subtitle={joinDetails(`Job ${invoice.jobNumber}`, vehicle.plate)}
          leading={<VehicleDrawing vehicle={job?.vehicle} width={60} />}
          onPress={() => navigation.navigate('JobCard', { jobId }, { pop: true })}
        />
      </ListCard>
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
            title={`Billed to ${invoice.customer.name}`}
            subtitle={invoice.customer.address}
            leading={<IconTile icon="user" />}
          />
          <ListRow
            title={`Issued on ${formatCalendarDate(invoice.issueDate)}`}
            subtitle={`Payable by ${formatCalendarDate(invoice.dueDate)}`}
            leading={<IconTile icon="calendar" />}
          />
        </ListCard>
      </Section>
    </ScrollContent>
  );
}
