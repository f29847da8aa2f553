import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground state to TanStack Query. Returns the cleanup function. */
export function observeDeviceState(): () => void {
  // The default reachability probe calls a third party. `configure` removes earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // iOS reports `inactive` under Control Center, a system prompt or the app switcher.
    if (status !== 'inactive') {
      focusManager.setFocused(status === 'active');
    }
    // iOS does not report a network change to an app in the background.
    if (status === 'active') {
      NetInfo.refresh().catch(console.error);
    }
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
