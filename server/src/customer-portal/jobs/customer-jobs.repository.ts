import { FULL_LOCATION_ADDRESS } from '../../common/addresses.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { createJobRemindersSql } from '../../customers/reminders/next-service.repository.js';
import { IS_OWN_RECORD } from '../../customers/linking/record-visibility.repository.js';
import type { OpeningSchedule } from '../../garages/locations/opening-hours-rules.js';
import { type JobView, SELECT_JOB_VIEWS } from '../../jobs/job-views.repository.js';
import type { CustomerJob, OwnJobQuery } from './customer-jobs.schemas.js';

interface VisitDetails
  extends
    OpeningSchedule,
    Pick<CustomerJob, 'directionsAddress' | 'reminders' | 'paymentInstructions' | 'paymentUrl'> {
  logoMediaId: string | null;
}

export function listOwnJobs(
  client: DatabaseClient,
  userId: string,
  { isOpen, cursor, limit }: OwnJobQuery,
): Promise<JobView[]> {
  return client.queryRows(
    `${SELECT_JOB_VIEWS}
     WHERE ${IS_OWN_RECORD} AND NOT jobs.is_quote
       AND ($2::boolean IS NULL OR jobs.is_open = $2)
       AND ($3::timestamptz IS NULL OR (jobs.created_at, jobs.id) < ($3, $4))
     ORDER BY jobs.created_at DESC, jobs.id DESC
     LIMIT $5`,
    [userId, isOpen, cursor?.createdAt, cursor?.id, limit + 1],
  );
}

/** Has no scope filter: the caller has already established access to `jobId`. */
export function getVisitDetails(client: DatabaseClient, jobId: string): Promise<VisitDetails> {
  return client.queryRow(
    {
      name: 'get_visit_details',
      text: `SELECT garages.logo_media_id, garages.payment_instructions, garages.payment_url,
          locations.hours, locations.closure_dates, locations.time_zone,
          ${FULL_LOCATION_ADDRESS} AS directions_address,
          ${createJobRemindersSql('$1', 'NOT is_superseded')} AS reminders
        FROM jobs
        JOIN garages ON garages.id = jobs.garage_id
        JOIN locations ON locations.id = jobs.location_id
        WHERE jobs.id = $1`,
    },
    [jobId],
  );
}
