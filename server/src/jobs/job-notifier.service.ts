import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import { formatVehicleName } from '../customers/vehicles/vehicle-rules.js';
import { Notifier } from '../notifications/notifier.service.js';
import { composeSms } from '../notifications/sms-rules.js';
import { getJobParties } from './job-views.repository.js';
import type { JobRow } from './jobs.repository.js';
import { TrackingService } from './tracking/tracking.service.js';

interface JobMessage {
  kind: string;
  text: string;
}

/** Sets the recipient, title and reference of a job's notifications. */
@Injectable()
export class JobNotifier {
  constructor(
    private readonly notifier: Notifier,
    private readonly trackingService: TrackingService,
  ) {}

  /** `smsText` is one short sentence with the job number. The SMS adds the tracking link. */
  async notifyCustomer(
    client: DatabaseClient,
    job: JobRow,
    { smsText, ...message }: JobMessage & { smsText: string },
  ): Promise<void> {
    const { garageName, ownerUserId, vehicle } = await getJobParties(client, job.id);
    const trackingUrl = this.trackingService.createTrackingUrl(job.trackingToken);
    return this.notifier.notifyCustomer(
      client,
      { customerId: job.customerId, userId: ownerUserId },
      {
        ...message,
        refType: 'owner_job',
        refId: job.id,
        title: `${formatVehicleName(vehicle)} · ${garageName}`,
      },
      composeSms(garageName, `${smsText} ${trackingUrl}`),
    );
  }

  /** For a customer who has not received the current `job.trackingToken`. */
  sendTrackingLink(client: DatabaseClient, job: JobRow): Promise<void> {
    return this.notifyCustomer(client, job, {
      kind: 'tracking_link',
      text: `You can now see job ${job.number}.`,
      smsText: `Your link to job ${job.number}:`,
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
