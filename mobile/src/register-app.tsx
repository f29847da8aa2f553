import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '@/app';
import { createAppRuntime } from '@/context/app-runtime';
import type { AppServices } from '@/platform/app-services';

export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createAppRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
}
