import { Injectable } from '@nestjs/common';
import { createStockMover } from '../../../catalog/inventory/stock-rules.js';
import { StockService } from '../../../catalog/inventory/stock.service.js';
import type { Staff } from '../../../common/access/session.js';
import { Clock } from '../../../common/clock.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import { Database } from '../../../common/database/database.js';
import { getGarageCurrency } from '../../../garages/garages.repository.js';
import {
  type JobRow,
  publishJobChange,
  setWaitingForParts,
} from '../../../jobs/jobs.repository.js';
import { validateAmount } from '../../../pricing/currency-rules.js';
import { sumDecimals } from '../../../pricing/decimals.js';
import { requireSupplier } from '../suppliers/suppliers.repository.js';
import { lockPartOrder } from './order-access.js';
import { recordLineCost, recordPartCost } from './order-costs.js';
import { OrderNotifier } from './order-notifier.service.js';
import { calculateStockDelta, validateOrderUpdate, validateStatusChange } from './order-rules.js';
import {
  insertPartOrder,
  listJobPartOrders,
  publishOrderChange,
  updatePartOrder,
} from './part-orders.repository.js';
import type {
  OrderStatusInput,
  PartOrder,
  PartOrderRow,
  PartOrderUpdate,
} from './part-orders.schemas.js';

function recordCost(
  client: DatabaseClient,
  job: JobRow | null,
  order: PartOrder,
  currency: string,
): Promise<void> {
  return job ? recordLineCost(client, job, order, currency) : recordPartCost(client, order);
}

async function publishChanges(
  client: DatabaseClient,
  job: JobRow | null,
  order: PartOrderRow,
): Promise<void> {
  await publishOrderChange(client, order);
  if (job) {
    await publishJobChange(client, job);
  }
}

@Injectable()
export class OrderChangesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly orderNotifier: OrderNotifier,
    private readonly stockService: StockService,
  ) {}

  updatePartOrder(staff: Staff, partOrderId: string, update: PartOrderUpdate): Promise<PartOrder> {
    return this.database.runTransaction(staff, async (client) => {
      const { order, job } = await lockPartOrder(client, staff, partOrderId);
      const currency = await getGarageCurrency(client, staff.garageId);
      validateOrderUpdate(order, update);
      validateAmount('unitCost', update.unitCost, currency, order.unitCost ?? undefined);
      const values = { ...order, ...update };
      if (values.supplierId !== order.supplierId) {
        await requireSupplier(client, staff.garageId, values.supplierId);
        values.notificationId = null;
      }
      const newOrder = await updatePartOrder(client, values);
      if (order.status === 'received' && newOrder.unitCost !== order.unitCost) {
        await recordCost(client, job, newOrder, currency);
      }
      await publishChanges(client, job, newOrder);
      return newOrder;
    });
  }

  /** Returns the order that has `input.status`, which is a new one after a split or a core return. */
  changeOrderStatus(
    staff: Staff,
    partOrderId: string,
    input: OrderStatusInput,
  ): Promise<PartOrder> {
    return this.database.runTransaction(staff, async (client) => {
      const { order, job } = await lockPartOrder(client, staff, partOrderId);
      const currency = await getGarageCurrency(client, staff.garageId);
      validateStatusChange(order, input);
      validateAmount('unitCost', input.unitCost, currency, order.unitCost ?? undefined);
      validateAmount('creditAmount', input.creditAmount, currency);
      const newOrder = await this.storeStatus(client, order, input);
      const delta = calculateStockDelta(order.status, newOrder);
      if (newOrder.partId) {
        const source = [newOrder.supplier.name, newOrder.supplierReference]
          .filter(Boolean)
          .join(' · ');
        const removalLabel =
          input.status === 'to_return' ? 'Returned to supplier' : 'Delivery undone';
        await this.stockService.moveStock(client, createStockMover(staff, input), {
          partId: newOrder.partId,
          delta,
          reason: delta > 0 ? 'purchase' : 'adjust',
          note: delta > 0 ? source : `${removalLabel} · ${source}`,
        });
      }
      if (delta !== 0) {
        await recordCost(client, job, newOrder, currency);
      }
      if (job && [order.status, newOrder.status].includes('ordered')) {
        await this.updateJobProgress(client, staff, job, newOrder);
      }
      await publishChanges(client, job, newOrder);
      return newOrder;
    });
  }

  private async storeStatus(
    client: DatabaseClient,
    order: PartOrderRow,
    input: OrderStatusInput,
  ): Promise<PartOrderRow> {
    const values = {
      ...order,
      ...input,
      isCore: order.isCore,
      creditAmount: input.status === 'credited' ? (input.creditAmount ?? null) : null,
      statusChangedAt: this.clock.getCurrentTime().toISOString(),
    };
    if (input.isCore && order.status === 'received' && input.status === 'to_return') {
      return insertPartOrder(client, { ...values, isCore: true, unitCost: null });
    }
    if (values.qty === order.qty) {
      return updatePartOrder(client, values);
    }
    await updatePartOrder(client, { ...order, qty: sumDecimals([order.qty, -values.qty]) });
    return insertPartOrder(client, values);
  }

  /** Call after `order` entered or left the status `ordered`. */
  private async updateJobProgress(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    order: PartOrderRow,
  ): Promise<void> {
    const orders = await listJobPartOrders(client, job.id);
    const hasOpenOrders = orders.some(({ status }) => status === 'ordered');
    await setWaitingForParts(
      client,
      job,
      order.status === 'ordered' || (hasOpenOrders && job.isWaitingForParts),
    );
    if (order.status === 'received' && job.isOpen && !order.isObsolete) {
      await this.orderNotifier.notifyReceipt(client, staff, job, order);
    }
  }
}
