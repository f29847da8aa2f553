import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { lockJob, requireJob } from '../../jobs/job-access.js';
import { listStageEvents } from '../../jobs/stage-events.repository.js';
import { listDeliveries } from '../../notifications/deliveries.repository.js';
import { NotificationDispatcher } from '../../notifications/notification-dispatcher.service.js';
import type { JobActivity, JobNote } from './job-activity.schemas.js';
import { insertJobNote, listJobNotes } from './job-notes.repository.js';

@Injectable()
export class JobActivityService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notificationDispatcher: NotificationDispatcher,
  ) {}

  async getActivity(staff: Staff, jobId: string): Promise<JobActivity> {
    await requireJob(this.database, staff, jobId);
    return {
      stageEvents: await listStageEvents(this.database, jobId),
      notes: await listJobNotes(this.database, jobId),
      deliveries: await listDeliveries(this.database, jobId),
    };
  }

  createNote(staff: Staff, jobId: string, text: string): Promise<JobNote> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await requireJob(client, staff, jobId);
      await publishChange(client, 'job', jobId, [job.locationId]);
      return insertJobNote(
        client,
        jobId,
        { text, byName: staff.name },
        this.clock.getCurrentTime(),
      );
    });
  }

  resendNotification(staff: Staff, jobId: string, notificationId: string): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      await lockJob(client, staff, jobId);
      const deliveries = await listDeliveries(client, jobId);
      await this.notificationDispatcher.resendNotification(client, deliveries, notificationId);
    });
  }
}
