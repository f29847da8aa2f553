import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createBookingRequest,
  requestBookingStatus,
} from '../../../server/test/factories/bookings';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createLogEntry, createReminder } from '../../../server/test/factories/history';
import { createInvoice } from '../../../server/test/factories/invoices';
import { advanceJob, createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { openTab, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let owner;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
});

describe('Home after a delivery', () => {
  beforeEach(async () => {
    const job = await createOwnerJob(admin, owner);
    await createInvoice(admin, { job });
    await advanceJob(admin, job, 'delivered');
    await renderApp({ account: owner });
  });

  it('opens the invoice from its unpaid balance', async () => {
    await pressButton(/144\.00 to pay/);
    await pressButton('Invoice');

    await waitUntilVisible('INV-000001');
  });

  it('offers the same garage for the next booking', async () => {
    await pressButton('Book a visit');
    await screen.findByText('Your garage');

    fireEvent.press(screen.getAllByRole('button', { name: /Northside Auto/ })[0]);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Request booking' })).toBeVisible(),
    );
  });
});

it('offers a booking during a repair', async () => {
  await createOwnerJob(admin, owner);
  await renderApp({ account: owner });

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Book a visit' })).toBeVisible());
});

it('shows the pickup time of a ready job', async () => {
  await advanceJob(admin, await createOwnerJob(admin, owner), 'ready');
  await renderApp({ account: owner });

  await waitUntilVisible(/Pick it up .*(5|17):00/);
});

it("shows the stage of an open job on its vehicle's card", async () => {
  await createOwnerJob(admin, owner);
  await renderApp({ account: owner });

  await openTab('Vehicles');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: '50,000 km' })).toHaveTextContent(/Received/),
  );
});

function waitUntilIdle(queryClient) {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

describe('offline after only Home has loaded', () => {
  async function loadHomeAndDisconnect(expectedText) {
    const { network, queryClient } = await renderApp({ account: owner });
    await screen.findByText(expectedText);
    await waitUntilIdle(queryClient);
    network.setOnline(false);
  }

  it("opens a vehicle's history", async () => {
    const vehicle = await createOwnVehicle(owner);
    await createReminder(owner, vehicle);
    await createLogEntry(owner, vehicle);
    await loadHomeAndDisconnect(/Timing belt/);

    await pressButton(/Timing belt/);

    await waitUntilVisible('Wiper blades');
  });

  it('opens an upcoming booking', async () => {
    await createBookingRequest(owner, admin);
    await loadHomeAndDisconnect('Garage visit');

    await pressButton('Garage visit');

    await waitUntilVisible('214 Dupont St');
  });
});

describe('offline after a change to a record that was opened earlier', () => {
  it("shows the booking's new status", async () => {
    const booking = await createBookingRequest(owner, admin);
    const { network, queryClient } = await renderApp({
      account: owner,
      path: `bookings/${booking.id}`,
    });
    await screen.findByText('214 Dupont St');
    await pressButton('Back');
    await waitUntilIdle(queryClient);
    await readBody(requestBookingStatus(admin, booking, 'confirmed'));
    await screen.findByText('Confirmed');
    network.setOnline(false);

    await pressButton('Garage visit');

    await screen.findByText('214 Dupont St');
    expect(screen.getByText('Confirmed')).toBeVisible();
  });

  it("shows the vehicle's new history entry", async () => {
    const vehicle = await createOwnVehicle(owner);
    await createReminder(owner, vehicle);
    const { network, queryClient } = await renderApp({
      account: owner,
      path: `vehicles/${vehicle.id}`,
    });
    await screen.findByText('No history yet');
    await pressButton('Back');
    await screen.findByText(/Timing belt/);
    await waitUntilIdle(queryClient);
    await createLogEntry(owner, vehicle);
    await waitFor(() =>
      expect(JSON.stringify(queryClient.getQueriesData({}))).toContain('Wiper blades'),
    );
    network.setOnline(false);

    await pressButton(/Timing belt/);

    await waitUntilVisible('Wiper blades');
  });
});
