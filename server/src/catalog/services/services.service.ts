import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { createPage, type Page } from '../../common/pagination.js';
import { getGarageCurrency } from '../../garages/garages.repository.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import { calculateLineTotal } from '../../pricing/line-total-rules.js';
import { insertService, listServices, lockService, updateService } from './services.repository.js';
import type {
  Service,
  ServiceInput,
  ServiceQuery,
  ServiceRow,
  ServiceUpdate,
} from './services.schemas.js';

function priceService(service: ServiceRow, currency: string): Service {
  const labour = { qty: service.defaultLabourHours, unitPrice: service.labourRate };
  return { ...service, price: calculateLineTotal(labour, currency) };
}

@Injectable()
export class ServicesService {
  constructor(private readonly database: Database) {}

  async listServices(staff: Staff, query: ServiceQuery): Promise<Page<Service>> {
    const currency = await getGarageCurrency(this.database, staff.garageId);
    const rows = await listServices(this.database, staff.garageId, query);
    const services = rows.map((row) => priceService(row, currency));
    return createPage(services, query.limit, ({ name, id }) => ({ name, id }));
  }

  createService(staff: Staff, input: ServiceInput): Promise<Service> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const currency = await getGarageCurrency(client, garageId);
      validateAmount('labourRate', input.labourRate, currency);
      const service = await insertService(client, garageId, input);
      await recordChange(client, { entity: 'service', subject: service.name, after: service });
      await publishChange(client, 'service', service.id, [garageId]);
      return priceService(service, currency);
    });
  }

  updateService(staff: Staff, serviceId: string, update: ServiceUpdate): Promise<Service> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const currency = await getGarageCurrency(client, garageId);
      const storedService = await lockService(client, garageId, serviceId);
      validateAmount('labourRate', update.labourRate, currency, storedService?.labourRate);
      const service = requireFound(
        await updateService(client, garageId, serviceId, update),
        'service',
        { serviceId },
      );
      await recordChange(client, {
        entity: 'service',
        subject: service.name,
        before: storedService,
        after: service,
      });
      await publishChange(client, 'service', serviceId, [garageId]);
      return priceService(service, currency);
    });
  }
}
