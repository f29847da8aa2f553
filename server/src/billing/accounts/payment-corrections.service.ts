import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { getJob } from '../../jobs/jobs.repository.js';
import { sumDecimals } from '../../pricing/decimals.js';
import {
  type Allocation,
  allocatePayment,
  type InvoiceShare,
  listBalanceShares,
  sumAmounts,
  takeAmount,
  validateDecimals,
  validatePaymentDate,
  validateRefund,
} from '../ledger/allocation-rules.js';
import {
  addAllocations,
  applyDeposits,
  moveAllocations,
  refreshTargets,
  reserveSurplus,
} from '../ledger/allocation-writer.js';
import {
  listPaymentAllocations,
  listUnusedAllocations,
  reduceAllocation,
} from '../ledger/allocations.repository.js';
import { lockLedger } from '../ledger/ledger-access.js';
import {
  findPayment,
  getLedgerSettings,
  type PaymentRow,
  updatePayment,
} from '../ledger/payments.repository.js';
import type { PaymentCorrectionInput } from '../ledger/payments.schemas.js';
import { getCustomerPayment, listOpenInvoices } from './accounts.repository.js';
import type { CustomerPayment } from './accounts.schemas.js';
import { listCorrectionChanges } from './correction-change-rules.js';

const CORRECTABLE_FIELD_NAMES = ['amount', 'method', 'date', 'reference'] as const;

interface AmountChange {
  payment: PaymentRow;
  allocations: Allocation[];
  /** The absolute difference between the stored amount and `payment.amount`. */
  difference: number;
  currency: string;
}

/** Allocates `share` like a deposit for its `jobId`, or as credit if `customerId` has no such job. */
async function allocateToJob(
  client: DatabaseClient,
  customerId: string,
  { paymentId, jobId, amount }: Omit<Allocation, 'id'>,
): Promise<void> {
  if (jobId && (await getJob(client, jobId)).customerId === customerId) {
    await addAllocations(client, paymentId, [{ jobId, amount }]);
    await applyDeposits(client, jobId);
  } else {
    await addAllocations(client, paymentId, [{ amount }]);
  }
}

async function decreaseAmount(
  client: DatabaseClient,
  { payment, allocations, difference }: AmountChange,
): Promise<void> {
  const isRefund = payment.kind === 'refund';
  const sources = allocations.filter(({ refundId }) => isRefund || !refundId);
  if (difference > sumAmounts(sources)) {
    const refunded = sumAmounts(allocations.filter(({ refundId }) => refundId));
    const message = `${payment.amount} is below the refunded amount ${refunded}`;
    throw new FieldError('PAYMENT_REFUNDED', 'amount', message);
  }
  for (const share of takeAmount(sources, difference)) {
    await reduceAllocation(client, share);
    if (isRefund) {
      await allocateToJob(client, payment.customerId, share);
    } else if (share.jobId && share.invoiceId) {
      await refreshTargets(client, [share]);
      await reserveSurplus(client, share.jobId);
      await applyDeposits(client, share.jobId);
    }
  }
}

/** Takes `difference` from the deposits of the refund's job, then from the customer's credit. */
async function increaseRefund(
  client: DatabaseClient,
  locationIds: string[],
  { payment, allocations, difference, currency }: AmountChange,
): Promise<void> {
  const { jobId, invoiceId } = allocations[0] ?? {};
  const unusedAllocations = await listUnusedAllocations(client, locationIds, payment.customerId);
  const sources = [
    ...unusedAllocations.filter((source) => source.jobNumber !== null && source.jobId === jobId),
    ...unusedAllocations.filter((source) => source.jobNumber === null),
  ];
  validateRefund(sources, difference, currency);
  const target = { jobId, invoiceId, refundId: payment.id };
  await moveAllocations(client, takeAmount(sources, difference), target);
}

/** Corrects a payment or refund in place, so that no other date's takings change. */
@Injectable()
export class PaymentCorrectionsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  correctPayment(
    staff: Staff,
    paymentId: string,
    { reason = null, ...values }: PaymentCorrectionInput,
  ): Promise<CustomerPayment> {
    const { locationIds } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const previous = await lockLedger(client, staff, async () =>
        requireFound(await findPayment(client, locationIds, paymentId), 'payment', { paymentId }),
      );
      const payment = { ...previous, ...values };
      if (CORRECTABLE_FIELD_NAMES.some((name) => payment[name] !== previous[name])) {
        const now = this.clock.getCurrentTime();
        const { timeZone, currency } = await getLedgerSettings(client, payment.locationId);
        validatePaymentDate(payment.date, getCalendarDate(now, timeZone));
        validateDecimals('amount', payment.amount, currency, [previous]);
        const allocations = await listPaymentAllocations(client, paymentId);
        const difference = Math.abs(sumDecimals([payment.amount, -previous.amount]));
        const change = { payment, allocations, difference, currency };
        await (payment.amount > previous.amount
          ? this.increaseAmount(client, staff, change)
          : decreaseAmount(client, change));
        await updatePayment(client, payment, { reason, byName: staff.name, now });
        await refreshTargets(client, allocations);
        const newAllocations = await listPaymentAllocations(client, paymentId);
        await recordChange(
          client,
          ...listCorrectionChanges(
            { ...previous, allocations },
            { ...payment, allocations: newAllocations },
            reason,
          ),
        );
      }
      return getCustomerPayment(client, locationIds, paymentId);
    });
  }

  private async increaseAmount(
    client: DatabaseClient,
    { locationIds }: Staff,
    change: AmountChange,
  ): Promise<void> {
    const { payment, allocations, difference: amount, currency } = change;
    const { id: paymentId, customerId } = payment;
    if (payment.kind === 'refund') {
      return increaseRefund(client, locationIds, change);
    }
    const reservation = allocations.find((row) => row.jobId && !row.invoiceId && !row.refundId);
    const jobId = payment.depositJobId ?? reservation?.jobId;
    if (jobId) {
      return allocateToJob(client, customerId, { paymentId, jobId, amount });
    }
    const now = this.clock.getCurrentTime();
    const balances = listBalanceShares(
      await listOpenInvoices(client, locationIds, customerId, now),
    );
    const isAllocated = (share: InvoiceShare): boolean =>
      allocations.some(({ invoiceId }) => invoiceId === share.invoiceId);
    const sortedBalances = [
      ...balances.filter(isAllocated),
      ...balances.filter((share) => !isAllocated(share)),
    ];
    return addAllocations(client, paymentId, allocatePayment(sortedBalances, { amount }, currency));
  }
}
