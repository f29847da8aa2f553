import { screen } from '@testing-library/react-native';
import { createCustomer } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createRepeatJob } from '../../../server/test/factories/history';
import { importFile } from '../../../server/test/factories/imports';
import { createJob } from '../../../server/test/factories/jobs';
import {
  fillFields,
  pressButton,
  pressControl,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { TestNetwork } from '../support/test-network';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createRepeatJob(admin, await createJob(admin, { complaint: 'Slipping clutch' }));
});

async function openJobCard(network?) {
  await renderApp({ account: admin, path: `jobs/${job.id}`, network });
}

async function openEditScreen(network?) {
  await openJobCard(network);
  await pressButton('More actions');
  await pressButton(/Edit job/);
}

it('moves a job to another customer', async () => {
  await createCustomer(admin, { name: 'Priya Raman' });
  await openEditScreen();

  await pressButton('Choose another customer');
  await pressButton(/Priya Raman/);
  await pressControl('radio', /goes with the job/);
  await pressButton('Save changes');
  await pressButton('Change customer');

  await waitUntilVisible('JC-000002 · Priya Raman');
});

it("asks before saving a reading below the previous job's, even if that job loads late", async () => {
  const network = new TestNetwork();
  const releaseRequests = network.deferRequests(`${job.vehicleId}/jobs`);
  await openEditScreen(network);
  await screen.findByText('Add vehicle');
  await fillFields({ 'Odometer on arrival': '5100' });
  await pressButton('Save changes');
  await screen.findByRole('button', { name: 'Save changes', busy: true });

  releaseRequests();

  await waitUntilVisible(/lower than the previous reading, 50,000/);
});

it("searches the vehicle's history, one tap from the job", async () => {
  await openJobCard();
  await pressButton(/^View vehicle/);
  await pressButton('Search history');

  await fillFields({ 'Work, part or job number': 'clutch' });

  await waitUntilAbsent('Received · JC-000002');
  await waitUntilVisible('Slipping clutch');
});

it("finds an imported service in the vehicle's history", async () => {
  await importFile(
    admin,
    'history',
    'Plate,Date,Odometer,Work\nCKTR482,2024-03-03,41200,Timing belt',
  );
  await openJobCard();
  await pressButton(/^View vehicle/);
  await pressButton('Search history');

  await fillFields({ 'Work, part or job number': 'belt' });

  await waitUntilAbsent('Slipping clutch');
  await waitUntilVisible('Mar 3, 2024 · 41,200 km · imported');
});
