export function requestCustomerMerge(admin, customerId, duplicateCustomerId) {
  return admin.post(`/customers/${customerId}/merge`).send({ duplicateCustomerId });
}

export function requestVehicleMerge(admin, { customerId, vehicleId }, duplicateVehicleId) {
  return admin
    .post(`/customers/${customerId}/vehicles/${vehicleId}/merge`)
    .send({ duplicateVehicleId });
}

export function requestTransfer(staff, { customerId, vehicleId }, input) {
  return staff.post(`/customers/${customerId}/vehicles/${vehicleId}/transfer`).send(input);
}
