import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { addLineItem } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice } from '../../../server/test/factories/invoices';
import { advanceJob, createJob, reloadJob } from '../../../server/test/factories/jobs';
import { createStaffMember } from '../../../server/test/factories/staff';
import { setAppTime } from '../support/app-clock';
import {
  pressButton,
  selectChip,
  selectSegment,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin, { vehicle: { plate: 'FIRST' }, mechanicId: admin.user.staff.id });
});

async function openJobs() {
  const runtime = await renderApp({ account: admin, path: 'garage/jobs' });
  await screen.findByText(/FIRST/);
  return runtime;
}

function createSecondJob(overrides) {
  return createJob(admin, { vehicle: { plate: 'SECOND' }, ...overrides });
}

function listPlates() {
  return screen.getAllByText(/FIRST|SECOND/).map((title) => title.props.children.split(' · ')[1]);
}

it.each([
  ['Mine 1', 'FIRST'],
  ['Unassigned 1', 'SECOND'],
  ['Overdue 1', 'SECOND'],
])('lists only the matching job under %s', async (chipName, expectedPlate) => {
  await createStaffMember(admin, { role: 'mechanic' });
  await createSecondJob({ promisedAt: addHours(new Date(), 1) });
  setAppTime(addHours(new Date(), 2));
  await openJobs();

  await selectChip(chipName);

  await waitFor(() => expect(listPlates()).toEqual([expectedPlate]));
});

it('lists a promised job before an older one without a promised time', async () => {
  await createSecondJob({ promisedAt: addHours(new Date(), 48) });

  await openJobs();

  await waitFor(() => expect(listPlates()).toEqual(['SECOND', 'FIRST']));
});

it('shows the hours of a mechanic', async () => {
  await createStaffMember(admin, { role: 'mechanic' });
  await addLineItem(admin, job, { qty: 1.5 });
  await openJobs();

  await selectChip('By mechanic');

  await screen.findByRole('heading', { name: 'Amira Malik' });
  expect(screen.getByText('1 job · 1.5 h')).toBeVisible();
});

it('assigns a job with two taps', async () => {
  await createStaffMember(admin, { role: 'mechanic' });
  const secondJob = await createSecondJob();
  await openJobs();

  await pressButton('Assign SECOND');
  await pressButton(/^Admin/);

  await screen.findByRole('radio', { name: 'Mine 2' });
  expect(await reloadJob(admin, secondJob)).toMatchObject({ mechanicId: admin.user.staff.id });
});

it('offers no assignment in a one-person garage', async () => {
  await createSecondJob();

  await openJobs();

  await waitUntilAbsent('By mechanic');
  expect(screen.queryByText('Assign')).toBeNull();
});

it('counts a job that starts to wait for parts while the list is open', async () => {
  await openJobs();

  await admin.patch(`/jobs/${job.id}`).send({ isWaitingForParts: true }).expect(200);

  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: 'Waiting for parts 1' })).toBeVisible(),
  );
});

describe('Closed', () => {
  it('lists only closed jobs', async () => {
    await advanceJob(admin, await createSecondJob(), 'delivered');
    await openJobs();

    await selectSegment('Closed');

    await waitFor(() => expect(listPlates()).toEqual(['SECOND']));
  });

  it('names the customer of an unpaid job', async () => {
    await createInvoice(admin, { job });
    await advanceJob(admin, job, 'delivered');
    await renderApp({ account: admin, path: 'garage/jobs' });

    await selectSegment('Closed');

    await waitUntilVisible(`Unpaid · ${job.customerName}`);
  });

  it('does not list the cached open jobs while offline', async () => {
    const { network, queryClient } = await openJobs();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    network.setOnline(false);

    await selectSegment('Closed');

    await waitUntilVisible('Not downloaded yet');
  });
});
