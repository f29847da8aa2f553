import { PartsService } from '../../src/catalog/inventory/parts.service.js';
import { ServicesService } from '../../src/catalog/services/services.service.js';
import type { DevApp } from '../create-dev-app.js';
import type { DemoGarage } from './garages.js';

const LABOUR_RATE = 110;

const REPAIRS = [
  {
    complaint: 'Oil change due',
    service: 'Oil and filter change',
    hours: 0.5,
    qty: 5,
    part: { sku: 'OIL-0W20', name: 'Engine oil 0W-20', cost: 7.1, price: 14 },
  },
  {
    complaint: 'Grinding noise when braking',
    service: 'Brake repair',
    hours: 1.5,
    qty: 2,
    part: { sku: 'BD-3182', name: 'Front brake disc', cost: 58, price: 100 },
  },
  {
    complaint: 'Battery keeps going flat',
    service: 'Battery replacement',
    hours: 0.75,
    qty: 1,
    part: { sku: 'BAT-H6', name: 'AGM battery H6', cost: 142, price: 239 },
  },
  {
    complaint: 'Due for its yearly service',
    service: 'Full service',
    interval: { intervalMonths: 12, intervalDistance: 20_000 },
    hours: 4,
    qty: 4,
    part: { sku: 'SP-9417', name: 'Spark plug', cost: 11.4, price: 25 },
  },
  {
    complaint: 'Swap to winter tyres',
    service: 'Tyre swap',
    hours: 1,
    qty: 4,
    part: { sku: 'TV-413', name: 'Tyre valve', cost: 0.9, price: 3.5 },
  },
  {
    complaint: 'Pulls to the left at speed',
    service: 'Wheel alignment',
    hours: 1.25,
    qty: 1,
    part: { sku: 'TR-8006', name: 'Tie rod end', cost: 34, price: 68 },
  },
  {
    complaint: 'Check engine light is on',
    service: 'Engine diagnostics',
    hours: 1,
    qty: 1,
    part: { sku: 'OS-2345', name: 'Oxygen sensor', cost: 76, price: 135 },
  },
];

const STANDALONE_PARTS = [
  {
    sku: 'OF-2041',
    name: 'Oil filter',
    cost: 5.2,
    price: 13.5,
    qty: 2,
    minQty: 2,
    shelf: 'A2',
    barcode: '2000000020419',
  },
  {
    sku: 'WB-22',
    name: 'Wiper blade 22 in',
    cost: 9.8,
    price: 19,
    qty: 12,
    minQty: 4,
    shelf: 'C1',
  },
  {
    sku: 'BP-0417',
    name: 'Brake pad set, front',
    cost: 31.2,
    price: 58,
    qty: 6,
    minQty: 2,
    shelf: 'B3',
  },
];

export interface DemoRepair {
  complaint: string;
  serviceId: string;
}

export async function seedCatalog({ app }: DevApp, { admin }: DemoGarage): Promise<DemoRepair[]> {
  const partsService = app.get(PartsService);

  for (const locationId of admin.locationIds) {
    for (const part of STANDALONE_PARTS) {
      await partsService.createPart(admin, { ...part, locationId });
    }
  }

  const repairs: DemoRepair[] = [];
  for (const { complaint, service, hours, qty, part, interval } of REPAIRS) {
    const serviceInput = {
      ...interval,
      name: service,
      defaultLabourHours: hours,
      labourRate: LABOUR_RATE,
      parts: [{ sku: part.sku, name: part.name, qty }],
    };
    const { id: serviceId } = await app.get(ServicesService).createService(admin, serviceInput);
    for (const locationId of admin.locationIds) {
      await partsService.createPart(admin, { ...part, locationId, qty: qty * 30, minQty: qty * 2 });
    }
    repairs.push({ complaint, serviceId });
  }
  return repairs;
}
