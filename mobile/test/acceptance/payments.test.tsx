import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice, recordPayment } from '../../../server/test/factories/invoices';
import {
  fillFields,
  pressButton,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

describe('100.00 is recorded on an invoice of 144.00', () => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createGarage(server);
    invoice = await createInvoice(admin);
    await renderApp({ account: admin, path: `invoices/${invoice.id}` });
    await pressButton('Record payment');
    await fillFields({ Amount: '100' });
    await pressButton('Confirm payment');
    await waitUntilAbsent('Confirm payment');
  });

  it('shows the invoice as partly paid', async () => {
    await waitUntilVisible('Partly paid');
  });

  it('shows it as paid after the prefilled 44.00', async () => {
    await pressButton('Record payment');
    await screen.findByDisplayValue('44.00');

    await pressButton('Confirm payment');

    await waitFor(() => expect(screen.queryByLabelText(/, Paid$/)).toBeVisible());
  });

  it('refuses 1.00 more after the 44.00', async () => {
    // A paid invoice has no payment button, so the sheet is opened before the balance is settled.
    await pressButton('Record payment');
    await recordPayment(admin, invoice, 44);

    await fillFields({ Amount: '1' });
    await pressButton('Confirm payment');

    await waitUntilVisible('That is more than is owed.');
  });
});
