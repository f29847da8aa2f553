import { createQueryClient } from '@/api/query-client';
import { createDetailKey, createListKey } from '@/api/query-keys';
import { searchCachedCustomers } from './cached-customers';

const FLEET = { id: 'fleet', name: 'Aire Couriers', plates: ['YD70 AAA'], vins: [] };
const OTHER_CUSTOMER = { id: 'other', name: 'Sue Platt', plates: [], vins: [] };

it.each([
  ['plate', 'yd70zzz'],
  ['VIN', 'WF0XXXTTGXKA12345'],
])("finds a customer by an open job's %s that the list omits", (_fieldName, search) => {
  const queryClient = createQueryClient(new Set());
  queryClient.setQueryData(createListKey('customer', 'customers', {}), {
    pages: [{ items: [FLEET, OTHER_CUSTOMER] }],
  });
  queryClient.setQueryData(createDetailKey('job', 'job-1'), {
    isOpen: true,
    customerId: FLEET.id,
    vehicle: { plate: 'YD70 ZZZ' },
    vin: 'WF0XXXTTGXKA12345',
  });

  expect(searchCachedCustomers(queryClient, { search })).toEqual([FLEET]);
});
