import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../../common/access/session.js';
import { Database } from '../../../common/database/database.js';
import { createPage, createSinglePage, type Page } from '../../../common/pagination.js';
import { requireJob } from '../../../jobs/job-access.js';
import { OrderSuggestionsService } from '../suggestions/order-suggestions.service.js';
import { countPartOrders, listJobPartOrders, listPartOrders } from './part-orders.repository.js';
import type {
  OrderCounts,
  OrderScopeQuery,
  PartOrder,
  PartOrderQuery,
} from './part-orders.schemas.js';

@Injectable()
export class OrderReader {
  constructor(
    private readonly database: Database,
    private readonly orderSuggestionsService: OrderSuggestionsService,
  ) {}

  async listPartOrders(staff: Staff, query: PartOrderQuery): Promise<Page<PartOrder>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const orders = await listPartOrders(this.database, locationIds, query);
    return createPage(orders, query.limit, ({ sortedAt, id }) => ({ at: sortedAt, id }));
  }

  async listJobPartOrders(staff: Staff, jobId: string): Promise<Page<PartOrder>> {
    await requireJob(this.database, staff, jobId);
    return createSinglePage(await listJobPartOrders(this.database, jobId));
  }

  async countPartOrders(staff: Staff, query: OrderScopeQuery): Promise<OrderCounts> {
    const { groups } = await this.orderSuggestionsService.listOrderSuggestions(staff, query);
    return {
      ...(await countPartOrders(this.database, selectLocationIds(staff, query.locationId))),
      suggestionCount: groups.flatMap(({ items }) => items).length,
    };
  }
}
