import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDueService,
  getLocalDate,
  listFollowUps,
  setFollowUpStatus,
} from '../../factories/follow-ups.js';
import { createGarage } from '../../factories/garages.js';
import { createInvoice } from '../../factories/invoices.js';
import { createJob } from '../../factories/jobs.js';
import { sendSmsReply } from '../../factories/sms-callbacks.js';
import { createOwner } from '../../factories/users.js';
import { readBody } from '../../support/api-client.js';
import { listSentMessages, runScheduledTask, useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestText({ id }, text = 'Time for a service:') {
  return admin.post(`/follow-ups/${id}/texts`).send({ text });
}

function getDraft({ id }) {
  return readBody(admin.get(`/follow-ups/${id}/draft`));
}

async function listBookingTexts({ customerPhone }) {
  const messages = await listSentMessages(server, customerPhone);
  return messages
    .map(({ text }) => text)
    .filter((text) => text.endsWith(`/book/${admin.locationId}`));
}

describe('a text by staff', () => {
  it('is sent as edited, with the booking link', async () => {
    const { job, followUp } = await createDueService(admin);

    await readBody(requestText(followUp));

    expect(await listBookingTexts(job)).toEqual([
      expect.stringMatching(/^Time for a service: http/),
    ]);
  });

  it('is sent once when the request is repeated', async () => {
    const { job, followUp } = await createDueService(admin);

    await readBody(requestText(followUp).set('Idempotency-Key', followUp.id));
    await readBody(requestText(followUp).set('Idempotency-Key', followUp.id));

    expect(await listBookingTexts(job)).toHaveLength(1);
  });

  it('shows on its follow-up', async () => {
    await readBody(requestText((await createDueService(admin)).followUp));

    expect(await listFollowUps(admin)).toMatchObject([{ lastText: { isFailed: false } }]);
  });

  it('is prefilled with the balance and link of an invoice', async () => {
    const job = await createJob(admin);
    const invoice = await createInvoice(admin, { job });
    server.clock.advanceMinutes(2 * 1440);

    expect(await getDraft(invoice)).toMatchObject({
      text: 'Northside Auto: Invoice INV-000001 is overdue, with 144.00 CAD to pay.',
      link: job.trackingUrl,
    });
  });

  it('is rejected beyond one segment', async () => {
    const { followUp } = await createDueService(admin);
    const { maxLength } = await getDraft(followUp);

    const response = await requestText(followUp, 'a'.repeat(maxLength + 1));

    expect(response).toMatchObject({ status: 400, body: { code: 'SMS_TOO_LONG' } });
  });

  it('is rejected for a customer who refuses SMS', async () => {
    const { followUp } = await createDueService(admin, { customer: { isSmsRefused: true } });

    const response = await requestText(followUp);

    expect(response).toMatchObject({ status: 409, body: { code: 'SMS_NOT_PERMITTED' } });
  });

  it('reaches an account that opted out of SMS only in the app', async () => {
    const owner = await createOwner(server);
    await readBody(owner.patch('/me').send({ smsOptIn: false }));
    const { job, followUp } = await createDueService(admin, {
      customer: { phone: owner.user.phone },
    });

    await readBody(requestText(followUp));

    const { items } = await readBody(owner.get('/me/notifications'));
    expect(items).toContainEqual(expect.objectContaining({ text: 'Time for a service:' }));
    expect(await listBookingTexts(job)).toEqual([]);
  });
});

describe('the automatic service reminder', () => {
  function enableReminders() {
    return readBody(
      admin.patch(`/garages/${admin.garage.id}`).send({ shouldTextServiceReminders: true }),
    );
  }

  function runTask(dayOffset = 1, utcTime = '17:00') {
    server.clock.setTime(`${getLocalDate(dayOffset)}T${utcTime}:00Z`);
    return runScheduledTask(server, 'text_service_reminders');
  }

  it('is off by default', async () => {
    const { job } = await createDueService(admin);

    await runTask();

    expect(await listBookingTexts(job)).toEqual([]);
  });

  describe('when enabled', () => {
    beforeEach(async () => {
      await enableReminders();
    });

    it('is sent once', async () => {
      const { job } = await createDueService(admin);

      await runTask(1);
      await runTask(2);

      expect(await listBookingTexts(job)).toEqual([
        expect.stringContaining('Northside Auto: Your Honda Civic is due for a service.'),
      ]);
    });

    it.each([
      ['before 10:00 at the location', 1, '11:00'],
      ['for a service that is overdue by 8 days', 17, '17:00'],
    ])('is not sent %s', async (_description, dayOffset, utcTime) => {
      const { job } = await createDueService(admin);

      await runTask(dayOffset, utcTime);

      expect(await listBookingTexts(job)).toEqual([]);
    });

    it('skips a customer who refuses SMS', async () => {
      const { job } = await createDueService(admin, { customer: { isSmsRefused: true } });

      await runTask();

      expect(await listBookingTexts(job)).toEqual([]);
    });

    it('skips only the customer who replied STOP', async () => {
      const { job: blockedJob } = await createDueService(admin);
      const { job } = await createDueService(admin);
      await sendSmsReply(server, blockedJob.customerPhone, 'STOP');

      await runTask();

      expect(await listBookingTexts(blockedJob)).toEqual([]);
      expect(await listBookingTexts(job)).toHaveLength(1);
    });

    it('skips a customer with the app', async () => {
      const { user } = await createOwner(server);
      const { job } = await createDueService(admin, { customer: { phone: user.phone } });

      await runTask();

      expect(await listBookingTexts(job)).toEqual([]);
    });

    it('skips a follow-up that is done', async () => {
      const { job, followUp } = await createDueService(admin);
      await setFollowUpStatus(admin, followUp, { status: 'done' });

      await runTask();

      expect(await listBookingTexts(job)).toEqual([]);
    });
  });
});
