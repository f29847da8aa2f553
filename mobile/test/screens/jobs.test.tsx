import { screen, waitFor } from '@testing-library/react-native';
import { addLineItem } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createJob } from '../../../server/test/factories/jobs';
import { createStaffMember } from '../../../server/test/factories/staff';
import {
  fillFields,
  pressButton,
  selectSegment,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await advanceJob(admin, await createJob(admin), 'inspection');
});

describe('the job card form', () => {
  beforeEach(() => renderApp({ account: admin, path: 'jobs/new' }));

  it('creates a new customer and vehicle with the job', async () => {
    await fillFields({
      Name: 'Chris Lam',
      'Mobile phone': '416 555 0121',
      Plate: 'brwn 115',
      Year: '2014',
    });
    await fillFields({
      Make: 'Volkswagen',
      Model: 'Golf',
      Odometer: '160000',
      'What the customer reported': 'Flat battery',
    });

    await pressButton('Open job card');

    await waitUntilVisible(/^JC-000002 · /);
    await waitUntilVisible('2014 Volkswagen Golf');
  });

  it("preselects an existing customer's vehicle", async () => {
    await fillFields({ 'Find name, phone, plate': 'noor' });
    await pressButton(/Noor Haddad/);
    await screen.findByText('Last reading: 50,000 km');
    await fillFields({ Odometer: '51000', 'What the customer reported': 'Oil change' });

    await pressButton('Open job card');

    await waitUntilVisible(/^JC-000002 · /);
  });

  it('names a missing field', async () => {
    await pressButton('Open job card');

    await waitUntilVisible('Enter the plate');
  });
});

describe('the job card', () => {
  beforeEach(() => renderApp({ account: admin, path: `jobs/${job.id}` }));

  it('passes over awaiting approval with one tap', async () => {
    await pressButton('Move to in progress');

    await waitFor(() => expect(screen.queryByLabelText('Stage: In progress')).toBeVisible());
  });

  it('moves on with one tap while an estimate is unsent', async () => {
    await screen.findByText('No work added yet');
    await addLineItem(admin, job);
    await screen.findByText('Send estimate');

    await pressButton('Move to in progress');

    await waitFor(() => expect(screen.queryByLabelText('Stage: In progress')).toBeVisible());
  });

  it('records the note of a step back in Activity', async () => {
    await pressButton('Step back');
    await fillFields({ Reason: 'Wrong car' });
    await pressButton('Move to received');

    await selectSegment('Activity');

    await waitUntilVisible(/Internal note: Wrong car/);
  });

  it('cancels with a reason', async () => {
    await pressButton('More actions');
    await pressButton('Cancel this job');
    await fillFields({ Reason: 'Customer left' });

    await pressButton('Cancel job');

    await waitFor(() => expect(screen.queryByLabelText('Stage: Cancelled')).toBeVisible());
  });

  it('shows the tracking link as a QR code', async () => {
    await pressButton('More actions');

    await pressButton('Show tracking QR code');

    await waitFor(() =>
      expect(screen.queryByLabelText('QR code of the tracking link')).toBeOnTheScreen(),
    );
  });

  it('assigns a mechanic with two taps once a colleague has joined', async () => {
    await waitUntilVisible('No work added yet');
    await waitUntilAbsent('Assign');
    await createStaffMember(admin, { role: 'mechanic' });
    await pressButton('Assign');

    await pressButton(/Amira Malik/);

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Amira' })).toBeVisible());
  });

  it('sets a promised time', async () => {
    await selectSegment('Details');
    await pressButton(/Promised time/);

    await pressButton('Save');

    await waitUntilVisible(/^due /);
  });

  it("follows a colleague's stage move", async () => {
    await screen.findByLabelText('Stage: Inspection');

    await advanceJob(admin, job, 'ready');

    await waitFor(() => expect(screen.queryByLabelText('Stage: Ready')).toBeVisible());
  });
});

it("shows the not-found state for another garage's job", async () => {
  await renderApp({ account: await createGarage(server), path: `jobs/${job.id}` });

  await waitUntilVisible('We can’t find that');
});

it('assigns an unassigned job to the signed-in mechanic', async () => {
  const mechanic = await createStaffMember(admin, { role: 'mechanic' });
  await renderApp({ account: mechanic, path: `jobs/${job.id}` });

  await pressButton('Assign to me');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sam' })).toBeVisible());
});
