import { Injectable } from '@nestjs/common';
import { formatMessageAmount } from '../common/currencies.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { formatMessageVehicle, formatVehicleName } from '../customers/vehicles/vehicle-rules.js';
import { Notifier } from '../notifications/notifier.service.js';
import { composeSms, type SmsPart } from '../notifications/sms-rules.js';
import { getJobParties, type JobParties } from './job-views.repository.js';
import type { JobRow } from './jobs.repository.js';
import { formatJobReference } from './quotes/quote-rules.js';
import { TrackingService } from './tracking/tracking.service.js';

interface JobMessage {
  kind: string;
  text: string;
}

export interface SmsAmount {
  label: string;
  value: number;
}

interface CustomerMessage extends JobMessage {
  /** One sentence of at most 70 characters, with the job number. Null sends no SMS. */
  smsText: string | SmsPart[] | null;
  smsAmount?: SmsAmount;
}

function formatSmsAmount({ label, value }: SmsAmount, currency: string): string {
  return ` ${label}: ${formatMessageAmount(value, currency)}.`;
}

/** Sets the recipient, title and reference of a job's notifications. */
@Injectable()
export class JobNotifier {
  constructor(
    private readonly notifier: Notifier,
    private readonly trackingService: TrackingService,
  ) {}

  /** The SMS has the garage, the vehicle, `smsText`, `smsAmount` and the tracking link. */
  async notifyCustomer(
    client: DatabaseClient,
    job: JobRow,
    { smsText, smsAmount, ...message }: CustomerMessage,
    parties?: JobParties,
  ): Promise<void> {
    const { garageName, ownerUserId, vehicle, isModelAmbiguous, currency, smsConsent } =
      parties ?? (await getJobParties(client, job.id));
    const trackingUrl = this.trackingService.createTrackingUrl(job.trackingToken);
    const smsParts =
      smsText === null
        ? null
        : [
            { name: formatMessageVehicle(vehicle, isModelAmbiguous) },
            ' - ',
            smsText,
            smsAmount ? { detail: formatSmsAmount(smsAmount, currency) } : '',
            ` ${trackingUrl}`,
          ];
    return this.notifier.notifyCustomer(
      client,
      { customerId: job.customerId, userId: ownerUserId, smsConsent },
      {
        ...message,
        refType: 'owner_job',
        refId: job.id,
        title: `${formatVehicleName(vehicle)} · ${garageName}`,
      },
      smsParts && composeSms(garageName, ...smsParts.flat()),
    );
  }

  /** For a customer who has not received the current `job.trackingToken`. */
  sendTrackingLink(client: DatabaseClient, job: JobRow): Promise<void> {
    return this.notifyCustomer(client, job, {
      kind: 'tracking_link',
      text: `You can now see ${formatJobReference(job)}.`,
      smsText: `Your link to ${formatJobReference(job)}:`,
    });
  }

  async notifyStaff(
    client: DatabaseClient,
    job: JobRow,
    userIds: string[],
    message: JobMessage,
  ): Promise<void> {
    const { vehicle } = await getJobParties(client, job.id);
    return this.notifier.notifyUsers(client, userIds, {
      ...message,
      refType: 'garage_job',
      refId: job.id,
      title: `${job.number} · ${formatVehicleName(vehicle)}`,
      staffLocationId: job.locationId,
    });
  }
}
