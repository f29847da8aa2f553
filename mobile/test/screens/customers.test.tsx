import { screen } from '@testing-library/react-native';
import { createCustomer } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let network;

beforeEach(async () => {
  admin = await createGarage(server);
  ({ network } = await renderApp({ account: admin }));
});

describe('the list', () => {
  it('tells an empty search result apart from an empty list', async () => {
    await openTab('Customers');
    await screen.findByText('No customers yet');

    await fillFields({ 'Name, phone or plate': 'zzz' });

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    await openTab('Customers');
    network.failRequests('/customers');
    await fillFields({ 'Name, phone or plate': 'zzz' });
    await screen.findByText('Couldn’t load this');
    network.restoreRequests();

    await pressButton('Retry');

    expect(await screen.findByText('No matches')).toBeVisible();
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

    expect(await screen.findByRole('heading', { name: 'Renée Dubois' })).toBeVisible();
  });

  it('offers the existing customer for a known phone number', async () => {
    const { phone } = await createCustomer(admin, { name: 'Noor Haddad' });

    await fillFields({ 'Mobile phone': phone });

    expect(await screen.findByRole('button', { name: /Noor Haddad/ })).toBeVisible();
  });

  it('keeps the input when leaving is cancelled', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Renée Dubois')).toBeVisible();
  });

  it('closes when the input is discarded', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(await screen.findByText('No customers yet')).toBeVisible();
  });

  it('succeeds on Retry after a lost response', async () => {
    network.dropNextResponse('POST', '/customers');
    await pressButton('Save customer');

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Renée Dubois' })).toBeVisible();
  });
});
