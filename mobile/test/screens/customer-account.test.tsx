import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice } from '../../../server/test/factories/invoices';
import {
  createCustomerInvoice,
  createCustomerJob,
  getAccount,
  listCustomerPayments,
  recordDeposit,
  requestCustomerPayment,
  requestPaymentCorrection,
} from '../../../server/test/factories/ledger';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function openCustomer({ customerId }) {
  return renderApp({ account: admin, path: `customers/${customerId}` });
}

it('opens a customer without a balance on the vehicles', async () => {
  const { id } = await createCustomer(admin);

  await openCustomer({ customerId: id });

  await waitFor(() =>
    expect(screen.queryByRole('tab', { name: 'Vehicles', selected: true })).toBeVisible(),
  );
});

it('defaults the credit refund to the method of the latest payment', async () => {
  const { id: customerId } = await createCustomer(admin);
  const job = await createCustomerJob(admin, { customerId });
  await readBody(admin.post(`/jobs/${job.id}/deposits`).send({ amount: 200, method: 'cash' }));
  await createInvoice(admin, { job });
  await openCustomer(job);
  await screen.findByText('Cash deposit');

  await pressButton('Refund credit');
  await pressButton('Confirm refund');

  await waitUntilVisible('Cash refund');
});

it.each([
  [['Use credit'], 'Pay with credit'],
  [[/ deposit/, /^Correct this/], 'Save correction'],
])('requires an integer JPY amount after %s', async (buttonNames, submitLabel) => {
  admin = await createGarage(server, { currency: 'JPY' });
  const job = await createCustomerJob(admin, await createInvoice(admin));
  await recordDeposit(admin, job, 200);
  await createInvoice(admin, { job });
  await openCustomer(job);
  for (const name of buttonNames) {
    await pressButton(name);
  }
  await fillFields({ Amount: '10.5' });

  await pressButton(submitLabel);

  await waitUntilVisible('Enter a whole number');
});

describe('with two open invoices of 144.00', () => {
  let invoice;
  let newerInvoice;

  beforeEach(async () => {
    invoice = await createInvoice(admin);
    newerInvoice = await createCustomerInvoice(admin, invoice);
  });

  async function listBalances() {
    return (await getAccount(admin, invoice)).openInvoices.map(({ balance }) => balance);
  }

  async function editAllocations(olderAmount, newerAmount) {
    await openCustomer(invoice);
    await pressButton('Receive payment');
    await fillFields({ Amount: '200' });
    await screen.findByText(/88\.00 left$/);
    await pressButton('Edit split');
    await screen.findByDisplayValue('56.00');
    await fillFields({
      [`${invoice.number} · ${invoice.vehicle.plate}`]: olderAmount,
      [`${newerInvoice.number} · ${newerInvoice.vehicle.plate}`]: newerAmount,
    });
  }

  it('settles both with one cheque in three taps', async () => {
    await openCustomer(invoice);

    await pressButton('Receive payment');
    await selectChip('Cheque');
    await pressButton('Confirm payment');
    await screen.findByText('Payment recorded');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^Cheque payment/ })).toHaveTextContent(
        /2 invoices.*288\.00/,
      ),
    );
  });

  it('requests no preview after the payment', async () => {
    const { network } = await openCustomer(invoice);
    await pressButton('Receive payment');
    await screen.findAllByText('Pays it off');
    network.sendRequest.mockClear();

    await pressButton('Confirm payment');
    await screen.findByText('Payment recorded');

    const urls = network.sendRequest.mock.calls.map(([request]) => request.url);
    expect(urls.filter((url) => url.endsWith('/preview'))).toEqual([]);
  });

  it('stores edited allocations', async () => {
    await editAllocations('100', '100');

    await pressButton('Confirm payment');
    await screen.findByText('Payment recorded');

    expect(await listBalances()).toEqual([44, 44]);
  });

  it('warns when the allocations differ from the amount', async () => {
    await editAllocations('100', '');

    await waitUntilVisible(/^The split adds up to .*100\.00, .*200\.00/);
  });

  it("refuses an allocation above its invoice's balance", async () => {
    await editAllocations('150', '50');

    await pressButton('Confirm payment');

    await waitUntilVisible('That is more than is left on this invoice');
  });

  it('records one payment on Retry after a lost response', async () => {
    const { network } = await openCustomer(invoice);
    await pressButton('Receive payment');
    await screen.findAllByText('Pays it off');
    network.dropNextResponse('POST', `/customers/${invoice.customerId}/payments`);
    await pressButton('Confirm payment');
    await screen.findByText('Nothing is left to pay');

    await pressButton('Retry');
    await screen.findByText('Payment recorded');

    expect(await listCustomerPayments(admin, invoice)).toHaveLength(1);
  });

  it('corrects a mistyped payment', async () => {
    await readBody(requestCustomerPayment(admin, invoice, 200));
    await openCustomer(invoice);

    await pressButton(/^Cheque payment/);
    await pressButton('Correct this payment');
    await fillFields({ Amount: '20' });
    await pressButton('Save correction');
    await screen.findByText('Correction saved');

    expect(await listBalances()).toEqual([124, 144]);
  });

  it("keeps a colleague's concurrent correction of another field", async () => {
    const payment = await readBody(requestCustomerPayment(admin, invoice, 200));
    await openCustomer(invoice);
    await pressButton(/^Cheque payment/);
    await pressButton('Correct this payment');
    await fillFields({ Amount: '20' });
    await readBody(requestPaymentCorrection(admin, payment, { amount: 190, method: 'cash' }));
    await screen.findByText(/^Recorded as .*190/);

    await pressButton('Save correction');

    await screen.findByText('Correction saved');
    expect(await listCustomerPayments(admin, invoice)).toMatchObject([
      { amount: 20, method: 'cash' },
    ]);
  });

  describe('and 56.00 of credit', () => {
    beforeEach(async () => {
      const job = await createCustomerJob(admin, invoice);
      await recordDeposit(admin, job, 200);
      await createInvoice(admin, { job });
      await openCustomer(invoice);
    });

    it('applies the credit to the oldest invoice', async () => {
      await pressButton('Use credit');
      await pressButton('Pay with credit');
      await screen.findByText('Credit used');

      expect(await listBalances()).toEqual([88, 144]);
    });

    it('refunds the credit', async () => {
      await pressButton('Refund credit');
      await pressButton('Confirm refund');
      await screen.findByText('Refund recorded');

      expect(await getAccount(admin, invoice)).toMatchObject({ credit: 0, balance: 288 });
    });
  });
});
