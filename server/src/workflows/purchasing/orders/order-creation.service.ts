import { Injectable } from '@nestjs/common';
import type { Staff } from '../../../common/access/session.js';
import { Clock } from '../../../common/clock.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import { Database } from '../../../common/database/database.js';
import { ApiError, FieldError } from '../../../common/errors/api-error.js';
import { publishChange } from '../../../common/live-events/live-events.repository.js';
import { createSinglePage, type Page } from '../../../common/pagination.js';
import { RateLimitsService } from '../../../common/rate-limits/rate-limits.service.js';
import { EMAIL_LIMIT } from '../../../documents/emails/document-emails.service.js';
import { lockJob } from '../../../jobs/job-access.js';
import { setWaitingForParts } from '../../../jobs/jobs.repository.js';
import { rejectUnbookedQuote } from '../../../jobs/quotes/quote-guards.js';
import { requireSupplier, upsertSupplierAssignments } from '../suppliers/suppliers.repository.js';
import { lockPartOrder } from './order-access.js';
import { OrderNotifier } from './order-notifier.service.js';
import { requireOrderStatus } from './order-rules.js';
import { isLineOnOrder, type OrderTarget, requireOrderTarget } from './order-targets.repository.js';
import { insertPartOrder, publishOrderChange } from './part-orders.repository.js';
import type { PartOrder, PartOrderRow, PartOrdersInput } from './part-orders.schemas.js';

type OrderItem = OrderTarget & { qty: number };

async function loadItems(
  client: DatabaseClient,
  staff: Staff,
  input: PartOrdersInput,
): Promise<OrderItem[]> {
  const items: OrderItem[] = [];
  for (const item of input.items) {
    items.push({ ...(await requireOrderTarget(client, staff.locationIds, item)), qty: item.qty });
  }
  return items;
}

@Injectable()
export class OrderCreationService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly orderNotifier: OrderNotifier,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async createPartOrders(staff: Staff, input: PartOrdersInput): Promise<Page<PartOrder>> {
    const { supplierId, shouldEmail } = input;
    if (shouldEmail) {
      await this.rateLimitsService.enforceLimit(EMAIL_LIMIT, staff.garageId, 'EMAIL_LIMIT');
    }
    return this.database.runTransaction(staff, async (client) => {
      await requireSupplier(client, staff.garageId, supplierId);
      const items = await loadItems(client, staff, input);
      const locationIds = [...new Set(items.map(({ locationId }) => locationId))];
      if (locationIds.length > 1) {
        throw new FieldError(
          'VALIDATION_FAILED',
          'items',
          `Expected one location, received ${locationIds.join(', ')}`,
        );
      }
      for (const jobId of new Set(items.flatMap((item) => item.jobId ?? []).toSorted())) {
        const job = await lockJob(client, staff, jobId);
        await rejectUnbookedQuote(client, job);
        await setWaitingForParts(client, job, true);
      }
      const orders = await this.insertOrders(client, staff, input);
      await upsertSupplierAssignments(client, supplierId, items);
      await publishChange(client, 'part', supplierId, locationIds);
      return createSinglePage(
        shouldEmail
          ? await this.orderNotifier.emailSupplier(client, staff.garageId, orders)
          : orders,
      );
    });
  }

  /** Does nothing if the order's email is pending or sent, so the supplier receives it once. */
  async emailPartOrder(staff: Staff, partOrderId: string): Promise<void> {
    await this.rateLimitsService.enforceLimit(EMAIL_LIMIT, staff.garageId, 'EMAIL_LIMIT');
    await this.database.runTransaction(staff, async (client) => {
      const { order } = await lockPartOrder(client, staff, partOrderId);
      requireOrderStatus(order, 'ordered');
      if (order.emailStatus === null || order.emailStatus === 'failed') {
        await this.orderNotifier.emailSupplier(client, staff.garageId, [order]);
        await publishOrderChange(client, order);
      }
    });
  }

  /** Rereads the items, because a line may have changed during the wait for its job's lock. */
  private async insertOrders(
    client: DatabaseClient,
    staff: Staff,
    input: PartOrdersInput,
  ): Promise<PartOrderRow[]> {
    const orders: PartOrderRow[] = [];
    for (const item of await loadItems(client, staff, input)) {
      if (item.lineItemId && (await isLineOnOrder(client, item.lineItemId))) {
        throw new ApiError(
          'ALREADY_ORDERED',
          `Open orders cover the qty of lineItemId ${item.lineItemId}`,
        );
      }
      const order = await insertPartOrder(client, {
        ...item,
        supplierId: input.supplierId,
        expectedAt: input.expectedAt,
        status: 'ordered',
        statusChangedAt: this.clock.getCurrentTime().toISOString(),
        isCore: false,
        supplierReference: null,
        creditAmount: null,
        notificationId: null,
      });
      orders.push(order);
    }
    return orders;
  }
}
