import { Injectable } from '@nestjs/common';
import { requireBillingPermission } from '../../common/access/billing-permission.repository.js';
import {
  requireLocationInScope,
  selectLocationIds,
  type Staff,
} from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { createPage, type Page } from '../../common/pagination.js';
import { getGarageCurrency } from '../../garages/garages.repository.js';
import { listActiveLocationIds } from '../../garages/locations/locations.repository.js';
import { validateAmount } from '../../pricing/currency-rules.js';
import {
  insertPart,
  listParts,
  lockPart,
  publishPartChange,
  requirePart,
  updatePart,
} from './parts.repository.js';
import type { Part, PartInput, PartQuery, PartUpdate } from './parts.schemas.js';
import { createStockMover } from './stock-rules.js';
import { StockService } from './stock.service.js';

function validatePrices({ cost, price }: PartUpdate, currency: string, storedPart?: Part): void {
  validateAmount('cost', cost, currency, storedPart?.cost);
  validateAmount('price', price, currency, storedPart?.price);
}

@Injectable()
export class PartsService {
  constructor(
    private readonly database: Database,
    private readonly stockService: StockService,
  ) {}

  async listParts(staff: Staff, query: PartQuery): Promise<Page<Part>> {
    const scopeIds = selectLocationIds(staff, query.locationId);
    const locationIds = query.isLowStock
      ? await listActiveLocationIds(this.database, scopeIds)
      : scopeIds;
    const parts = await listParts(this.database, locationIds, query);
    return createPage(parts, query.limit, ({ searchText, id }) => ({ searchText, id }));
  }

  getPart(staff: Staff, partId: string): Promise<Part> {
    return requirePart(this.database, staff.locationIds, partId);
  }

  createPart(staff: Staff, input: PartInput): Promise<Part> {
    requireLocationInScope(staff, input.locationId);
    return this.database.runTransaction(staff, async (client) => {
      if (input.price !== 0) {
        await requireBillingPermission(client, staff, `Creating a part with price ${input.price}`);
      }
      validatePrices(input, await getGarageCurrency(client, staff.garageId));
      const part = await insertPart(client, input);
      await recordChange(client, { entity: 'part', subject: part.name, after: part });
      await publishPartChange(client, part);
      return this.stockService.moveStock(client, createStockMover(staff), {
        partId: part.id,
        delta: input.qty,
        reason: 'adjust',
        note: 'Opening stock',
      });
    });
  }

  updatePart(staff: Staff, partId: string, update: PartUpdate): Promise<Part> {
    return this.database.runTransaction(staff, async (client) => {
      const part = requireFound(await lockPart(client, staff.locationIds, partId), 'part', {
        partId,
      });
      if (update.price !== undefined && update.price !== part.price) {
        await requireBillingPermission(client, staff, `Repricing partId ${partId}`);
      }
      validatePrices(update, await getGarageCurrency(client, staff.garageId), part);
      await publishPartChange(client, part);
      const after = await updatePart(client, { ...part, ...update });
      await recordChange(client, { entity: 'part', subject: after.name, before: part, after });
      return after;
    });
  }
}
