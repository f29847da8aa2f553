import type { Invoice } from '../../billing/invoices.schemas.js';
import { getCalendarDate } from '../../common/calendar.js';
import {
  compactList,
  type PdfDescription,
  type PdfField,
  type PdfSummary,
  type PdfTable,
  type PdfTotals,
} from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import { DEFAULT_REMINDER_TITLE } from '../../customers/reminders/service-interval-rules.js';
import { sumTotals } from '../../pricing/line-total-rules.js';
import type { LineKind } from '../../pricing/pricing.schemas.js';
import {
  CHANNEL_LABELS,
  describeCustomer,
  describePaymentOptions,
  describeSeller,
  describeVehicle,
  joinDetails,
  METHOD_LABELS,
} from './shared-sections.js';
import { describeWorkTable, listTaxRows } from './work-sections.js';

const LINE_KIND_LABELS: Record<LineKind, string> = {
  labour: 'Labour',
  part: 'Parts',
  sublet: 'Outside work',
  fee: 'Fees',
  discount: 'Discounts',
};
const RATING_LABELS = { urgent: 'Urgent', advisory: 'Advisory' };

function describeSummary(invoice: Invoice, { formatMoney, formatDate }: PdfFormats): PdfSummary {
  if (invoice.status === 'void') {
    return { label: 'Status', value: 'VOID', note: 'Nothing to pay.', mark: 'negative' };
  }
  if (invoice.balance > 0) {
    const note = `Due ${formatDate(invoice.dueDate)}`;
    return { label: 'Amount due', value: formatMoney(invoice.balance), note };
  }
  const value = invoice.credited > 0 && invoice.paid === 0 ? 'CREDITED' : 'PAID';
  const note =
    invoice.paid > 0 ? `${formatMoney(invoice.paid)} received. Thank you.` : 'Nothing to pay.';
  return { label: 'Status', value, note, mark: 'positive' };
}

function describeApprovals({ details, timeZone }: Invoice, formats: PdfFormats): PdfField {
  const sentences = details?.approvals.map(({ byName, recordedByName, channel, at, total }) => {
    const date = formats.formatDate(getCalendarDate(at, timeZone));
    const recorder = recordedByName ? `, recorded by ${recordedByName}` : '';
    return `${byName} approved ${formats.formatMoney(total)} ${CHANNEL_LABELS[channel]} on ${date}${recorder}.`;
  });
  return { label: 'Approval', value: sentences?.join('\n') };
}

function listFollowUpFields({ details, vehicle }: Invoice, formats: PdfFormats): PdfField[] {
  const advisories = details?.advisories.map(({ name, rating, note }) =>
    joinDetails(`${RATING_LABELS[rating]}: ${name}`, note),
  );
  const reminders = details?.reminders ?? [];
  const hasNamedService = reminders.some(({ title }) => title !== DEFAULT_REMINDER_TITLE);
  const reminderLines = reminders.map(({ title, dueDate, dueOdometer }) => {
    const limits = compactList([
      dueDate && formats.formatDate(dueDate),
      dueOdometer !== null && `${formats.formatNumber(dueOdometer)} ${vehicle.odometerUnit}`,
    ]).join(' or ');
    return hasNamedService ? `${title}: ${limits}` : limits;
  });
  return [
    { label: 'Still needs attention', value: advisories?.join('\n') },
    { label: hasNamedService ? 'Next due' : 'Next service', value: reminderLines.join('\n') },
  ];
}

