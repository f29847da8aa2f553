import type { CustomerPayment } from '../../billing/accounts/accounts.schemas.js';
import { sumAmounts } from '../../billing/ledger/allocation-rules.js';
import type { PdfDescription, PdfTable } from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import { sumDecimals } from '../../pricing/decimals.js';
import type { Letterhead } from '../documents.repository.js';
import { describeCustomer, describeSeller, METHOD_LABELS } from './shared-sections.js';

const NUMBER_LENGTH = 8;
const LABELS_BY_KIND = {
  payment: { title: 'Receipt', party: 'Received from', amount: 'Amount received' },
  refund: { title: 'Refund receipt', party: 'Refunded to', amount: 'Amount refunded' },
};

function describeAllocations(
  { amount, allocations }: CustomerPayment,
  { formatMoney }: PdfFormats,
): PdfTable {
  const rows = allocations.map((allocation) => ({
    cells: [
      `${allocation.invoiceId ? 'Invoice' : 'Deposit for job'} ${allocation.number}`,
      formatMoney(allocation.amount),
    ],
  }));
  const remainder = sumDecimals([amount, -sumAmounts(allocations)]);
  return {
    kind: 'table',
    columns: [
      { title: 'For', widthRatio: 0.75 },
      { title: 'Amount', widthRatio: 0.25, align: 'right' },
    ],
    rows: remainder > 0 ? [...rows, { cells: ['Your account', formatMoney(remainder)] }] : rows,
  };
}

/** Omits the staff-only note and the reasons of corrections. */
export function describeReceipt(
  { seller, customer, currency, footer }: Letterhead,
  payment: CustomerPayment,
): PdfDescription {
  const formats = createPdfFormats(seller.countryCode, currency);
  const labels = LABELS_BY_KIND[payment.kind];
  const number = `R-${payment.id.slice(0, NUMBER_LENGTH).toUpperCase()}`;
  const amount = formats.formatMoney(payment.amount);
  return {
    ...describeSeller(seller, formats),
    title: labels.title,
    subtitle: number,
    fileName: `receipt-${number}.pdf`,
    parties: [describeCustomer(labels.party, customer, formats)],
    summary:
      payment.amount > 0
        ? {
            label: labels.amount,
            value: amount,
            note:
              payment.corrections.length > 0 ? 'Corrected. Replaces earlier copies.' : undefined,
          }
        : {
            label: 'Status',
            value: 'VOID',
            note: `This ${payment.kind} was removed.`,
            mark: 'negative',
          },
    sections: [
      {
        kind: 'facts',
        fields: [
          { label: 'Date', value: formats.formatDate(payment.date) },
          { label: 'Method', value: formats.localizeSpelling(METHOD_LABELS[payment.method]) },
          { label: 'Recorded by', value: payment.byName },
          { label: 'Reference', value: payment.reference },
        ],
      },
      describeAllocations(payment, formats),
      { kind: 'totals', rows: [{ label: `Total (${currency})`, value: amount, variant: 'final' }] },
    ],
    footer,
  };
}
