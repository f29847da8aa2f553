import { beforeAll, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { createApiClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { accessCases, arrangeRequest, operations, sendRequest } from './access-case.js';

const server = useTestServer();

let otherAdmin;
let otherOwner;

beforeAll(async () => {
  otherAdmin = await createGarage(server);
  otherOwner = await createOwner(server);
});

const CLIENT_FACTORIES = {
  'an owner': () => otherOwner,
  'another owner': () => otherOwner,
  'another garage': () => otherAdmin,
  'an advisor': (admin) => createStaffMember(admin, { role: 'advisor' }),
  'staff of another location': async (admin) =>
    createStaffMember(admin, { locationId: (await createLocation(admin)).id }),
};

const WRONG_ROLES = {
  public: [],
  user: [],
  staff: ['an owner'],
  admin: ['an owner', 'an advisor'],
};

function listOutOfScopeCallers({ audience, scope }) {
  if (scope === 'location' && audience === 'staff') {
    return ['another garage', 'staff of another location'];
  }
  return {
    none: [],
    owner: ['another owner'],
    garage: ['another garage'],
    location: ['another garage'],
  }[scope];
}

it('has exactly one access case per OpenAPI operation', () => {
  const operationIds = operations.map((operation) => String(operation.operationId));

  expect(Object.keys(accessCases).toSorted()).toEqual(operationIds.toSorted());
});

describe.each(operations.filter(({ operationId }) => accessCases[operationId]))(
  '$operationId',
  (operation) => {
    const accessCase = accessCases[operation.operationId];
    let request;

    beforeAll(async () => {
      request = await arrangeRequest(server, operation);
    });

    async function sendRequestAs(callerName) {
      return sendRequest(await CLIENT_FACTORIES[callerName](request.admin), operation, request);
    }

    if (accessCase.audience !== 'public') {
      it('answers 401 without a session', async () => {
        const response = await sendRequest(createApiClient(server), operation, request);

        expect(response.status).toBe(401);
      });
    }

    it.each(WRONG_ROLES[accessCase.audience])('answers 403 to %s', async (callerName) => {
      const response = await sendRequestAs(callerName);

      expect(response.status).toBe(403);
    });

    it.each(listOutOfScopeCallers(accessCase))('hides the record from %s', async (callerName) => {
      const response = await sendRequestAs(callerName);

      if (request.protectedText && response.ok) {
        expect(response.text).not.toContain(request.protectedText);
      } else {
        expect(response.status).toBe(404);
      }
    });

    it('succeeds for the permitted caller', async () => {
      const caller = accessCase.audience === 'public' ? createApiClient(server) : request.caller;

      const response = await sendRequest(caller, operation, request);

      expect(response.ok, response.text).toBe(true);
      if (request.protectedText) {
        expect(response.text).toContain(request.protectedText);
      }
    });
  },
);
