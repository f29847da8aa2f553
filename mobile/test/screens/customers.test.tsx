import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { sendOwnerMessage } from '../../../server/test/factories/messages';
import { createOwner } from '../../../server/test/factories/users';
import {
  fillFields,
  openTab,
  pressButton,
  pressControl,
  selectChip,
  toggleSwitch,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let network;

beforeEach(async () => {
  admin = await createGarage(server);
  ({ network } = await renderApp({ account: admin }));
});

it('has no search field while the list is empty', async () => {
  await openTab('Customers');

  await screen.findByText('No customers yet');

  expect(screen.queryByLabelText('Name, phone or plate')).not.toBeOnTheScreen();
});

describe('the inbox', () => {
  beforeEach(async () => {
    const owner = await createOwner(server);
    const job = await createOwnerJob(admin, owner);
    await openTab('Customers');
    await pressControl('tab', 'Messages');
    await screen.findByText('No messages yet');
    await sendOwnerMessage(owner, job, 'Is it ready?');
  });

  it('shows a new message without a refresh', async () => {
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Is it ready/ })).toHaveTextContent(/1 new/),
    );
  });

  it('counts the unread thread on the tab', async () => {
    await waitFor(() => expect(screen.queryByLabelText('Customers, 1 to review')).toBeVisible());
  });

  it('shows the thread as read after it was opened', async () => {
    await pressButton(/Is it ready/);
    await screen.findByRole('button', { name: 'Back' });
    await screen.findByText('Is it ready?');

    await pressButton('Back');

    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Messages' })).toBeVisible());
  });
});

describe('the list', () => {
  beforeEach(async () => {
    await createCustomer(admin);
    await openTab('Customers');
    await screen.findByText('Noor Haddad');
  });

  it('shows an archived customer under Archived', async () => {
    await pressButton(/Noor Haddad/);
    await pressButton('More actions');
    await pressButton(/^Archive customer/);
    await screen.findByText(/^Archived\./);
    await pressButton('Back');

    await selectChip('Archived');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Noor Haddad/ })).toHaveTextContent(/Archived/),
    );
  });

  it('is empty after the customer is deleted', async () => {
    await pressButton(/Noor Haddad/);
    await pressButton('More actions');
    await pressButton(/^Delete customer/);

    await pressButton('Delete');

    await waitUntilVisible('No customers yet');
  });

  it('tells an empty search result apart from an empty list', async () => {
    await fillFields({ 'Name, phone or plate': 'zzz' });

    await waitUntilVisible('No matches');
  });

  it('loads on Retry after a failure', async () => {
    network.failRequests('/customers');
    await fillFields({ 'Name, phone or plate': 'zzz' });
    await screen.findByText('Couldn’t load this');
    network.restoreRequests();

    await pressButton('Retry');

    await waitUntilVisible('No matches');
  });
});

describe('the form', () => {
  beforeEach(async () => {
    await openTab('Customers');
    await pressButton('Add customer');
    await fillFields({ Name: 'Renée Dubois', 'Mobile phone': '(416) 555-0143' });
  });

  it('opens the saved customer', async () => {
    await pressButton('Save customer');

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Renée Dubois' })).toBeVisible(),
    );
  });

  it('enables SMS updates by default', async () => {
    await pressButton('Save customer');
    await pressControl('tab', 'Details');

    await waitUntilVisible('Gets updates by SMS');
  });

  it('saves a disabled SMS switch', async () => {
    await toggleSwitch('Send updates by SMS');

    await pressButton('Save customer');
    await pressControl('tab', 'Details');

    await waitUntilVisible('Does not want SMS');
  });

  it('offers the existing customer for a known phone number', async () => {
    const { phone } = await createCustomer(admin, { name: 'Noor Haddad' });

    await fillFields({ 'Mobile phone': phone });

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Noor Haddad/ })).toBeVisible(),
    );
  });

  it('keeps the input when leaving is cancelled', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    await waitFor(() => expect(screen.queryByDisplayValue('Renée Dubois')).toBeVisible());
  });

  it('closes when the input is discarded', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    await waitUntilVisible('No customers yet');
  });

  it('succeeds on Retry after a lost response', async () => {
    network.dropNextResponse('POST', '/customers');
    await pressButton('Save customer');

    await pressButton('Retry');

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Renée Dubois' })).toBeVisible(),
    );
  });
});
