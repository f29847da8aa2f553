import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { getTimeOfDay } from '@/lib/dates';
import { setOffsetRules } from '@/lib/time-zones';
import { setAppTime } from '../../test/support/app-clock';
import { TestNetwork } from '../../test/support/test-network';
import { createApiClient, readData } from './client';
import { createOffsetRulesMiddleware, restoreOffsetRules } from './time-zone-offsets';

const OFFSETS_PATH = '/time-zone-offsets';
let api;
let network;

beforeEach(() => {
  setOffsetRules([]);
  network = new TestNetwork();
  const services = { apiUrl: process.env.TEST_API_URL, appVersion: '1.0.0', fetch: network.fetch };
  const sessionStore = createStore(() => ({ session: null }));
  api = createApiClient(services, sessionStore);
  api.use(createOffsetRulesMiddleware(createApiClient(services, sessionStore)));
});

function getHealth() {
  return readData(api.GET('/health'));
}

function getVancouverTime() {
  return getTimeOfDay('2027-01-19T16:00:00Z', 'America/Vancouver');
}

function countDownloads() {
  return network.sendRequest.mock.calls.filter(([{ url }]) => url.endsWith(OFFSETS_PATH)).length;
}

it('has the offsets when the first response arrives', async () => {
  await getHealth();

  expect(getVancouverTime()).toBe('09:00');
});

it('downloads once for concurrent and later requests', async () => {
  await Promise.all([getHealth(), getHealth()]);
  await getHealth();

  expect(countDownloads()).toBe(1);
});

it('stores a new download on the next day', async () => {
  await getHealth();
  await AsyncStorage.clear();
  setAppTime(Date.now() + 86_400_000);

  await getHealth();

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));
  expect(countDownloads()).toBe(2);
});

it('fails a GET while it has no offsets', async () => {
  network.failRequests(OFFSETS_PATH);

  await expect(getHealth()).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});

it('keeps its offsets when a refresh fails', async () => {
  await getHealth();
  setAppTime(Date.now() + 86_400_000);
  network.failRequests(OFFSETS_PATH);

  await getHealth();

  expect(getVancouverTime()).toBe('09:00');
});

it('does not delay a response while it refreshes its offsets', async () => {
  await getHealth();
  setAppTime(Date.now() + 86_400_000);
  network.stallNextRequest(OFFSETS_PATH);

  await expect(getHealth()).resolves.toBeDefined();
  expect(countDownloads()).toBe(2);
});

it('restores the offsets from storage', async () => {
  await getHealth();
  setOffsetRules([]);

  await restoreOffsetRules();

  expect(getVancouverTime()).toBe('09:00');
});
