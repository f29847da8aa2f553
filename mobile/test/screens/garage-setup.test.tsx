import { screen, waitFor } from '@testing-library/react-native';
import { signUpUser } from '../../../server/test/factories/users';
import { listAllItems } from '../../../server/test/support/api-client';
import { fillFields, pressButton, toggleSwitch, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let account;

beforeEach(async () => {
  account = await signUpUser(server, { role: 'garage' });
  await renderApp({ account });
  await fillFields({
    'Business name': 'Northside Auto',
    'Street address': '214 Dupont St',
    Town: 'Toronto',
  });
});

async function advanceToPrices() {
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
  await pressButton('Continue');
  await fillFields({ 'Tax rate': '13' });
}

async function submitSetup() {
  await advanceToPrices();
  await pressButton('Open my garage');
}

it('opens the garage at its first location', async () => {
  await submitSetup();

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Location: 214 Dupont St' })).toBeVisible(),
  );
});

it('proposes the tax name of the country', async () => {
  await advanceToPrices();

  expect(screen.getByLabelText('Tax name')).toHaveDisplayValue('GST/HST');
});

it('stays on a step that has an invalid field', async () => {
  await fillFields({ Town: '' });

  await pressButton('Continue');

  await waitUntilVisible('Enter the town');
});

it('keeps the values of an earlier step on Back', async () => {
  await pressButton('Add coordinates');
  await fillFields({ Latitude: '43.6756', Longitude: '-79.4046' });
  await pressButton('Continue');

  await pressButton('Back');

  await waitFor(() => expect(screen.queryByDisplayValue('Northside Auto')).toBeVisible());
  expect(screen.getByDisplayValue('43.6756')).toBeVisible();
});

it('keeps the values of a later step on Back', async () => {
  await advanceToPrices();

  await pressButton('Back');
  await pressButton('Continue');

  await waitFor(() => expect(screen.queryByLabelText('Tax rate')).toHaveDisplayValue('13'));
});

it('creates the selected starter services at the hourly rate', async () => {
  await advanceToPrices();
  await fillFields({ 'Hourly rate (optional)': '110' });
  await toggleSwitch('Wheel alignment');

  await pressButton('Open my garage');
  await screen.findByRole('button', { name: 'Location: 214 Dupont St' });

  const expectedNames = ['Brake service', 'Diagnostics', 'Full service', 'Oil change'];
  expect(await listAllItems(account, '/services')).toMatchObject(
    expectedNames.map((name) => ({ name, labourRate: 110 })),
  );
});

it('adds a second location after setup', async () => {
  await advanceToPrices();
  await toggleSwitch('I have another location');
  await pressButton('Open my garage');

  await fillFields({
    'Location name': 'East End',
    'Street address': '9 Queen St',
    Town: 'Toronto',
  });
  await pressButton('Save location');

  await pressButton(/^Location: /);
  await waitFor(() => expect(screen.queryByText('East End')).toBeOnTheScreen());
});

it('rejects a tax rate that is not a number', async () => {
  await advanceToPrices();
  await fillFields({ 'Tax rate': '4x' });

  await pressButton('Open my garage');

  await waitUntilVisible('Enter a number with up to 3 decimals');
});

describe('a suggested town', () => {
  beforeEach(async () => {
    await fillFields({ Town: 'toro' });
    await pressButton(/Ontario, Canada/);
  });

  it('completes the typed name', async () => {
    await waitFor(() => expect(screen.queryByDisplayValue('Toronto')).toBeVisible());
  });

  it('is accepted by the server', async () => {
    await submitSetup();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Location: 214 Dupont St' })).toBeVisible(),
    );
  });
});

describe('an unknown town', () => {
  beforeEach(async () => {
    await fillFields({ Town: 'Nonexistentville' });
    await submitSetup();
    await screen.findByText('Step 1 of 3');
  });

  it("shows the server's error on the step of its field", async () => {
    await waitUntilVisible(/We don’t know this town/);
  });

  it('is accepted with coordinates', async () => {
    await pressButton('Add coordinates');
    await fillFields({ Latitude: '43,6756', Longitude: '-79.4046' });

    await submitSetup();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Location: 214 Dupont St' })).toBeVisible(),
    );
  });
});
