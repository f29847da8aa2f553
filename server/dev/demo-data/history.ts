import type { Staff } from '../../src/common/access/session.js';
import { Database } from '../../src/common/database/database.js';
import { RemindersService } from '../../src/customers/reminders/reminders.service.js';
import { JobRecordsService } from '../../src/service-history/job-records.service.js';
import { ServiceRecordsService } from '../../src/service-history/service-records.service.js';
import type { DevApp } from '../create-dev-app.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { DEMO_TIME_ZONE, getDemoDate } from './calendar.js';

const DUE_SERVICE_COUNT = 3;

const HISTORIES = [
  {
    model: 'RAV4',
    reminder: { title: 'Tyre rotation', dayOffset: 9 },
    logEntries: [
      { description: 'New battery', dayOffset: -290, odometer: 121_400, cost: 219.99 },
      { description: 'Wiper blades', dayOffset: -150, odometer: 128_150, cost: 38 },
    ],
  },
  {
    model: 'Civic',
    reminder: { title: 'Brake fluid', dayOffset: 156 },
    logEntries: [
      { description: 'Oil and filter change', dayOffset: -210, odometer: 75_020, cost: 64.5 },
      { description: 'Cabin air filter', dayOffset: -135, odometer: 79_300, cost: 24.95 },
    ],
  },
];

/** Advances the next service of a few walk-in customers, for the follow-up list. */
export async function seedDueServices({ app, clock }: DevApp, advisor: Staff): Promise<void> {
  clock.resetTime();
  const jobs = await app.get(Database).queryRows<{ id: string }>(
    `SELECT job_id AS id
     FROM reminders
     JOIN service_records ON service_records.id = reminders.service_record_id
     JOIN vehicles ON vehicles.id = reminders.vehicle_id
     WHERE NOT is_superseded AND linked_vehicle_id IS NULL
     ORDER BY service_records.date
     LIMIT $1`,
    [DUE_SERVICE_COUNT],
  );
  for (const [index, job] of jobs.entries()) {
    const nextService = { dueDate: getDemoDate(2 + index * 4) };
    await app.get(JobRecordsService).updateServicePlan(advisor, job.id, { nextService });
  }
}

/** The demo owner's own log entries and reminders, one of which is due. */
export async function seedOwnerHistory({ app, clock }: DevApp): Promise<void> {
  clock.resetTime();
  for (const { model, reminder, logEntries } of HISTORIES) {
    const { vehicleId, userId } = await app
      .get(Database)
      .queryRow<{ vehicleId: string; userId: string }>(
        `SELECT vehicles.id AS vehicle_id, users.id AS user_id
       FROM users JOIN vehicles ON vehicles.owner_user_id = users.id
       WHERE email = $1 AND model = $2`,
        [DEMO_ACCOUNTS.owner.email, model],
      );
    for (const { dayOffset, ...entry } of logEntries) {
      const input = { ...entry, date: getDemoDate(dayOffset), currency: 'CAD' };
      await app.get(ServiceRecordsService).createLogEntry({ userId }, vehicleId, input);
    }
    const dueDate = getDemoDate(reminder.dayOffset);
    const input = { vehicleId, title: reminder.title, dueDate, timeZone: DEMO_TIME_ZONE };
    await app.get(RemindersService).createReminder({ userId }, input);
  }
}
