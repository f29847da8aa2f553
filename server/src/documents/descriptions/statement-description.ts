import type {
  PdfDescription,
  PdfField,
  PdfRow,
  PdfTable,
} from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import type { Letterhead } from '../documents.repository.js';
import type { Statement, StatementEntry } from '../statements/statement-rules.js';
import {
  describeCustomer,
  describePaymentOptions,
  describeSeller,
  joinDetails,
  METHOD_LABELS,
} from './shared-sections.js';

const ENTRY_LABELS = {
  invoice: 'Invoice',
  void: 'Cancelled invoice',
  credit_note: 'Credit note',
  payment: 'payment',
  deposit: 'deposit',
  refund: 'refund',
};

function describeEntry(
  entry: StatementEntry,
  { formatMoney, formatDate, localizeSpelling }: PdfFormats,
): PdfRow {
  const { kind, method, reference, plate, purchaseOrder, amount } = entry;
  const text = method
    ? joinDetails(`${localizeSpelling(METHOD_LABELS[method])} ${ENTRY_LABELS[kind]}`, reference)
    : joinDetails(`${localizeSpelling(ENTRY_LABELS[kind])} ${reference}`, plate, purchaseOrder);
  return { cells: [formatDate(entry.date), text, formatMoney(amount), formatMoney(entry.balance)] };
}

function describeEntries(statement: Statement, formats: PdfFormats): PdfTable {
  const describeBalance = (label: string, date: string, balance: number): PdfRow => ({
    cells: [formats.formatDate(date), label, '', formats.formatMoney(balance)],
  });
  const { omittedEntryCount } = statement;
  const openingLabel =
    omittedEntryCount > 0
      ? `Opening balance and the first ${formats.formatNumber(omittedEntryCount)} entries`
      : 'Opening balance';
  return {
    kind: 'table',
    columns: [
      { title: 'Date', widthRatio: 0.22 },
      { title: 'Description', widthRatio: 0.42 },
      { title: 'Amount', widthRatio: 0.18, align: 'right' },
      { title: 'Balance', widthRatio: 0.18, align: 'right' },
    ],
    rows: [
      {
        ...describeBalance(openingLabel, statement.from, statement.openingBalance),
        variant: 'group',
      },
      ...statement.entries.map((entry) => describeEntry(entry, formats)),
      {
        ...describeBalance('Closing balance', statement.to, statement.closingBalance),
        variant: 'total',
      },
    ],
  };
}

function listAgeingFields({ ageing }: Statement, { formatMoney }: PdfFormats): PdfField[] {
  return [
    { label: 'Not overdue', value: formatMoney(ageing.notDue) },
    { label: '1–30 days late', value: formatMoney(ageing.days1To30) },
    { label: '31–60 days late', value: formatMoney(ageing.days31To60) },
    { label: '61–90 days late', value: formatMoney(ageing.days61To90) },
    { label: 'Over 90 days late', value: formatMoney(ageing.over90Days) },
  ];
}

/** `locationNames` is null for a statement of all the garage's locations. */
export function describeStatement(
  letterhead: Letterhead,
  statement: Statement,
  locationNames: string[] | null,
): PdfDescription {
  const { seller, customer, currency, footer } = letterhead;
  const formats = createPdfFormats(seller.countryCode, currency);
  const { formatMoney, formatDate } = formats;
  const { balance, closingBalance, depositTotal, credit } = statement;
  const result = {
    label: balance < 0 ? 'In credit' : 'Amount due',
    value: formatMoney(Math.abs(balance)),
  };
  const depositRows = [
    { label: 'Closing balance', value: formatMoney(closingBalance) },
    { label: 'Deposits held for open jobs', value: formatMoney(depositTotal) },
  ];
  return {
    ...describeSeller(seller, formats),
    title: 'Statement',
    subtitle: `${formatDate(statement.from)} – ${formatDate(statement.to)}`,
    fileName: `statement-${statement.to}.pdf`,
    parties: [describeCustomer('Account of', customer, formats)],
    summary: { ...result, note: `As of ${formatDate(statement.to)}` },
    sections: [
      { kind: 'facts', fields: listAgeingFields(statement, formats) },
      describeEntries(statement, formats),
      {
        kind: 'totals',
        rows: [...(depositTotal > 0 ? depositRows : []), { ...result, variant: 'final' }],
        notes: [
          {
            label: 'Locations',
            value: locationNames && `This statement covers only ${locationNames.join(', ')}.`,
          },
          ...describePaymentOptions(letterhead, balance),
          {
            label: 'Unused credit',
            value: credit > 0 ? `${formatMoney(credit)}, included in the balance` : null,
          },
        ],
      },
    ],
    footer,
  };
}
