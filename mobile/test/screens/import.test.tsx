import { screen, waitFor } from '@testing-library/react-native';
import {
  createCustomer,
  createCustomerVehicle,
  createOwnVehicle,
} from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createPart } from '../../../server/test/factories/parts';
import { createLocation } from '../../../server/test/factories/staff';
import { signUpUser } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import {
  openTab,
  pressButton,
  pressControl,
  selectChip,
  toggleSwitch,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

const CUSTOMERS_CSV = 'Name,Phone\nMei Tanaka,647-555-0121\n,647-555-0122';
const UNKNOWN_PRICE_CSV = 'SKU,Name,Quantity,Cost,Counter\nAF-1,Air filter,3,8,19.50';

function selectFile({ services }, text) {
  services.documentGateway.fileText = text;
  return pressButton('Choose a file');
}

async function assignColumn(fieldName, columnName) {
  await pressButton(fieldName);
  await pressControl('radio', columnName);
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

  it('sees the cause of a rejected row in the preview', async () => {
    await selectCustomerFile(CUSTOMERS_CSV);

    await waitUntilVisible('Name is missing.');
    expect(screen.getByText('1 row will be left out')).toBeVisible();
  });

  it('sees an invalid optional cell reported as an omitted value', async () => {
    await selectCustomerFile('Name,Phone,Email\nMei Tanaka,647-555-0121,none');

    await waitUntilVisible('1 value will be left out');
    expect(screen.queryByText('Rows left out')).not.toBeOnTheScreen();
  });

  it('assigns several columns to the address', async () => {
    await selectCustomerFile('Name,Phone,Gatan,Orten\nMei Tanaka,647-555-0121,8 Elm St,Guelph');

    await pressButton(/^Address: None/);
    await pressControl('checkbox', /Gatan/);
    await pressControl('checkbox', /Orten/);
    await pressButton('Done');

    await waitUntilVisible('Gatan + Orten');
  });

  it('assigns a rare field under More', async () => {
    await selectCustomerFile('Name,Phone,Moms\nMei Tanaka,647-555-0121,SE5560');

    await pressButton(/^More/);
    await assignColumn(/^Tax ID: None/, /Moms/);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Tax ID: Moms. SE5560' })).toBeVisible(),
    );
  });

  it('sees the row count while the server imports the uploaded file', async () => {
    await selectCustomerFile(CUSTOMERS_CSV);
    await screen.findByText('Ready to import');
    app.services.documentGateway.uploadDocument = (_uri, { onProgress }) => {
      onProgress(1);
      return app.network.sendRequest();
    };
    app.network.stallRequests();

    await pressButton('Import 1 customer');

    await waitUntilVisible('Importing 2 rows…');
  });

  it('completes the import on Retry after a connection failure', async () => {
    await selectCustomerFile(CUSTOMERS_CSV);
    await screen.findByText('Ready to import');
    app.network.failRequests('/imports');
    await pressButton('Import 1 customer');
    await screen.findByText(/needs a connection/);
    app.network.restoreRequests();

    await pressButton('Retry');

    await waitUntilVisible('Added 1 customer. Left out 1 row.');
  });

  it('finds imported parts in Inventory', async () => {
    await openTab('Inventory');
    await pressButton('Import from a file');
    await selectFile(app, 'SKU,Name,Quantity\nAF-1,Air filter,3');

    await pressButton('Import 1 part');
    await pressButton('Done');

    await waitFor(() => expect(screen.queryByRole('button', { name: /Air filter/ })).toBeVisible());
  });
});

