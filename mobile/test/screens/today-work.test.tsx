import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { openURL } from 'expo-linking';
import { sendLines } from '../../../server/test/factories/estimates';
import { createGarage } from '../../../server/test/factories/garages';
import { createInvoice, requestVoid } from '../../../server/test/factories/invoices';
import {
  advanceJob,
  createJob,
  createOwnerJob,
  reloadJob,
} from '../../../server/test/factories/jobs';
import { sendOwnerMessage } from '../../../server/test/factories/messages';
import { createLocation, createStaffMember } from '../../../server/test/factories/staff';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { setAppTime } from '../support/app-clock';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let mechanic;

beforeEach(async () => {
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin, { role: 'mechanic' });
});

function expectStoredJob(job, expectedFields) {
  return waitFor(async () => expect(await reloadJob(admin, job)).toMatchObject(expectedFields));
}

describe('Needs attention', () => {
  it('proposes a future time for an overdue job', async () => {
    const job = await createJob(admin, { promisedAt: addHours(new Date(), 1) });
    setAppTime(addHours(new Date(), 2));
    await renderApp({ account: admin });

    await pressButton('New time CKTR482');
    await pressButton('Save');

    await waitFor(async () =>
      expect(Date.parse((await reloadJob(admin, job)).promisedAt)).toBeGreaterThan(Date.now()),
    );
  });

  it('calls the customer of an unanswered estimate', async () => {
    const job = await createJob(admin);
    await sendLines(admin, job);
    await renderApp({ account: admin });

    await pressButton('Call CKTR482');

    await waitFor(() => expect(openURL).toHaveBeenCalledWith(`tel:${job.customerPhone}`));
  });

  it('opens the thread of an unread message', async () => {
    const owner = await createOwner(server);
    await sendOwnerMessage(owner, await createOwnerJob(admin, owner));
    await renderApp({ account: admin });

    await pressButton('Reply CKTR482');

    await waitUntilVisible('When can I pick it up?');
  });

  it('assigns an unassigned job', async () => {
    const job = await createJob(admin);
    await renderApp({ account: admin });

    await pressButton('Assign CKTR482');
    await pressButton(/^Mechanic/);

    await expectStoredJob(job, { mechanicId: mechanic.user.staff.id });
  });

  it('closes the payment sheet when its invoice is voided', async () => {
    const job = await createJob(admin);
    const invoice = await createInvoice(admin, { job });
    await advanceJob(admin, job, 'ready');
    await renderApp({ account: admin });
    await pressButton('Collect CKTR482');
    await screen.findByText('Record a payment');

    await readBody(requestVoid(admin, invoice));

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Invoice CKTR482' })).toBeVisible(),
    );
  });

  it('records the payment of a ready job', async () => {
    const job = await createJob(admin);
    await createInvoice(admin, { job });
    await advanceJob(admin, job, 'ready');
    await renderApp({ account: admin });

    await pressButton('Collect CKTR482');
    await pressButton('Confirm payment');

    await expectStoredJob(job, { invoice: { status: 'paid' } });
  });
});

describe('My work', () => {
  function createOwnJob(plate) {
    return createJob(admin, { mechanicId: mechanic.user.staff.id, vehicle: { plate } });
  }

  it('moves the current job to its next stage', async () => {
    const job = await advanceJob(admin, await createOwnJob('FIRST'), 'in_progress');
    await renderApp({ account: mechanic });

    await pressButton('Move to quality check');

    await expectStoredJob(job, { stage: 'quality_check' });
  });

  it('starts a next job', async () => {
    await createOwnJob('FIRST');
    const job = await createOwnJob('SECOND');
    await renderApp({ account: mechanic });

    await pressButton('Start SECOND');

    await expectStoredJob(job, { stage: 'inspection' });
  });

  it('leads to an own job at another location', async () => {
    const { id: locationId } = await createLocation(admin);
    const mechanicId = mechanic.user.staff.id;
    await readBody(
      admin
        .patch(`/staff/${mechanicId}`)
        .send({ role: 'mechanic', locationIds: [admin.locationId, locationId] }),
    );
    await createJob(admin, { mechanicId, locationId });
    await renderApp({ account: mechanic });

    await pressButton(/You have 1 job at Queen East/);

    await waitUntilVisible(/CKTR482/);
  });

  it('links a mechanic without jobs to the unassigned jobs', async () => {
    await createJob(admin);
    await renderApp({ account: mechanic });

    await pressButton(/No work waiting for you/);

    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: 'Unassigned 1' })).toBeChecked(),
    );
  });
});
