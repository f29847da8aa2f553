import { screen, waitFor } from '@testing-library/react-native';
import { issueCreditNote } from '../../../server/test/factories/credit-notes';
import { sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice } from '../../../server/test/factories/invoices';
import { createJob, createOwnerJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { recordDeposit } from '../../../server/test/factories/ledger';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectSegment,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

/** Returns the name of the shared file. */
async function shareDocument({ services }) {
  await pressButton('Share PDF');
  await waitFor(() => expect(services.fileGateway.shareFile).toHaveBeenCalled());
  return services.fileGateway.shareFile.mock.lastCall[0].name;
}

describe('sharing', () => {
  it('shares the job sheet from the job menu', async () => {
    const app = await renderApp({ account: admin, path: `jobs/${job.id}` });

    await pressButton('More actions');
    await pressButton(/Job sheet/);

    expect(await shareDocument(app)).toBe(`job-sheet-${job.number}.pdf`);
  });

  it("shares a deposit's receipt", async () => {
    await recordDeposit(admin, job, 50);
    const app = await renderApp({ account: admin, path: `jobs/${job.id}` });

    await selectSegment('Work');
    await pressButton(/Cash deposit|Card deposit/);

    expect(await shareDocument(app)).toMatch(/^receipt-.+\.pdf$/);
  });

  it('shares the statement from the account', async () => {
    await createInvoice(admin, { job });
    const app = await renderApp({ account: admin, path: `customers/${job.customerId}` });

    await pressButton('Statement');

    expect(await shareDocument(app)).toMatch(/^statement-.+\.pdf$/);
  });

  it('shares the estimate as the owner', async () => {
    const owner = await createOwner(server);
    const ownerJob = await createOwnerJob(admin, owner);
    await sendLines(admin, ownerJob);

    const app = await renderApp({ account: owner, path: `repairs/${ownerJob.id}` });

    expect(await shareDocument(app)).toBe(`estimate-${ownerJob.number}-1.pdf`);
  });

  it('shares a credit note from the tracking link', async () => {
    await issueCreditNote(admin, await createInvoice(admin, { job }), { amount: 30 });
    const app = await renderApp({ path: `t/${getTrackingToken(job)}` });

    await pressButton('Invoice');
    await pressButton(/Credit note CN-000001/);

    expect(await shareDocument(app)).toBe('CN-000001.pdf');
  });
});

describe('email', () => {
  async function openEmailSheet() {
    const invoice = await createInvoice(admin, { job });
    await renderApp({ account: admin, path: `invoices/${invoice.id}` });
    await pressButton('Email');
  }

  it("defaults to the customer's address", async () => {
    await readBody(admin.patch(`/customers/${job.customerId}`).send({ email: 'alex@example.com' }));

    await openEmailSheet();

    await waitFor(() => expect(screen.queryByDisplayValue('alex@example.com')).toBeVisible());
  });

  it('requires an address when the customer has none', async () => {
    await openEmailSheet();

    await pressButton('Send email');

    await waitUntilVisible('Enter an email address');
  });

  it('queues the email for the typed address', async () => {
    await openEmailSheet();

    await fillFields({ 'Email address': 'accounts@example.com' });
    await pressButton('Send email');
    await waitUntilAbsent('Send by email');

    await pressButton(/Job JC-/);
    await selectSegment('Activity');
    await waitUntilVisible(/accounts@example\.com/);
  });
});
