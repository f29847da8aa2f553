import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { URGENT_RESULT } from '../factories/inspections.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const clients = useReleasedServer();
const { jobs, owner, password, photoMediaId } = RELEASED_RECORDS;

describe('a released owner', () => {
  const jobPath = `/me/jobs/${jobs.partialApproval.id}`;

  it('signs in with the same password', async () => {
    const request = clients.anonymous.post('/auth/login').send({ email: owner.email, password });

    expect((await readBody(request)).user.id).toBe(owner.userId);
  });

  it('sees only the linked jobs', async () => {
    expect(await listAllItems(clients.owner, '/me/jobs')).toMatchObject([
      { id: jobs.partialApproval.id },
      { id: jobs.delivered.id },
    ]);
  });

  it('sees the total of a partial approval', async () => {
    const { estimates } = await readBody(clients.owner.get(jobPath));

    expect(estimates).toMatchObject([{ total: 411.35, partialApproval: { total: 378.88 } }]);
  });

  it('downloads the stored bytes of a photo', async () => {
    const filePath = `media/${photoMediaId.slice(0, 2)}/${photoMediaId}-full.jpg`;
    const { photos } = await readBody(clients.owner.get(jobPath));

    const content = await readBody(clients.anonymous.get(photos[0].media.url));

    expect(content).toEqual(await readFile(new URL(filePath, import.meta.url)));
  });

  it('sees the messages of a job', async () => {
    expect(await listAllItems(clients.owner, `${jobPath}/messages`)).toMatchObject([
      { sender: 'staff', text: 'Tomorrow at noon' },
      { sender: 'customer', text: 'When can I pick it up?' },
    ]);
  });

  it('sees the confirmed booking', async () => {
    expect(await listAllItems(clients.owner, '/me/bookings')).toMatchObject([
      { status: 'confirmed', start: '2027-01-13T16:00:00.000Z', serviceName: 'Oil change' },
    ]);
  });

  it('sees the reminders', async () => {
    expect(await listAllItems(clients.owner, '/me/reminders')).toMatchObject([
      { title: 'Next service', status: 'upcoming', dueDate: '2027-07-08', dueOdometer: 55_000 },
      { title: 'Timing belt', status: 'upcoming', dueOdometer: 90_000 },
    ]);
  });

  it('sees the service history', async () => {
    expect(await listAllItems(clients.owner, '/me/service-records')).toMatchObject([
      { source: 'job', description: 'Oil change', cost: 111.5 },
      { source: 'owner', description: 'Wiper blades', cost: 38 },
    ]);
  });
});

describe('a released tracking link', () => {
  function requestTracking(jobKey, subpath = '') {
    return clients.anonymous.get(`/tracking/${jobs[jobKey].trackingToken}${subpath}`);
  }

  it('shows the timeline', async () => {
    const { timeline } = await readBody(requestTracking('partialApproval'));

    expect(timeline.map((event) => event.stage)).toEqual([
      'in_progress',
      'awaiting_approval',
      'received',
    ]);
  });

  it('shows the total of a waiting estimate', async () => {
    expect((await readBody(requestTracking('waitingEstimate'))).pendingEstimateTotal).toBe(411.35);
  });

  it('shows the discounted price of waiting extra work', async () => {
    const { estimates } = await readBody(requestTracking('waitingExtraWork'));

    expect(estimates[0]).toMatchObject({ previouslyApprovedTotal: 378.88, additionalTotal: 75.77 });
  });

  it('shows a shared finding', async () => {
    const { inspection } = await readBody(requestTracking('quotedFinding'));

    expect(inspection.findings).toMatchObject([URGENT_RESULT]);
  });

  it('shows the balance after a part payment', async () => {
    const { invoice } = await readBody(requestTracking('partPayment'));

    expect(invoice).toMatchObject({ total: 378.88, paid: 100, balance: 278.88 });
  });

  it('serves the PDF of a reissued invoice', async () => {
    const text = await readPdfText(requestTracking('reissuedInvoice', '/invoice/pdf'));

    expect(text).toMatch(/INV-000006.*Loyalty discount.*357\.23/);
  });
});
