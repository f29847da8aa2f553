const vehicleCase = {
  audience: 'staff',
  scope: 'garage',
  arrange: ({ job }) => ({ params: { id: job.customerId, vehicleId: job.vehicleId } }),
};

export const cases = {
  listVehicleJobs: vehicleCase,
  listImportedServices: vehicleCase,
  getRecommendedWork: vehicleCase,
};
