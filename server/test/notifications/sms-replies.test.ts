import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { requestGarageClosure } from '../factories/account-lifecycle.js';
import { correctCustomerPhone } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { requestBookingCode } from '../factories/guest-bookings.js';
import { advanceJob, createJob, reloadJob } from '../factories/jobs.js';
import { sendSmsReply } from '../factories/sms-callbacks.js';
import { createOwner, generatePhone, signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import {
  drainTaskQueue,
  listSentMessages,
  runScheduledTask,
  useTestServer,
} from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let phone;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  phone = job.customerPhone;
  await drainTaskQueue(server);
});

function listThreadMessages(staff = admin, { id } = job) {
  return listAllItems(staff, `/jobs/${id}/messages`);
}

async function countSms(text, recipient = phone) {
  const messages = await listSentMessages(server, recipient);
  return messages.filter((message) => message.text.includes(text)).length;
}

function countAnswers(recipient?) {
  return countSms('did not reach a garage', recipient);
}

async function createJobAtSecondGarage() {
  const secondJob = await createJob(await createGarage(server), { customer: { phone } });
  await drainTaskQueue(server);
  return secondJob;
}

async function failSecondGarageSms() {
  const sendSms = vi.spyOn(server.outbox.fakeSenders.smsSender, 'send');
  sendSms.mockRejectedValue(new Error('Gateway request failed: timeout'));
  await createJobAtSecondGarage();
  sendSms.mockRestore();
}

async function deleteSecondGarageSms() {
  const { id } = await createJobAtSecondGarage();
  await server.database.executeStatement('DELETE FROM notifications WHERE ref_id = $1', [id]);
}

describe('a reply to the only garage that texted', () => {
  it("appears in the job's thread as an SMS", async () => {
    await sendSmsReply(server, phone, 'Oui, ça va 👍 & 100%');

    expect(await listThreadMessages()).toMatchObject([
      { sender: 'customer', text: 'Oui, ça va 👍 & 100%', isSms: true },
    ]);
  });

  it('notifies the staff', async () => {
    await sendSmsReply(server, phone, 'Go ahead');

    const [notification] = await listAllItems(admin, '/me/notifications');
    expect(notification.text).toBe('Noor Haddad: Go ahead');
  });

  it('gets no automatic answer', async () => {
    await sendSmsReply(server, phone);

    expect(await countAnswers()).toBe(0);
  });

  it('goes to the job of the newest SMS', async () => {
    const newJob = await createJob(admin, {
      customerId: job.customerId,
      newCustomer: undefined,
      vehicle: { plate: 'NEW123' },
    });
    await drainTaskQueue(server);

    await sendSmsReply(server, phone);

    expect(await listThreadMessages(admin, newJob)).toHaveLength(1);
  });

  it('can have a sender in national format', async () => {
    await sendSmsReply(server, phone.replace('+1', ''));

    expect(await listThreadMessages()).toHaveLength(1);
  });

  it('is stored once for concurrent callbacks with one ID', async () => {
    await Promise.all([1, 2].map(() => sendSmsReply(server, phone, 'Yes', 'reply-1')));

    expect(await listThreadMessages()).toHaveLength(1);
  });

  it('is stored without its NUL characters', async () => {
    await sendSmsReply(server, phone, '\0O\0K');

    expect(await listThreadMessages()).toMatchObject([{ text: 'OK' }]);
  });
});

