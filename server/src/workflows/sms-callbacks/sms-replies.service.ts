import { Injectable, Logger } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { REDACTED } from '../../common/errors/api-error.js';
import { RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import {
  CUSTOMER_MESSAGE_LIMIT,
  MessagesService,
} from '../../job-content/messages/messages.service.js';
import { findJobInScope } from '../../jobs/jobs.repository.js';
import {
  deleteSmsBlock,
  insertSmsBlock,
} from '../../notifications/callbacks/sms-blocks.repository.js';
import { AutomaticAnswersService } from './automatic-answers.service.js';
import {
  findReplyJob,
  publishCustomerChanges,
  resolveSenderPhone,
} from './reply-routing.repository.js';
import type { SmsReply } from './sms-callbacks.schemas.js';
import { insertSmsReply, lockSmsReplies } from './sms-replies.repository.js';
import { parseKeyword, type ReplyJob } from './sms-reply-rules.js';

@Injectable()
export class SmsRepliesService {
  private readonly logger = new Logger(SmsRepliesService.name);

  constructor(
    private readonly automaticAnswersService: AutomaticAnswersService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly messagesService: MessagesService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async handleReply({ id, senderPhone, text }: SmsReply): Promise<void> {
    const phone = await resolveSenderPhone(this.database, senderPhone);
    if (!phone) {
      this.logger.warn(`Ignored an SMS reply: senderPhone ${REDACTED} is not one phone number`);
      return;
    }
    const now = this.clock.getCurrentTime();
    const job = text ? await findReplyJob(this.database, phone, now) : null;
    const isRoutable =
      job !== null && (await this.rateLimitsService.recordHit(CUSTOMER_MESSAGE_LIMIT, job.id));
    await this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      await lockSmsReplies(client, phone);
      const reply = await insertSmsReply(client, phone, id, now);
      if (!reply || (await this.applyKeyword(client, phone, text))) {
        return;
      }
      const isStored = isRoutable && (await this.storeInThread(client, job, phone, text));
      if (!isStored) {
        await this.automaticAnswersService.enqueueAnswer(client, reply);
      }
    });
  }

  /** Returns false for an ordinary reply. START is one unless `phone` is blocked. */
  private async applyKeyword(
    client: DatabaseClient,
    phone: string,
    text: string,
  ): Promise<boolean> {
    const keyword = parseKeyword(text);
    if (keyword === 'stop') {
      await insertSmsBlock(client, phone, this.clock.getCurrentTime());
    } else if (keyword === null || !(await deleteSmsBlock(client, phone))) {
      return false;
    }
    await publishCustomerChanges(client, phone);
    return true;
  }

  /** Returns false if the job's customer or their phone changed during the lock wait. */
  private async storeInThread(
    client: DatabaseClient,
    { id, garageId, locationId }: ReplyJob,
    phone: string,
    text: string,
  ): Promise<boolean> {
    await lockOpenGarage(client, garageId);
    const job = await findJobInScope(client, { locationIds: [locationId] }, id, true);
    const currentJob = await findReplyJob(client, phone, this.clock.getCurrentTime());
    if (!job || currentJob?.id !== id) {
      return false;
    }
    await this.messagesService.storeMessage(client, job, {
      sender: 'customer',
      staffName: null,
      text,
      isUndelivered: false,
      isSms: true,
    });
    return true;
  }
}
