import { Injectable } from '@nestjs/common';
import type { Staff } from '../../../common/access/session.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import { FieldError } from '../../../common/errors/api-error.js';
import { listJobStaff } from '../../../garages/staff/staff.repository.js';
import { JobNotifier } from '../../../jobs/job-notifier.service.js';
import type { JobRow } from '../../../jobs/jobs.repository.js';
import { Notifier } from '../../../notifications/notifier.service.js';
import { composeOrderEmail } from './order-email-rules.js';
import { getDeliveryAddress, updatePartOrder } from './part-orders.repository.js';
import type { PartOrderRow } from './part-orders.schemas.js';

@Injectable()
export class OrderNotifier {
  constructor(
    private readonly jobNotifier: JobNotifier,
    private readonly notifier: Notifier,
  ) {}

  /** Queues one email for `orders`, which share a supplier and a location. Returns them updated. */
  async emailSupplier(
    client: DatabaseClient,
    garageId: string,
    orders: PartOrderRow[],
  ): Promise<PartOrderRow[]> {
    const [firstOrder] = orders;
    if (!firstOrder?.supplier.email) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'supplierId',
        `Supplier ${firstOrder?.supplierId} has no email`,
      );
    }
    const { id, locationId } = firstOrder;
    const notificationId = await this.notifier.enqueueEmail(
      client,
      { garageId, recipientEmail: firstOrder.supplier.email, documentId: id },
      {
        ...composeOrderEmail(orders, await getDeliveryAddress(client, locationId)),
        kind: 'part_order',
        refType: 'part_order',
        refId: id,
        staffLocationId: locationId,
      },
    );
    const emailedOrders: PartOrderRow[] = [];
    for (const order of orders) {
      emailedOrders.push(await updatePartOrder(client, { ...order, notificationId }));
    }
    return emailedOrders;
  }

  /** Notifies the mechanics of `job` and of its groups, except `staff`, who received the order. */
  async notifyReceipt(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    order: PartOrderRow,
  ): Promise<void> {
    const members = await listJobStaff(client, job);
    const mechanics = members.filter(({ id, isAssigned }) => isAssigned && id !== staff.id);
    await this.jobNotifier.notifyStaff(
      client,
      job,
      mechanics.map(({ userId }) => userId),
      {
        kind: 'parts_received',
        text: `Parts arrived: ${order.qty} × ${order.description}.`,
      },
    );
  }
}
