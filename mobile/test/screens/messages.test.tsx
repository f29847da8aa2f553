import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwnerJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { sendOwnerMessage, sendStaffMessage } from '../../../server/test/factories/messages';
import { createOwner } from '../../../server/test/factories/users';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

async function submitMessage(text) {
  await fillFields({ Message: text });
  await pressButton('Send');
}

it("clears the job card's unread badge after the thread was opened", async () => {
  await sendOwnerMessage(owner, job, 'Any news?');
  await renderApp({ account: admin, path: `jobs/${job.id}` });

  await pressButton('Messages, 1 unread');
  await screen.findByText('Any news?');
  await pressButton('Back');

  await waitFor(() => expect(screen.queryByLabelText('Messages')).toBeVisible());
});

it('opens the thread from a notification', async () => {
  await sendStaffMessage(admin, job, 'Ready at four');
  await renderApp({ account: owner, path: 'notifications' });

  await pressButton(/Amira: Ready at four/);

  await waitUntilVisible('Ready at four');
});

it('shows a reply live through the tracking link', async () => {
  await renderApp({ path: `t/${getTrackingToken(job)}/messages` });
  await submitMessage('Any news?');
  await screen.findByText('Any news?');

  await sendStaffMessage(admin, job, 'Ready at four');

  await waitUntilVisible('Ready at four');
});

describe('a failed send', () => {
  let network;

  beforeEach(async () => {
    ({ network } = await renderApp({ account: owner, path: `repairs/${job.id}/messages` }));
    await screen.findByText('No messages yet');
  });

  it('keeps the draft while offline', async () => {
    network.setOnline(false);

    await submitMessage('Any news?');

    await screen.findByText(/needs a connection/);
    expect(screen.getByDisplayValue('Any news?')).toBeVisible();
  });

  it('creates no duplicate when retried after a lost response', async () => {
    network.dropNextResponse('POST', '/messages');
    await submitMessage('Any news?');
    await screen.findByText(/needs a connection/);

    await pressButton('Send');

    await screen.findByDisplayValue('');
    expect(await screen.findAllByText('Any news?')).toHaveLength(1);
  });
});
