import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Button } from './button';
import { DoubleTapProvider } from './double-tap-guard';
import { OverlayHost, useConfirmDialog } from './overlay-host';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('./confirm-dialog', () => ({ ConfirmDialog: 'ConfirmDialog' }));

it('resolves a replaced dialog to false', async () => {
  const { result } = renderHook(useConfirmDialog, { wrapper: OverlayHost });
  let firstResult;

  act(() => {
    firstResult = result.current({ title: 'Take stock below zero?' });
    void result.current({ title: 'Discard changes?' });
  });

  expect(await firstResult).toBe(false);
});

it('keeps the label of a button while its dialog is open', () => {
  function DeclineButton() {
    const requestConfirmation = useConfirmDialog();
    return <Button label="Decline" onPress={() => requestConfirmation({ title: 'Decline?' })} />;
  }
  render(
    <OverlayHost>
      <DeclineButton />
    </OverlayHost>,
    { wrapper: DoubleTapProvider },
  );

  fireEvent.press(screen.getByText('Decline'));

  expect(screen.getByRole('button', { busy: true })).toBeOnTheScreen();
  expect(screen.getByText('Decline')).toBeVisible();
});