describe('a reply that reaches no garage', () => {
  it.each([
    ['after 7 days', () => server.clock.advanceMinutes(7 * minutesInDay + 1)],
    ["after a change of the customer's phone", () => correctCustomerPhone(admin, job)],
    ['after a second garage texted', createJobAtSecondGarage],
    ["after a second garage's SMS timed out", failSecondGarageSms],
    ["after a second garage's SMS was deleted", deleteSecondGarageSms],
  ])('is answered and not stored %s', async (_description, arrange) => {
    await arrange();
    await drainTaskQueue(server);

    await sendSmsReply(server, phone);

    expect([await listThreadMessages(), await countAnswers()]).toEqual([[], 1]);
  });

  it('is answered after the garage closed', async () => {
    await readBody(requestGarageClosure(admin));

    await sendSmsReply(server, phone);

    expect(await countAnswers()).toBe(1);
  });

  it('is answered once for concurrent replies', async () => {
    const unknownPhone = generatePhone();

    await Promise.all([1, 2, 3].map(() => sendSmsReply(server, unknownPhone)));

    expect(await countAnswers(unknownPhone)).toBe(1);
  });

  it('is answered again after 24 hours', async () => {
    const unknownPhone = generatePhone();
    await sendSmsReply(server, unknownPhone);
    server.clock.advanceMinutes(minutesInDay + 1);

    await sendSmsReply(server, unknownPhone);

    expect(await countAnswers(unknownPhone)).toBe(2);
  });

  it.each(['MyBank', '32665', '+19005550142'])('is not answered to %s', async (sender) => {
    const messageCount = server.outbox.messages.length;

    await sendSmsReply(server, sender);

    await drainTaskQueue(server);
    expect(server.outbox.messages).toHaveLength(messageCount);
  });

  it('leaves no record of its number after 7 days', async () => {
    const unknownPhone = generatePhone();
    await sendSmsReply(server, unknownPhone);
    server.clock.advanceMinutes(10 * minutesInDay);

    await runScheduledTask(server, 'delete_expired_sms_replies');

    const replies = await server.database.queryRows('SELECT phone FROM sms_replies');
    expect(replies).not.toContainEqual({ phone: unknownPhone });
  });
});

describe('after STOP', () => {
  beforeEach(async () => {
    await sendSmsReply(server, phone, 'Stop', 'stop-1');
  });

  it('no other garage texts the number', async () => {
    await createJob(await createGarage(server), { customer: { phone } });

    expect(await listSentMessages(server, phone)).toHaveLength(1);
  });

  it('a code is refused', async () => {
    const { status, body } = await requestBookingCode(admin, phone);

    expect([status, body.code]).toEqual([400, 'PHONE_BLOCKED']);
  });

  it('a reply gets no automatic answer', async () => {
    server.clock.advanceMinutes(10 * minutesInDay);

    await sendSmsReply(server, phone);

    expect(await countAnswers()).toBe(0);
  });

  it('staff see the reason', async () => {
    expect((await reloadJob(admin, job)).unreachableReason).toBe('sms_blocked');
  });

  it('START lifts the block', async () => {
    await sendSmsReply(server, phone, 'START');

    await advanceJob(admin, job, 'inspection');

    expect(await countSms('in inspection')).toBe(1);
  });

  it("START keeps the garage's opt-out", async () => {
    await readBody(admin.patch(`/customers/${job.customerId}`).send({ isSmsRefused: true }));

    await sendSmsReply(server, phone, 'START');

    expect((await reloadJob(admin, job)).unreachableReason).toBe('sms_refused');
  });

  it('a repeated STOP callback does not undo START', async () => {
    await sendSmsReply(server, phone, 'START');

    await sendSmsReply(server, phone, 'Stop', 'stop-1');

    expect((await reloadJob(admin, job)).unreachableReason).toBeNull();
  });
});

it('treats START from an unblocked number as a message', async () => {
  await sendSmsReply(server, phone, 'Start');

  expect(await listThreadMessages()).toMatchObject([{ text: 'Start' }]);
});

describe('an account whose phone replied STOP', () => {
  async function getUserAfterStop(owner) {
    await sendSmsReply(server, owner.user.phone, 'STOP');
    return readBody(owner.get('/me'));
  }

  it('reports the block of a confirmed phone', async () => {
    expect(await getUserAfterStop(await createOwner(server))).toMatchObject({ isSmsBlocked: true });
  });

  it('hides the block of an unconfirmed phone', async () => {
    expect(await getUserAfterStop(await signUpUser(server))).toMatchObject({ isSmsBlocked: false });
  });
});
