import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError } from '../../common/errors/api-error.js';
import { mapUniqueViolation } from '../../common/errors/unique-violation.js';
import type { JobView } from '../../jobs/job-views.repository.js';
import { formatReviewerName } from './reviewer-name-rules.js';
import type { Review, ReviewInput, ReviewQuery } from './reviews.schemas.js';

/** Also adds the review to its location's rating. */
export function insertReview(
  client: DatabaseClient,
  job: Pick<JobView, 'id' | 'locationId' | 'customerName'>,
  { stars, text }: ReviewInput,
  now: Date,
): Promise<Review> {
  const reviewerFirstName = formatReviewerName(job.customerName);
  return client
    .queryRow<Review>(
      `WITH rating AS (
         INSERT INTO location_ratings AS stored (location_id, review_count, star_total)
         VALUES ($2, 1, $3)
         ON CONFLICT (location_id) DO UPDATE
         SET review_count = stored.review_count + 1, star_total = stored.star_total + $3
       )
       INSERT INTO reviews (job_id, location_id, stars, text, reviewer_first_name, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       RETURNING *`,
      [job.id, job.locationId, stars, text, reviewerFirstName, now],
    )
    .catch(
      mapUniqueViolation(
        'reviews_job_key',
        new ApiError('ALREADY_REVIEWED', `jobId ${job.id} already has a review`),
      ),
    );
}

export function findJobReview(client: DatabaseClient, jobId: string): Promise<Review | undefined> {
  return client.queryOptionalRow('SELECT * FROM reviews WHERE job_id = $1', [jobId]);
}

export function listReviews(
  client: DatabaseClient,
  locationId: string,
  { cursor, limit }: ReviewQuery,
): Promise<(Review & { sequenceNumber: number })[]> {
  return client.queryRows(
    `SELECT * FROM reviews
     WHERE location_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC
     LIMIT $3`,
    [locationId, cursor, limit + 1],
  );
}

/** Removes the name from the reviews of the customers that are linked to `userId`. */
export async function anonymizeReviews(client: DatabaseClient, userId: string): Promise<void> {
  await client.executeStatement(
    `UPDATE reviews SET reviewer_first_name = 'Anonymous'
     FROM jobs
     JOIN customers ON customers.id = jobs.customer_id
     WHERE jobs.id = reviews.job_id AND customers.linked_user_id = $1`,
    [userId],
  );
}

/** The review stays public, so that a garage cannot remove one by editing its job. */
export async function detachJobReview(client: DatabaseClient, jobId: string): Promise<void> {
  await client.executeStatement(
    `UPDATE reviews SET job_id = NULL, reviewer_first_name = 'Anonymous' WHERE job_id = $1`,
    [jobId],
  );
}
