import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { listJobRecipientIds } from '../../garages/staff/staff.repository.js';
import { JobNotifier } from '../../jobs/job-notifier.service.js';
import { getJobParties } from '../../jobs/job-views.repository.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import { formatJobReference } from '../../jobs/quotes/quote-rules.js';
import { markMatchingNotificationsRead } from '../../notifications/inbox.repository.js';
import { hasLatestSmsFailed } from '../../notifications/notifications.repository.js';
import { Notifier } from '../../notifications/notifier.service.js';
import { truncateText } from '../../notifications/push-rules.js';
import { countUnreadStaffMessages } from './messages.repository.js';
import type { ThreadMessage, ThreadParty } from './messages.schemas.js';

/** The app opens the thread for this kind, and the job for every other one. */
const NOTIFICATION_KIND = 'message_received';

const MAX_PREVIEW_CODE_POINTS = 200;

function formatPreview(customerName: string, { staffFirstName, text }: ThreadMessage): string {
  return `${staffFirstName ?? customerName}: ${truncateText(text, MAX_PREVIEW_CODE_POINTS)}`;
}

@Injectable()
export class MessageNotifier {
  constructor(
    private readonly jobNotifier: JobNotifier,
    private readonly notifier: Notifier,
  ) {}

  async notifyStaff(client: DatabaseClient, job: JobRow, message: ThreadMessage): Promise<void> {
    const { customerName } = await getJobParties(client, job.id);
    const userIds = await listJobRecipientIds(client, job);
    await this.jobNotifier.notifyStaff(client, job, userIds, {
      kind: NOTIFICATION_KIND,
      text: formatPreview(customerName, message),
    });
  }

  /** `message` is already stored. Unread messages share one SMS, unless that SMS failed. */
  async notifyCustomer(client: DatabaseClient, job: JobRow, message: ThreadMessage): Promise<void> {
    const { customerName, garageName, ownerUserId } = await getJobParties(client, job.id);
    const notification = { kind: NOTIFICATION_KIND, text: formatPreview(customerName, message) };
    const needsSms =
      (await countUnreadStaffMessages(client, job.id)) === 1 ||
      (await hasLatestSmsFailed(client, { kind: NOTIFICATION_KIND, refId: job.id }));
    if (needsSms) {
      const smsText = `New message about ${formatJobReference(job)}.`;
      await this.jobNotifier.notifyCustomer(client, job, { ...notification, smsText });
    } else if (ownerUserId) {
      await this.notifier.notifyUsers(client, [ownerUserId], {
        ...notification,
        refType: 'owner_job',
        refId: job.id,
        title: garageName,
        customerId: job.customerId,
      });
    }
  }

  markNotificationsRead(client: DatabaseClient, jobId: string, reader: ThreadParty): Promise<void> {
    const refType = reader === 'staff' ? 'garage_job' : 'owner_job';
    return markMatchingNotificationsRead(client, {
      refId: jobId,
      refType,
      kind: NOTIFICATION_KIND,
    });
  }
}
