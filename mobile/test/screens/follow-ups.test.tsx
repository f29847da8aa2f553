import { screen, waitFor } from '@testing-library/react-native';
import { createDueService } from '../../../server/test/factories/follow-ups';
import { openTab, pressButton, pressControl, selectChip } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

beforeEach(async () => {
  const admin = await createMorningGarage();
  await createDueService(admin, { customer: { name: 'Priya Nair' } });
  await renderApp({ account: admin });
  await openTab('Customers');
  await pressControl('tab', 'Follow-ups 1');
});

it('sends the prefilled text', async () => {
  await pressButton('Text Priya Nair');
  await screen.findByDisplayValue(/Your Honda Civic is due for a service/);

  await pressButton('Send text');

  await waitFor(() =>
    expect(screen.queryByText('Civic · CKTR482 · texted today')).toBeOnTheScreen(),
  );
});

it('undoes Done', async () => {
  await pressButton('Done with Priya Nair');
  await screen.findByText('Nothing to follow up');

  await pressButton('Undo');

  await waitFor(() => expect(screen.queryByText('Service due in 9 days')).toBeOnTheScreen());
});

it('hides the filters by kind when no follow-up is open', async () => {
  await pressButton('Done with Priya Nair');

  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: 'Service due' })).not.toBeOnTheScreen(),
  );
});

it('hides Undo when it is dismissed', async () => {
  await pressButton('Done with Priya Nair');

  await pressButton('Dismiss');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('lists a snoozed follow-up with its date', async () => {
  await pressButton('Snooze Priya Nair');
  await pressButton(/For a week/);
  await screen.findByText('Snoozed: Priya Nair');

  await selectChip('Snoozed or done');

  await waitFor(() => expect(screen.queryByText(/^Snoozed until/)).toBeOnTheScreen());
});
