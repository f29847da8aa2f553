import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import type { Session } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { FieldError, REDACTED } from '../../common/errors/api-error.js';
import { deriveSixDigitCode, requireMatchingCode } from '../../common/one-time-codes.js';
import { type RateLimit, RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { MailSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { hashCode } from '../../common/tokens.js';
import type { AuthResult } from '../auth/auth.schemas.js';
import { AuthService } from '../auth/auth.service.js';
import { deleteEmailCode } from '../email-changes/email-changes.repository.js';
import { lockCredentials, updatePasswordHash } from '../users/credentials.repository.js';
import type { PasswordChangeInput, PasswordResetInput } from './passwords.schemas.js';
import {
  deleteExpiredResetCodes,
  deleteResetCode,
  recordResetAttempt,
  replaceResetCode,
  setResetCodeHash,
} from './reset-codes.repository.js';

const SEND_TASK_NAME = 'send_reset_code';
const CODE_LIFETIME_MINUTES = 15;
const RESET_EMAIL_LIMIT: RateLimit = { name: 'reset emails', maxHitCount: 5, windowMinutes: 60 };

function composeResetEmail(code: string): string {
  return [
    `${code} is your code to choose a new Baylight password.`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes, and don’t share it with anyone.`,
    'If you didn’t ask for it, ignore this email. Your password stays the same.',
  ].join('\n\n');
}

@Injectable()
export class PasswordsService implements OnModuleInit {
  constructor(
    private readonly authService: AuthService,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly database: Database,
    private readonly mailSender: MailSender,
    private readonly rateLimitsService: RateLimitsService,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerTask(SEND_TASK_NAME, (codeId) => this.sendResetCode(codeId));
    this.taskRunner.scheduleTask('delete_expired_reset_codes', '25 * * * *', () =>
      deleteExpiredResetCodes(this.database, this.clock.getCurrentTime()),
    );
  }

  /** Runs the same statements whether or not `email` is registered. */
  async requestResetCode(email: string): Promise<void> {
    await this.rateLimitsService.enforceLimit(RESET_EMAIL_LIMIT, email, 'CODE_REQUEST_LIMIT');
    const expiresAt = addMinutes(this.clock.getCurrentTime(), CODE_LIFETIME_MINUTES);
    await this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const { id } = await replaceResetCode(client, email, expiresAt);
      await enqueueTasks(client, SEND_TASK_NAME, [id]);
    });
  }

  /** Replaces all of the user's sessions with a new one. */
  async resetPassword({ email, code, newPassword }: PasswordResetInput): Promise<AuthResult> {
    // Outside the transaction, so that a failed attempt still counts.
    const storedCode = await recordResetAttempt(this.database, email, this.clock.getCurrentTime());
    const { userId } = requireMatchingCode(storedCode, hashCode(code, this.config.signingSecret));
    const passwordHash = await this.authService.hashPassword(newPassword);
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const isUpdated = userId !== null && (await updatePasswordHash(client, userId, passwordHash));
      if (!isUpdated || !(await deleteResetCode(client, userId))) {
        throw new FieldError(
          'CODE_EXPIRED',
          'code',
          `${REDACTED} was already used, or its account is deleted`,
        );
      }
      await deleteEmailCode(client, userId);
      await this.authService.endSessions(client, userId);
      return this.authService.createSession(client, userId);
    });
  }

  async changePassword(session: Session, input: PasswordChangeInput): Promise<void> {
    const { userId } = session;
    const [credentials, passwordHash] = await Promise.all([
      this.authService.requirePassword(userId, input.currentPassword, 'currentPassword'),
      this.authService.hashPassword(input.newPassword),
    ]);
    await this.database.runTransaction(session, async (client) => {
      if (!(await lockCredentials(client, credentials))) {
        throw new FieldError(
          'WRONG_PASSWORD',
          'currentPassword',
          `${REDACTED} is no longer the password of userId ${userId}`,
        );
      }
      await updatePasswordHash(client, userId, passwordHash);
      await deleteResetCode(client, userId);
      await deleteEmailCode(client, userId);
      await this.authService.endSessions(client, userId, session.id);
    });
  }

  private async sendResetCode(codeId: string): Promise<void> {
    const code = deriveSixDigitCode(codeId, this.config.signingSecret);
    const user = await setResetCodeHash(
      this.database,
      codeId,
      hashCode(code, this.config.signingSecret),
    );
    if (user) {
      await this.mailSender.send(
        user.email,
        'Reset your Baylight password',
        composeResetEmail(code),
      );
    }
  }
}
