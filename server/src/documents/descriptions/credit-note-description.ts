import type { CreditNote } from '../../billing/credit-notes/credit-notes.schemas.js';
import type { Invoice } from '../../billing/invoices.schemas.js';
import type { PdfDescription, PdfTable } from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import { sumDecimals } from '../../pricing/decimals.js';
import {
  describeCustomer,
  describeSeller,
  describeVehicle,
  joinDetails,
} from './shared-sections.js';
import { formatLineDetail, formatLineQuantity, listTaxRows } from './work-sections.js';

/** The rows sum to `creditedAmount`, which an exemption or an earlier credit can put below the lines. */
function describeCreditedLines(
  invoice: Invoice,
  lineIds: string[],
  creditedAmount: number,
  formats: PdfFormats,
): PdfTable {
  const lines = invoice.lines.filter(({ id }) => lineIds.includes(id));
  const lineRows = lines.map((line) => ({
    cells: [
      line.description,
      formatLineQuantity(line, formats),
      formats.formatMoney(line.netAmount),
    ],
    detail: joinDetails(formatLineDetail(line), line.netAmount < line.total && 'After discounts'),
  }));
  const remainder = sumDecimals([creditedAmount, ...lines.map(({ netAmount }) => -netAmount)]);
  const remainderText = lines.length > 0 ? 'Adjustment' : `Credit on invoice ${invoice.number}`;
  const remainderRow = { cells: [remainderText, formats.formatMoney(remainder)] };
  return {
    kind: 'table',
    columns: [
      { title: 'Description', widthRatio: 0.68 },
      { title: lines.length > 0 ? 'Qty' : '', widthRatio: 0.12, align: 'right' },
      { title: 'Credited', widthRatio: 0.2, align: 'right' },
    ],
    rows: remainder === 0 ? lineRows : [...lineRows, remainderRow],
  };
}

/** Has the parties and the logo of `invoice`, and omits the staff-only `reason`. */
export function describeCreditNote(invoice: Invoice, creditNote: CreditNote): PdfDescription {
  const formats = createPdfFormats(invoice.seller.countryCode, invoice.currency);
  const { details, isTaxExempt } = invoice;
  // An exempt customer is credited net prices.
  const isTaxInclusive = invoice.isTaxInclusive && !isTaxExempt;
  const creditedAmount = isTaxInclusive ? creditNote.total : creditNote.subtotal;
  const total = formats.formatMoney(creditNote.total);
  return {
    ...describeSeller(invoice.seller, formats),
    title: 'Credit note',
    subtitle: creditNote.number,
    fileName: `${creditNote.number}.pdf`,
    parties: [
      describeCustomer('Credited to', invoice.customer, formats),
      describeVehicle(invoice.vehicle, formats),
    ],
    summary: { label: 'Amount credited', value: total, note: `On invoice ${invoice.number}` },
    sections: [
      {
        kind: 'facts',
        fields: [
          { label: 'Issued', value: formats.formatDate(creditNote.issueDate) },
          { label: 'Invoice', value: invoice.number },
          { label: 'Invoice date', value: formats.formatDate(invoice.issueDate) },
          { label: 'Job', value: invoice.jobNumber },
          { label: 'Purchase order', value: details?.purchaseOrder },
        ],
      },
      describeCreditedLines(invoice, creditNote.lineIds, creditedAmount, formats),
      {
        kind: 'totals',
        rows: [
          ...listTaxRows({ ...creditNote, isTaxInclusive, isTaxExempt }, formats),
          { label: `Credited (${invoice.currency})`, value: total, variant: 'final' },
        ],
      },
    ],
    footer: details?.footer,
  };
}
