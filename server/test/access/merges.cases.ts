import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { changePhone } from '../factories/users.js';

function createCustomerMergeCase(inputName) {
  return {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin, job }) => ({
      params: { id: job.customerId },
      [inputName]: { duplicateCustomerId: (await createCustomer(admin)).id },
    }),
  };
}

function createSecondVehicle(admin, job) {
  return createCustomerVehicle(admin, job.customerId, { plate: 'BXLM207' });
}

export const cases = {
  previewCustomerMerge: createCustomerMergeCase('query'),
  mergeCustomers: createCustomerMergeCase('body'),
  mergeVehicles: {
    audience: 'admin',
    scope: 'garage',
    arrange: async ({ admin, job }) => ({
      params: { id: job.customerId, vehicleId: job.vehicleId },
      body: { duplicateVehicleId: (await createSecondVehicle(admin, job)).id },
    }),
  },
  transferVehicle: {
    audience: 'staff',
    scope: 'garage',
    arrange: async ({ admin, job }) => ({
      params: { id: job.customerId, vehicleId: (await createSecondVehicle(admin, job)).id },
      body: { newCustomerId: (await createCustomer(admin)).id },
    }),
  },
  listPhoneConflicts: {
    audience: 'staff',
    scope: 'garage',
    async arrange({ admin, owner, job }) {
      await changePhone(owner, (await createCustomer(admin)).phone);
      return { protectedText: job.customerId };
    },
  },
};
