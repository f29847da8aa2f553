import type { PdfFormats } from '../common/pdf/pdf-formats.js';
import { type TableColumn, writeTable } from '../common/pdf/pdf-table.js';
import type { PricedLine, TaxAmount, Totals } from '../pricing/pricing.schemas.js';

const TITLE_BY_LINE_KIND: Record<PricedLine['kind'], string> = {
  labour: 'LABOUR',
  part: 'PARTS',
  sublet: 'OUTSIDE WORK',
  fee: 'FEES',
  discount: 'DISCOUNTS',
};

function formatLineCells(line: PricedLine, { formatMoney, formatNumber }: PdfFormats): string[] {
  const description = [
    line.description,
    line.maxAmount !== null && `(up to ${formatMoney(line.maxAmount)})`,
    line.taxable === false && '(no tax)',
  ];
  const calculation =
    line.ratePct === null
      ? [formatNumber(line.qty), formatMoney(line.unitPrice)]
      : ['', `${formatNumber(line.ratePct)}%`];
  return [description.filter(Boolean).join(' '), ...calculation, formatMoney(line.total)];
}

export function writeLines(
  document: PDFKit.PDFDocument,
  lines: PricedLine[],
  formats: PdfFormats,
): void {
  for (const [kind, title] of Object.entries(TITLE_BY_LINE_KIND)) {
    const columns: TableColumn[] = [
      { title, widthRatio: 0.5 },
      { title: kind === 'labour' ? 'HOURS' : 'QTY', widthRatio: 0.12, align: 'right' },
      { title: kind === 'labour' ? 'RATE' : 'UNIT PRICE', widthRatio: 0.17, align: 'right' },
      { title: 'AMOUNT', widthRatio: 0.21, align: 'right' },
    ];
    const rows = lines
      .filter((line) => line.kind === kind)
      .map((line) => formatLineCells(line, formats));
    writeTable(document, columns, rows);
  }
}

/** Returns the rows between the lines and the total. Each of several taxes has its `taxableAmount`. */
export function listTaxRows(
  totals: Totals,
  formats: PdfFormats,
): { label: string; amount: number }[] {
  const { subtotal, taxes, isTaxInclusive, isTaxExempt } = totals;
  const formatName = (tax: TaxAmount): string =>
    `${tax.name} ${formats.formatNumber(tax.ratePct)}%`;
  if (isTaxExempt && isTaxInclusive) {
    return taxes.flatMap((tax) =>
      tax.exemptAmount
        ? { label: `Exempt from ${formatName(tax)}`, amount: -tax.exemptAmount }
        : [],
    );
  }
  const chargedRows = taxes.map((tax) => {
    const base = taxes.length === 1 ? '' : ` on ${formats.formatMoney(tax.taxableAmount)}`;
    return {
      label: `${formatName(tax)}${base}${isTaxInclusive ? ', included in prices' : ''}`,
      amount: tax.amount,
    };
  });
  return [
    { label: isTaxInclusive ? 'Before tax' : 'Subtotal', amount: subtotal },
    ...(isTaxExempt ? [{ label: 'Tax exempt', amount: 0 }] : chargedRows),
  ];
}
