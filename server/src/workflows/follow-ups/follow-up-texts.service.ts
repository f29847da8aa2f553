import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../../common/access/actor.js';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { BookingLinksService } from '../../garages/locations/booking-links.service.js';
import { TrackingService } from '../../jobs/tracking/tracking.service.js';
import type { Message } from '../../notifications/notifications.repository.js';
import { Notifier } from '../../notifications/notifier.service.js';
import { selectSmsPhone } from '../../notifications/sms-consent-rules.js';
import { listDaytimeGarages, lockAutomaticTexts } from './automatic-texts.repository.js';
import {
  appendLink,
  createDraftText,
  getMaxTextLength,
  selectTextChannel,
} from './follow-up-text-rules.js';
import { listUnnotifiedServices, requireFollowUp } from './follow-ups.repository.js';
import type { FollowUpDraft, FollowUpRow } from './follow-ups.schemas.js';

/** The eight daytime runs together use at most half of a garage's daily SMS limit. */
const DAILY_LIMIT_SHARE_PER_RUN = 1 / 16;

@Injectable()
export class FollowUpTextsService implements OnModuleInit {
  constructor(
    private readonly bookingLinksService: BookingLinksService,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly database: Database,
    private readonly notifier: Notifier,
    private readonly taskRunner: TaskRunner,
    private readonly trackingService: TrackingService,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('text_service_reminders', '5 * * * *', () =>
      this.sendServiceReminders(),
    );
  }

  async getDraft(staff: Staff, id: string): Promise<FollowUpDraft> {
    const followUp = await requireFollowUp(this.database, staff, id);
    const link = this.createLink(followUp);
    return {
      text: createDraftText(followUp, link),
      link,
      maxLength: getMaxTextLength(link),
      textChannel: selectTextChannel(followUp),
    };
  }

  sendText(staff: Staff, id: string, text: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      await this.enqueueText(client, await requireFollowUp(client, staff, id), text);
    });
  }

  private async sendServiceReminders(): Promise<void> {
    const now = this.clock.getCurrentTime();
    const rowLimit = Math.ceil(this.config.dailySmsLimit * DAILY_LIMIT_SHARE_PER_RUN);
    for (const { garageId, locationIds } of await listDaytimeGarages(this.database, now)) {
      await this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
        await lockAutomaticTexts(client, garageId);
        for (const followUp of await listUnnotifiedServices(
          client,
          { locationIds, now },
          rowLimit,
        )) {
          await this.enqueueText(client, followUp);
        }
      });
    }
  }

  private createLink({ kind, locationId, trackingToken }: FollowUpRow): string {
    return kind === 'service_due' || kind === 'declined_work'
      ? this.bookingLinksService.createBookingUrl(locationId)
      : this.trackingService.createTrackingUrl(trackingToken);
  }

  /** Without `text`, it sends the draft. It appears in the activity of `followUp.jobId`. */
  private async enqueueText(
    client: DatabaseClient,
    followUp: FollowUpRow,
    text?: string,
  ): Promise<void> {
    const { id, kind, garageName, customerId, jobId, locationId, ownerUserId } = followUp;
    const link = this.createLink(followUp);
    const message: Message = {
      kind,
      refType: jobId ? 'owner_job' : 'imported_service',
      refId: jobId ?? id,
      customerId,
      followUpId: kind === 'service_due' ? id : undefined,
      title: garageName,
      text: text ?? createDraftText(followUp, link),
    };
    const phone = selectSmsPhone(followUp.smsConsent);
    if (phone) {
      await this.notifier.enqueueSms(client, phone, {
        ...message,
        text: appendLink(message.text, link),
      });
    } else if (ownerUserId) {
      await this.notifier.notifyUsers(client, [ownerUserId], message);
    } else {
      throw new ApiError(
        'SMS_NOT_PERMITTED',
        `customerId ${customerId} has no confirmed phone number or has opted out of SMS`,
      );
    }
    await publishChange(client, 'follow_up', id, [locationId]);
  }
}
