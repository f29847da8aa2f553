import { screen, waitFor } from '@testing-library/react-native';
import { addLineGroup, LABOUR_LINE } from '../../../server/test/factories/estimates';
import { createJob } from '../../../server/test/factories/jobs';
import { createStaffMember } from '../../../server/test/factories/staff';
import {
  addTimeEntry,
  listTimeEntries,
  startTimer,
} from '../../../server/test/factories/time-entries';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

let admin;
let mechanic;
let job;

beforeEach(async () => {
  admin = await createMorningGarage();
  mechanic = await createStaffMember(admin);
  job = await createJob(admin);
});

it('stores the times of taps that were made offline', async () => {
  const { network } = await renderApp({ account: mechanic, path: `jobs/${job.id}` });
  await screen.findByRole('button', { name: 'Start timer' });
  network.setOnline(false);
  await pressButton('Start timer');
  await pressButton('Stop timer');
  await screen.findByRole('button', { name: 'Start timer' });
  const reconnectionTime = Date.now();

  network.setOnline(true);

  await waitFor(async () => {
    const [entry] = await listTimeEntries(admin, job);
    expect(Date.parse(entry.endedAt)).toBeLessThan(reconnectionTime);
  });
});

it("explains a time that a colleague's timer advances", async () => {
  await startTimer(mechanic, job);

  await renderApp({ account: admin, path: `jobs/${job.id}` });

  await waitUntilVisible(/A colleague’s timer is on/);
});

it('stops a running timer from My work', async () => {
  await startTimer(mechanic, job);
  await renderApp({ account: mechanic });

  await pressButton('Stop timer');

  await waitFor(async () =>
    expect(await listTimeEntries(admin, job)).toMatchObject([{ endedAt: expect.any(String) }]),
  );
});

it('restarts the timer of the stopped job from My work', async () => {
  const input = { mechanicId: mechanic.user.staff.id };
  await createJob(admin, input);
  const timedJob = await createJob(admin, input);
  await createJob(admin, input);
  await startTimer(mechanic, timedJob);
  await renderApp({ account: mechanic });

  await pressButton('Stop timer');
  await pressButton('Start timer');

  await waitFor(async () => expect(await listTimeEntries(admin, timedJob)).toHaveLength(2));
});

it('lists the entries behind the hours of a mechanic', async () => {
  await startTimer(mechanic, job);
  await renderApp({ account: mechanic });

  await pressButton(/^Your hours/);
  await pressButton(/^Clocked/);

  await waitUntilVisible('Running');
});

it('lets an admin remove an entry', async () => {
  await addTimeEntry(admin, job);
  await renderApp({ account: admin, path: `jobs/${job.id}/time` });

  await pressButton(/1\.5 h/);
  await pressButton('Remove this time');
  await pressButton('Remove');

  await waitFor(async () => expect(await listTimeEntries(admin, job)).toEqual([]));
});

it("shows a group's mechanic on its labour", async () => {
  await addLineGroup(admin, job, { lines: [LABOUR_LINE] });
  await renderApp({ account: admin, path: `jobs/${job.id}` });

  await pressButton(/^Front brakes/);
  await pressButton('Assign a mechanic');
  await pressButton(/^Mechanic/);

  await waitUntilVisible(/· Sam$/);
});
