import {
  createAmountColumn,
  createFigureTable,
  createTable,
  type ItemColumn,
  type ReportContent,
} from '../report-files/report-content.js';
import type { ReportScope } from '../report-scope-rules.js';
import type { CustomerBalance, HeldDeposit, ReceivablesSummary } from './receivables.schemas.js';

interface ReceivablesRecords {
  customers: AsyncIterable<CustomerBalance[]>;
  deposits: AsyncIterable<HeldDeposit[]>;
  credits: AsyncIterable<HeldDeposit[]>;
}

const AGE_LABELS = [
  ['notDue', 'Not due'],
  ['days1To30', '1–30 days'],
  ['days31To60', '31–60 days'],
  ['days61To90', '61–90 days'],
  ['over90Days', '91+ days'],
] as const;

const CUSTOMER_COLUMNS: ItemColumn<CustomerBalance>[] = [
  { header: 'Customer', pdfWidth: 1.7, getCell: ({ customerName }) => customerName },
  ...AGE_LABELS.map(([age, label]) =>
    createAmountColumn<CustomerBalance>(label, ({ ageing }) => ageing[age]),
  ),
  createAmountColumn('Balance', ({ balance }) => balance),
];

const DEPOSIT_COLUMNS: ItemColumn<HeldDeposit>[] = [
  { header: 'Date', getCell: ({ date }) => ({ date }) },
  { header: 'Customer', pdfWidth: 2, getCell: ({ customerName }) => customerName },
  { header: 'Job', getCell: ({ jobNumber }) => jobNumber },
  createAmountColumn('Amount', ({ amount }) => amount),
];

export function createReceivablesContent(
  scope: ReportScope,
  { total, ageing, depositTotal, creditTotal }: ReceivablesSummary,
  { customers, deposits, credits }: ReceivablesRecords,
): ReportContent {
  return {
    title: 'Owed',
    scope,
    headline: { label: 'Owed by customers', amount: total },
    tables: [
      createFigureTable(
        'By days overdue',
        AGE_LABELS.map(([age, label]) => [label, { amount: ageing[age] }]),
      ),
      createFigureTable('Held for customers', [
        ['Deposits not yet invoiced', { amount: depositTotal }],
        ['Unused credit', { amount: creditTotal }],
      ]),
      createTable('By customer', customers, CUSTOMER_COLUMNS),
      createTable('Deposits not yet invoiced', deposits, DEPOSIT_COLUMNS),
      createTable('Unused credit', credits, DEPOSIT_COLUMNS),
    ],
  };
}
