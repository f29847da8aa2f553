import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob } from '../../../server/test/factories/jobs';
import {
  captureInviteCode,
  createInvite,
  createLocation,
  createStaffMember,
} from '../../../server/test/factories/staff';
import { signUpUser } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, toggleSwitch, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectPickerValue } from '../support/select-picker-value';

let admin;
let secondLocation;

beforeEach(async () => {
  admin = await createGarage(server);
  secondLocation = await createLocation(admin);
});

describe('an admin', () => {
  beforeEach(() => renderApp({ account: admin, path: 'staff' }));

  it('invites with a role and locations', async () => {
    await pressButton('Invite someone');
    await fillFields({ Email: ' Lena@Example.com ' });
    await selectPickerValue('Role', 'advisor');
    await toggleSwitch('Queen East');
    await pressButton('Send invite');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /lena@example.com/ })).toHaveTextContent(
        /Service advisor · All locations/,
      ),
    );
  });

  it('must choose a location for a mechanic', async () => {
    await pressButton('Invite someone');
    await toggleSwitch('Dupont Street');
    await pressButton('Send invite');

    await waitUntilVisible('Choose at least one location');
  });

  it('sees that an invite was sent', async () => {
    await createInvite(admin);

    await waitUntilVisible('Sent');
  });

  it('resends an invite', async () => {
    const invite = await createInvite(admin);
    await pressButton(new RegExp(invite.email));

    const code = await captureInviteCode(server, invite.email, () => pressButton(/Resend invite/));

    expect(code).not.toBe(invite.code);
  });

  it('revokes an invite', async () => {
    const invite = await createInvite(admin);

    await pressButton(new RegExp(invite.email));
    await pressButton(/Revoke invite/);
    await pressButton('Revoke');

    await waitUntilVisible('No invites waiting');
  });

  it('moves a member to another location', async () => {
    await createStaffMember(admin);

    await pressButton(/Sam Okafor/);
    await toggleSwitch('Queen East');
    await toggleSwitch('Dupont Street');
    await pressButton('Save changes');

    await waitUntilVisible('Mechanic · Queen East');
  });

  it('removes a member', async () => {
    await createStaffMember(admin);

    await pressButton(/Sam Okafor/);
    await pressButton(/Remove from staff/);
    await pressButton('Remove');

    await waitUntilVisible('Northside Auto · 1 person');
  });

  it('is told why the only admin cannot leave', async () => {
    await pressButton(/Amira Malik/);
    await pressButton(/Leave this garage/);
    await pressButton('Leave');

    await waitFor(() => expect(screen.queryByText(/A garage needs an admin/)).toBeOnTheScreen());
  });
});

describe('joining', () => {
  async function submitCode(code) {
    await pressButton(/I have an invite code/);
    await fillFields({ 'Invite code': code });
    await pressButton('Join garage');
  }

  it.each(['garage', 'owner'])('opens the garage for an account with the role %s', async (role) => {
    const account = await signUpUser(server, { role });
    const { code } = await createInvite(admin, { email: account.user.email });
    await renderApp({ account });
    if (role === 'owner') {
      await pressButton('Profile');
    }

    await submitCode(code);

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Today' })).toBeVisible());
  });

  it('explains a wrong code', async () => {
    await renderApp({ account: await signUpUser(server, { role: 'garage' }) });

    await submitCode('AAAA-AAAA');

    await waitUntilVisible(/That code doesn’t work/);
  });
});

describe('a member who loses access', () => {
  let memberPath;
  let job;

  async function readDeviceStorage() {
    return String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  beforeEach(async () => {
    const mechanic = await createStaffMember(admin);
    memberPath = `/staff/${mechanic.user.staff.id}`;
    job = await createJob(admin);
    await renderApp({ account: mechanic });
  });

  it('leaves the garage area, also from a screen above it', async () => {
    await pressButton('Profile');

    await readBody(admin.delete(memberPath));

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Set up your garage' })).toBeVisible(),
    );
  });

  it.each([
    ['removal', () => admin.delete(memberPath)],
    [
      'a change of location',
      () => admin.patch(memberPath).send({ locationIds: [secondLocation.id] }),
    ],
  ])('has no cached job after %s', async (_name, revokeAccess) => {
    await waitFor(async () => expect(await readDeviceStorage()).toContain(job.complaint));

    await revokeAccess();

    await waitFor(async () => expect(await readDeviceStorage()).not.toContain(job.complaint));
  });
});
