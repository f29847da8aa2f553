import { screen } from '@testing-library/react-native';
import { signUpUser } from '../../../server/test/factories/users';
import { listAllItems } from '../../../server/test/support/api-client';
import { fillFields, pressButton, toggleSwitch } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let account;

beforeEach(async () => {
  account = await signUpUser(server, { role: 'garage' });
  await renderApp({ account });
  await fillFields({
    'Business name': 'Northside Auto',
    'Street address': '214 Dupont St',
    Town: 'Toronto',
    'Tax rate': '13',
  });
});

async function submitSetup(fieldOverrides) {
  await fillFields(fieldOverrides);
  await pressButton('Open my garage');
}

it('opens the garage at its first location', async () => {
  await submitSetup({});

  expect(await screen.findByRole('button', { name: 'Location: 214 Dupont St' })).toBeVisible();
});

it('creates the selected starter services at the hourly rate', async () => {
  await fillFields({ 'Hourly rate (optional)': '110' });
  await toggleSwitch('Tyre swap');

  await submitSetup({});
  await screen.findByRole('button', { name: 'Location: 214 Dupont St' });

  const expectedNames = ['Brake service', 'Diagnostics', 'Full service', 'Oil change'];
  expect(await listAllItems(account, '/services')).toMatchObject(
    expectedNames.map((name) => ({ name, labourRate: 110 })),
  );
});

it('adds a second location after setup', async () => {
  await toggleSwitch('I have another location');
  await submitSetup({});

  await fillFields({
    'Location name': 'East End',
    'Street address': '9 Queen St',
    Town: 'Toronto',
  });
  await pressButton('Save location');

  await pressButton(/^Location: /);
  expect(await screen.findByText('East End')).toBeOnTheScreen();
});

it('rejects a tax rate that is not a number', async () => {
  await submitSetup({ 'Tax rate': '4x' });

  expect(await screen.findByText('Enter a number with up to 3 decimals')).toBeVisible();
});

it('accepts coordinates for an unknown town', async () => {
  await submitSetup({ Town: 'Nonexistentville' });
  await screen.findByText(/We don’t know this town/);

  await pressButton('Add coordinates');
  await fillFields({ Latitude: '43,6756', Longitude: '-79.4046' });
  await pressButton('Open my garage');

  expect(await screen.findByRole('button', { name: 'Location: 214 Dupont St' })).toBeVisible();
});
