function buildCase(audience) {
  return {
    audience,
    scope: 'location',
    arrange: ({ job }) => ({ query: { locationId: job.locationId } }),
  };
}

export const cases = {
  getTakingsReport: buildCase('staff'),
  listTakingsPayments: buildCase('staff'),
  getTakingsCsv: buildCase('staff'),
  getTakingsPdf: buildCase('staff'),
  getSalesReport: buildCase('admin'),
  listSalesEntries: buildCase('admin'),
  listEstimateAnswers: buildCase('admin'),
  getSalesCsv: buildCase('admin'),
  getSalesPdf: buildCase('admin'),
  getReceivablesReport: buildCase('admin'),
  listCustomerBalances: buildCase('admin'),
  listHeldDeposits: buildCase('admin'),
  getReceivablesCsv: buildCase('admin'),
  getReceivablesPdf: buildCase('admin'),
};
