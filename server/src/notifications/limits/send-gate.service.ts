import { Injectable, Logger } from '@nestjs/common';
import { differenceInHours } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError, REDACTED } from '../../common/errors/api-error.js';
import {
  type HitCounter,
  RateLimitsService,
} from '../../common/rate-limits/rate-limits.service.js';
import { isPhoneBlocked } from '../callbacks/sms-blocks.repository.js';
import type { DeliveryAttempt } from '../deliveries.repository.js';
import type { Delivery } from '../notifications.schemas.js';
import { findDestinationRefusal } from './destination-rules.js';

const SERVER_SUBJECT = 'server';
const NEW_GARAGE_DAYS = 30;
/** The fraction of a server-wide quota that all new garages together may use. */
const NEW_GARAGE_QUOTA_RATIO = 0.5;

/** Null permits the message. */
type Refusal = Delivery['failureReason'];

type SenderGarage = Pick<DeliveryAttempt, 'garageId' | 'garageSignedUpAt'>;

function createDailyCounter(name: string, maxHitCount: number, subject: string): HitCounter {
  return { name, maxHitCount, subject, windowMinutes: minutesInDay };
}

/** Decides whether an SMS or a garage's email may be sent. Call it outside a transaction. */
@Injectable()
export class SendGate {
  private readonly logger = new Logger(SendGate.name);

  constructor(
    private readonly clock: Clock,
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
  async consumeSmsQuota(sender: SenderGarage): Promise<Refusal> {
    const { dailySmsLimit, sendLimits } = this.config;
    const { garageId } = sender;
    const exceededCounter = await this.rateLimitsService.recordHits([
      ...(garageId ? [createDailyCounter('SMS', dailySmsLimit, garageId)] : []),
      ...this.listServerCounters('SMS', sendLimits.dailySmsCount, sender),
    ]);
    if (!exceededCounter) {
      return null;
    }
    return exceededCounter.subject === garageId ? 'daily_limit' : 'server_limit';
  }

  async consumeEmailQuota(sender: SenderGarage): Promise<Refusal> {
    const exceededCounter = await this.rateLimitsService.recordHits(
      this.listServerCounters('emails', this.config.sendLimits.dailyEmailCount, sender),
    );
    return exceededCounter ? 'server_limit' : null;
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
    const exceededCounter = await this.rateLimitsService.recordHits([
      createDailyCounter('SMS codes per address', dailyCodeCountPerAddress, clientAddress),
      createDailyCounter('SMS codes', dailyCodeCount, SERVER_SUBJECT),
    ]);
    if (exceededCounter?.subject === SERVER_SUBJECT) {
      const message = `Limit exceeded: SERVER_DAILY_CODE_LIMIT ${dailyCodeCount}`;
      this.logger.warn(message);
      throw new ApiError('SERVER_CODE_LIMIT', message);
    }
    if (exceededCounter) {
      throw new ApiError(
        'SERVER_CODE_LIMIT',
        `Limit exceeded: ADDRESS_DAILY_CODE_LIMIT ${dailyCodeCountPerAddress}`,
      );
    }
  }

  /** One person can sign up any number of garages, so all new garages share one more counter. */
  private listServerCounters(
    name: string,
    maxHitCount: number,
    { garageSignedUpAt }: SenderGarage,
  ): HitCounter[] {
    const serverCounter = createDailyCounter(name, maxHitCount, SERVER_SUBJECT);
    const isNewGarage =
      garageSignedUpAt !== null &&
      differenceInHours(this.clock.getCurrentTime(), garageSignedUpAt) < NEW_GARAGE_DAYS * 24;
    if (!isNewGarage) {
      return [serverCounter];
    }
    const maxSharedHitCount = Math.ceil(maxHitCount * NEW_GARAGE_QUOTA_RATIO);
    return [createDailyCounter(name, maxSharedHitCount, 'new garages'), serverCounter];
  }
}
