import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deliverJob } from '../../../server/test/factories/history';
import { createInvoice } from '../../../server/test/factories/invoices';
import { createJob } from '../../../server/test/factories/jobs';
import { createService } from '../../../server/test/factories/services';
import { openTab, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createMorningGarage();
});

async function openInsights() {
  const app = await renderApp({ account: admin });
  await openTab('Insights');
  return app;
}

it('shows an empty state for a new garage', async () => {
  await openInsights();

  await waitUntilVisible('No work in this period');
});

it('says that the labour of top services has tax when prices include it', async () => {
  admin = await createMorningGarage({ isTaxInclusive: true });
  const [job, service] = await Promise.all([createJob(admin), createService(admin)]);
  await createInvoice(admin, { job, lines: [{ serviceId: service.id }] });
  await deliverJob(admin, job);

  await openInsights();

  await screen.findByRole('group', { name: /Labour, with tax/ });
});

describe('with a delivered and invoiced job', () => {
  let network;

  beforeEach(async () => {
    const [job, service] = await Promise.all([createJob(admin), createService(admin)]);
    await createInvoice(admin, { job, lines: [{ serviceId: service.id }] });
    await deliverJob(admin, job);
    ({ network } = await openInsights());
  });

  it('summarizes the chart for screen readers', async () => {
    const chart = await screen.findByRole('img', { name: /^Revenue by week/ });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(chart).toHaveAccessibleName(/This week so far: \D*90\./);
  });

  it('opens Invoices from the unpaid balance', async () => {
    await pressButton(/Unpaid/);

    await waitUntilVisible('To collect on 1 invoice');
  });

  it('loads another period on Retry after a failure', async () => {
    network.failRequests('weekCount=52');
    await selectChip('12 months');
    await screen.findByText('Couldn’t load this');
    network.restoreRequests();

    await pressButton('Retry');

    await waitFor(() =>
      expect(screen.queryByLabelText(/^Brake service. Times done: 1\./)).toBeVisible(),
    );
  });
});
