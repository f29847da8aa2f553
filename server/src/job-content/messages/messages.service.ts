import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { createPage, type Page } from '../../common/pagination.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { isStaffActor, type JobActor, lockJob, requireJob } from '../../jobs/job-access.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import { getUnreachableReason } from '../../notifications/reachability.repository.js';
import { MessageNotifier } from './message-notifier.service.js';
import {
  insertMessage,
  listMessages,
  markMessagesRead,
  type NewMessage,
  publishThreadChange,
} from './messages.repository.js';
import type {
  MessageInput,
  MessageQuery,
  MessageReceipt,
  ThreadMessage,
  ThreadParty,
} from './messages.schemas.js';
import { updateThreadSummary } from './threads.repository.js';

export const CUSTOMER_MESSAGE_LIMIT: RateLimit = {
  name: 'customer messages',
  maxHitCount: 30,
  windowMinutes: 60,
};

function getParty(actor: JobActor): ThreadParty {
  return isStaffActor(actor) ? 'staff' : 'customer';
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly messageNotifier: MessageNotifier,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async listMessages(
    actor: JobActor,
    jobId: string,
    query: MessageQuery,
  ): Promise<Page<ThreadMessage>> {
    const job = await requireJob(this.database, actor, jobId);
    const messages = await listMessages(this.database, job.id, getParty(actor), query);
    return createPage(messages, query.limit, (message) => message.sequenceNumber);
  }

  async sendMessage(
    actor: JobActor,
    jobId: string,
    { text }: MessageInput,
  ): Promise<ThreadMessage> {
    const { garageId } = await requireJob(this.database, actor, jobId);
    const sender = getParty(actor);
    if (sender === 'customer') {
      await this.rateLimitsService.enforceLimit(CUSTOMER_MESSAGE_LIMIT, jobId, 'MESSAGE_LIMIT');
    }
    return this.database.runTransaction(actor, async (client) => {
      await lockOpenGarage(client, garageId);
      const job = await lockJob(client, actor, jobId);
      const staffName = isStaffActor(actor) ? actor.name : null;
      const reason =
        sender === 'staff'
          ? await getUnreachableReason(client, job.customerId, job.ownerUserId)
          : null;
      // An SMS is still attempted to a landline, and after an earlier one failed.
      const isUndelivered = reason !== null && reason !== 'landline' && reason !== 'sms_failed';
      return this.storeMessage(client, job, {
        sender,
        staffName,
        text,
        isUndelivered,
        isSms: false,
      });
    });
  }

  /** The caller has locked `job` and its open garage. Also notifies the other party. */
  async storeMessage(
    client: DatabaseClient,
    job: JobRow,
    newMessage: NewMessage,
  ): Promise<ThreadMessage> {
    const message = await insertMessage(client, job.id, newMessage, this.clock.getCurrentTime());
    if (message.sender === 'staff') {
      await this.messageNotifier.notifyCustomer(client, job, message);
    } else {
      await this.messageNotifier.notifyStaff(client, job, message);
    }
    await updateThreadSummary(client, job);
    await publishThreadChange(client, job);
    return message;
  }

  markMessagesRead(
    actor: JobActor,
    jobId: string,
    { lastMessageId }: MessageReceipt,
  ): Promise<void> {
    return this.database.runTransaction(actor, async (client) => {
      const job = await lockJob(client, actor, jobId);
      const reader = getParty(actor);
      if ((await markMessagesRead(client, job.id, reader, lastMessageId)) > 0) {
        await this.messageNotifier.markNotificationsRead(client, job.id, reader);
        await updateThreadSummary(client, job);
        await publishThreadChange(client, job);
      }
    });
  }
}
