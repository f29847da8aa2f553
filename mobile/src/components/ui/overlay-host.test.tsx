import { act, renderHook } from '@testing-library/react-native';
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
