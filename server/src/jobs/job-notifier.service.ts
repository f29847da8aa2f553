import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import { formatVehicleName } from '../customers/vehicles/vehicle-rules.js';
import { Notifier } from '../notifications/notifier.service.js';
import { composeSms } from '../notifications/sms-rules.js';
import type { JobRow } from './jobs.repository.js';
import { TrackingService } from './tracking/tracking.service.js';

interface JobMessage {
  kind: string;
  text: string;
}

/** Addresses and titles the notifications that are about a job. */
@Injectable()
export class JobNotifier {
  constructor(
    private readonly notifier: Notifier,
    private readonly trackingService: TrackingService,
  ) {}

  /** `smsText` is one short sentence with the job number. The SMS adds the tracking link. */
  notifyCustomer(
    client: DatabaseClient,
    job: JobRow,
    { smsText, ...message }: JobMessage & { smsText: string },
  ): Promise<void> {
    const trackingUrl = this.trackingService.createTrackingUrl(job.trackingToken);
    return this.notifier.notifyCustomer(
      client,
      { customerId: job.customerId, userId: job.ownerUserId },
      {
        ...message,
        refType: 'owner_job',
        refId: job.id,
        title: `${formatVehicleName(job.vehicle)} · ${job.garageName}`,
      },
      composeSms(job.garageName, `${smsText} ${trackingUrl}`),
    );
  }

  notifyStaff(
    client: DatabaseClient,
    job: JobRow,
    userIds: string[],
    message: JobMessage,
  ): Promise<void> {
    return this.notifier.notifyUsers(client, userIds, {
      ...message,
      refType: 'garage_job',
      refId: job.id,
      title: `${job.number} · ${formatVehicleName(job.vehicle)}`,
      staffLocationId: job.locationId,
    });
  }
}
