import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { createPage, type Page } from '../../common/pagination.js';
import { insertService, listServices, updateService } from './services.repository.js';
import type { Service, ServiceInput, ServiceQuery, ServiceUpdate } from './services.schemas.js';

@Injectable()
export class ServicesService {
  constructor(private readonly database: Database) {}

  async listServices(staff: Staff, query: ServiceQuery): Promise<Page<Service>> {
    const services = await listServices(this.database, staff.garageId, query);
    return createPage(services, query.limit, ({ name, id }) => ({ name, id }));
  }

  createService(staff: Staff, input: ServiceInput): Promise<Service> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const service = await insertService(client, garageId, input);
      await publishChange(client, 'service', service.id, [garageId]);
      return service;
    });
  }

  updateService(staff: Staff, serviceId: string, update: ServiceUpdate): Promise<Service> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const service = requireFound(
        await updateService(client, garageId, serviceId, update),
        'service',
        { serviceId },
      );
      await publishChange(client, 'service', serviceId, [garageId]);
      return service;
    });
  }
}
