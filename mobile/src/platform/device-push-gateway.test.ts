import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { devicePushGateway } from './device-push-gateway';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
}));

const DENIED_PERMISSION = { status: 'denied', granted: false };
const GRANTED_PERMISSION = { status: 'granted', granted: true };

beforeEach(async () => {
  await AsyncStorage.clear();
  getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
  requestPermissionsAsync.mockReset().mockResolvedValue(DENIED_PERMISSION);
});

afterEach(() => jest.useRealTimers());

it('prompts on a new Android 13 installation, whose status is denied', async () => {
  requestPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);

  expect(await devicePushGateway.register()).toBe('device-token');
});

it('does not prompt again after a denial', async () => {
  await devicePushGateway.register();

  await devicePushGateway.register();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('returns the token after the permission is granted in the system settings', async () => {
  await devicePushGateway.register();
  getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);

  expect(await devicePushGateway.register()).toBe('device-token');
});

it('rejects when the push service does not respond', async () => {
  requestPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
  getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => undefined));
  jest.useFakeTimers();

  const assertion = expect(devicePushGateway.register()).rejects.toThrow('Timed out');
  await jest.runAllTimersAsync();

  await assertion;
});
