import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice, recordPayment } from '../../../server/test/factories/invoices';
import { advanceJob, reloadJob } from '../../../server/test/factories/jobs';
import { createCustomerInvoice } from '../../../server/test/factories/ledger';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectChip,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let invoice;

beforeEach(async () => {
  admin = await createGarage(server, { taxRatePct: 19 });
  invoice = await createInvoice(admin, { lines: [{ qty: 1, unitPrice: 42.5 }] });
});

function openInvoice() {
  return renderApp({ account: admin, path: `invoices/${invoice.id}` });
}

describe('the list', () => {
  beforeEach(async () => {
    await recordPayment(admin, await createInvoice(admin), 100);
    await renderApp({ account: admin, path: 'invoices' });
  });

  it('shows the unpaid total', async () => {
    await waitUntilVisible(/\$93\.38/);
  });

  it('searches by number', async () => {
    await screen.findByText(/INV-000001/);

    await fillFields({ 'Invoice number, name or plate': 'inv 2' });

    await waitUntilAbsent(/INV-000001/);
    await waitUntilVisible(/INV-000002 · CKTR482/);
  });

  it('filters by status', async () => {
    await screen.findByText(/INV-000001/);

    await selectChip('Partly paid');

    await waitUntilAbsent(/INV-000001/);
    await waitUntilVisible(/INV-000002/);
  });
});

it('shows the tax on 42.50 at 19% as 8.08', async () => {
  await openInvoice();

  await waitFor(() => expect(screen.queryByLabelText(/^Tax 19% .*8\.08$/)).toBeVisible());
});

it('shows the tax ID of the customer', async () => {
  await readBody(admin.patch(`/customers/${invoice.customerId}`).send({ taxId: 'GB123456789' }));
  invoice = await createCustomerInvoice(admin, invoice);

  await openInvoice();

  await waitUntilVisible(/Tax ID GB123456789/);
});

it('requires an integer payment amount in JPY', async () => {
  admin = await createGarage(server, { currency: 'JPY' });
  invoice = await createInvoice(admin);
  await openInvoice();
  await pressButton('Record payment');
  await fillFields({ Amount: '10.5' });

  await pressButton('Confirm payment');

  await waitUntilVisible('Enter a whole number');
});

it('records one payment on Retry after a lost response', async () => {
  const { network } = await openInvoice();
  await pressButton('Record payment');
  await fillFields({ Amount: '10,50' });
  network.dropNextResponse('POST', '/payments');
  await pressButton('Confirm payment');

  await pressButton('Retry');

  await waitUntilAbsent('Record a payment');
  await waitFor(() => expect(screen.queryByLabelText(/^Paid .*10\.50$/)).toBeVisible());
});

it.each([
  ['Share PDF', 'shareFile'],
  ['Print', 'printFile'],
])('passes the whole PDF from %s to %s', async (buttonName, methodName) => {
  const { services } = await openInvoice();
  const expectedBytes = await readBody(admin.get(`/invoices/${invoice.id}/pdf`));

  await pressButton(buttonName);

  await waitFor(() => expect(services.fileGateway[methodName]).toHaveBeenCalled());
  const [file] = services.fileGateway[methodName].mock.lastCall;
  expect(file.name).toBe('INV-000001.pdf');
  expect(file.bytes).toHaveLength(expectedBytes.length);
});

it('says that the PDF needs a connection while offline', async () => {
  const { network } = await openInvoice();
  await screen.findByText('Share');
  network.setOnline(false);

  await pressButton('Share PDF');

  await waitFor(() => expect(screen.queryByText(/needs a connection/)).toBeOnTheScreen());
});

it.each(['quality_check', 'ready'])(
  'records a payment on the card of a job at %s',
  async (stage) => {
    await advanceJob(admin, await reloadJob(admin, { id: invoice.jobId }), stage);
    await renderApp({ account: admin, path: `jobs/${invoice.jobId}` });

    await pressButton('Record payment');
    await pressButton('Confirm payment');

    await waitUntilVisible('Paid');
  },
);

it('keeps a typed payment on the job card when a colleague moves the job to ready', async () => {
  await renderApp({ account: admin, path: `jobs/${invoice.jobId}` });
  await pressButton('Record payment');
  await fillFields({ Amount: '20' });

  await advanceJob(admin, await reloadJob(admin, { id: invoice.jobId }), 'ready');

  await screen.findByLabelText('Stage: Ready', { includeHiddenElements: true });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
});
