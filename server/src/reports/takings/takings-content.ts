import { localizeSpelling } from '../../common/spelling.js';
import { METHOD_LABELS } from '../../documents/descriptions/shared-sections.js';
import {
  createAmountColumn,
  createTable,
  type ItemColumn,
  type ReportContent,
} from '../report-files/report-content.js';
import type { ReportScope } from '../report-scope-rules.js';
import type { TakingsPayment, TakingsReport, TakingsSum } from './takings.schemas.js';

function getKindLabel({ kind, isDeposit }: TakingsPayment): string {
  if (kind === 'refund') {
    return 'Refund';
  }
  return isDeposit ? 'Deposit' : 'Payment';
}

const SUM_COLUMNS: ItemColumn<TakingsSum>[] = [
  { header: 'Count', isNumeric: true, getCell: ({ paymentCount }) => paymentCount },
  createAmountColumn('Amount', ({ total }) => total),
];

function createMethodColumn(countryCode: string): ItemColumn<Pick<TakingsPayment, 'method'>> {
  return {
    header: 'Method',
    getCell: ({ method }) => localizeSpelling(METHOD_LABELS[method], countryCode),
  };
}

function createPaymentColumns(countryCode: string): ItemColumn<TakingsPayment>[] {
  return [
    { header: 'Date', pdfWidth: 1.4, getCell: ({ date }) => ({ date }) },
    { header: 'Customer', pdfWidth: 1.8, getCell: ({ customerName }) => customerName },
    { header: 'Kind', pdfWidth: 0.8, getCell: getKindLabel },
    createMethodColumn(countryCode),
    { header: 'Reference', pdfWidth: 0, getCell: ({ reference }) => reference },
    {
      header: 'Invoice or job',
      pdfWidth: 0,
      getCell: ({ allocations }) => allocations.map(({ number }) => number).join(', '),
    },
    { header: 'Location', pdfWidth: 0, getCell: ({ locationName }) => locationName },
    { header: 'Taken by', pdfWidth: 1.3, getCell: ({ byName }) => byName },
    createAmountColumn('Amount', ({ amount }) => amount, 1.2),
  ];
}

export function createTakingsContent(
  scope: ReportScope,
  { total, byMethod, byPerson }: TakingsReport,
  payments: AsyncIterable<TakingsPayment[]>,
): ReportContent {
  return {
    title: localizeSpelling('Takings', scope.countryCode),
    scope,
    headline: { label: 'Taken, after refunds', amount: total },
    tables: [
      createTable(
        'By method',
        [byMethod],
        [{ ...createMethodColumn(scope.countryCode), pdfWidth: 3 }, ...SUM_COLUMNS],
      ),
      createTable(
        'By person',
        [byPerson],
        [{ header: 'Taken by', pdfWidth: 3, getCell: ({ byName }) => byName }, ...SUM_COLUMNS],
      ),
      createTable('Payments', payments, createPaymentColumns(scope.countryCode)),
    ],
  };
}
