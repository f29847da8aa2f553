import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { idSchema } from '../../common/schemas.js';
import { storeSmsReceipt } from '../../notifications/callbacks/sms-receipts.repository.js';
import type { ReceiptStatus } from '../../notifications/notifications.schemas.js';
import type { SmsReceipt } from './sms-callbacks.schemas.js';

@Injectable()
export class SmsReceiptsService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly database: Database,
  ) {}

  /** Ignores an intermediate `status` and an unknown `id`, such as a code's: an error causes retries. */
  async handleReceipt({ id, status }: SmsReceipt): Promise<void> {
    const receiptStatus = this.classifyStatus(status.toLowerCase());
    if (!receiptStatus || !idSchema.safeParse(id).success) {
      return;
    }
    const sms = await storeSmsReceipt(
      this.database,
      id,
      receiptStatus,
      this.clock.getCurrentTime(),
    );
    if (sms) {
      const resource = sms.hasFailureChanged ? 'job' : 'job_activity';
      await publishChange(this.database, resource, sms.refId, [sms.jobLocationId]);
    }
  }

  private classifyStatus(gatewayStatus: string): ReceiptStatus | null {
    const { deliveredStatuses, undeliveredStatuses } = this.config.smsCallbacks;
    if (deliveredStatuses.includes(gatewayStatus)) {
      return 'delivered';
    }
    return undeliveredStatuses.includes(gatewayStatus) ? 'undelivered' : null;
  }
}
