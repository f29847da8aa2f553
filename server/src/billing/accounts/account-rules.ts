import { sumDecimals } from '../../pricing/decimals.js';
import { type InvoiceShare, sumAmounts } from '../ledger/allocation-rules.js';
import type { CustomerAccount, OpenInvoice, PaymentPreview } from './accounts.schemas.js';

/** The inclusive range of `overdueDays` for each field of `ageing`. */
export const AGE_RANGES = {
  notDue: [0, 0],
  days1To30: [1, 30],
  days31To60: [31, 60],
  days61To90: [61, 90],
  over90Days: [91, Infinity],
} as const;

type AgedBalance = Pick<OpenInvoice, 'overdueDays' | 'balance'>;

function sumBalances(invoices: AgedBalance[], minDays: number, maxDays = Infinity): number {
  return sumDecimals(
    invoices
      .filter(({ overdueDays }) => overdueDays >= minDays && overdueDays <= maxDays)
      .map(({ balance }) => balance),
  );
}

export function calculateAgeing(invoices: AgedBalance[]): CustomerAccount['ageing'] {
  return {
    notDue: sumBalances(invoices, ...AGE_RANGES.notDue),
    days1To30: sumBalances(invoices, ...AGE_RANGES.days1To30),
    days31To60: sumBalances(invoices, ...AGE_RANGES.days31To60),
    days61To90: sumBalances(invoices, ...AGE_RANGES.days61To90),
    over90Days: sumBalances(invoices, ...AGE_RANGES.over90Days),
  };
}

/** An element of `unusedAllocations` is credit if its `jobNumber` is null. */
export function summarizeAccount(
  openInvoices: OpenInvoice[],
  unusedAllocations: { jobId?: string | null; jobNumber: string | null; amount: number }[],
): Omit<CustomerAccount, 'currency'> {
  const deposits = new Map<string, CustomerAccount['deposits'][number]>();
  for (const { jobId, jobNumber, amount } of unusedAllocations) {
    if (jobId && jobNumber) {
      const total = sumDecimals([deposits.get(jobId)?.amount ?? 0, amount]);
      deposits.set(jobId, { jobId, jobNumber, amount: total });
    }
  }
  const invoiceBalance = sumBalances(openInvoices, 0);
  const credit = sumAmounts(unusedAllocations.filter(({ jobNumber }) => jobNumber === null));
  return {
    balance: sumDecimals([invoiceBalance, -credit]),
    invoiceBalance,
    overdueBalance: sumBalances(openInvoices, 1),
    credit,
    applicableCredit: Math.min(credit, invoiceBalance),
    depositTotal: sumAmounts([...deposits.values()]),
    deposits: [...deposits.values()],
    ageing: calculateAgeing(openInvoices),
    openInvoices,
  };
}

export function createPaymentPreview(
  balances: InvoiceShare[],
  shares: InvoiceShare[],
): PaymentPreview {
  return {
    amount: sumAmounts(shares),
    remainingBalance: sumDecimals([sumAmounts(balances), -sumAmounts(shares)]),
    allocations: balances.map(({ invoiceId, amount: balance }) => {
      const amount = shares.find((share) => share.invoiceId === invoiceId)?.amount ?? 0;
      return { invoiceId, amount, remainingBalance: sumDecimals([balance, -amount]) };
    }),
  };
}
