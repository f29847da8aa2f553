import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createPart } from '../../../server/test/factories/parts';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectChip,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectPickerValue } from '../support/select-picker-value';

let admin;
let part;

beforeEach(async () => {
  admin = await createGarage(server);
  part = await createPart(admin, { name: 'Oil filter', sku: 'OF-2041', qty: 3, minQty: 2 });
});

it('lists only parts at or below their minimum under Low stock', async () => {
  await createPart(admin, { name: 'Spark plug', qty: 2, minQty: 2 });
  await renderApp({ account: admin, path: 'garage/inventory' });
  await screen.findByText('Oil filter');

  await selectChip('Low stock');

  await waitUntilAbsent('Oil filter');
  await waitUntilVisible('Spark plug');
});

it('marks a part at its minimum with a word', async () => {
  await createPart(admin, { name: 'Spark plug', qty: 2, minQty: 2 });

  await renderApp({ account: admin, path: 'garage/inventory' });

  await waitUntilVisible('Low · min. 2');
});

it('keeps the filters when every part is archived', async () => {
  await readBody(admin.patch(`/parts/${part.id}`).send({ isArchived: true }));
  await renderApp({ account: admin, path: 'garage/inventory' });
  await screen.findByText('No parts yet');

  await selectChip('Archived');

  await waitUntilVisible('Oil filter');
});

describe('the part form', () => {
  async function submitPart(sku) {
    await renderApp({ account: admin, path: 'garage/inventory' });
    await pressButton('Add part');
    await fillFields({ Name: 'Air filter', SKU: sku, 'Your cost': '20', 'Selling price': '47,90' });
    await pressButton('Save part');
  }

  it('adds the part to the list', async () => {
    await submitPart('AF-100');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Air filter/ })).toHaveTextContent(/47\.90/),
    );
  });

  it('reports a duplicate SKU', async () => {
    await submitPart('of-2041');

    await waitUntilVisible(/already has a part with this SKU/);
  });
});

describe('the part screen', () => {
  beforeEach(() => renderApp({ account: admin, path: `parts/${part.id}` }));

  async function submitAdjustment(reason, fields) {
    await pressButton('Adjust stock');
    await selectPickerValue('Reason', reason);
    await fillFields(fields);
    await pressButton('Save adjustment');
  }

  it('shows a delivery in the history', async () => {
    await submitAdjustment('delivery', { 'Quantity received': '5', 'Note (optional)': 'Order 12' });

    await waitUntilVisible('Delivery · Order 12');
  });

  it('sets the stock to a count of 0', async () => {
    await submitAdjustment('count', { 'Quantity on the shelf': '0' });

    await waitFor(() => expect(screen.queryByText('0 in stock')).toBeVisible());
  });

  it('goes below zero after the admin confirms', async () => {
    await submitAdjustment('loss', { 'Quantity to remove': '4' });

    await pressButton('Go below zero');

    await waitFor(() => expect(screen.queryByText('-1 in stock')).toBeVisible());
  });

  it('keeps a concurrent change to a field that was not edited', async () => {
    await pressButton('Edit part');
    await fillFields({ 'Selling price': '35' });
    await readBody(admin.patch(`/parts/${part.id}`).send({ name: 'Long-life oil filter' }));
    await screen.findByDisplayValue('Long-life oil filter');

    await pressButton('Save part');

    await waitUntilVisible(/35\.00/);
    expect(screen.getByRole('heading', { name: 'Long-life oil filter' })).toBeVisible();
  });

  it('offers to restore an archived part', async () => {
    await pressButton('Archive part');
    await pressButton('Archive');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Restore part' })).toBeVisible(),
    );
  });
});
