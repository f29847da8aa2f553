import { once } from 'node:events';
import { Logger } from '@nestjs/common';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { SessionsService } from '../../src/accounts/auth/sessions.service.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createOwnerJob, getTrackingToken } from '../factories/jobs.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { openSocket, subscribeToChanges } from '../support/live-client.js';
import { startServer, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

it.each([
  ['the owner', () => ({ sessionToken: owner.token })],
  ['staff', () => ({ sessionToken: admin.token })],
  ['the tracking page', () => ({ trackingToken: getTrackingToken(job) })],
])(
  'tells %s about a stage move on another server instance',
  async (_subscriber, getCredentials) => {
    const otherServer = await startServer(server.databaseUrl);
    onTestFinished(() => otherServer.app.close());
    const { changes } = await subscribeToChanges(otherServer, getCredentials());

    await advanceJob(admin, job, 'inspection');

    await expect.poll(() => changes).toContainEqual({ resource: 'job', id: job.id });
  },
);

it('tells staff of another location nothing', async () => {
  const mechanic = await createStaffMember(admin, { locationId: (await createLocation(admin)).id });
  const { changes } = await subscribeToChanges(server, { sessionToken: mechanic.token });

  await advanceJob(admin, job, 'inspection');
  // Events arrive in commit order, so a job event would arrive before this one.
  await readBody(mechanic.patch('/me').send({ name: 'Sam O' }));

  await expect.poll(() => changes).toMatchObject([{ resource: 'profile' }, { resource: 'staff' }]);
});

it.each([{ sessionToken: 'unknown' }, { trackingToken: 'unknown' }, 'text'])(
  'refuses the credentials %o',
  async (credentials) => {
    const socket = await openSocket(server, credentials);

    const [closeCode] = await once(socket, 'close');

    expect(closeCode).toBe(4401);
  },
);

describe('an unexpected error during a subscription', () => {
  const error = new Error('Unexpected failure');
  let logError;
  let closeCode;

  beforeEach(async () => {
    logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
    vi.spyOn(server.app.get(SessionsService), 'requireSession').mockRejectedValueOnce(error);
    const socket = await openSocket(server, { sessionToken: owner.token });
    [closeCode] = await once(socket, 'close');
    return () => vi.restoreAllMocks();
  });

  it('closes the socket with code 1011', () => {
    expect(closeCode).toBe(1011);
  });

  it('is logged', () => {
    expect(logError).toHaveBeenCalledWith(error);
  });
});

it('closes the socket on sign-out', async () => {
  const { socket } = await subscribeToChanges(server, { sessionToken: owner.token });

  await readBody(owner.post('/auth/logout'));

  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});
