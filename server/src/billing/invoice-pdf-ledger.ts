import { type TableColumn, writeTable } from '../common/pdf/pdf-table.js';
import type { PdfFormats } from '../common/pdf/pdf-formats.js';
import type { Invoice } from './invoices.schemas.js';

const METHOD_LABELS = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  cheque: 'Cheque',
  other: 'Other',
};

function createColumns(title: string): TableColumn[] {
  return [
    { title, widthRatio: 0.5 },
    { title: 'DATE', widthRatio: 0.29, align: 'right' },
    { title: 'AMOUNT', widthRatio: 0.21, align: 'right' },
  ];
}

export function writeCreditNotes(
  document: PDFKit.PDFDocument,
  { creditNotes }: Invoice,
  formats: PdfFormats,
): void {
  const rows = creditNotes.map(({ number, issueDate, taxes, total }) => {
    const taxText = taxes
      .filter(({ amount }) => amount > 0)
      .map(({ name, amount }) => `${name} ${formats.formatMoney(amount)}`)
      .join(', ');
    return [
      taxText ? `${number} (includes ${taxText})` : number,
      formats.formatDate(issueDate),
      formats.formatMoney(-total),
    ];
  });
  writeTable(document, createColumns('CREDIT NOTES'), rows);
}

export function writePayments(
  document: PDFKit.PDFDocument,
  invoice: Invoice,
  formats: PdfFormats,
): void {
  const rows = invoice.payments.map(({ kind, isDeposit, method, date, amount }) => [
    `${METHOD_LABELS[method]} ${isDeposit ? 'deposit' : kind}`,
    formats.formatDate(date),
    formats.formatMoney(kind === 'refund' ? -amount : amount),
  ]);
  writeTable(document, createColumns('PAYMENTS'), rows);
}
