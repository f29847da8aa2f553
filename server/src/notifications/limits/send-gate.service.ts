import { Injectable, Logger } from '@nestjs/common';
import { minutesInDay } from 'date-fns/constants';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError, REDACTED } from '../../common/errors/api-error.js';
import { RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { isPhoneBlocked } from '../callbacks/sms-blocks.repository.js';
import type { Delivery } from '../notifications.schemas.js';
import { findDestinationRefusal } from './destination-rules.js';

const SERVER_SUBJECT = 'server';

/** Null permits the message. */
type Refusal = Delivery['failureReason'];

/** Decides whether an SMS or a garage's email may be sent. Call it outside a transaction. */
@Injectable()
export class SendGate {
  private readonly logger = new Logger(SendGate.name);

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  async findPhoneRefusal(phone: string): Promise<Refusal> {
    return this.getPhoneRefusal(phone, await isPhoneBlocked(this.database, phone));
  }

  /** Every SMS passes this check. `phone` is in E.164. */
  getPhoneRefusal(phone: string, isBlocked: boolean): Refusal {
    if (isBlocked) {
      return 'phone_blocked';
    }
    return findDestinationRefusal(phone, this.config.sendLimits.allowedCountryCodes);
  }

  /** The garage is counted first, so that its excess cannot exhaust the server's quota. */
  async consumeSmsQuota(garageId: string | null): Promise<Refusal> {
    const { dailySmsLimit, sendLimits } = this.config;
    if (!garageId) {
      return this.consumeServerQuota('SMS', sendLimits.dailySmsCount);
    }
    const limit = { name: 'SMS', maxHitCount: dailySmsLimit, windowMinutes: minutesInDay };
    const serverCount = await this.rateLimitsService.recordSharedHit(
      limit,
      garageId,
      SERVER_SUBJECT,
    );
    if (serverCount === null) {
      return 'daily_limit';
    }
    return serverCount > sendLimits.dailySmsCount ? 'server_limit' : null;
  }

  consumeEmailQuota(): Promise<Refusal> {
    return this.consumeServerQuota('emails', this.config.sendLimits.dailyEmailCount);
  }

  /** Throws unless a code may be sent to `phone`. Call it after the request's other limits. */
  async consumeCodeQuota(phone: string, clientAddress: string): Promise<void> {
    const refusal = await this.findPhoneRefusal(phone);
    if (refusal) {
      const errorCode = refusal === 'phone_blocked' ? 'PHONE_BLOCKED' : 'PHONE_NOT_SUPPORTED';
      throw new FieldError(errorCode, 'phone', `${REDACTED} is refused: ${refusal}`);
    }
    const { dailyCodeCount, dailyCodeCountPerAddress } = this.config.sendLimits;
    // The address is counted first, so that one client cannot exhaust the server's quota.
    if (
      !(await this.recordDailyHit('SMS codes per address', dailyCodeCountPerAddress, clientAddress))
    ) {
      throw new ApiError(
        'SERVER_CODE_LIMIT',
        `Limit exceeded: ADDRESS_DAILY_CODE_LIMIT ${dailyCodeCountPerAddress}`,
      );
    }
    if (await this.consumeServerQuota('SMS codes', dailyCodeCount)) {
      const message = `Limit exceeded: SERVER_DAILY_CODE_LIMIT ${dailyCodeCount}`;
      this.logger.warn(message);
      throw new ApiError('SERVER_CODE_LIMIT', message);
    }
  }

  private async consumeServerQuota(name: string, maxHitCount: number): Promise<Refusal> {
    return (await this.recordDailyHit(name, maxHitCount, SERVER_SUBJECT)) ? null : 'server_limit';
  }

  private recordDailyHit(name: string, maxHitCount: number, subject: string): Promise<boolean> {
    const limit = { name, maxHitCount, windowMinutes: minutesInDay };
    return this.rateLimitsService.recordHit(limit, subject);
  }
}
