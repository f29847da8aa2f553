import { screen, waitFor } from '@testing-library/react-native';
import { issueCreditNote } from '../../../server/test/factories/credit-notes';
import { approveLines, PART_LINE } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice, recordPayment } from '../../../server/test/factories/invoices';
import { createJob, getTrackingToken, reloadJob } from '../../../server/test/factories/jobs';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectChip,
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

function openTrackingLink() {
  return renderApp({ path: `t/${getTrackingToken(job)}` });
}

it('saves the details of an approved part', async () => {
  await approveLines(admin, job, [PART_LINE]);
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await pressButton(/^Part/);
  await pressButton(/Your cost/);
  await fillFields({ 'Your cost each': '18', 'Part number': 'BP-220' });
  await selectChip('Used');

  await pressButton('Save');

  await waitUntilAbsent('Edit part');
  expect((await reloadJob(admin, job)).lineItems).toMatchObject([
    { unitCost: 18, partNumber: 'BP-220', partCondition: 'used', status: 'approved' },
  ]);
});

it('saves the purchase order', async () => {
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await selectSegment('Details');
  await pressButton(/Purchase order/);
  await fillFields({ 'The customer’s reference': 'PO-77' });

  await pressButton('Save');

  await waitUntilVisible('PO-77');
});

it('saves the settings after another device has issued an invoice', async () => {
  await renderApp({ account: admin, path: 'settings/invoices' });
  await fillFields({ Title: 'Tax invoice' });
  await createInvoice(admin, { job });

  await pressButton('Save settings');

  await waitFor(() => expect(screen.queryByText('Invoice settings saved')).toBeOnTheScreen());
});

it('shows the payment instructions to the customer', async () => {
  const paymentInstructions = 'Transfer to account 1234';
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ paymentInstructions }));
  await createInvoice(admin, { job });
  await openTrackingLink();

  await pressButton('How to pay');

  await waitFor(() => expect(screen.queryByText(paymentInstructions)).toBeOnTheScreen());
});

it('hides the payment instructions of a paid invoice', async () => {
  const paymentInstructions = 'Transfer to account 1234';
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ paymentInstructions }));
  await recordPayment(admin, await createInvoice(admin, { job }), 144);

  await openTrackingLink();

  await waitUntilVisible('Paid in full');
  expect(screen.queryByText('How to pay')).not.toBeOnTheScreen();
});

it('labels a written-off balance as nothing to pay', async () => {
  const invoice = await recordPayment(admin, await createInvoice(admin, { job }), 44);
  await issueCreditNote(admin, invoice, { amount: 100 });

  await openTrackingLink();

  await waitUntilVisible('Nothing to pay');
});

it("labels a void invoice's payment as already paid", async () => {
  const { id } = await recordPayment(admin, await createInvoice(admin, { job }), 144);
  await readBody(
    admin.post(`/invoices/${id}/void`).send({ reason: 'Wrong address', shouldKeepPayments: true }),
  );

  await openTrackingLink();

  await waitUntilVisible(/144\.00 already paid$/);
});
