import { screen, waitFor } from '@testing-library/react-native';
import { addDays, lightFormat, parseISO } from 'date-fns';
import { formatCalendarDate, getCalendarDate } from '@/lib/dates';
import { createGarage } from '../../../server/test/factories/garages';
import { advanceJob, createOwnerJob, reloadJob } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import {
  fillFields,
  pressButton,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

describe('a job is delivered at 50,000 km', () => {
  let job;

  beforeEach(async () => {
    const [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
    job = await advanceJob(
      admin,
      await createOwnerJob(admin, owner, { odometerIn: 49_990 }),
      'ready',
    );
    await renderApp({ account: admin, path: `jobs/${job.id}` });
    await pressButton('Move to delivered');
    await fillFields({ Odometer: '50000' });
    await screen.findByText('At 60,000 km');
    await pressButton('Mark as delivered');
    await waitUntilAbsent('Mark as delivered');
    // The sheet closes when the move is queued, which is before the server has stored it.
    await waitFor(async () => expect((await reloadJob(admin, job)).stage).toBe('delivered'));
    screen.unmount();
    job = await reloadJob(admin, job);
    await renderApp({ account: owner });
  });

  it('adds an entry to the history', async () => {
    await pressButton(/2019 Honda Civic/);

    await waitUntilVisible(/50,000 km · Northside Auto/);
  });

  it('sets the reminder to 60,000 km or 180 days', async () => {
    const dueDate = addDays(parseISO(getCalendarDate(job.deliveredAt, job.timeZone)), 180);
    const dateText = formatCalendarDate(lightFormat(dueDate, 'yyyy-MM-dd'));

    await waitUntilVisible(`Due ${dateText} or at 60,000 km`);
  });
});
