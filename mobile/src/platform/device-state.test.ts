import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { observeDeviceState } from './device-state';

function emitAppState(status) {
  AppState.addEventListener.mock.lastCall[1](status);
}

beforeEach(() => void observeDeviceState());

afterEach(() => focusManager.setFocused(undefined));

it.each([
  ['inactive', true],
  ['background', false],
])('after the status %s, isFocused returns %s', (status, expected) => {
  emitAppState('active');

  emitAppState(status);

  expect(focusManager.isFocused()).toBe(expected);
});

it('refreshes the network state on a return to the foreground', () => {
  emitAppState('background');
  NetInfo.refresh.mockClear();

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
