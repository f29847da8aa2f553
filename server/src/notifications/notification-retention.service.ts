import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { deleteExpiredNotifications } from './notifications.repository.js';

const INBOX_RETENTION_DAYS = 180;
/** A job's Activity lists these as the record of what the customer was told. */
const DELIVERY_RETENTION_DAYS = 6 * 366;
const BATCH_SIZE = 1000;

@Injectable()
export class NotificationRetentionService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('delete_expired_notifications', '55 3 * * *', async () => {
      await this.deleteInBatches(false, INBOX_RETENTION_DAYS);
      await this.deleteInBatches(true, DELIVERY_RETENTION_DAYS);
    });
  }

  private async deleteInBatches(isDeliveryRecord: boolean, retentionDays: number): Promise<void> {
    const cutoff = subDays(this.clock.getCurrentTime(), retentionDays);
    let rowCount: number;
    do {
      rowCount = await deleteExpiredNotifications(
        this.database,
        isDeliveryRecord,
        cutoff,
        BATCH_SIZE,
      );
    } while (rowCount === BATCH_SIZE);
  }
}
