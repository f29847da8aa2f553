import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { SYSTEM_ACTOR } from '../common/access/actor.js';
import { Clock } from '../common/clock.js';
import { Config } from '../common/config.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { RateLimitsService } from '../common/rate-limits/rate-limits.service.js';
import { MailSender, PushSender, SmsSender } from '../common/senders/senders.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { enqueueTasks, MAX_TASK_ATTEMPT_COUNT } from '../common/tasks/tasks.repository.js';
import {
  claimStalledDeliveries,
  deleteDeliveryIfObsolete,
  type DeliveryAttempt,
  type PendingDelivery,
  resetDelivery,
  startDeliveryAttempt,
  storeDeliveryResult,
} from './deliveries.repository.js';
import type { Delivery } from './notifications.schemas.js';
import {
  MAX_PUSH_TEXT_CODE_POINTS,
  MAX_PUSH_TITLE_CODE_POINTS,
  truncateText,
} from './push-rules.js';
import { deleteUnsentEmail, getMailOptions } from './unsent-emails.repository.js';

const STALL_TIMEOUT_MINUTES = 1;

/** Sends pending push, SMS and email notifications from the task queue. */
@Injectable()
export class NotificationDispatcher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly taskRunner: TaskRunner,
    private readonly rateLimitsService: RateLimitsService,
    private readonly smsSender: SmsSender,
    private readonly pushSender: PushSender,
    private readonly mailSender: MailSender,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerTask('deliver_push', (id) => this.deliverNotification(id));
    this.taskRunner.registerTask('deliver_email', (id) => this.deliverNotification(id));
    this.taskRunner.registerSmsTask('deliver_sms', (id) => this.deliverNotification(id));
    this.taskRunner.scheduleTask('enqueue_stalled_deliveries', '* * * * *', () =>
      this.enqueueStalledDeliveries(),
    );
  }

  async enqueueDeliveries(client: DatabaseClient, deliveries: PendingDelivery[]): Promise<void> {
    for (const channel of new Set(deliveries.map((delivery) => delivery.channel))) {
      const ids = deliveries.filter((delivery) => delivery.channel === channel).map(({ id }) => id);
      await enqueueTasks(client, `deliver_${channel}`, ids);
    }
  }

  /** Throws NOT_FOUND unless `visibleDeliveries` has `notificationId` with `canResend`. */
  async resendNotification(
    client: DatabaseClient,
    visibleDeliveries: Delivery[],
    notificationId: string,
  ): Promise<void> {
    const delivery = visibleDeliveries.find(
      ({ id, canResend }) => id === notificationId && canResend,
    );
    requireFound(delivery, 'failed notification', { notificationId });
    const deliveries = await resetDelivery(client, notificationId, this.clock.getCurrentTime());
    await this.enqueueDeliveries(client, deliveries);
  }

  /** The queue keeps the task of a killed process locked for four hours, so it needs a new one. */
  private enqueueStalledDeliveries(): Promise<void> {
    const now = this.clock.getCurrentTime();
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const deliveries = await claimStalledDeliveries(
        client,
        subMinutes(now, STALL_TIMEOUT_MINUTES),
        now,
      );
      await this.enqueueDeliveries(client, deliveries);
    });
  }

  private async deliverNotification(notificationId: string): Promise<void> {
    await deleteDeliveryIfObsolete(this.database, notificationId);
    const attempt = await startDeliveryAttempt(
      this.database,
      notificationId,
      this.clock.getCurrentTime(),
    );
    if (!attempt) {
      return;
    }
    const failureReason = await this.sendMessage(attempt);
    await storeDeliveryResult(
      this.database,
      attempt.id,
      failureReason,
      this.clock.getCurrentTime(),
    );
    if (attempt.channel === 'email' && !failureReason) {
      await deleteUnsentEmail(this.database, attempt.id);
    }
    if (attempt.channel === 'email' && attempt.customerId && !attempt.jobLocationId) {
      await publishChange(this.database, 'customer', attempt.customerId, [attempt.garageId]);
    }
    if (attempt.channel === 'email' && attempt.staffLocationId) {
      await publishChange(this.database, 'part', attempt.refId, [attempt.staffLocationId]);
    }
    await publishChange(this.database, 'job', attempt.refId, [attempt.jobLocationId]);
  }

  /** Throws while retries remain, which makes the queue schedule the next attempt. */
  private async sendMessage(attempt: DeliveryAttempt): Promise<Delivery['failureReason']> {
    if (await this.exceedsDailySmsLimit(attempt)) {
      return 'daily_limit';
    }
    try {
      if (attempt.channel === 'sms') {
        await this.smsSender.send(attempt.destination, attempt.text, attempt.id);
      } else if (attempt.channel === 'email') {
        const options = await getMailOptions(this.database, attempt.id);
        await this.mailSender.send(attempt.destination, attempt.title, attempt.text, options);
      } else {
        const title = truncateText(attempt.title, MAX_PUSH_TITLE_CODE_POINTS);
        const text = truncateText(attempt.text, MAX_PUSH_TEXT_CODE_POINTS);
        await this.pushSender.send(attempt.destination, title, text, attempt.refId);
      }
      return null;
    } catch (error) {
      if (attempt.attemptCount < MAX_TASK_ATTEMPT_COUNT) {
        throw error;
      }
      return 'gateway_error';
    }
  }

  private async exceedsDailySmsLimit({
    channel,
    attemptCount,
    garageId,
  }: DeliveryAttempt): Promise<boolean> {
    if (channel !== 'sms' || attemptCount > 1 || !garageId) {
      return false;
    }
    const limit = {
      name: 'SMS',
      maxHitCount: this.config.dailySmsLimit,
      windowMinutes: minutesInDay,
    };
    return !(await this.rateLimitsService.recordHit(limit, garageId));
  }
}
