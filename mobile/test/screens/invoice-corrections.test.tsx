import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice, recordPayment } from '../../../server/test/factories/invoices';
import {
  fillFields,
  pressButton,
  selectChip,
  toggleSwitch,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

/** The invoice's total is 144.00. */
async function openInvoiceMenu(paidAmount) {
  const admin = await createGarage(server);
  const invoice = await recordPayment(admin, await createInvoice(admin), paidAmount);
  const app = await renderApp({ account: admin, path: `invoices/${invoice.id}` });
  await pressButton('Refund or correct');
  return app;
}

it('refunds an amount with a credit note', async () => {
  await openInvoiceMenu(144);
  await pressButton(/Return money/);
  await pressButton(/Reduce the bill/);
  await fillFields({ 'Amount, with tax': '30', Reason: 'Late' });
  await screen.findByText(/^Give back .*30\.00 by$/);

  await pressButton('Issue credit note');

  await waitUntilVisible('Cash refund');
  await waitFor(() => expect(screen.queryByLabelText(/, Settled$/)).toBeVisible());
});

it('disables a credit note whose preview failed to load', async () => {
  const { network } = await openInvoiceMenu(100);
  network.failRequests('/credit-notes/preview');

  await pressButton(/Write off/);

  await waitUntilVisible('Couldn’t load this');
  expect(screen.getByRole('button', { name: 'Issue credit note' })).toBeDisabled();
});

it('credits a line, whatever was typed as the amount', async () => {
  await openInvoiceMenu(100);
  await pressButton(/Return money/);
  await pressButton(/Reduce the bill/);
  await fillFields({ 'Amount, with tax': '3x', Reason: 'Returned' });
  await selectChip('Whole items');
  await toggleSwitch('Brake pad set');

  await pressButton('Issue credit note');

  await waitFor(() => expect(screen.queryByLabelText(/^Credited .*36\.00$/)).toBeVisible());
});

it('writes off a debt once on Retry after a lost response', async () => {
  const { network } = await openInvoiceMenu(100);
  await pressButton(/Write off/);
  await screen.findByText('Left to pay afterwards');
  network.dropNextResponse('POST', '/credit-notes');
  await pressButton('Issue credit note');

  await pressButton('Retry');

  await waitUntilAbsent('Write off the debt');
  await waitFor(() => expect(screen.queryByLabelText(/^Credited .*44\.00$/)).toBeVisible());
});

it('corrects a wrong payment', async () => {
  await openInvoiceMenu(144);
  await pressButton(/Return money/);
  await pressButton(/The payment was wrong/);
  await fillFields({ Amount: '114' });

  await pressButton('Save correction');

  await waitFor(() => expect(screen.queryByLabelText(/^Balance .*30\.00$/)).toBeVisible());
});

it('moves the payments to the reissued invoice', async () => {
  await openInvoiceMenu(100);
  await pressButton(/Correct the invoice/);
  await fillFields({ Reason: 'Wrong address' });
  await pressButton('Void this invoice');
  await waitUntilAbsent('Void this invoice');

  await pressButton('Reissue invoice');

  await screen.findByRole('heading', { name: 'INV-000002' });
  await waitFor(() => expect(screen.queryByLabelText(/^Balance .*44\.00$/)).toBeVisible());
});
