import { addHours, min, subDays } from 'date-fns';
import { ServicesService } from '../../src/catalog/services/services.service.js';
import type { Staff } from '../../src/common/access/session.js';
import { Database } from '../../src/common/database/database.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import type { ReviewInput } from '../../src/customer-portal/reviews/reviews.schemas.js';
import { ReviewsService } from '../../src/customer-portal/reviews/reviews.service.js';
import type { DevApp } from '../create-dev-app.js';
import { seedWalkInCustomers } from './customers.js';
import { seedJob } from './job-lifecycle.js';
import { getCyclicItem } from './jobs.js';

const NEARBY_JOB_COUNT = 4;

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
  { stars: 5, text: 'The photos of the leak made the decision easy.' },
  { stars: 4, text: 'Fair price for brakes and rotors. The waiting area is small.' },
  { stars: 5, text: 'Fitted me in the day before a road trip.' },
  { stars: 4 },
  { stars: 5, text: 'Told me the battery had another year in it instead of selling me one.' },
  { stars: 2, text: 'Had to go back because a warning light came on again.' },
  { stars: 5, text: 'No more shaking on the highway.' },
  { stars: 5 },
  { stars: 4, text: 'Friendly at the desk, and they explained every line of the invoice.' },
  { stars: 5, text: 'Our van was back on its route by lunchtime.' },
  { stars: 5, text: 'They called before doing anything extra.' },
  { stars: 3 },
  { stars: 4, text: 'A little dearer than my last garage, but more thorough.' },
  { stars: 5, text: 'I followed the whole repair on my phone and never had to call.' },
  { stars: 5, text: 'Winter tyres on in under an hour.' },
  { stars: 4, text: 'Solid work. I wish they opened on Sundays.' },
  { stars: 5, text: 'Third car we have brought here. Always straight with us.' },
  { stars: 3, text: 'Good mechanics, but hard to reach by phone.' },
  { stars: 5, text: 'Starts first time now, even at minus twenty.' },
  { stars: 4, text: 'Ready when they said it would be.' },
  { stars: 5, text: 'They topped up the washer fluid and left the seats spotless.' },
  { stars: 4 },
  { stars: 5, text: 'Clear estimate, quick repair, no surprises.' },
];

/** Returns the IDs of the services. */
async function seedServices({ app }: DevApp, admin: Staff, labourRate: number): Promise<string[]> {
  const serviceIds: string[] = [];
  for (const service of SERVICES) {
    const { id } = await app.get(ServicesService).createService(admin, { ...service, labourRate });
    serviceIds.push(id);
  }
  return serviceIds;
}

async function seedDeliveredJobs(
  devApp: DevApp,
  admin: Staff,
  serviceIds: string[],
): Promise<void> {
  const vehicles = await seedWalkInCustomers(devApp, admin, NEARBY_JOB_COUNT);
  for (const [index, vehicle] of vehicles.entries()) {
    await seedJob(devApp, {
      advisor: admin,
      vehicle,
      location: {
        id: requireFound(admin.locationIds[0], 'location', { garageId: admin.garageId }),
        mechanic: admin,
      },
      repair: { complaint: 'Routine maintenance', serviceId: getCyclicItem(serviceIds, index) },
      createdAt: subDays(new Date(), vehicles.length - index),
      minutesPerStage: 30,
      finalStage: 'delivered',
      isPaid: true,
    });
  }
}

/** Leaves the demo owner's jobs unrated, so that the rating card can be tried. */
async function seedReviews({ app, clock }: DevApp): Promise<void> {
  const jobs = await app
    .get(Database)
    .queryRows<{ jobId: string; trackingToken: string; deliveredAt: string }>(
      `SELECT jobs.id AS job_id, tracking_token, delivered_at FROM jobs
     JOIN customers ON customers.id = jobs.customer_id
     WHERE stage = 'delivered' AND linked_user_id IS NULL
     ORDER BY delivered_at DESC
     LIMIT $1`,
      [REVIEWS.length],
    );
  for (const [index, job] of jobs.reverse().entries()) {
    clock.setTime(min([addHours(job.deliveredAt, 3), new Date()]));
    await app
      .get(ReviewsService)
      .reviewJob({ ...job, userId: null }, job.jobId, getCyclicItem(REVIEWS, index));
  }
}

/** Adds services and jobs to the garages of `nearbyAdmins`, and reviews to every garage. */
export async function seedDirectory(devApp: DevApp, nearbyAdmins: Staff[]): Promise<void> {
  for (const [index, admin] of nearbyAdmins.entries()) {
    const serviceIds = await seedServices(devApp, admin, 96 + index * 12);
    await seedDeliveredJobs(devApp, admin, serviceIds);
  }
  await seedReviews(devApp);
}
