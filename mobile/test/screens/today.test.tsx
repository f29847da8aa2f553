import { screen, waitFor } from '@testing-library/react-native';
import { createBooking } from '../../../server/test/factories/bookings';
import { createCustomer } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { importFile } from '../../../server/test/factories/imports';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { uploadMedia } from '../../../server/test/factories/media';
import { createPart } from '../../../server/test/factories/parts';
import { createService } from '../../../server/test/factories/services';
import { createStaffMember, requestInvite } from '../../../server/test/factories/staff';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  openTab,
  pressButton,
  selectChip,
  selectSegment,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server, terminateApp } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function renderLoadedApp(account) {
  const { queryClient } = await renderApp({ account });
  await screen.findByText('No low-stock alerts');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function setLogo(account) {
  const { id } = await uploadMedia(account);
  await readBody(account.patch(`/garages/${account.garage.id}`).send({ logoMediaId: id }));
}

describe('the setup checklist', () => {
  const STEPS = [
    { title: 'List your services', expectedText: 'No services yet', completeStep: createService },
    { title: 'Stock your parts', expectedText: 'No parts yet', completeStep: createPart },
    { title: 'Invite your staff', expectedText: 'Send invite', completeStep: requestInvite },
    {
      title: 'Import your customers',
      expectedText: 'Import customers',
      completeStep: (account) => importFile(account, 'customers', 'Name\nAnn Lee'),
    },
    { title: 'Add your logo', expectedText: 'No logo yet', completeStep: setLogo },
  ];

  it.each(STEPS)('opens the screen of $title', async ({ title, expectedText }) => {
    await renderApp({ account: admin });

    await pressButton(title);

    await waitUntilVisible(expectedText);
  });

  it.each(STEPS)(
    'marks only $title as done when its record exists',
    async ({ title, completeStep }) => {
      await completeStep(admin);

      await renderApp({ account: admin });

      await waitFor(() =>
        expect(screen.queryByLabelText(/, done$/)).toHaveAccessibleName(`${title}, done`),
      );
    },
  );

  it('disappears when every step is complete', async () => {
    await renderApp({ account: admin });
    await screen.findByText('Finish setting up');

    await Promise.all(STEPS.map(({ completeStep }) => completeStep(admin)));

    await waitUntilAbsent('Finish setting up');
    expect(screen.getByText('Low stock')).toBeVisible();
  });

  it('replaces the stage counts in a new garage', async () => {
    await renderApp({ account: admin });

    await screen.findByText('Finish setting up');

    expect(screen.queryByLabelText(/^Received:/)).not.toBeOnTheScreen();
  });

  it('does not count a walk-in customer as an import', async () => {
    await createCustomer(admin);

    await renderApp({ account: admin });

    await waitUntilVisible('0 of 5 done');
  });

  it.each([
    ['precedes', 'a new garage', () => undefined, ['Finish setting up', 'Appointments']],
    [
      'follows',
      'a garage with a booking',
      () => createBooking(admin),
      ['Appointments', 'Finish setting up'],
    ],
    [
      'follows',
      'a garage with a closed job',
      async () => advanceJob(admin, await createJob(admin), 'delivered'),
      ['Appointments', 'Finish setting up'],
    ],
  ])('%s the appointments in %s', async (_order, _garage, createRecords, expectedTitles) => {
    await createRecords();
    await renderApp({ account: admin });

    await screen.findByText('Finish setting up');

    const titles = screen.getAllByText(/^(Appointments|Finish setting up)$/);
    expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
  });

  it('stays dismissed after a restart', async () => {
    await renderApp({ account: admin });
    await pressButton('Hide setup steps');

    await terminateApp();
    await renderLoadedApp(admin);

    expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen();
  });

  it('is absent for a mechanic', async () => {
    await renderLoadedApp(await createStaffMember(admin, { role: 'mechanic' }));

    expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen();
  });
});

it('shows one error in place of the sections when none loads', async () => {
  const network = new TestNetwork();
  network.failMatchingRequests(({ url }) => /locationId=|\/jobs\/open/.test(url));

  await renderApp({ account: admin, network });

  await waitFor(() => {
    expect(screen.queryAllByText('Couldn’t load this')).toHaveLength(1);
    expect(screen.queryByText('Low stock')).not.toBeOnTheScreen();
  });
});

describe('a link to a filtered tab', () => {
  it('reopens the Workshop segment, also when the filter is unchanged', async () => {
    await createJob(admin);
    await renderApp({ account: admin });
    await pressButton('Received: 1 job');
    await selectSegment('Closed');
    await screen.findByText('No closed jobs');
    await openTab('Today');

    await pressButton('Received: 1 job');

    await waitFor(() => expect(screen.queryByRole('radio', { name: 'Received 1' })).toBeChecked());
  });

  it('clears the search of Inventory', async () => {
    await createPart(admin, { sku: 'OF-2041', qty: 1, minQty: 2 });
    await renderApp({ account: admin, path: 'garage/inventory' });
    await fillFields({ 'Part name or SKU': 'zzz' });
    await screen.findByText('No matches');
    await openTab('Today');

    await pressButton('Open inventory');

    await waitUntilVisible(/^OF-2041 · /);
  });

  it('is not applied again when the tab is reopened', async () => {
    await createJob(admin);
    await renderApp({ account: admin });
    await pressButton('Received: 1 job');
    await selectChip('Overdue');
    await openTab('Today');

    await openTab('Jobs');

    await waitFor(() => expect(screen.queryByRole('radio', { name: 'Overdue' })).toBeChecked());
  });
});