function describeTotals(invoice: Invoice, formats: PdfFormats): PdfTotals {
  const { formatMoney } = formats;
  // Without a suffix, the rows would appear to add up to the amount before tax below them.
  const isTaxIncluded = invoice.isTaxInclusive && invoice.subtotal < invoice.total;
  const kindRows = Object.entries(LINE_KIND_LABELS).map(([kind, label]) => {
    const lines = invoice.lines.filter((line) => line.kind === kind);
    const labelSuffix = isTaxIncluded && lines.some((line) => line.taxable) ? ', with tax' : '';
    return (
      lines.length > 0 && {
        label: formats.localizeSpelling(label) + labelSuffix,
        value: formatMoney(sumTotals(lines)),
        variant: 'detail' as const,
      }
    );
  });
  return {
    kind: 'totals',
    rows: [
      ...kindRows,
      ...listTaxRows(invoice, formats),
      { label: `Total (${invoice.currency})`, value: formatMoney(invoice.total), variant: 'total' },
      invoice.credited > 0 && { label: 'Credited', value: formatMoney(-invoice.credited) },
      invoice.paid > 0 && { label: 'Paid', value: formatMoney(-invoice.paid) },
      { label: 'Balance due', value: formatMoney(invoice.balance), variant: 'final' },
    ],
    notes: [
      ...describePaymentOptions(invoice.details, invoice.balance),
      describeApprovals(invoice, formats),
      ...listFollowUpFields(invoice, formats),
    ],
  };
}

function describeLedger(
  { creditNotes, payments }: Invoice,
  { formatMoney, formatDate, localizeSpelling }: PdfFormats,
): PdfTable {
  const creditEntries = creditNotes.map(({ number, issueDate, taxes, total }) => {
    const taxText = taxes
      .filter(({ amount }) => amount > 0)
      .map(({ name, amount }) => `${name} ${formatMoney(amount)}`)
      .join(', ');
    const text = `Credit note ${number}${taxText && ` (includes ${taxText})`}`;
    return { text, date: issueDate, amount: total };
  });
  const paymentEntries = payments.map(({ kind, isDeposit, method, reference, date, amount }) => ({
    text: joinDetails(
      `${localizeSpelling(METHOD_LABELS[method])} ${isDeposit ? 'deposit' : kind}`,
      reference,
    ),
    date,
    amount: kind === 'refund' ? -amount : amount,
  }));
  return {
    kind: 'table',
    columns: [
      { title: creditNotes.length > 0 ? 'Payments and credits' : 'Payments', widthRatio: 0.6 },
      { title: 'Date', widthRatio: 0.22, align: 'right' },
      { title: 'Amount', widthRatio: 0.18, align: 'right' },
    ],
    rows: [...creditEntries, ...paymentEntries]
      .toSorted((first, second) => first.date.localeCompare(second.date))
      .map(({ text, date, amount }) => ({ cells: [text, formatDate(date), formatMoney(amount)] })),
  };
}

/** Customers receive this document, so it omits costs, payment notes and all reasons. */
export function describeInvoice(invoice: Invoice): PdfDescription {
  const { details } = invoice;
  const formats = createPdfFormats(invoice.seller.countryCode, invoice.currency);
  return {
    ...describeSeller(invoice.seller, formats),
    title: details?.title ?? 'Invoice',
    subtitle: invoice.status === 'void' ? `${invoice.number} (void)` : invoice.number,
    fileName: `${invoice.number}.pdf`,
    parties: [
      describeCustomer('Billed to', invoice.customer, formats),
      describeVehicle(invoice.vehicle, formats),
    ],
    summary: describeSummary(invoice, formats),
    sections: [
      {
        kind: 'facts',
        fields: [
          { label: 'Issued', value: formats.formatDate(invoice.issueDate) },
          {
            label: formats.localizeSpelling('Date of supply'),
            value: details && formats.formatDate(details.supplyDate),
          },
          { label: 'Due', value: formats.formatDate(invoice.dueDate) },
          { label: 'Job', value: invoice.jobNumber },
          { label: 'Purchase order', value: details?.purchaseOrder },
        ],
      },
      {
        kind: 'notes',
        fields: [
          { label: 'Customer reported', value: details?.complaint },
          { label: 'Work done', value: details?.workDone },
        ],
      },
      describeWorkTable(invoice.lines, formats),
      describeTotals(invoice, formats),
      describeLedger(invoice, formats),
    ],
    footer: details?.footer,
  };
}
