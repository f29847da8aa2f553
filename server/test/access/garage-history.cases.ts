import { importFile } from '../factories/imports.js';
import { listAllItems } from '../support/api-client.js';

const vehicleCase = {
  audience: 'staff',
  scope: 'garage',
  arrange: ({ job }) => ({ params: { id: job.customerId, vehicleId: job.vehicleId } }),
};

async function arrangeImportedService({ admin, job }) {
  await importFile(admin, 'history', `Plate,Date,Work\n${job.vehicle.plate},2024-03-03,Oil`);
  const path = `/customers/${job.customerId}/vehicles/${job.vehicleId}/imported-services`;
  const [{ id }] = await listAllItems(admin, path);
  return { params: { id } };
}

export const cases = {
  listVehicleJobs: vehicleCase,
  listImportedServices: vehicleCase,
  updateImportedService: {
    audience: 'admin',
    scope: 'garage',
    arrange: async (fixture) => ({
      ...(await arrangeImportedService(fixture)),
      body: { description: 'Oil change' },
    }),
  },
  deleteImportedService: { audience: 'admin', scope: 'garage', arrange: arrangeImportedService },
  getRecommendedWork: vehicleCase,
};
