import { screen, waitFor } from '@testing-library/react-native';
import { createFleet } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

/** The only plate of the second page. */
const LAST_PLATE = /FLT130/;

let admin;
let fleet;

beforeAll(async () => {
  admin = await createGarage(server);
  fleet = await createFleet(admin, 31);
});

it("loads the next page of a customer's vehicles", async () => {
  await renderApp({ account: admin, path: `customers/${fleet.id}` });

  await pressButton('Show more vehicles');

  await waitUntilVisible(LAST_PLATE);
});

it('opens a vehicle of the second page', async () => {
  const path = `customers/${fleet.id}/vehicles/${fleet.vehicles[30].id}`;

  await renderApp({ account: admin, path });

  await waitUntilVisible(LAST_PLATE);
});

it('pages the picker of a customer with nine vehicles', async () => {
  const otherAdmin = await createGarage(server);
  const { id } = await createFleet(otherAdmin, 9);
  await renderApp({ account: otherAdmin, path: `jobs/new?customerId=${id}` });

  await pressButton('Show more vehicles');

  await waitUntilVisible('FLT108');
});

describe('a new job', () => {
  async function selectCustomer(search) {
    await renderApp({ account: admin, path: 'jobs/new' });
    await fillFields({ 'Find name, phone, plate': search });
    await pressButton(/Harbour Couriers/);
  }

  it('preselects the searched plate from the second page', async () => {
    await selectCustomer('FLT130');

    await waitFor(() => expect(screen.getByRole('radio', { name: LAST_PLATE })).toBeChecked());
  });

  it("searches all of the customer's vehicles", async () => {
    await selectCustomer('Harbour');

    await fillFields({ 'Plate, VIN, make or model': '130' });

    await waitUntilVisible(LAST_PLATE);
  });
});
