import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import {
  deleteImportedService,
  type ImportedServiceRow,
  lockImportedService,
  updateImportedService,
} from './imported-services.repository.js';
import type { ImportedService, ImportedServiceUpdate } from './imported-services.schemas.js';

/** Corrects and deletes imported history entries. */
@Injectable()
export class ImportedServicesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  updateService(
    staff: Staff,
    importedServiceId: string,
    update: ImportedServiceUpdate,
  ): Promise<ImportedService> {
    return this.runWrite(staff, importedServiceId, async (client, storedService) => {
      const currentDate = getCalendarDate(this.clock.getCurrentTime(), storedService.timeZone);
      if (update.date && update.date > currentDate) {
        const message = `Expected ${currentDate} or earlier, received ${update.date}`;
        throw new FieldError('VALIDATION_FAILED', 'date', message);
      }
      validateAmount('total', update.total, storedService.currency);
      const service = { ...storedService, ...update };
      await updateImportedService(client, service);
      return service;
    });
  }

  deleteService(staff: Staff, importedServiceId: string): Promise<void> {
    return this.runWrite<undefined>(staff, importedServiceId, async (client) => {
      await deleteImportedService(client, importedServiceId);
    });
  }

  /** Runs `operation` under the entry's lock, then records and publishes the entry that it returns. */
  private runWrite<Result extends ImportedService | undefined>(
    staff: Staff,
    importedServiceId: string,
    operation: (client: DatabaseClient, service: ImportedServiceRow) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(staff, async (client) => {
      const before = requireFound(
        await lockImportedService(client, staff.locationIds, importedServiceId),
        'imported service',
        { importedServiceId },
      );
      const after = await operation(client, before);
      await recordChange(client, {
        entity: 'imported_service',
        subject: before.plate,
        before,
        after,
      });
      await publishChange(client, 'customer', before.customerId, [staff.garageId]);
      return after;
    });
  }
}
