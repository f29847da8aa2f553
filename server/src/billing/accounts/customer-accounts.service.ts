import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import type { Change } from '../../common/audit/audit-rules.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { requireCustomer } from '../../customers/customers.repository.js';
import { getGarageCurrency } from '../../garages/garages.repository.js';
import {
  allocatePayment,
  type InvoiceShare,
  listBalanceShares,
  sumAmounts,
  takeAmount,
  validateRefund,
} from '../ledger/allocation-rules.js';
import { addAllocations, moveAllocations } from '../ledger/allocation-writer.js';
import { listCreditAllocations, listUnusedAllocations } from '../ledger/allocations.repository.js';
import { lockCustomerLedger } from '../ledger/ledger-access.js';
import { PaymentRecorder } from '../payment-recorder.service.js';
import { createPaymentPreview, summarizeAccount } from './account-rules.js';
import {
  getCustomerPayment,
  listCustomerPayments,
  listOpenInvoices,
} from './accounts.repository.js';
import type {
  AllocationInput,
  CustomerAccount,
  CustomerPayment,
  CustomerPaymentInput,
  CustomerPaymentQuery,
  CustomerRefundInput,
  PaymentPreview,
} from './accounts.schemas.js';

/** Reads and settles a customer's invoices and credit at the caller's locations. */
@Injectable()
export class CustomerAccountsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly paymentRecorder: PaymentRecorder,
  ) {}

  async getAccount(staff: Staff, customerId: string): Promise<CustomerAccount> {
    await requireCustomer(this.database, staff.garageId, customerId);
    return this.loadAccount(this.database, staff, customerId);
  }

  async listPayments(
    staff: Staff,
    customerId: string,
    query: CustomerPaymentQuery,
  ): Promise<Page<CustomerPayment>> {
    await requireCustomer(this.database, staff.garageId, customerId);
    const rows = await listCustomerPayments(this.database, staff.locationIds, customerId, query);
    return createPage(rows, query.limit, ({ date, sequenceNumber }) => ({ date, sequenceNumber }));
  }

  async previewPayment(
    staff: Staff,
    customerId: string,
    input: AllocationInput,
  ): Promise<PaymentPreview> {
    await requireCustomer(this.database, staff.garageId, customerId);
    const { balances, shares } = await this.planAllocation(this.database, staff, customerId, input);
    return createPaymentPreview(balances, shares);
  }

  receivePayment(
    staff: Staff,
    customerId: string,
    input: CustomerPaymentInput,
  ): Promise<CustomerPayment> {
    return this.database.runTransaction(staff, async (client) => {
      const parties = { customerId, locationId: requireLocationInScope(staff, input.locationId) };
      await lockCustomerLedger(client, staff, customerId);
      const { shares } = await this.planAllocation(client, staff, customerId, input);
      const payment = { ...input, kind: 'payment' as const, shares };
      const paymentId = await this.paymentRecorder.addEntry(client, staff, parties, payment);
      await addAllocations(client, paymentId, shares);
      return getCustomerPayment(client, staff.locationIds, paymentId);
    });
  }

  applyCredit(staff: Staff, customerId: string, input: AllocationInput): Promise<CustomerAccount> {
    return this.database.runTransaction(staff, async (client) => {
      await lockCustomerLedger(client, staff, customerId);
      const credit = sumAmounts(await listCreditAllocations(client, staff.locationIds, customerId));
      const { shares } = await this.planAllocation(client, staff, customerId, input);
      if ((input.amount ?? input.allocations) && sumAmounts(shares) > credit) {
        const message = `${sumAmounts(shares)} exceeds credit ${credit}`;
        throw new FieldError('INSUFFICIENT_CREDIT', 'amount', message);
      }
      const creditShares = takeAmount(shares, credit);
      await recordChange(
        client,
        ...creditShares.map((share): Change => ({
          entity: 'credit_allocation',
          jobId: share.jobId,
          after: share,
        })),
      );
      for (const { amount, ...target } of creditShares) {
        const sources = await listCreditAllocations(client, staff.locationIds, customerId);
        await moveAllocations(client, takeAmount(sources, amount), target);
      }
      return this.loadAccount(client, staff, customerId);
    });
  }

  refundCredit(
    staff: Staff,
    customerId: string,
    { jobId, ...input }: CustomerRefundInput,
  ): Promise<CustomerAccount> {
    return this.database.runTransaction(staff, async (client) => {
      const parties = { customerId, locationId: requireLocationInScope(staff, input.locationId) };
      await lockCustomerLedger(client, staff, customerId);
      const sources = (await listUnusedAllocations(client, staff.locationIds, customerId)).filter(
        (source) => (jobId ? source.jobId === jobId : source.jobNumber === null),
      );
      validateRefund(sources, input.amount, await getGarageCurrency(client, staff.garageId));
      const shares = [{ jobId, amount: input.amount }];
      const refund = { ...input, kind: 'refund' as const, shares };
      const refundId = await this.paymentRecorder.addEntry(client, staff, parties, refund);
      await moveAllocations(client, takeAmount(sources, input.amount), { jobId, refundId });
      return this.loadAccount(client, staff, customerId);
    });
  }

  private async loadAccount(
    client: DatabaseClient,
    { garageId, locationIds }: Staff,
    customerId: string,
  ): Promise<CustomerAccount> {
    const summary = summarizeAccount(
      await listOpenInvoices(client, locationIds, customerId, this.clock.getCurrentTime()),
      await listUnusedAllocations(client, locationIds, customerId),
    );
    return { ...summary, currency: await getGarageCurrency(client, garageId) };
  }

  private async planAllocation(
    client: DatabaseClient,
    { garageId, locationIds }: Staff,
    customerId: string,
    { amount, allocations }: AllocationInput,
  ): Promise<{ balances: InvoiceShare[]; shares: InvoiceShare[] }> {
    const now = this.clock.getCurrentTime();
    // Including them makes an allocation to a settled invoice answer OVERPAYMENT, not NOT_FOUND.
    const invoiceIds = allocations?.map(({ invoiceId }) => invoiceId);
    const invoices = await listOpenInvoices(client, locationIds, customerId, now, invoiceIds);
    const balances = listBalanceShares(invoices);
    const payment = { amount: amount ?? sumAmounts(allocations ?? balances), allocations };
    const currency = await getGarageCurrency(client, garageId);
    return { balances, shares: allocatePayment(balances, payment, currency) };
  }
}
