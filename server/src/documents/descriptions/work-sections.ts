import type { InvoiceLine } from '../../billing/invoices.schemas.js';
import type { PdfColumn, PdfRow, PdfTable, PdfTotal } from '../../common/pdf/pdf-description.js';
import type { PdfFormats } from '../../common/pdf/pdf-formats.js';
import { getAnswerId, listGroupLines } from '../../jobs/work/group-rules.js';
import { sumTotals } from '../../pricing/line-total-rules.js';
import type { PricedLine, TaxAmount, Totals } from '../../pricing/pricing.schemas.js';
import { joinDetails } from './shared-sections.js';

const CONDITION_LABELS = { new: 'New', used: 'Used', reconditioned: 'Reconditioned' };

const WORK_COLUMNS: PdfColumn[] = [
  { title: 'Description', widthRatio: 0.53 },
  { title: 'Qty', widthRatio: 0.12, align: 'right' },
  { title: 'Unit price', widthRatio: 0.17, align: 'right' },
  { title: 'Amount', widthRatio: 0.18, align: 'right' },
];

export interface WorkLine
  extends PricedLine, Pick<InvoiceLine, 'groupId' | 'partNumber' | 'partCondition'> {
  groupTitle?: string | null;
  statusLabel?: string;
}

export function assignGroupTitles<Line extends Pick<WorkLine, 'groupId'>>(
  lines: Line[],
  groups: { id: string; title: string | null }[],
): (Line & Pick<WorkLine, 'groupTitle'>)[] {
  return lines.map((line) => ({
    ...line,
    groupTitle: groups.find(({ id }) => id === line.groupId)?.title,
  }));
}

export function formatLineQuantity(
  { kind, qty, ratePct }: PricedLine,
  formats: PdfFormats,
): string {
  return ratePct === null ? `${formats.formatNumber(qty)}${kind === 'labour' ? ' h' : ''}` : '';
}

export function formatLineDetail({
  kind,
  partNumber,
  partCondition,
  statusLabel,
}: WorkLine): string {
  return joinDetails(
    partNumber && `Part no. ${partNumber}`,
    partCondition && CONDITION_LABELS[partCondition],
    kind === 'sublet' && 'Outside work',
    statusLabel,
  );
}

/** Ungrouped lines come last. A line that is its own group gets no heading. */
export function listGroupedRows(
  lines: WorkLine[],
  describeLine: (line: WorkLine) => PdfRow,
  listHeadingCells: (groupLines: WorkLine[]) => string[] = () => [],
): PdfRow[] {
  const sortedLines = lines.toSorted(
    (first, second) => Number(!first.groupId) - Number(!second.groupId),
  );
  return [...new Set(sortedLines.map(getAnswerId))].flatMap((answerId): PdfRow[] => {
    const groupLines = listGroupLines(lines, answerId);
    const rows = groupLines.map(describeLine);
    const { groupTitle, description } = groupLines[0] ?? {};
    if (!groupTitle || (groupLines.length === 1 && groupTitle === description)) {
      return rows;
    }
    return [
      { cells: [groupTitle, ...listHeadingCells(groupLines)], variant: 'group' },
      ...rows.map((row): PdfRow => ({ ...row, variant: 'member' })),
    ];
  });
}

function describePricedLine(line: WorkLine, formats: PdfFormats): PdfRow {
  const { formatMoney, formatPercent } = formats;
  const price = line.ratePct === null ? formatMoney(line.unitPrice) : formatPercent(line.ratePct);
  return {
    cells: [line.description, formatLineQuantity(line, formats), price, formatMoney(line.total)],
    detail: joinDetails(
      formatLineDetail(line),
      line.maxAmount !== null && `Up to ${formatMoney(line.maxAmount)}`,
      line.taxable === false && 'No tax',
    ),
  };
}

export function describeWorkTable(lines: WorkLine[], formats: PdfFormats): PdfTable {
  const rows = listGroupedRows(
    lines,
    (line) => describePricedLine(line, formats),
    (groupLines) => [formats.formatMoney(sumTotals(groupLines))],
  );
  return { kind: 'table', columns: WORK_COLUMNS, rows };
}

/** Returns the rows between the lines and the total. */
export function listTaxRows(
  { subtotal, taxes, isTaxInclusive, isTaxExempt }: Omit<Totals, 'taxRatePct'>,
  { formatMoney, formatPercent }: PdfFormats,
): PdfTotal[] {
  const formatName = (tax: TaxAmount): string => `${tax.name} ${formatPercent(tax.ratePct)}`;
  if (isTaxExempt && isTaxInclusive) {
    return taxes.flatMap((tax) =>
      tax.exemptAmount
        ? { label: `Exempt from ${formatName(tax)}`, value: formatMoney(-tax.exemptAmount) }
        : [],
    );
  }
  const chargedRows = taxes.map((tax) => ({
    label: `${formatName(tax)} on ${formatMoney(tax.taxableAmount)}${isTaxInclusive ? ', included' : ''}`,
    value: formatMoney(tax.amount),
  }));
  return [
    { label: isTaxInclusive ? 'Before tax' : 'Subtotal', value: formatMoney(subtotal) },
    ...(isTaxExempt ? [{ label: 'Tax exempt', value: formatMoney(0) }] : chargedRows),
  ];
}
