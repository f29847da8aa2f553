import { screen } from '@testing-library/react-native';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { signUpUser } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { openTab, pressButton, selectChip } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

const CUSTOMERS_CSV = 'Name,Phone\nMei Tanaka,647-555-0121\nTom Berg,';

function selectFile({ services }, text) {
  services.documentGateway.fileText = text;
  return pressButton('Choose a file');
}

describe('a garage admin', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ account: await createGarage(server) });
  });

  async function selectCustomerFile(text) {
    await openTab('Customers');
    await pressButton('Import from a file');
    await selectFile(app, text);
  }

  it('sees the cause of a rejected line in the preview', async () => {
    await selectCustomerFile(CUSTOMERS_CSV);

    expect(await screen.findByText('Phone number is missing.')).toBeVisible();
  });

  it('sees which required column is missing', async () => {
    await selectCustomerFile('Name,Town\nMei Tanaka,Guelph');

    expect(await screen.findByText(/Add a heading for: Phone number\./)).toBeVisible();
  });

  it('completes the import on Retry after a connection failure', async () => {
    await selectCustomerFile(CUSTOMERS_CSV);
    await screen.findByText('Ready to import');
    app.network.failRequests('/imports');
    await pressButton('Import 1 customer');
    await screen.findByText(/needs a connection/);
    app.network.restoreRequests();

    await pressButton('Retry');

    expect(await screen.findByText('Added 1 customer.')).toBeVisible();
  });

  it('finds imported parts in Inventory', async () => {
    await openTab('Inventory');
    await pressButton('Import from a file');
    await selectFile(app, 'SKU,Name,Quantity\nAF-1,Air filter,3');

    await pressButton('Import 1 part');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Air filter/ })).toBeVisible();
  });
});

it('imports log entries in the date order that the owner selects', async () => {
  const owner = await signUpUser(server);
  const { id } = await createOwnVehicle(owner);
  const app = await renderApp({ account: owner, path: `import/log_entries?vehicleId=${id}` });
  await selectFile(app, 'Date,Description,Odometer\n05/06/2025,Battery,30000');

  await selectChip(/May/);
  await pressButton('Import 1 log entry');
  await screen.findByText('Import complete');

  const { items } = await readBody(owner.get(`/me/vehicles/${id}/service-records`));
  expect(items).toMatchObject([{ date: '2025-05-06' }]);
});
