import { screen, waitFor } from '@testing-library/react-native';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createLogEntry, createReminder, deliverJob } from '../../../server/test/factories/history';
import { createInvoice } from '../../../server/test/factories/invoices';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  selectChip,
  toggleSwitch,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createOwner(server);
  vehicle = await createOwnVehicle(owner);
  await renderApp({ account: owner, path: `vehicles/${vehicle.id}` });
});

it('adds a log entry to the history', async () => {
  await pressButton('Add own log entry');
  await fillFields({ 'What was done': 'Cabin filter', Cost: '47,90' });

  await pressButton('Save entry');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /Cabin filter/ })).toHaveTextContent(/47\.90/),
  );
});

it("shows a duplicate's history after merging it", async () => {
  await createLogEntry(owner, await createOwnVehicle(owner, { plate: 'CKTR483' }));
  await pressButton(/Merge a duplicate/);
  await pressButton(/CKTR483/);

  await pressButton('Merge');

  await waitFor(() => expect(screen.queryByRole('button', { name: /Wiper blades/ })).toBeVisible());
});

it('deletes a log entry after confirmation', async () => {
  await createLogEntry(owner, vehicle);
  await pressButton(/Wiper blades/);
  await pressButton('Delete entry');

  await pressButton('Delete');

  await waitUntilVisible('No history yet');
});

it('counts down to a reminder after an odometer update', async () => {
  await createReminder(owner, vehicle);
  await pressButton(/Update odometer/);
  await fillFields({ 'Today’s reading': '89580' });

  await pressButton('Save reading');

  await waitUntilVisible('Due in 420 km');
});

it("promotes a due reminder over a garage's later service", async () => {
  const admin = await createGarage(server);
  await deliverJob(admin, await createOwnerJob(admin, owner));
  await screen.findByRole('button', { name: /^Book: / });

  await createReminder(owner, vehicle, { dueOdometer: 50_100 });

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Book: Timing belt/ })).toBeVisible(),
  );
});

it('refuses a reminder without a date or a reading', async () => {
  await pressButton('Add reminder');
  await fillFields({ 'Remind me about': 'Tyres' });

  await pressButton('Save reminder');

  await waitUntilVisible('Choose a date or enter a reading');
});

it('removes a completed reminder from the list', async () => {
  await createReminder(owner, vehicle);
  await pressButton('Timing belt');

  await pressButton('Mark as done');

  await waitUntilVisible('Nothing coming up');
});

it('sets the next occurrence of a repeating reminder', async () => {
  await pressButton('Add reminder');
  await toggleSwitch('Repeat');
  await fillFields({
    'Remind me about': 'Oil',
    'Or at odometer reading': '52000',
    'Or every': '8000',
  });
  await pressButton('Save reminder');
  await pressButton('Oil');

  await pressButton('Mark as done');

  await waitUntilVisible('Due at 58,000 km');
});

it('restores a dismissed reminder', async () => {
  await createReminder(owner, vehicle);
  await pressButton('Timing belt');
  await pressButton('Dismiss');
  await pressButton('Done and dismissed');

  await pressButton('Restore Timing belt');

  expect(await screen.findAllByText('Due at 90,000 km')).toHaveLength(1);
});

it('shows a newer reading in the open vehicle form', async () => {
  await pressButton('Edit vehicle');
  await fillFields({ Model: 'Civic Si' });

  await readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send({ odometer: 52_000 }));

  await waitFor(() => expect(screen.queryByDisplayValue('52000')).toBeVisible());
});

it('previews the body type that the model suggests', async () => {
  await pressButton('Edit vehicle');

  await fillFields({ Model: 'CR-V' });

  expect(
    screen.getByTestId('drawing-silver-suv', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('saves the chosen body type and colour', async () => {
  await pressButton('Edit vehicle');
  await selectChip('Hatchback');
  await selectChip('Red');

  await pressButton('Save vehicle');

  await screen.findByText('Vehicle saved');
  expect(await readBody(owner.get(`/me/vehicles/${vehicle.id}`))).toMatchObject({
    bodyType: 'hatchback',
    paintColor: 'red',
  });
});

it('leaves the screen after deleting the vehicle', async () => {
  await pressButton('Delete vehicle');

  await pressButton('Delete');

  await waitUntilVisible('Add your first vehicle');
});

it('names an open repair before deleting the vehicle', async () => {
  await createOwnerJob(await createGarage(server), owner);

  await pressButton('Delete vehicle');

  await waitUntilVisible(/JC-000001 at Northside Auto is still open/);
});

it('names an unpaid invoice before deleting the vehicle', async () => {
  const admin = await createGarage(server);
  const job = await createOwnerJob(admin, owner);
  await createInvoice(admin, { job });
  await deliverJob(admin, job);

  await pressButton('Delete vehicle');

  await waitUntilVisible(/^You still owe Northside Auto .*144\.00/);
});
