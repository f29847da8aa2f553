import Constants from 'expo-constants';
import { deviceServices } from '@/platform/device-services';
import { registerApp } from '@/register-app';
import { FakePushGateway } from './fake-push-gateway';

const DEV_API_PORT = 3000;

/** The API runs on the machine that serves this bundle, so a phone needs no configuration. */
function getDevApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  return `http://${hostname}:${DEV_API_PORT}`;
}

const isPushDenied = process.env.EXPO_PUBLIC_PUSH_PERMISSION === 'denied';

registerApp({
  ...deviceServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  pushGateway: new FakePushGateway(isPushDenied ? null : 'dev-device'),
});
