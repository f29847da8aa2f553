import {
  buildCustomerInput,
  buildVehicleInput,
  createCustomerVehicle,
} from '../factories/customers.js';

function createCustomerCase(body?) {
  return {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ job }) => ({ params: { id: job.customerId }, body }),
  };
}

export const cases = {
  listCustomers: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ job }) => ({ protectedText: job.customerId }),
  },
  searchVehicles: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ job }) => ({ query: { search: job.vehicle.plate }, protectedText: job.customerId }),
  },
  listVehicleModels: {
    audience: 'staff',
    scope: 'garage',
    async arrange({ admin, job }) {
      await createCustomerVehicle(admin, job.customerId, { plate: 'BXLM207', model: 'Prelude' });
      return { protectedText: 'Prelude' };
    },
  },
  createCustomer: {
    audience: 'staff',
    scope: 'none',
    arrange: () => ({
      body: buildCustomerInput({ email: 'noor@example.com', address: '1 Bay St' }),
    }),
  },
  getCustomer: createCustomerCase(),
  updateCustomer: createCustomerCase({ name: 'Noor H', isSmsRefused: true }),
  listCustomerVehicles: createCustomerCase(),
  createCustomerVehicle: createCustomerCase(buildVehicleInput({ plate: 'BXLM207' })),
  updateCustomerVehicle: {
    audience: 'staff',
    scope: 'garage',
    arrange: ({ job }) => ({
      params: { id: job.customerId, vehicleId: job.vehicleId },
      body: { year: 2020 },
    }),
  },
};
