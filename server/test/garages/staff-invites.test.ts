import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import {
  captureInviteCode,
  createInvite,
  requestInvite,
  requestMembership,
} from '../factories/staff.js';
import { signUpUser } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let invitee;
let invite;

beforeEach(async () => {
  [admin, invitee] = await Promise.all([createGarage(server), signUpUser(server)]);
  invite = await createInvite(admin, { email: invitee.user.email, role: 'advisor' });
});

function requestResend() {
  return admin.post(`/staff/invites/${invite.id}/resend`);
}

function expireInvite() {
  server.clock.advanceMinutes(7 * minutesInDay);
}

describe('accepting', () => {
  it('grants the role and locations of the invite', async () => {
    const { staff } = await readBody(requestMembership(invitee, invite.code));

    expect(staff).toMatchObject({
      garageId: admin.garage.id,
      role: 'advisor',
      locationIds: [admin.locationId],
    });
  });

  it.each(['', ' ', ' – '])('accepts lowercase with the separator %j', async (separator) => {
    const response = await requestMembership(
      invitee,
      invite.code.toLowerCase().replace('-', separator),
    );

    expect(response.status).toBe(201);
  });

  it.each([
    ['after 7 days', async () => expireInvite()],
    ['after revocation', () => readBody(admin.delete(`/staff/invites/${invite.id}`))],
    ['after a resend', () => readBody(requestResend())],
    [
      'a second time',
      async () => {
        await readBody(requestMembership(invitee, invite.code));
        await readBody(invitee.delete('/me/membership'));
      },
    ],
  ])('rejects the code %s', async (_name, invalidateCode) => {
    await invalidateCode();

    const response = await requestMembership(invitee, invite.code);

    expect(response.body.code).toBe('INVALID_INVITE');
  });

  it('rejects an account with another email', async () => {
    const response = await requestMembership(await signUpUser(server), invite.code);

    expect(response.body.code).toBe('INVALID_INVITE');
  });

  it('keeps the invite of a user who still works at another garage', async () => {
    const otherAdmin = await createGarage(server);
    const { id, code } = await createInvite(admin, { email: otherAdmin.user.email });

    const response = await requestMembership(otherAdmin, code);

    expect(response.body.code).toBe('ALREADY_STAFF');
    expect((await admin.get('/staff/invites')).text).toContain(id);
  });

  it('refuses the right code after 10 wrong ones', async () => {
    await Promise.all(
      Array.from({ length: 10 }, () => requestMembership(invitee, 'wrong').expect(400)),
    );

    const response = await requestMembership(invitee, invite.code);

    expect(response.body.code).toBe('INVITE_LIMIT');
  });
});

describe('sending', () => {
  it('does not store the code', async () => {
    const rows = await server.database.queryRows('SELECT * FROM staff_invites');

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(invite.code.replace('-', '-?')));
  });

  it.each([
    ['an invited person', () => invite.email],
    ['a member', () => admin.user.email],
  ])('rejects the email of %s, in any case', async (_name, getEmail) => {
    const response = await requestInvite(admin, { email: getEmail().toUpperCase() });

    expect(response.body.code).toBe('DUPLICATE_INVITE');
  });

  it('requires a location for a mechanic', async () => {
    const response = await requestInvite(admin, { locationIds: [] });

    expect(response.body.fieldErrors).toHaveProperty('locationIds');
  });

  it.each([
    ['a resend', requestResend],
    ['a new invite', () => requestInvite(admin, { email: invite.email })],
  ])('renews an expired invite through %s', async (_name, sendRequest) => {
    expireInvite();

    const code = await captureInviteCode(server, invite.email, () => readBody(sendRequest()));

    expect((await requestMembership(invitee, code)).status).toBe(201);
  });

  it('refuses the sixth email to one recipient within an hour', async () => {
    await Promise.all(Array.from({ length: 4 }, () => readBody(requestResend())));

    expect((await requestResend()).body.code).toBe('INVITE_LIMIT');
  });
});
