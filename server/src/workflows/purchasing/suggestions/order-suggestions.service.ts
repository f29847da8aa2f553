import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../../common/access/session.js';
import { Database } from '../../../common/database/database.js';
import { publishChange } from '../../../common/live-events/live-events.repository.js';
import { getGarageCurrency } from '../../../garages/garages.repository.js';
import { listActiveLocationIds } from '../../../garages/locations/locations.repository.js';
import { requireOrderTarget } from '../orders/order-targets.repository.js';
import type { OrderScopeQuery } from '../orders/part-orders.schemas.js';
import { requireSupplier, upsertSupplierAssignments } from '../suppliers/suppliers.repository.js';
import { listLineDemands, listLowStockParts } from './order-suggestions.repository.js';
import type { OrderSuggestions, SupplierAssignment } from './order-suggestions.schemas.js';
import { groupBySupplier, listShortages } from './suggestion-rules.js';

@Injectable()
export class OrderSuggestionsService {
  constructor(private readonly database: Database) {}

  async listOrderSuggestions(staff: Staff, query: OrderScopeQuery): Promise<OrderSuggestions> {
    const activeIds = await listActiveLocationIds(this.database, staff.locationIds);
    const locationIds = selectLocationIds(staff, query.locationId).filter((id) =>
      activeIds.includes(id),
    );
    const [lines, parts, currency] = await Promise.all([
      listLineDemands(this.database, locationIds, activeIds),
      listLowStockParts(this.database, locationIds, activeIds),
      getGarageCurrency(this.database, staff.garageId),
    ]);
    return { groups: groupBySupplier(listShortages(lines, parts), currency) };
  }

  assignSupplier(staff: Staff, assignment: SupplierAssignment): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      const supplier = await requireSupplier(client, staff.garageId, assignment.supplierId);
      const target = await requireOrderTarget(client, staff.locationIds, assignment);
      await upsertSupplierAssignments(client, supplier.id, [target]);
      await publishChange(client, 'part', supplier.id, [target.locationId]);
    });
  }
}
