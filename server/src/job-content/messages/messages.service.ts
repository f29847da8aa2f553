import { Injectable } from '@nestjs/common';
import { type Actor, SYSTEM_ACTOR } from '../../common/access/actor.js';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { findJob, type JobRow, lockJob } from '../../jobs/jobs.repository.js';
import {
  type CustomerAccess,
  lockCustomerJob,
  requireCustomerJob,
} from '../../jobs/tracking/customer-access.js';
import { MessageNotifier } from './message-notifier.service.js';
import {
  insertMessage,
  listMessages,
  markMessagesRead,
  publishThreadChange,
} from './messages.repository.js';
import type {
  MessageInput,
  MessageQuery,
  MessageReceipt,
  ThreadMessage,
  ThreadParty,
} from './messages.schemas.js';

const CUSTOMER_LIMIT: RateLimit = { name: 'customer messages', maxHitCount: 30, windowMinutes: 60 };

type ThreadAccess = { jobId: string; staff: Staff } | CustomerAccess;

function getParty(access: ThreadAccess): ThreadParty {
  return 'staff' in access ? 'staff' : 'customer';
}

async function requireJob(client: DatabaseClient, access: ThreadAccess): Promise<JobRow> {
  return 'staff' in access
    ? requireFound(await findJob(client, access.staff.locationIds, access.jobId), 'Job')
    : requireCustomerJob(client, access);
}

async function lockThreadJob(client: DatabaseClient, access: ThreadAccess): Promise<JobRow> {
  return 'staff' in access
    ? requireFound(await lockJob(client, access.staff.locationIds, access.jobId), 'Job')
    : lockCustomerJob(client, access);
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly messageNotifier: MessageNotifier,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async listMessages(access: ThreadAccess, query: MessageQuery): Promise<Page<ThreadMessage>> {
    const job = await requireJob(this.database, access);
    const messages = await listMessages(this.database, job.id, getParty(access), query);
    return createPage(messages, query.limit, (message) => message.sequenceNumber);
  }

  async sendMessage(
    access: ThreadAccess,
    { text }: MessageInput,
    actor: Actor,
  ): Promise<ThreadMessage> {
    const { id: jobId, garageId } = await requireJob(this.database, access);
    const sender = getParty(access);
    if (sender === 'customer') {
      await this.rateLimitsService.enforceLimit(CUSTOMER_LIMIT, jobId, 'MESSAGE_LIMIT');
    }
    return this.database.runTransaction(actor, async (client) => {
      await lockOpenGarage(client, garageId);
      const job = await lockThreadJob(client, access);
      const staffName = 'staff' in access ? access.staff.name : null;
      const now = this.clock.getCurrentTime();
      const message = await insertMessage(client, { jobId, sender, staffName, text }, now);
      if (sender === 'staff') {
        await this.messageNotifier.notifyCustomer(client, job, message);
      } else {
        await this.messageNotifier.notifyStaff(client, job, message);
      }
      await publishThreadChange(client, job);
      return message;
    });
  }

  markMessagesRead(access: ThreadAccess, { lastMessageId }: MessageReceipt): Promise<void> {
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const job = await lockThreadJob(client, access);
      const reader = getParty(access);
      if ((await markMessagesRead(client, job.id, reader, lastMessageId)) > 0) {
        await this.messageNotifier.markNotificationsRead(client, job.id, reader);
        await publishThreadChange(client, job);
      }
    });
  }
}
