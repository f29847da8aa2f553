import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { FieldError, REDACTED } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { deriveSixDigitCode, requireMatchingCode } from '../../common/one-time-codes.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { MailSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { hashCode } from '../../common/tokens.js';
import { AuthService } from '../auth/auth.service.js';
import { deleteResetCode } from '../passwords/reset-codes.repository.js';
import { findCredentialsByEmail } from '../users/credentials.repository.js';
import { createEmailTakenError, getUser, updateUserEmail } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import {
  deleteChangeNotice,
  deleteEmailCode,
  findChangeNotice,
  insertChangeNotice,
  recordEmailCodeAttempt,
  replaceEmailCode,
  setEmailCodeHash,
} from './email-changes.repository.js';
import type { EmailCodeInput } from './email-changes.schemas.js';

const CODE_TASK_NAME = 'send_email_code';
const NOTICE_TASK_NAME = 'send_email_change_notice';
const CODE_LIFETIME_MINUTES = 15;
const CODE_LIMIT: RateLimit = { name: 'email codes', maxHitCount: 5, windowMinutes: 60 };

/** Omits the new address, because a mistyped previous address belongs to another person. */
const NOTICE_TEXT = [
  'The email of your Baylight account was changed. This address no longer signs in to it.',
  'If that wasn’t you, open Baylight on a device where you’re still signed in. In Profile, change your password and then change the email back.',
].join('\n\n');

function composeCodeEmail(code: string): string {
  return [
    `${code} is your code to use this email for your Baylight account.`,
    `It works for ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    'If you didn’t ask for it, ignore this email.',
  ].join('\n\n');
}

@Injectable()
export class EmailChangesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly authService: AuthService,
    private readonly mailSender: MailSender,
    private readonly rateLimitsService: RateLimitsService,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerTask(CODE_TASK_NAME, (codeId) => this.sendCode(codeId));
    this.taskRunner.registerTask(NOTICE_TASK_NAME, (noticeId) => this.sendNotice(noticeId));
  }

  async requestEmailCode(userId: string, { email, password }: EmailCodeInput): Promise<void> {
    await this.authService.requirePassword(userId, password, 'password');
    await this.rateLimitsService.enforceLimit(CODE_LIMIT, userId, 'CODE_REQUEST_LIMIT');
    if (await findCredentialsByEmail(this.database, email)) {
      throw createEmailTakenError();
    }
    await this.rateLimitsService.enforceLimit(CODE_LIMIT, email, 'CODE_REQUEST_LIMIT');
    const expiresAt = addMinutes(this.clock.getCurrentTime(), CODE_LIFETIME_MINUTES);
    await this.database.runTransaction({ userId }, async (client) => {
      const { id } = await replaceEmailCode(client, userId, email, expiresAt);
      await enqueueTasks(client, CODE_TASK_NAME, [id]);
    });
  }

  async confirmEmail(userId: string, code: string): Promise<User> {
    // Outside the transaction, so that a failed attempt still counts.
    const storedCode = await recordEmailCodeAttempt(
      this.database,
      userId,
      this.clock.getCurrentTime(),
    );
    const { id, email } = requireMatchingCode(
      storedCode,
      hashCode(code, this.config.signingSecret),
    );
    return this.database.runTransaction({ userId }, async (client) => {
      const notice = await insertChangeNotice(client, userId);
      const deletedCode = await deleteEmailCode(client, userId);
      if (deletedCode?.id !== id) {
        throw new FieldError('CODE_EXPIRED', 'code', `${REDACTED} was already used or replaced`);
      }
      await updateUserEmail(client, userId, email);
      await deleteResetCode(client, userId);
      await enqueueTasks(client, NOTICE_TASK_NAME, [notice.id]);
      await publishChange(client, 'profile', userId, [userId]);
      return getUser(client, userId);
    });
  }

  private async sendCode(codeId: string): Promise<void> {
    const code = deriveSixDigitCode(codeId, this.config.signingSecret);
    const codeHash = hashCode(code, this.config.signingSecret);
    const storedCode = await setEmailCodeHash(this.database, codeId, codeHash);
    if (storedCode) {
      await this.mailSender.send(
        storedCode.email,
        'Confirm your new email',
        composeCodeEmail(code),
      );
    }
  }

  private async sendNotice(noticeId: string): Promise<void> {
    const notice = await findChangeNotice(this.database, noticeId);
    if (notice) {
      await this.mailSender.send(notice.email, 'Your Baylight email was changed', NOTICE_TEXT);
      await deleteChangeNotice(this.database, noticeId);
    }
  }
}