describe('a parts import', () => {
  let admin;
  let app;

  beforeEach(async () => {
    admin = await createGarage(server);
    app = await renderApp({ account: admin, path: 'import/parts' });
  });

  it('names the unassigned price column on the disabled button', async () => {
    await selectFile(app, UNKNOWN_PRICE_CSV);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Choose the price column' })).toBeDisabled(),
    );
  });

  it.each([
    { columnName: /Counter/, expectedPrice: 19.5 },
    { columnName: /None/, expectedPrice: 0 },
  ])(
    'stores the price $expectedPrice for the column $columnName',
    async ({ columnName, expectedPrice }) => {
      await selectFile(app, UNKNOWN_PRICE_CSV);

      await assignColumn(/^Price: Choose a column/, columnName);
      await pressButton('Import 1 part');
      await screen.findByText('Import complete');

      const { items } = await readBody(admin.get('/parts'));
      expect(items).toMatchObject([{ price: expectedPrice }]);
    },
  );

  it('lists the unused columns before the assigned ones', async () => {
    await selectFile(app, UNKNOWN_PRICE_CSV);

    await pressButton(/^Price: Choose a column/);

    const [, firstColumn] = await screen.findAllByRole('radio');
    expect(firstColumn).toHaveTextContent(/Counter/);
  });

  it('warns about a column that is assigned to two fields', async () => {
    await selectFile(app, UNKNOWN_PRICE_CSV);

    await assignColumn(/^Price: Choose a column/, /Quantity/);

    await waitUntilVisible('Also used for Quantity');
  });

  it('updates an existing price after the admin enables the update', async () => {
    await createPart(admin, { sku: 'AF-1', price: 30 });
    await selectFile(app, 'SKU,Name,Price\nAF-1,Air filter,34');

    await toggleSwitch('Update prices and costs');
    await pressButton('Update 1 part');
    await screen.findByText('Updated 1 part.');

    const { items } = await readBody(admin.get('/parts'));
    expect(items).toMatchObject([{ price: 34 }]);
  });

  it('shares a template file', async () => {
    await pressButton('Get a template file');

    await waitFor(() =>
      expect(app.services.fileGateway.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'parts-template.csv' }),
      ),
    );
  });
});

it('previews the file again for a location that is selected after it', async () => {
  const admin = await createGarage(server);
  await createLocation(admin, { name: 'York Mills' });
  await createPart(admin, { sku: 'AF-1' });
  const app = await renderApp({ account: admin, path: 'import/parts' });
  await selectFile(app, 'SKU,Name\nAF-1,Air filter');
  await screen.findByText('1 part already here');

  await selectChip('York Mills');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Import 1 part' })).toBeVisible(),
  );
});

it('imports the service history of a customer vehicle', async () => {
  const admin = await createGarage(server);
  const customer = await createCustomer(admin);
  await createCustomerVehicle(admin, customer.id, { plate: 'BRT204' });
  const app = await renderApp({ account: admin, path: 'import/service_history' });
  await selectFile(app, 'Plate,Date,Work\nBRT204,2024-03-18,Timing belt');

  await pressButton('Import 1 past service');

  await waitUntilVisible('Added 1 past service.');
});

describe('a log entry import', () => {
  let owner;
  let vehicle;
  let app;

  beforeEach(async () => {
    owner = await signUpUser(server);
    vehicle = await createOwnVehicle(owner);
    app = await renderApp({ account: owner, path: `import/log_entries?vehicleId=${vehicle.id}` });
  });

  async function importRecords() {
    await pressButton('Import 1 log entry');
    await screen.findByText('Import complete');
    return (await readBody(owner.get(`/me/vehicles/${vehicle.id}/service-records`))).items;
  }

  it('uses the date order that the owner selects', async () => {
    await selectFile(app, 'Date,Description,Odometer\n05/06/2025,Battery,30000');

    await selectChip(/May/);

    expect(await importRecords()).toMatchObject([{ date: '2025-05-06' }]);
  });

  it('stores only the rows of the vehicle that the owner selects', async () => {
    await selectFile(
      app,
      'Vehicle,Date,Description\nCivic,2025-05-06,Battery\nVan,2025-05-07,Clutch',
    );

    await selectChip('Civic');

    expect(await importRecords()).toMatchObject([{ description: 'Battery' }]);
  });

  it('reads the section that the owner selects', async () => {
    await selectFile(
      app,
      '## Service\nDate,Description,Odometer\n2025-05-06,Battery,30000\n## Repairs\nDate,Description\n2025-05-07,Clutch',
    );

    await pressButton(/Sheet: Service/);
    await pressControl('radio', 'Repairs');
    await screen.findByText('Sheet: Repairs');

    expect(await importRecords()).toMatchObject([{ description: 'Clutch' }]);
  });
});
