import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, createOwnerJob } from '../../../server/test/factories/jobs';
import { sendOwnerMessage } from '../../../server/test/factories/messages';
import { createStaffMember } from '../../../server/test/factories/staff';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;
let firstJob;

beforeEach(async () => {
  admin = await createGarage(server);
  firstJob = await createJob(admin);
});

function openDeepLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url: `baylight://${path}` }));
}

describe('with "Cancel this job?" open', () => {
  let secondJob;
  let services;

  beforeEach(async () => {
    const mechanic = await createStaffMember(admin, { role: 'mechanic' });
    secondJob = await createJob(admin);
    await readBody(
      admin.patch(`/jobs/${secondJob.id}`).send({ mechanicId: mechanic.user.staff.id }),
    );
    ({ services } = await renderApp({ account: mechanic, path: `jobs/${firstJob.id}` }));
    await pressButton('More actions');
    await pressButton('Cancel this job');
    await fillFields({ Reason: 'Sold the car' });
  });

  it("opens another job's push without the sheet", async () => {
    act(() => services.pushGateway.simulateTap(secondJob.id));

    await waitUntilVisible(/^JC-000002 · /);
    expect(screen.queryByText('Cancel this job?')).not.toBeOnTheScreen();
  });

  it("opens another job's deep link without the sheet", async () => {
    openDeepLink(`jobs/${secondJob.id}`);

    await waitUntilVisible(/^JC-000002 · /);
    expect(screen.queryByText('Cancel this job?')).not.toBeOnTheScreen();
  });

  it('cancels the first job after Back from the other job', async () => {
    openDeepLink(`jobs/${secondJob.id}`);
    await pressButton('Back');

    await pressButton('Cancel job');

    await waitFor(() => expect(screen.queryByText('JC-000001: Cancelled')).toBeOnTheScreen());
  });

  it("keeps the sheet for the same job's deep link", () => {
    openDeepLink(`jobs/${firstJob.id}`);

    expect(screen.getByDisplayValue('Sold the car')).toBeOnTheScreen();
  });
});

it("does not move a draft message to the thread of another job's push", async () => {
  const owner = await createOwner(server);
  const secondJob = await createOwnerJob(admin, owner);
  await sendOwnerMessage(owner, secondJob, 'Any news?');
  const { services } = await renderApp({ account: admin, path: `jobs/${firstJob.id}/messages` });
  await fillFields({ Message: 'Ready at four' });

  act(() => services.pushGateway.simulateTap(secondJob.id));

  await screen.findByText('Any news?');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
