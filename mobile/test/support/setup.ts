import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import createClient from 'openapi-fetch';
import 'react-native-gesture-handler/jestSetup';
import { refreshOffsetRules } from '@/api/time-zone-offsets';

// Native modules, replaced by their library's own mock where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({
  createURL: () => 'baylight://',
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CA', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: null }],
}));

Object.assign(globalThis, globalThis.nodeNetworking);

// React calls this for every rendered component, and the preset's mock retains every call.
performance.now = Date.now;

// React captures a stack trace for every element. Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 45_000 });

// Unit tests convert times without an app that would download the offsets.
beforeAll(() => refreshOffsetRules(createClient({ baseUrl: process.env.TEST_API_URL })));

// Responses and WebSocket events of the real server arrive at any time, so they cannot be wrapped
// in act(). Testing Library still enables the flag around its own calls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
