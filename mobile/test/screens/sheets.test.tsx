import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createGarage } from '../../../server/test/factories/garages';
import {
  fillFields,
  pressButton,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeAll(async () => {
  admin = await createGarage(server);
});

async function dragSheet(translationY, velocityY = 0) {
  // Gesture Handler attaches the callbacks of the last render in a `setImmediate` callback.
  await act(() => new Promise(setImmediate));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationY, velocityY },
    ]),
  );
}

describe('a form sheet', () => {
  beforeEach(async () => {
    await renderApp({ account: admin, path: 'settings/services' });
    await pressButton('Add service');
    await screen.findByText('Add a service');
  });

  it.each([
    ['a long drag', 200, 0],
    ['a short, fast drag', 40, 900],
  ])('closes after %s', async (_description, translationY, velocityY) => {
    await dragSheet(translationY, velocityY);

    await waitUntilAbsent('Add a service');
  });

  it('stays open after a short, slow drag', async () => {
    await dragSheet(40);

    expect(screen.getByText('Add a service')).toBeVisible();
  });

  it('keeps its input when the discard dialog of a drag is cancelled', async () => {
    await fillFields({ Name: 'Rust proofing' });

    await dragSheet(200);
    await pressButton('Keep editing');

    await waitFor(() => expect(screen.queryByDisplayValue('Rust proofing')).toBeVisible());
  });
});

describe('a long option list', () => {
  beforeEach(async () => {
    await renderApp({ account: admin, path: 'settings/business' });
    await pressButton('Currency');
  });

  it('selects an option that matches by its description', async () => {
    await fillFields({ Search: 'swiss' });

    await pressButton(/CHF/);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Currency' })).toHaveTextContent(/CHF/),
    );
  });

  it('shows the empty state when no option matches', async () => {
    await fillFields({ Search: 'zzz' });

    await waitUntilVisible('No matches');
  });
});
