import { addHours, startOfHour } from 'date-fns';
import { requireFound } from '../../src/common/errors/api-error.js';
import { EstimateResponsesService } from '../../src/jobs/estimates/estimate-responses.service.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { LineItemsService } from '../../src/jobs/work/line-items.service.js';
import { OrderChangesService } from '../../src/workflows/purchasing/orders/order-changes.service.js';
import { OrderCreationService } from '../../src/workflows/purchasing/orders/order-creation.service.js';
import { OrderSuggestionsService } from '../../src/workflows/purchasing/suggestions/order-suggestions.service.js';
import { SuppliersService } from '../../src/workflows/purchasing/suppliers/suppliers.service.js';
import type { DevApp } from '../create-dev-app.js';
import type { DemoGarage } from './garages.js';

const SUPPLIER = { name: 'Lakeside Parts', phone: '+14165550177', email: 'orders@example.com' };

const BOUGHT_IN_PARTS = [
  { description: 'Alternator', qty: 1, unitPrice: 340, unitCost: 212 },
  { description: 'Serpentine belt', qty: 1, unitPrice: 54, unitCost: 29 },
  { description: 'Front strut', qty: 2, unitPrice: 155, unitCost: 94 },
];

/** Leaves one job with a core to return, a part on order and a part to order. */
export async function seedPartOrders(
  { app, clock }: DevApp,
  { advisor, mainLocation }: DemoGarage,
  ownerJobId: string,
): Promise<void> {
  clock.resetTime();
  const scope = { locationId: mainLocation.id };
  const jobs = await app
    .get(JobsService)
    .listJobs(advisor, { ...scope, stage: 'in_progress', limit: 2 });
  const job = requireFound(
    jobs.items.find(({ id }) => id !== ownerJobId),
    'job',
    scope,
  );
  for (const part of BOUGHT_IN_PARTS) {
    await app.get(LineItemsService).createLineItem(advisor, job.id, { ...part, kind: 'part' });
  }
  await app
    .get(EstimateResponsesService)
    .recordDirectApproval(advisor, job.id, { responseChannel: 'phone' });

  const { id: supplierId } = await app.get(SuppliersService).createSupplier(advisor, SUPPLIER);
  const suggestionsService = app.get(OrderSuggestionsService);
  const { groups } = await suggestionsService.listOrderSuggestions(advisor, scope);
  const items = groups.flatMap((group) => group.items);
  for (const item of items) {
    await suggestionsService.assignSupplier(advisor, { ...item, supplierId });
  }
  const orders = await app.get(OrderCreationService).createPartOrders(advisor, {
    supplierId,
    expectedAt: startOfHour(addHours(new Date(), 2)).toISOString(),
    items: items.slice(0, 2),
  });
  const changesService = app.get(OrderChangesService);
  const { id } = requireFound(orders.items[0], 'part order', { supplierId });
  await changesService.changeOrderStatus(advisor, id, {
    expectedStatus: 'ordered',
    status: 'received',
    supplierReference: 'LP-20418',
  });
  await changesService.changeOrderStatus(advisor, id, {
    expectedStatus: 'received',
    status: 'to_return',
    isCore: true,
  });
}
