import { beforeEach, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { MembershipService } from '../../src/workflows/memberships/membership.service.js';
import { createGarage } from '../factories/garages.js';
import {
  advanceJob,
  buildJobInput,
  createJob,
  reloadJob,
  requestStageMove,
} from '../factories/jobs.js';
import {
  createInvite,
  createLocation,
  createStaffMember,
  joinGarage,
  requestMembership,
} from '../factories/staff.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let mechanic;
let job;
let secondLocation;

beforeEach(async () => {
  admin = await createGarage(server);
  secondLocation = await createLocation(admin);
  mechanic = await createStaffMember(admin);
  job = await createJob(admin, { mechanicId: mechanic.user.staff.id });
});

function requestUpdate(member, update) {
  return admin.patch(`/staff/${member.user.staff.id}`).send(update);
}

function removeMechanic() {
  return readBody(admin.delete(`/staff/${mechanic.user.staff.id}`));
}

function transferMechanic() {
  return readBody(requestUpdate(mechanic, { locationIds: [secondLocation.id] }));
}

it('shows emails to an admin', async () => {
  expect((await admin.get('/staff')).text).toContain(mechanic.user.email);
});

it('hides emails from a mechanic', async () => {
  expect((await mechanic.get('/staff')).text).not.toContain('@');
});

it('applies a promotion to the current session', async () => {
  await readBody(requestUpdate(mechanic, { role: 'admin' }));

  expect((await mechanic.get('/staff/invites')).status).toBe(200);
});

it('keeps assignments when only the role changes', async () => {
  await readBody(requestUpdate(mechanic, { role: 'advisor' }));

  expect((await reloadJob(admin, job)).mechanicId).toBe(mechanic.user.staff.id);
});

it('lets a removed member join again', async () => {
  await removeMechanic();

  await joinGarage(mechanic, admin);

  expect((await mechanic.get(`/jobs/${job.id}`)).status).toBe(200);
});

it('leaves no job assigned to a member who is removed concurrently', async () => {
  const input = { mechanicId: mechanic.user.staff.id };
  const jobs = await Promise.all(Array.from({ length: 8 }, () => createJob(admin)));

  const [, ...responses] = await Promise.all([
    removeMechanic(),
    ...jobs.map(({ id }) => admin.patch(`/jobs/${id}`).send(input)),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(
    jobs.map(() => expect.toBeOneOf([200, 404])),
  );
  expect(await listAllItems(admin, '/jobs', input)).toEqual([]);
});

it('revokes the invites when all members are removed', async () => {
  const invitee = await signUpUser(server);
  const { code } = await createInvite(admin, { email: invitee.user.email });

  await server.database.runTransaction(SYSTEM_ACTOR, (client) =>
    server.app.get(MembershipService).removeAllMembers(client, admin.garage.id),
  );

  expect((await requestMembership(invitee, code)).body.code).toBe('INVALID_INVITE');
});

describe('the last admin', () => {
  it.each([
    ['leave', () => admin.delete('/me/membership')],
    ['be removed', () => admin.delete(`/staff/${admin.user.staff.id}`)],
    ['be demoted', () => requestUpdate(admin, { role: 'advisor' })],
  ])('cannot %s', async (_name, sendRequest) => {
    expect((await sendRequest()).body.code).toBe('LAST_ADMIN');
  });

  it('remains when two admins leave concurrently', async () => {
    await readBody(requestUpdate(mechanic, { role: 'admin' }));

    const responses = await Promise.all(
      [admin, mechanic].map((client) => client.delete('/me/membership')),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([204, 409]));
  });
});

describe.each([
  ['removal', removeMechanic, 403],
  ['a change of location', transferMechanic, 404],
])('%s', (_name, revokeAccess, expectedStatus) => {
  it('ends access to the job', async () => {
    await revokeAccess();

    expect((await mechanic.get(`/jobs/${job.id}`)).status).toBe(expectedStatus);
  });

  it('closes the socket', async () => {
    const { socket } = await subscribeToChanges(server, { sessionToken: mechanic.token });

    await revokeAccess();

    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('hides the notifications', async () => {
    expect(await listAllItems(mechanic, '/me/notifications')).toMatchObject([
      { kind: 'job_assigned' },
    ]);

    await revokeAccess();

    expect(await listAllItems(mechanic, '/me/notifications')).toEqual([]);
  });

  it('withholds a stored idempotent response', async () => {
    const input = buildJobInput(mechanic);
    const sendRequest = () => mechanic.post('/jobs').set('Idempotency-Key', 'key').send(input);
    const { id } = await readBody(sendRequest());

    await revokeAccess();

    expect((await sendRequest()).text).not.toContain(id);
  });

  it('unassigns an open job', async () => {
    await revokeAccess();

    expect(await reloadJob(admin, job)).toMatchObject({ mechanicId: null, mechanicName: null });
  });

  it('keeps the name on a closed job', async () => {
    await advanceJob(admin, job, 'delivered');

    await revokeAccess();

    expect((await reloadJob(admin, job)).mechanicName).toBe('Sam Okafor');
  });

  it('unassigns a job that is reopened later', async () => {
    const deliveredJob = await advanceJob(admin, job, 'delivered');
    await revokeAccess();

    const { mechanicId } = await readBody(
      requestStageMove(admin, deliveredJob, 'ready', { note: 'Not collected' }),
    );

    expect(mechanicId).toBeNull();
  });
});
