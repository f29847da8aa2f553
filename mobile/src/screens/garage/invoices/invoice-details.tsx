import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useJob } from '@/api/jobs';
import type { Invoice, Payment } from '@/api/schema.generated';
import { CreditNoteRow } from '@/components/invoices/credit-note-row';
import { InvoiceBalanceCard } from '@/components/invoices/invoice-balance-card';
import { InvoiceLinesSection } from '@/components/invoices/invoice-lines-section';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tiles';
import { VehicleDrawing } from '@/components/vehicles/vehicle-drawing';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles';
import { PaymentRow } from '../payments/payment-row';
import { findCurrentPayment } from '../payments/payment-selection';
import { ReceiptSheet } from '../payments/receipt-sheet';
import { describeInvoiceDate } from './invoice-messages';

function formatPaymentDetail(payment: Payment, currency: string): string {
  const { byName, reference, amount, totalAmount, isCorrected, note } = payment;
  return joinDetails(
    getFirstName(byName),
    reference,
    amount !== totalAmount && `Part of ${formatMoney(totalAmount, currency)}`,
    isCorrected && 'Corrected',
    note,
  );
}

export function InvoiceDetails({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigation();
  const date = describeInvoiceDate(invoice, useCurrentTime());
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  const { currency, customer, customerId, vehicle, jobId } = invoice;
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
        customerId={customerId}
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
              <PaymentRow
                key={payment.id}
                payment={payment}
                currency={currency}
                detail={formatPaymentDetail(payment, currency)}
                onPress={() => setSelectedPayment(payment)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {invoice.creditNotes.length > 0 && (
        <Section title="Credit notes">
          <ListCard>
            {invoice.creditNotes.map((creditNote) => (
              <CreditNoteRow
                key={creditNote.id}
                creditNote={creditNote}
                customerId={customerId}
                currency={currency}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <InvoiceLinesSection invoice={invoice} currency={currency} />
      <Section title="Details">
        <ListCard>
          <ListRow
            title={`Billed to ${customer.name}`}
            subtitle={joinDetails(customer.taxId && `Tax ID ${customer.taxId}`, customer.address)}
            leading={<IconTile icon="user" />}
            onPress={() => navigation.navigate('Customer', { customerId }, { pop: true })}
          />
          <ListRow
            title={`Issued on ${formatCalendarDate(invoice.issueDate)}`}
            subtitle={`Payable by ${formatCalendarDate(invoice.dueDate)}`}
            leading={<IconTile icon="calendar" />}
          />
        </ListCard>
      </Section>
      {selectedPayment && (
        <ReceiptSheet
          payment={findCurrentPayment(invoice.payments, selectedPayment)}
          customerId={customerId}
          currency={currency}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </ScrollContent>
  );
}
