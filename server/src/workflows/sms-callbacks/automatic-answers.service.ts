import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { SmsSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { deleteExpiredSmsAttempts } from '../../notifications/callbacks/sms-attempts.repository.js';
import { SendGate } from '../../notifications/limits/send-gate.service.js';
import {
  deleteExpiredReplies,
  findSmsReply,
  markReplyAnswered,
  type StoredReply,
} from './sms-replies.repository.js';
import { REPLY_WINDOW_HOURS } from './sms-reply-rules.js';

/** Names no garage, because the number can have a new holder. */
const ANSWER_TEXT =
  'Baylight: Your text did not reach a garage. Please use the link in their message, or call them.';
const ANSWER_INTERVAL_HOURS = 24;

/** A separate quota, so that inbound SMS cannot exhaust that of the garages or of the codes. */
const ANSWER_LIMIT: RateLimit = {
  name: 'automatic SMS answers',
  maxHitCount: 200,
  windowMinutes: minutesInDay,
};

/** Answers a reply that reached no garage. */
@Injectable()
export class AutomaticAnswersService implements OnModuleInit {
  private readonly logger = new Logger(AutomaticAnswersService.name);

  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly rateLimitsService: RateLimitsService,
    private readonly sendGate: SendGate,
    private readonly smsSender: SmsSender,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerSmsTask('answer_sms_reply', (replyId) => this.sendAnswer(replyId));
    this.taskRunner.scheduleTask('delete_expired_sms_replies', '25 * * * *', async () => {
      const cutoff = subHours(this.clock.getCurrentTime(), REPLY_WINDOW_HOURS);
      await deleteExpiredReplies(this.database, cutoff);
      await deleteExpiredSmsAttempts(this.database, cutoff);
    });
  }

  /** The caller holds `lockSmsReplies`. The interval prevents a loop with an autoresponder. */
  async enqueueAnswer(client: DatabaseClient, reply: StoredReply): Promise<void> {
    const cutoff = subHours(this.clock.getCurrentTime(), ANSWER_INTERVAL_HOURS);
    if (await markReplyAnswered(client, reply, cutoff)) {
      await enqueueTasks(client, 'answer_sms_reply', [reply.id]);
    }
  }

  private async sendAnswer(replyId: string): Promise<void> {
    const reply = await findSmsReply(this.database, replyId);
    if (!reply || (await this.sendGate.findPhoneRefusal(reply.phone))) {
      return;
    }
    if (await this.rateLimitsService.recordHit(ANSWER_LIMIT, 'server')) {
      await this.smsSender.send(reply.phone, ANSWER_TEXT, replyId);
    } else {
      this.logger.warn(`Limit exceeded: ${ANSWER_LIMIT.maxHitCount} ${ANSWER_LIMIT.name} per day`);
    }
  }
}
