import { subDays } from 'date-fns';
import { Database } from '../../src/common/database/database.js';
import { createDevApp, type DevApp } from '../create-dev-app.js';
import { seedBookings } from './bookings.js';
import { seedCatalogue } from './catalogue.js';
import { seedCustomers } from './customers.js';
import { seedDirectory } from './directory.js';
import { seedMainGarage, seedNearbyGarages } from './garages.js';
import { seedDueServices, seedOwnerHistory } from './history.js';
import { seedInspection } from './inspections.js';
import { HISTORY_DAY_COUNT, seedJobs } from './jobs.js';
import { seedMessages } from './messages.js';
import { seedPhotos } from './photos.js';

/** Makes the seeded notifications part of the past: all sent, and read unless they are recent. */
async function archiveNotifications(database: Database): Promise<void> {
  await database.executeStatement(
    `UPDATE notifications
     SET status = 'sent', sent_at = created_at, read = created_at < now() - interval '1 hour'`,
  );
}

async function seedRecords(devApp: DevApp): Promise<void> {
  devApp.clock.setTime(subDays(new Date(), HISTORY_DAY_COUNT + 1));
  const garage = await seedMainGarage(devApp);
  await seedNearbyGarages(devApp);
  const customers = await seedCustomers(devApp, garage.advisor);
  const repairs = await seedCatalogue(devApp, garage);
  await seedJobs(devApp, { garage, customers, repairs });
  await seedPhotos(devApp, garage.advisor);
  await seedInspection(devApp, garage.advisor);
  await seedDirectory(devApp);
  await seedOwnerHistory(devApp);
  await seedDueServices(devApp, garage.advisor);
  await seedBookings(devApp, { garage, customers, repairs });
  await seedMessages(devApp);
}

/** Fills an empty database through the application's services, so the data obeys every rule. */
export async function seedDemoData(databaseUrl: string): Promise<void> {
  const devApp = await createDevApp(databaseUrl);
  const database = devApp.app.get(Database);
  try {
    if (!(await database.queryOptionalRow('SELECT 1 FROM users LIMIT 1'))) {
      await seedRecords(devApp);
      await archiveNotifications(database);
    }
  } finally {
    await devApp.app.close();
  }
}
