import { createOwnVehicle } from '../factories/customers.js';

function buildFile(text) {
  return { name: 'import.csv', buffer: Buffer.from(text) };
}

function createGarageImportCase(text) {
  return {
    audience: 'admin',
    scope: 'garage',
    arrange: ({ admin }) => ({ query: { locationId: admin.locationId }, file: buildFile(text) }),
  };
}

export const cases = {
  getImportTemplate: {
    audience: 'public',
    scope: 'none',
    arrange: () => ({ params: { kind: 'parts' } }),
  },
  importCustomers: createGarageImportCase('Name,Phone\nMei Tanaka,647-555-0121'),
  importHistory: createGarageImportCase('Plate,Date,Work\nCKTR482,2024-03-03,Timing belt'),
  importParts: createGarageImportCase('SKU,Name\nAF-1,Air filter'),
  importLogEntries: {
    audience: 'user',
    scope: 'owner',
    arrange: async ({ owner }) => ({
      params: { id: (await createOwnVehicle(owner, { plate: 'IMPORT1' })).id },
      file: buildFile('Date,Description,Odometer\n2025-05-06,Battery,30000'),
    }),
  },
};
