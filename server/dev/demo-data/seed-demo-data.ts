import { subDays } from 'date-fns';
import type { Config } from '../../src/common/config.js';
import { Database } from '../../src/common/database/database.js';
import { createDevApp, type DevApp } from '../create-dev-app.js';
import { seedBookings } from './bookings.js';
import { seedCatalog } from './catalog.js';
import { seedCheckIn } from './check-ins.js';
import { seedCustomers } from './customers.js';
import { seedDirectory } from './directory.js';
import { seedMainGarage, seedNearbyGarages } from './garages.js';
import { seedDueServices, seedOwnerHistory } from './history.js';
import { seedInspection } from './inspections.js';
import { HISTORY_DAY_COUNT, seedJobs } from './jobs.js';
import { seedMessages, seedWalkInThreads } from './messages.js';
import { seedTodayPayments } from './payments.js';
import { seedPartOrders } from './part-orders.js';
import { seedPhotos } from './photos.js';
import { seedQuote } from './quotes.js';
import { seedPendingInvite, seedSettings } from './settings.js';

/** Makes the seeded notifications part of the past: all sent, and read unless they are recent. */
async function archiveNotifications(database: Database): Promise<void> {
  await database.executeStatement(
    `UPDATE notifications
     SET status = 'sent', sent_at = created_at, read = created_at < now() - interval '1 hour'`,
  );
}

/** The seed runs out of time order. Reinsertion assigns each `sequence_number` by `created_at`. */
async function renumberNotifications(database: Database): Promise<void> {
  await database.executeStatement(
    `WITH deleted_rows AS (DELETE FROM notifications RETURNING *)
     INSERT INTO notifications OVERRIDING USER VALUE
     SELECT * FROM deleted_rows ORDER BY created_at, sequence_number`,
  );
}

async function seedRecords(devApp: DevApp): Promise<void> {
  devApp.clock.setTime(subDays(new Date(), HISTORY_DAY_COUNT + 1));
  const garage = await seedMainGarage(devApp);
  await seedSettings(devApp, garage);
  const nearbyAdmins = await seedNearbyGarages(devApp);
  const customers = await seedCustomers(devApp, garage.advisor);
  const repairs = await seedCatalog(devApp, garage);
  const records = { garage, customers, repairs };
  const ownerJobId = await seedJobs(devApp, records);
  await seedCheckIn(devApp, garage.advisor, ownerJobId);
  await seedPhotos(devApp, garage.advisor, ownerJobId);
  await seedInspection(devApp, garage.advisor, ownerJobId);
  await seedPartOrders(devApp, garage, ownerJobId);
  await seedDirectory(devApp, nearbyAdmins);
  await seedOwnerHistory(devApp);
  await seedDueServices(devApp, garage.advisor);
  await seedBookings(devApp, records);
  await seedMessages(devApp, records, ownerJobId);
  await seedWalkInThreads(devApp, records, ownerJobId);
  await seedTodayPayments(devApp, garage);
  await seedPendingInvite(devApp, garage);
  await seedQuote(devApp, garage.advisor, ownerJobId);
}

/** Fills an empty database through the application's services, so the data obeys every rule. */
export async function seedDemoData(
  databaseUrl: string,
  overrides: Partial<Config> = {},
): Promise<void> {
  const devApp = await createDevApp(databaseUrl, overrides);
  const database = devApp.app.get(Database);
  try {
    if (!(await database.queryOptionalRow('SELECT 1 FROM users LIMIT 1'))) {
      await seedRecords(devApp);
      await archiveNotifications(database);
      await renumberNotifications(database);
    }
  } finally {
    await devApp.app.close();
  }
}
