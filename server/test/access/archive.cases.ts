import { createCustomer, createCustomerVehicle } from '../factories/customers.js';

function createArchiveCase(hasVehicle, body?) {
  return {
    audience: 'staff',
    scope: 'garage',
    async arrange({ admin }) {
      const { id } = await createCustomer(admin);
      const vehicle = await createCustomerVehicle(admin, id);
      return { params: hasVehicle ? { id, vehicleId: vehicle.id } : { id }, body };
    },
  };
}

export const cases = {
  setCustomerArchiveState: createArchiveCase(false, { isArchived: true }),
  deleteCustomer: createArchiveCase(false),
  setVehicleArchiveState: createArchiveCase(true, { isArchived: true }),
  deleteCustomerVehicle: createArchiveCase(true),
};
