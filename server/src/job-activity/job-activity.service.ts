import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { findJob, lockJob } from '../jobs/jobs.repository.js';
import { listStageEvents } from '../jobs/stage-events.repository.js';
import { listDeliveries } from '../notifications/deliveries.repository.js';
import { DeliveryService } from '../notifications/delivery.service.js';
import type { JobActivity } from './job-activity.schemas.js';

@Injectable()
export class JobActivityService {
  constructor(
    private readonly database: Database,
    private readonly deliveryService: DeliveryService,
  ) {}

  async getActivity(staff: Staff, jobId: string): Promise<JobActivity> {
    requireFound(await findJob(this.database, staff.locationIds, jobId), 'Job');
    return {
      stageEvents: await listStageEvents(this.database, jobId),
      deliveries: await listDeliveries(this.database, jobId),
    };
  }

  resendNotification(staff: Staff, jobId: string, notificationId: string): Promise<void> {
    return this.database.runTransaction(async (client) => {
      requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
      const deliveries = await listDeliveries(client, jobId);
      const delivery = deliveries.find(({ id, canResend }) => id === notificationId && canResend);
      await this.deliveryService.resendNotification(
        client,
        requireFound(delivery, 'Failed notification').id,
      );
    });
  }
}
