import { expect, it } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { createGarage } from '../factories/garages.js';
import { importFile } from '../factories/imports.js';
import { drainTaskQueue, useDedicatedServer } from '../support/test-server.js';

const ROW_COUNT = 1000;
const CUSTOMERS_CSV = [
  'Name,Plate,Make,Model,Year',
  ...Array.from({ length: ROW_COUNT }, (_, index) => `Ann ${index},BL ${index},Kia,Soul,2021`),
].join('\n');

const server = useDedicatedServer();

it('refreshes the planner statistics after a large import', async () => {
  await server.database.executeStatement('ALTER TABLE customers SET (autovacuum_enabled = false)');
  const admin = await createGarage(server);

  await importFile(admin, 'customers', CUSTOMERS_CSV);
  await drainTaskQueue(server);

  const { garageIds } = await server.database.queryRow(
    `SELECT most_common_vals::text AS garage_ids FROM pg_stats
     WHERE tablename = 'customers' AND attname = 'garage_id'`,
  );
  expect(garageIds).toContain(admin.garage.id);
});

it('completes a large import while another transaction holds the lock of ANALYZE', async () => {
  const admin = await createGarage(server);

  const result = await server.database.runTransaction(SYSTEM_ACTOR, async (client) => {
    await client.executeStatement('LOCK customers, vehicles IN SHARE UPDATE EXCLUSIVE MODE');
    return importFile(admin, 'customers', CUSTOMERS_CSV);
  });

  expect(result.createdVehicleCount).toBe(ROW_COUNT);
});
