import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { SYSTEM_ACTOR } from '../common/access/actor.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { MailSender, SmsSender } from '../common/senders/senders.js';
import { MAX_TASK_ATTEMPT_COUNT } from '../common/tasks/retry-rules.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { enqueueStalledTasks, enqueueTasks } from '../common/tasks/tasks.repository.js';
import { recordSmsAttempt } from './callbacks/sms-attempts.repository.js';
import {
  claimStalledDeliveries,
  deleteObsoleteDelivery,
  type DeliveryAttempt,
  endDeliveryAttempt,
  findPendingDelivery,
  type PendingDelivery,
  resetDelivery,
  startDeliveryAttempt,
  storeDeliveryResult,
} from './deliveries.repository.js';
import { findWaitingSuccessor, supersedePredecessors } from './delivery-order.repository.js';
import { SendGate } from './limits/send-gate.service.js';
import type { Delivery } from './notifications.schemas.js';
import { PushDeliveryService } from './push-delivery.service.js';
import { deleteUnsentEmail, getMailOptions } from './unsent-emails.repository.js';

const STALL_TIMEOUT_MINUTES = 1;

/** Sends pending push, SMS and email notifications from the task queue. */
@Injectable()
export class NotificationDispatcher implements OnModuleInit {
  private readonly logger = new Logger(NotificationDispatcher.name);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
    private readonly sendGate: SendGate,
    private readonly smsSender: SmsSender,
    private readonly pushDeliveryService: PushDeliveryService,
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

  private async enqueueDeliveries(
    client: DatabaseClient,
    deliveries: PendingDelivery[],
  ): Promise<void> {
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

  private enqueueStalledDeliveries(): Promise<void> {
    const now = this.clock.getCurrentTime();
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const deliveries = await claimStalledDeliveries(
        client,
        subMinutes(now, STALL_TIMEOUT_MINUTES),
        now,
      );
      await this.enqueueDeliveries(client, deliveries);
      await enqueueStalledTasks(client, STALL_TIMEOUT_MINUTES);
    });
  }

  /** Returns undefined while a predecessor is pending, whose attempt then enqueues `notificationId`. */
  private async startAttempt(notificationId: string): Promise<DeliveryAttempt | undefined> {
    const now = this.clock.getCurrentTime();
    const attempt = await startDeliveryAttempt(this.database, notificationId, now);
    if (attempt) {
      return attempt;
    }
    const delivery = await findPendingDelivery(this.database, notificationId);
    if (!delivery || (await deleteObsoleteDelivery(this.database, delivery))) {
      return undefined;
    }
    await supersedePredecessors(this.database, notificationId);
    return startDeliveryAttempt(this.database, notificationId, now);
  }

  private async deliverNotification(notificationId: string): Promise<void> {
    const attempt = await this.startAttempt(notificationId);
    if (!attempt || (await deleteObsoleteDelivery(this.database, attempt))) {
      return;
    }
    try {
      await this.runAttempt(attempt);
    } catch (error) {
      await endDeliveryAttempt(this.database, attempt.id);
      throw error;
    } finally {
      const successor = await findWaitingSuccessor(this.database, attempt.id);
      if (successor) {
        await this.enqueueDeliveries(this.database, [successor]);
      }
    }
  }

  /** Rethrows a sender's error, so that `TaskRunner` logs it and schedules any remaining retry. */
  private async runAttempt(attempt: DeliveryAttempt): Promise<void> {
    const refusal = await this.checkSendGate(attempt);
    if (refusal) {
      this.logger.warn(`deliver_${attempt.channel} refused for id ${attempt.id}: ${refusal}`);
      return this.storeResult(attempt, refusal);
    }
    try {
      await this.sendMessage(attempt);
    } catch (error) {
      if (attempt.attemptCount >= MAX_TASK_ATTEMPT_COUNT) {
        await this.storeResult(attempt, 'gateway_error');
      }
      throw error;
    }
    return this.storeResult(attempt, null);
  }

  private async storeResult(
    attempt: DeliveryAttempt,
    failureReason: Delivery['failureReason'],
  ): Promise<void> {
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
    // A failed SMS also changes the job's `unreachableReason` and its follow-up.
    const resource = attempt.channel === 'sms' && failureReason ? 'job' : 'job_activity';
    await publishChange(this.database, resource, attempt.refId, [attempt.jobLocationId]);
  }

  private async sendMessage(attempt: DeliveryAttempt): Promise<void> {
    if (attempt.channel === 'sms') {
      await this.sendSms(attempt);
    } else if (attempt.channel === 'email') {
      const options = await getMailOptions(this.database, attempt.id);
      await this.mailSender.send(attempt.destination, attempt.title, attempt.text, options);
    } else {
      await this.pushDeliveryService.sendPush(attempt);
    }
  }

  private async sendSms({
    destination,
    text,
    messageId,
    garageId,
  }: DeliveryAttempt): Promise<void> {
    if (garageId) {
      await recordSmsAttempt(this.database, destination, garageId, this.clock.getCurrentTime());
    }
    await this.smsSender.send(destination, text, messageId);
  }

  /** Only a message's first attempt counts towards a quota. */
  private async checkSendGate(attempt: DeliveryAttempt): Promise<Delivery['failureReason']> {
    const { channel, destination, attemptCount, isPhoneBlocked } = attempt;
    const refusal =
      channel === 'sms' ? this.sendGate.getPhoneRefusal(destination, isPhoneBlocked) : null;
    if (refusal || attemptCount > 1 || channel === 'push') {
      return refusal;
    }
    return channel === 'sms'
      ? this.sendGate.consumeSmsQuota(attempt)
      : this.sendGate.consumeEmailQuota(attempt);
  }
}
