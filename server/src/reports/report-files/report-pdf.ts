import type { Invoice } from '../../billing/invoices.schemas.js';
import type { PdfDescription } from '../../common/pdf/pdf-description.js';
import { createPdfFormats, type PdfFormats } from '../../common/pdf/pdf-formats.js';
import type { ReportCell, ReportContent, ReportTable } from './report-content.js';

/** Layout is synchronous, so this limit per table bounds its time. */
const MAX_ROW_COUNT = 500;

function formatCell(cell: ReportCell, formats: PdfFormats): string {
  if (cell === null || typeof cell === 'string') {
    return cell ?? '–';
  }
  if (typeof cell === 'number') {
    return formats.formatNumber(cell);
  }
  return 'amount' in cell ? formats.formatMoney(cell.amount) : formats.formatDate(cell.date);
}

async function describeTable(
  { title, columns, rowBatches }: ReportTable,
  formats: PdfFormats,
): Promise<PdfDescription['sections']> {
  const rows: ReportCell[][] = [];
  for await (const batch of rowBatches) {
    rows.push(...batch);
    if (rows.length > MAX_ROW_COUNT) {
      break;
    }
  }
  const isPrinted = (_element: unknown, index: number): boolean => columns[index]?.pdfWidth !== 0;
  const totalWidth = columns.reduce((sum, { pdfWidth = 1 }) => sum + pdfWidth, 0);
  return [
    {
      kind: 'table',
      title,
      columns: columns.filter(isPrinted).map(({ header, pdfWidth = 1, isNumeric }) => ({
        title: header,
        widthRatio: pdfWidth / totalWidth,
        align: isNumeric ? 'right' : undefined,
      })),
      rows: rows.slice(0, MAX_ROW_COUNT).map((row) => ({
        cells: row.filter(isPrinted).map((cell) => formatCell(cell, formats)),
      })),
    },
    rows.length > MAX_ROW_COUNT && {
      kind: 'caption',
      text: `Only the first ${MAX_ROW_COUNT} rows are listed. The totals and the CSV file include every row.`,
    },
  ];
}

export async function describeReport(
  { title, scope, headline, tables }: ReportContent,
  { name, countryCode }: Pick<Invoice['seller'], 'name' | 'countryCode'>,
): Promise<Omit<PdfDescription, 'fileName'>> {
  const formats = createPdfFormats(countryCode, scope.currency);
  const sections = await Promise.all(tables.map((table) => describeTable(table, formats)));
  return {
    title,
    subtitle: [...new Set([scope.from, scope.to])].map(formats.formatDate).join(' – '),
    countryCode,
    issuer: { name, details: [] },
    parties: [{ label: 'Locations', name: scope.locationNames.join(', '), details: [] }],
    summary: { label: headline.label, value: formats.formatMoney(headline.amount) },
    sections: sections.flat(),
  };
}
