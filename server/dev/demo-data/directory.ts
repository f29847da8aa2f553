import { addHours, min } from 'date-fns';
import type { Staff } from '../../src/common/access/session.js';
import { Database } from '../../src/common/database/database.js';
import type { ReviewInput } from '../../src/reviews/reviews.schemas.js';
import { ReviewsService } from '../../src/reviews/reviews.service.js';
import { ServicesService } from '../../src/services/services.service.js';
import type { DevApp } from '../create-dev-app.js';
import { getCyclicItem } from './jobs.js';

const REVIEW_COUNT = 14;

const SERVICES = [
  { name: 'Oil and filter change', defaultLabourHours: 0.5 },
  { name: 'Brake inspection', defaultLabourHours: 0.75 },
  { name: 'Wheel alignment', defaultLabourHours: 1 },
  { name: 'Full service', defaultLabourHours: 3 },
];

const REVIEWS: ReviewInput[] = [
  { stars: 5, text: 'Approved the estimate from my desk and had the car back by four.' },
  { stars: 5, text: 'Showed me the worn parts and charged exactly what they quoted.' },
  { stars: 4, text: 'Good work. Parking out front is tight in the morning.' },
  { stars: 5 },
  { stars: 5, text: 'Found a noise that two other shops had missed.' },
  { stars: 3, text: 'The repair is fine, but it took longer than promised.' },
  { stars: 5 },
];

async function seedServices({ app }: DevApp): Promise<void> {
  const admins = await app.get(Database).queryRows<Staff>(
    `SELECT * FROM staff_scopes
     WHERE role = 'admin' AND garage_id NOT IN (SELECT garage_id FROM services)
     ORDER BY name`,
  );
  for (const [index, admin] of admins.entries()) {
    for (const service of SERVICES) {
      await app
        .get(ServicesService)
        .createService(admin, { ...service, labourRate: 96 + index * 12 }, null);
    }
  }
}

/** Leaves the demo owner's jobs unrated, so that the rating card can be tried. */
async function seedReviews({ app, clock }: DevApp): Promise<void> {
  const jobs = await app.get(Database).queryRows<{ id: string; deliveredAt: string }>(
    `SELECT jobs.id, delivered_at FROM jobs
     JOIN customers ON customers.id = jobs.customer_id
     WHERE stage = 'delivered' AND linked_user_id IS NULL
     ORDER BY delivered_at DESC
     LIMIT $1`,
    [REVIEW_COUNT],
  );
  for (const [index, job] of jobs.reverse().entries()) {
    clock.setTime(min([addHours(job.deliveredAt, 3), new Date()]));
    await app.get(ReviewsService).reviewJob(job.id, getCyclicItem(REVIEWS, index), null);
  }
}

/** Adds services to the garages that have none, and reviews to recently delivered jobs. */
export async function seedDirectory(devApp: DevApp): Promise<void> {
  await seedServices(devApp);
  await seedReviews(devApp);
}
