import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../../common/live-events/live-events.repository.js';
import { detachJobReview } from '../../customer-portal/reviews/reviews.repository.js';
import { requireCustomer } from '../../customers/customers.repository.js';
import { insertJobNote } from '../../job-content/activity/job-notes.repository.js';
import { hideMessagesFromCustomer } from '../../job-content/messages/messages.repository.js';
import { AnswerWithdrawalService } from '../../jobs/estimates/answer-withdrawal.service.js';
import { clearEstimateNotes } from '../../jobs/estimates/estimates.repository.js';
import { JobNotifier } from '../../jobs/job-notifier.service.js';
import { getJobView } from '../../jobs/job-views.repository.js';
import { getJob, type JobRow } from '../../jobs/jobs.repository.js';
import { hideStageNotes } from '../../jobs/stage-events.repository.js';
import { TrackingService } from '../../jobs/tracking/tracking.service.js';
import {
  deleteJobNotifications,
  deleteUnsentAccountEmails,
} from '../../notifications/notifications.repository.js';

/** Revokes the access of a job's previous customer, and sends the link to the new one. */
@Injectable()
export class JobReassignmentService {
  constructor(
    private readonly clock: Clock,
    private readonly answerWithdrawalService: AnswerWithdrawalService,
    private readonly jobNotifier: JobNotifier,
    private readonly trackingService: TrackingService,
  ) {}

  /** The job is locked, and its new `customerId` is already stored. */
  async transferAccess(client: DatabaseClient, staff: Staff, previousJob: JobRow): Promise<void> {
    await this.revokeAccess(client, previousJob);
    const job = await getJob(client, previousJob.id);
    await this.answerWithdrawalService.withdrawAnswers(client, staff, job);
    const { stage, customerName } = await getJobView(client, job.id);
    // The notification of a stage change already contains the link, as does a quote's next estimate.
    if (stage === job.stage && !job.isQuote) {
      await this.jobNotifier.sendTrackingLink(client, job);
    }
    const { customerId } = previousJob;
    const previousCustomer = await requireCustomer(client, job.garageId, customerId);
    // An estimate's note addresses the previous customer, so only the internal note keeps it.
    const estimateNotes = await clearEstimateNotes(client, job.id);
    const text = [
      `Changed the customer from ${previousCustomer.name} to ${customerName}.`,
      ...estimateNotes.map((note) => `Message removed from the estimate: ${note}`),
    ].join('\n');
    await insertJobNote(client, job.id, { text, byName: staff.name }, this.clock.getCurrentTime());
  }

  private async revokeAccess(client: DatabaseClient, job: JobRow): Promise<void> {
    await this.trackingService.replaceTrackingTokens(client, [job.id]);
    await deleteJobNotifications(client, job.id);
    await deleteUnsentAccountEmails(client, job.customerId);
    await hideMessagesFromCustomer(client, [job.id]);
    await hideStageNotes(client, job.id);
    await detachJobReview(client, job.id);
    await publishChange(client, 'message', job.id, [job.locationId]);
    if (job.ownerUserId) {
      await disconnectSubscribers(client, [job.ownerUserId]);
    }
  }
}
