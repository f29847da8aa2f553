import { sumDecimals } from '../pricing/decimals.js';
import type { JobBalance } from './job-payments.schemas.js';
import type { Job } from './jobs.schemas.js';

export function calculateJobBalance(
  { stage, invoice, deposits }: Pick<Job, 'stage' | 'invoice' | 'deposits'>,
  approvedTotal: number,
): JobBalance {
  const depositTotal = sumDecimals(deposits.map(({ amount }) => amount));
  const billableTotal = stage === 'cancelled' ? 0 : approvedTotal;
  return {
    depositTotal,
    hasKeptPayments: deposits.some(({ isDeposit }) => !isDeposit),
    amountDue: invoice?.balance ?? Math.max(0, sumDecimals([billableTotal, -depositTotal])),
  };
}
