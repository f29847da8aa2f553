import { localizeSpelling } from '../../common/spelling.js';
import { type TaxAmount, WORK_KINDS } from '../../pricing/pricing.schemas.js';
import {
  createAmountColumn,
  createFigureTable,
  createTable,
  type ItemColumn,
  type ReportContent,
  type ReportTable,
} from '../report-files/report-content.js';
import type { ReportScope } from '../report-scope-rules.js';
import type { SalesEntry, SalesReport } from './sales.schemas.js';

const LINE_KIND_LABELS = { labour: 'Labour', part: 'Parts', fee: 'Fees', sublet: 'Sublet work' };
const ENTRY_KIND_LABELS = { invoice: 'Invoice', void: 'Void', credit_note: 'Credit note' };

const TAX_COLUMNS: ItemColumn<TaxAmount>[] = [
  { header: 'Tax', getCell: ({ name }) => name },
  { header: 'Rate (%)', isNumeric: true, getCell: ({ ratePct }) => ratePct },
  createAmountColumn('Charged on', ({ taxableAmount }) => taxableAmount),
  createAmountColumn('Amount', ({ amount }) => amount),
];

function createEntryTaxColumns({ name, ratePct }: TaxAmount): ItemColumn<SalesEntry>[] {
  const findTax = ({ taxes }: SalesEntry): TaxAmount | undefined =>
    taxes.find((tax) => tax.name === name && tax.ratePct === ratePct);
  const header = `${name} ${ratePct}%`;
  return [
    createAmountColumn(`${header} base`, (entry) => findTax(entry)?.taxableAmount ?? 0, 0),
    createAmountColumn(header, (entry) => findTax(entry)?.amount ?? 0, 0),
  ];
}

function createEntryColumns(taxes: TaxAmount[], countryCode: string): ItemColumn<SalesEntry>[] {
  return [
    { header: 'Date', pdfWidth: 1.4, getCell: ({ date }) => ({ date }) },
    { header: 'Kind', pdfWidth: 0.9, getCell: ({ kind }) => ENTRY_KIND_LABELS[kind] },
    { header: 'Number', getCell: ({ number }) => number },
    { header: 'Customer', pdfWidth: 1.4, getCell: ({ customerName }) => customerName },
    { header: 'Location', pdfWidth: 0, getCell: ({ locationName }) => locationName },
    createAmountColumn('Subtotal', ({ subtotal }) => subtotal),
    createAmountColumn('Tax', ({ tax }) => tax, 0.9),
    createAmountColumn('Total', ({ total }) => total),
    ...WORK_KINDS.map((kind, index) =>
      createAmountColumn<SalesEntry>(
        localizeSpelling(LINE_KIND_LABELS[kind], countryCode),
        ({ byKind }) => byKind[index]?.subtotal ?? 0,
        0,
      ),
    ),
    ...taxes.flatMap(createEntryTaxColumns),
    createAmountColumn('Exempt', ({ exemptSubtotal }) => exemptSubtotal, 0),
    createAmountColumn('Untaxed', ({ untaxedSubtotal }) => untaxedSubtotal, 0),
    createAmountColumn('Cost', ({ cost }) => cost, 0),
    createAmountColumn('Sales without a cost', ({ uncostedSubtotal }) => uncostedSubtotal, 0),
    createAmountColumn('Gross profit', ({ grossProfit }) => grossProfit, 0),
  ];
}

function createSummaryTables(report: SalesReport, countryCode: string): ReportTable[] {
  const { averageInvoice } = report;
  return [
    createFigureTable('Summary', [
      ['Invoices', { amount: report.invoicedSubtotal }],
      ['Voids', { amount: report.voidedSubtotal }],
      ['Credit notes', { amount: report.creditedSubtotal }],
      ['Sales before tax', { amount: report.subtotal }],
      ['Tax', { amount: report.tax }],
      ['Total including tax', { amount: report.total }],
    ]),
    createFigureTable(
      'By kind of work',
      report.byKind.map(({ kind, subtotal }) => [
        localizeSpelling(LINE_KIND_LABELS[kind], countryCode),
        { amount: subtotal },
      ]),
    ),
    createTable('Taxes', [report.taxes], TAX_COLUMNS),
    createFigureTable('Sales without tax', [
      ['Tax-exempt customers', { amount: report.exemptSubtotal }],
      ['Untaxed lines', { amount: report.untaxedSubtotal }],
    ]),
    createFigureTable('Profit', [
      ['Cost of parts and sublet work', { amount: report.cost }],
      ['Lines without a cost', report.uncostedLineCount],
      ['Sales without a cost, left out of gross profit', { amount: report.uncostedSubtotal }],
      ['Gross profit', { amount: report.grossProfit }],
    ]),
    createFigureTable('Invoices and estimates', [
      ['Number of invoices', report.invoiceCount],
      ['Average invoice, before tax', averageInvoice === null ? null : { amount: averageInvoice }],
      ['Quoted work answered', { amount: report.quotedTotal }],
      ['Quoted work approved', { amount: report.approvedTotal }],
      ['Share approved (%)', report.approvedPct],
    ]),
  ];
}

export function createSalesContent(
  scope: ReportScope,
  report: SalesReport,
  entries: AsyncIterable<SalesEntry[]>,
): ReportContent {
  return {
    title: 'Sales',
    scope,
    headline: { label: 'Sales before tax', amount: report.subtotal },
    tables: [
      ...createSummaryTables(report, scope.countryCode),
      createTable(
        'Invoices, voids and credit notes',
        entries,
        createEntryColumns(report.taxes, scope.countryCode),
      ),
    ],
  };
}
