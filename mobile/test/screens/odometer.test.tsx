import { screen, waitFor } from '@testing-library/react-native';
import { createCustomerVehicle, createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createLogEntry, getFirstOwnVehicle } from '../../../server/test/factories/history';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { requestVehicleMerge } from '../../../server/test/factories/merges';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectDate } from '../support/select-date';

describe("an owner's vehicle at 50,000 km", () => {
  let owner;
  let vehicle;

  beforeEach(async () => {
    owner = await createOwner(server);
    vehicle = await createOwnVehicle(owner);
    await renderApp({ account: owner, path: `vehicles/${vehicle.id}` });
  });

  it.each([
    ['Use lower reading', /Update odometer.*8,051/, 8051],
    ['Correct it', 'Save reading', 50_000],
  ])('applies "%s" to a lower reading', async (answer, nextButtonName, expectedOdometer) => {
    await pressButton(/Update odometer/);
    await fillFields({ 'Today’s reading': '8051' });
    await pressButton('Save reading');

    await pressButton(answer);

    await screen.findByRole('button', { name: nextButtonName, busy: false });
    expect((await getFirstOwnVehicle(owner)).odometer).toBe(expectedOdometer);
  });

  it('asks about a reading with an extra digit', async () => {
    await pressButton(/Update odometer/);
    await fillFields({ 'Today’s reading': '510000' });

    await pressButton('Save reading');

    await waitUntilVisible(/much higher than the previous reading, 50,000/);
  });

  it('requires a choice for a new unit', async () => {
    await pressButton('Edit vehicle');
    await selectChip('miles');

    await pressButton('Save vehicle');

    await waitUntilVisible(/^Choose Relabel/);
  });

  it.each([
    ['Relabel: 50,000 mi', 50_000],
    ['Convert: 31,069 mi', 31_069],
  ])('saves "%s"', async (choice, odometer) => {
    await pressButton('Edit vehicle');
    await selectChip('miles');
    await selectChip(choice);

    await pressButton('Save vehicle');

    await screen.findByText('Vehicle saved');
    expect(await getFirstOwnVehicle(owner)).toMatchObject({ odometer, odometerUnit: 'mi' });
  });

  it('saves a back-dated log entry without the current reading', async () => {
    await pressButton('Add own log entry');
    await fillFields({ 'What was done': 'Cabin filter', Cost: '20' });
    await selectDate('Date', '2026-05-01');

    await pressButton('Save entry');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Cabin filter/ })).not.toHaveTextContent(/km/),
    );
  });

  it('compares a back-dated reading with the entry before it', async () => {
    await createLogEntry(owner, vehicle);
    await screen.findByText('Wiper blades');
    await pressButton('Add own log entry');
    await fillFields({ 'What was done': 'Cabin filter', Cost: '20', Odometer: '4200' });
    await selectDate('Date', '2026-05-01');

    await pressButton('Save entry');

    await waitUntilVisible(/previous reading, 41,000 km/);
  });
});

it('keeps a merged reading that already has the new unit in a relabel', async () => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  const { customerId, vehicleId } = job;
  const duplicate = await createCustomerVehicle(admin, customerId, {
    plate: 'DUP1',
    odometerUnit: 'mi',
  });
  await createJob(admin, { customerId, vehicleId: duplicate.id, odometerIn: 52_000 });
  await readBody(requestVehicleMerge(admin, job, duplicate.id));
  await renderApp({
    account: admin,
    path: `customers/${customerId}/vehicle?vehicleId=${vehicleId}`,
  });
  await selectChip('miles');

  await selectChip('Relabel: 52,000 mi');

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue(/^52,?000$/);
});

it('asks about a lower reading at intake', async () => {
  const admin = await createGarage(server);
  const { customerId } = await createJob(admin);
  await renderApp({ account: admin, path: `jobs/new?customerId=${customerId}` });
  await screen.findByText('Last reading: 50,000 km');
  await fillFields({ Odometer: '5100', 'What the customer reported': 'Oil change' });

  await pressButton('Open job card');

  await waitUntilVisible('Is 5,100 km right?');
});

it('asks about a lower reading at handover', async () => {
  const admin = await createGarage(server);
  const job = await advanceJob(admin, await createJob(admin), 'ready');
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await pressButton('Move to delivered');
  await fillFields({ Odometer: '5100' });

  await pressButton('Mark as delivered');

  await waitUntilVisible('Is 5,100 km right?');
});

it('preselects miles at a location in the UK', async () => {
  const admin = await createGarage(server, {
    location: { countryCode: 'GB', lat: 51.51, lng: -0.13, timeZone: 'Europe/London' },
  });

  await renderApp({ account: admin, path: 'jobs/new' });

  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: 'miles', checked: true })).toBeVisible(),
  );
});
