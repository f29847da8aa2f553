import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { deriveSixDigitCode, requireMatchingCode } from '../../common/one-time-codes.js';
import { parsePhone } from '../../common/phone.js';
import { RateLimitsService } from '../../common/rate-limits/rate-limits.service.js';
import { SmsSender } from '../../common/senders/senders.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { enqueueTasks } from '../../common/tasks/tasks.repository.js';
import { hashCode } from '../../common/tokens.js';
import { createArchivedLocationError } from '../../garages/locations/location-rules.js';
import { SendGate } from '../../notifications/limits/send-gate.service.js';
import { requireSchedule } from '../schedule.repository.js';
import {
  type BookingCodeKey,
  deleteExpiredBookingCodes,
  recordBookingCodeAttempt,
  replaceBookingCode,
  setBookingCodeHash,
} from './booking-codes.repository.js';

const SEND_TASK_NAME = 'send_booking_code';
const CODE_LIFETIME_MINUTES = 10;
const HOURLY_LIMITS = {
  'booking codes per address': 10,
  'booking codes per phone': 5,
  'booking codes per location': 60,
  'booking code attempts per address': 30,
};

/** Sends and verifies the SMS code that proves a guest's phone number. */
@Injectable()
export class BookingCodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly sendGate: SendGate,
    private readonly smsSender: SmsSender,
    private readonly taskRunner: TaskRunner,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  onModuleInit(): void {
    this.taskRunner.registerSmsTask(SEND_TASK_NAME, (codeId) => this.sendCode(codeId));
    this.taskRunner.scheduleTask('delete_expired_booking_codes', '25 * * * *', () =>
      deleteExpiredBookingCodes(this.database, this.clock.getCurrentTime()),
    );
  }

  async requestCode(input: BookingCodeKey, clientAddress: string): Promise<void> {
    const key = await this.resolveKey(input);
    // The location is counted last, so that one address or phone cannot exhaust its limit.
    await this.enforceLimit('booking codes per address', clientAddress);
    await this.enforceLimit('booking codes per phone', key.phone);
    await this.enforceLimit('booking codes per location', key.locationId);
    await this.sendGate.consumeCodeQuota(key.phone, clientAddress);
    const expiresAt = addMinutes(this.clock.getCurrentTime(), CODE_LIFETIME_MINUTES);
    await this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const codeId = await replaceBookingCode(client, key, expiresAt);
      await enqueueTasks(client, SEND_TASK_NAME, [codeId]);
    });
  }

  /** Returns `phone` in E.164. Call it outside a transaction, so that a failed attempt counts. */
  async verifyCode(
    input: BookingCodeKey & { code: string },
    clientAddress: string,
  ): Promise<{ codeId: string; phone: string }> {
    const key = await this.resolveKey(input);
    await this.enforceLimit('booking code attempts per address', clientAddress);
    const { id } = requireMatchingCode(
      await recordBookingCodeAttempt(this.database, key, this.clock.getCurrentTime()),
      hashCode(input.code, this.config.signingSecret),
    );
    return { codeId: id, phone: key.phone };
  }

  private async resolveKey({ locationId, phone }: BookingCodeKey): Promise<BookingCodeKey> {
    const location = await requireSchedule(this.database, locationId);
    if (location.isArchived) {
      throw createArchivedLocationError([locationId]);
    }
    return { locationId, phone: parsePhone(phone, 'phone', location.countryCode) };
  }

  private enforceLimit(name: keyof typeof HOURLY_LIMITS, subject: string): Promise<void> {
    const limit = { name, maxHitCount: HOURLY_LIMITS[name], windowMinutes: 60 };
    return this.rateLimitsService.enforceLimit(limit, subject, 'BOOKING_LIMIT');
  }

  private async sendCode(codeId: string): Promise<void> {
    const code = deriveSixDigitCode(codeId, this.config.signingSecret);
    const codeHash = hashCode(code, this.config.signingSecret);
    const bookingCode = await setBookingCodeHash(this.database, codeId, codeHash);
    if (bookingCode && !(await this.sendGate.findPhoneRefusal(bookingCode.phone))) {
      const text = `${code} is your Baylight code to book a garage visit. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
      await this.smsSender.send(bookingCode.phone, text, codeId);
    }
  }
}
