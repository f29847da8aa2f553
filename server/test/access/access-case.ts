import { readFileSync } from 'node:fs';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';

/**
 * Each `*.cases.ts` file exports `cases`, with one entry per operation ID:
 * - `audience`: 'public', 'user', 'staff' or 'admin'.
 * - `scope`: whose record the request addresses ('garage', 'location' or 'owner'), or 'none'.
 * - `arrange({ server, admin, owner, job })` returns a request that succeeds for the permitted caller:
 *   `params`, `query`, `body`, `file` (`{ buffer, name }`), and `caller` in place of the default.
 *   For a list it also returns `protectedText`, text that only the permitted caller's response contains.
 */
export const accessCases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.cases.ts', { eager: true, import: 'cases' })),
);

export const openApiDocument = JSON.parse(readFileSync('openapi.json', 'utf8'));

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

export async function arrangeRequest(server, { operationId }) {
  const { audience, arrange } = accessCases[operationId];
  const [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  const job = await createOwnerJob(admin, owner);
  const caller = audience === 'staff' || audience === 'admin' ? admin : owner;
  return { admin, caller, ...(await arrange?.({ server, admin, owner, job })) };
}

export function sendRequest(client, { method, path }, { params, query = {}, body, file }) {
  const url = path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = client[method](url).query(query);
  return file ? request.attach('file', file.buffer, file.name) : request.send(body);
}
