import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { createPage, type Page } from '../common/pagination.js';
import { publishChange } from '../live/live.repository.js';
import { insertService, listServices, updateService } from './services.repository.js';
import type { Service, ServiceInput, ServiceQuery, ServiceUpdate } from './services.schemas.js';

@Injectable()
export class ServicesService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
  ) {}

  async listServices(staff: Staff, query: ServiceQuery): Promise<Page<Service>> {
    const services = await listServices(this.database, staff.garageId, query);
    return createPage(services, query.limit, ({ name, id }) => ({ name, id }));
  }

  createService(
    { garageId }: Staff,
    input: ServiceInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Service> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const service = await insertService(client, garageId, input);
      await publishChange(client, 'service', service.id, [garageId]);
      return service;
    });
  }

  updateService({ garageId }: Staff, serviceId: string, update: ServiceUpdate): Promise<Service> {
    return this.database.runTransaction(async (client) => {
      const service = requireFound(
        await updateService(client, garageId, serviceId, update),
        'Service',
      );
      await publishChange(client, 'service', serviceId, [garageId]);
      return service;
    });
  }
}
