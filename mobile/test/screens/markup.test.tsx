import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import { createPart } from '../../../server/test/factories/parts';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ markupPct: 50 }));
});

function waitForValue(label, expectedValue) {
  return waitFor(() => expect(screen.queryByLabelText(label)).toHaveDisplayValue(expectedValue));
}

it('updates the proposed price of a line with its cost', async () => {
  const job = await createJob(admin);
  await renderApp({ account: admin, path: `jobs/${job.id}/add-work` });
  await pressButton('Add part');
  await fillFields({ 'Your cost each': '2' });
  await waitForValue('Price each', '3.00');

  await fillFields({ 'Your cost each': '20' });

  await waitForValue('Price each', '30.00');
});

it('keeps a typed price', async () => {
  await renderApp({ account: admin, path: 'parts/new' });

  await fillFields({ 'Selling price': '25', 'Your cost': '20' });
  await screen.findByRole('button', { name: /^Use .*30\.00/ });

  expect(screen.getByLabelText('Selling price')).toHaveDisplayValue('25');
});

it('replaces a stored price on request', async () => {
  const part = await createPart(admin, { cost: 18, price: 30 });
  await renderApp({ account: admin, path: `parts/${part.id}/edit` });

  await pressButton(/^Use .*27\.00/);

  await waitForValue('Selling price', '27.00');
});
