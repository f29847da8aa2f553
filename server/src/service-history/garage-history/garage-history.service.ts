import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { findCustomer } from '../../customers/customers.repository.js';
import { listOpenReminders } from '../../customers/reminders/next-service.repository.js';
import { isDateDue } from '../../customers/reminders/reminder-rules.js';
import { DEFAULT_REMINDER_TITLE } from '../../customers/reminders/service-interval-rules.js';
import { findCustomerVehicle } from '../../customers/vehicles/vehicles.repository.js';
import { addSummaryFields } from '../../jobs/job-summaries.js';
import { describeApprovedWork } from '../../jobs/work/approval-rules.js';
import { listDeclinedLines } from '../../jobs/work/work-suggestions.repository.js';
import { summarizeDeclinedLines } from '../../jobs/work/work-suggestions.service.js';
import { listVehicleJobs } from './garage-history.repository.js';
import type { RecommendedWork, VehicleJob, VehicleJobQuery } from './garage-history.schemas.js';
import { findImportedDueDate, listImportedServices } from './imported-services.repository.js';
import type { ImportedService, ImportedServiceQuery } from './imported-services.schemas.js';

/** The staff's view of a vehicle's past and recommended work, limited to their locations. */
@Injectable()
export class GarageHistoryService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async listVehicleJobs(
    staff: Staff,
    customerId: string,
    vehicleId: string,
    query: VehicleJobQuery,
  ): Promise<Page<VehicleJob>> {
    await this.requireVehicle(staff, customerId, vehicleId);
    const jobs = await listVehicleJobs(this.database, staff.locationIds, vehicleId, query);
    const items = jobs.map((job) => ({
      ...addSummaryFields(job),
      description: describeApprovedWork(job.lineAmounts) ?? job.complaint,
    }));
    return createPage(items, query.limit, (job) => job.sequenceNumber);
  }

  async listImportedServices(
    staff: Staff,
    customerId: string,
    vehicleId: string,
    query: ImportedServiceQuery,
  ): Promise<Page<ImportedService>> {
    await this.requireVehicle(staff, customerId, vehicleId);
    const services = await listImportedServices(this.database, staff.locationIds, vehicleId, query);
    return createPage(services, query.limit, ({ date, id }) => ({ date, id }));
  }

  async getRecommendedWork(
    staff: Staff,
    customerId: string,
    vehicleId: string,
  ): Promise<RecommendedWork> {
    await this.requireVehicle(staff, customerId, vehicleId);
    const lines = await listDeclinedLines(this.database, staff.locationIds, { vehicleId });
    return {
      declinedGroups: summarizeDeclinedLines(lines).declinedGroups,
      reminders: await this.listReminders(staff, vehicleId),
    };
  }

  private async listReminders(
    { locationIds }: Staff,
    vehicleId: string,
  ): Promise<RecommendedWork['reminders']> {
    const reminders = await listOpenReminders(this.database, vehicleId);
    const importedEntry = await findImportedDueDate(this.database, locationIds, vehicleId);
    if (!importedEntry) {
      return reminders;
    }
    const { dueDate, timeZone } = importedEntry;
    const currentDate = getCalendarDate(this.clock.getCurrentTime(), timeZone);
    const isDue = isDateDue(dueDate, currentDate);
    // The imported entry is newer than any default reminder, so it replaces that one.
    return [
      { title: DEFAULT_REMINDER_TITLE, dueDate, dueOdometer: null, isDue },
      ...reminders.filter(({ title }) => title !== DEFAULT_REMINDER_TITLE),
    ];
  }

  private async requireVehicle(staff: Staff, customerId: string, vehicleId: string): Promise<void> {
    const customer = await findCustomer(this.database, staff.garageId, customerId);
    const vehicle = customer && (await findCustomerVehicle(this.database, customerId, vehicleId));
    requireFound(vehicle, 'vehicle', { vehicleId, customerId });
  }
}
