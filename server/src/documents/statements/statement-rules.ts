import { differenceInCalendarDays, parseISO } from 'date-fns';
import { calculateAgeing } from '../../billing/accounts/account-rules.js';
import type { CustomerAccount } from '../../billing/accounts/accounts.schemas.js';
import { sumAmounts } from '../../billing/ledger/allocation-rules.js';
import { addCalendarMonths, validateDateRange } from '../../common/calendar.js';
import type { Payment } from '../../jobs/job-payments.schemas.js';
import { sumDecimals } from '../../pricing/decimals.js';
import type { StatementQuery } from '../documents.schemas.js';

/** Layout is synchronous, so this limit bounds its duration. */
const MAX_ENTRY_COUNT = 2000;

/** An invoice, its void, a credit note, or one allocation of a payment or refund. */
export interface Posting {
  kind: 'invoice' | 'void' | 'credit_note' | 'payment' | 'deposit' | 'refund';
  /** Shared by the postings of one payment or refund. */
  sourceId: string;
  date: string;
  /** Positive when it increases the customer's debt. */
  amount: number;
  locationId: string;
  jobId: string | null;
  /** The document's number, or the payment's reference. */
  reference: string | null;
  plate: string | null;
  purchaseOrder: string | null;
  dueDate: string | null;
  method: Payment['method'] | null;
  /** True if the amount is a deposit while `jobId` has no invoice. */
  isReserved: boolean;
}

export type StatementEntry = Posting & { balance: number };

export interface Statement
  extends
    Required<StatementQuery>,
    Pick<CustomerAccount, 'ageing' | 'depositTotal' | 'credit' | 'balance'> {
  /** Includes the `omittedEntryCount` oldest entries of the period. */
  openingBalance: number;
  omittedEntryCount: number;
  entries: StatementEntry[];
  /** `balance` minus `depositTotal`. */
  closingBalance: number;
}

export function resolvePeriod(query: StatementQuery, today: string): Required<StatementQuery> {
  const to = query.to && query.to < today ? query.to : today;
  const from = query.from ?? addCalendarMonths(to.replace(/\d\d$/, '01'), -1);
  validateDateRange(from, to);
  return { from, to };
}

function listEntries(postings: Posting[]): StatementEntry[] {
  const entries = new Map<string, StatementEntry>();
  let balance = 0;
  for (const posting of postings) {
    const key = `${posting.kind} ${posting.sourceId}`;
    const amount = sumDecimals([entries.get(key)?.amount ?? 0, posting.amount]);
    balance = sumDecimals([balance, posting.amount]);
    entries.set(key, { ...posting, amount, balance });
  }
  return [...entries.values()];
}

/** Balances are per job, because a payment that is kept from a void invoice moves to the next one. */
function listJobBalances(
  postings: Posting[],
): { dueDate?: string | null; balance: number; deposit: number }[] {
  const postingsByJobId = new Map<string | null, Posting[]>();
  for (const posting of postings) {
    postingsByJobId.set(posting.jobId, [...(postingsByJobId.get(posting.jobId) ?? []), posting]);
  }
  const voidIds = new Set(
    postings.filter(({ kind }) => kind === 'void').map(({ sourceId }) => sourceId),
  );
  return [...postingsByJobId.values()].map((jobPostings) => ({
    dueDate: jobPostings.find(({ kind, sourceId }) => kind === 'invoice' && !voidIds.has(sourceId))
      ?.dueDate,
    balance: Math.max(0, sumAmounts(jobPostings)),
    deposit: Math.max(0, -sumAmounts(jobPostings.filter(({ isReserved }) => isReserved))),
  }));
}

/** Returns the account as it was at the end of `to`. `allPostings` is sorted by date. */
export function createStatement(
  allPostings: Posting[],
  { from, to }: Required<StatementQuery>,
): Statement {
  const postings = allPostings.filter(({ date }) => date <= to);
  const periodEntries = listEntries(postings).filter(({ date }) => date >= from);
  const entries = periodEntries.slice(-MAX_ENTRY_COUNT);
  const jobBalances = listJobBalances(postings);
  const invoiceBalances = jobBalances.flatMap(({ dueDate, balance }) =>
    dueDate
      ? {
          balance,
          overdueDays: Math.max(0, differenceInCalendarDays(parseISO(to), parseISO(dueDate))),
        }
      : [],
  );
  const closingBalance = sumAmounts(postings);
  const depositTotal = sumDecimals(
    jobBalances.map(({ dueDate, deposit }) => (dueDate ? 0 : deposit)),
  );
  const balance = sumDecimals([closingBalance, depositTotal]);
  return {
    from,
    to,
    openingBalance: sumDecimals([closingBalance, -sumAmounts(entries)]),
    omittedEntryCount: periodEntries.length - entries.length,
    entries,
    closingBalance,
    depositTotal,
    balance,
    credit: sumDecimals([...invoiceBalances.map((invoice) => invoice.balance), -balance]),
    ageing: calculateAgeing(invoiceBalances),
  };
}
