import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { getUser, markPhoneConfirmed } from '../../accounts/users/users.repository.js';
import type { User } from '../../accounts/users/users.schemas.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { FieldError, REDACTED } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { deriveSixDigitCode, requireMatchingCode } from '../../common/one-time-codes.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { SmsSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { hashCode } from '../../common/tokens.js';
import { SendGate } from '../../notifications/limits/send-gate.service.js';
import { lockBookedSchedules } from './account-locks.repository.js';
import {
  deletePhoneCode,
  recordCodeAttempt,
  replacePhoneCode,
  setCodeHash,
} from './phone-codes.repository.js';
import { PhonePropagationService } from './phone-propagation.service.js';

const SEND_TASK_NAME = 'send_phone_code';
const CODE_LIFETIME_MINUTES = 10;
const CODE_LIMIT_PER_PHONE: RateLimit = { name: 'phone codes', maxHitCount: 5, windowMinutes: 60 };
const CODE_LIMIT_PER_USER: RateLimit = { ...CODE_LIMIT_PER_PHONE, name: 'phone codes per user' };

@Injectable()
export class PhoneConfirmationService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly sendGate: SendGate,
    private readonly smsSender: SmsSender,
    private readonly taskRunner: TaskRunner,
    private readonly rateLimitsService: RateLimitsService,
    private readonly propagationService: PhonePropagationService,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerSmsTask(SEND_TASK_NAME, (codeId) => this.sendPhoneCode(codeId));
  }

  async requestPhoneCode(userId: string, clientAddress: string): Promise<void> {
    const { phone } = await getUser(this.database, userId);
    await this.rateLimitsService.enforceLimit(CODE_LIMIT_PER_USER, userId, 'CODE_REQUEST_LIMIT');
    await this.rateLimitsService.enforceLimit(CODE_LIMIT_PER_PHONE, phone, 'CODE_REQUEST_LIMIT');
    await this.sendGate.consumeCodeQuota(phone, clientAddress);
    const expiresAt = addMinutes(this.clock.getCurrentTime(), CODE_LIFETIME_MINUTES);
    await this.database.runTransaction({ userId }, async (client) => {
      const codeId = await replacePhoneCode(client, userId, phone, expiresAt);
      await enqueueTasks(client, SEND_TASK_NAME, [codeId]);
    });
  }

  async confirmPhone(userId: string, code: string): Promise<User> {
    // Outside the transaction, so that a failed attempt still counts.
    const storedCode = await recordCodeAttempt(this.database, userId, this.clock.getCurrentTime());
    const { phone } = requireMatchingCode(storedCode, hashCode(code, this.config.signingSecret));
    return this.database.runTransaction({ userId }, async (client) => {
      await lockBookedSchedules(client, userId);
      if (!(await markPhoneConfirmed(client, userId, phone))) {
        throw new FieldError(
          'CODE_EXPIRED',
          'code',
          `${REDACTED} was issued for a previous phone of userId ${userId}`,
        );
      }
      await deletePhoneCode(client, userId);
      await this.propagationService.propagatePhone(client, userId, phone);
      await publishChange(client, 'profile', userId, [userId]);
      return getUser(client, userId);
    });
  }

  private async sendPhoneCode(codeId: string): Promise<void> {
    const code = deriveSixDigitCode(codeId, this.config.signingSecret);
    const codeHash = hashCode(code, this.config.signingSecret);
    const phoneCode = await setCodeHash(this.database, codeId, codeHash);
    if (phoneCode && !(await this.sendGate.findPhoneRefusal(phoneCode.phone))) {
      const text = `${code} is your Baylight code. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
      await this.smsSender.send(phoneCode.phone, text, codeId);
    }
  }
}
