import { screen, waitFor } from '@testing-library/react-native';
import { createInvoice, recordPayment } from '../../../server/test/factories/invoices';
import { createStaffMember } from '../../../server/test/factories/staff';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, selectChip, selectSegment, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';
import { selectDate } from '../support/select-date';

let admin;
let invoice;

beforeAll(async () => {
  admin = await createMorningGarage();
  invoice = await createInvoice(admin, {
    lines: [
      { kind: 'labour', description: 'Fit wiper', qty: 1, unitPrice: 90 },
      { kind: 'part', description: 'Wiper', qty: 1, unitPrice: 30 },
    ],
  });
  await recordPayment(admin, invoice, 40);
  await readBody(
    admin.post(`/invoices/${invoice.id}/payments`).send({ amount: 60, method: 'card' }),
  );
});

function openReport(segment, account = admin) {
  return renderApp({ account, path: `garage/insights?segment=${segment}` });
}

describe('Takings', () => {
  it('lists only the payments of the pressed method', async () => {
    await openReport('takings');

    await pressButton(/^Cash · 1/);

    await screen.findByRole('heading', { name: 'Takings · Cash' });
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /INV-/ })).toHaveTextContent(/40\.00/),
    );
  });

  it('loads the report on Retry after a server error', async () => {
    const { network } = await openReport('sales');
    network.injectServerError('/reports/takings');
    await selectSegment('Takings');
    await screen.findByText('Couldn’t load this');
    network.restoreRequests();

    await pressButton('Retry');

    await waitUntilVisible('Taken, after refunds');
  });

  it('loads the previous day', async () => {
    await openReport('takings');

    await pressButton('Previous period');

    await waitUntilVisible('Nothing taken');
  });

  it('shows the offline state for an uncached period', async () => {
    const { network } = await openReport('takings');
    await screen.findByText('Taken, after refunds');
    network.setOnline(false);

    await pressButton('Previous period');

    await waitUntilVisible('Not downloaded yet');
  });

  it('rejects a date range that ends before it starts', async () => {
    await openReport('takings');
    await pressButton(/^Period:/);
    await selectChip(/^Other dates/);

    await selectDate('Last day', '2020-01-01');
    await pressButton('Use these dates');

    await waitUntilVisible('The last day can’t be before the first');
  });

  it('shares the report as CSV', async () => {
    const { shareFile } = (await openReport('takings')).services.fileGateway;

    await pressButton('Share this report');
    await pressButton(/CSV/);

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(Buffer.from(shareFile.mock.calls[0][0].bytes).toString()).toContain(invoice.number);
  });

  it("limits an advisor to today's takings", async () => {
    await openReport('sales', await createStaffMember(admin, { role: 'advisor' }));

    await screen.findByRole('button', { name: /^Taken, after refunds \D*100\.00/ });

    expect(screen.queryByRole('button', { name: /period/i })).not.toBeOnTheScreen();
  });
});

describe('Sales', () => {
  it('lists the invoices whose lines have no cost', async () => {
    await openReport('sales');

    await pressButton(/1 line has no cost/);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /INV-/ })).toHaveTextContent(/30\.00/),
    );
  });

  it('shares the report as PDF', async () => {
    const { shareFile } = (await openReport('sales')).services.fileGateway;

    await pressButton('Share this report');
    await pressButton(/PDF/);

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(Buffer.from(shareFile.mock.calls[0][0].bytes).toString()).toMatch(/^%PDF/);
  });

  it("opens an invoice from a tax's records", async () => {
    await openReport('sales');

    await pressButton(/20%/);
    await pressButton(/INV-/);

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: new RegExp(invoice.number) })).toBeVisible(),
    );
  });

  it('keeps the period that was selected in Takings', async () => {
    await openReport('takings');
    await pressButton('Previous period');

    await selectSegment('Sales');

    await waitUntilVisible('No sales');
  });
});

describe('Owed', () => {
  it("opens a customer's account from an ageing period", async () => {
    await openReport('receivables');

    await pressButton(/^Not due/);
    await screen.findByRole('heading', { name: 'Not due' });
    await pressButton(new RegExp(invoice.customer.name));

    await waitFor(() => expect(screen.queryByLabelText(/^Balance \D*44\.00/)).toBeVisible());
  });
});
