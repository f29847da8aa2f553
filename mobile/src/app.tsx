import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSessionRevocation } from '@/api/use-session-revocation';
import { AccountLoader } from '@/components/account/account-loader';
import { GestureRootView } from '@/components/gestures/gesture-views';
import { DoubleTapProvider } from '@/components/ui/double-tap-guard';
import { ICON_FONT_SOURCES } from '@/components/ui/icon';
import { ToastHost } from '@/components/ui/toast-host';
import { FONT_SOURCES } from '@/constants/font-sources';
import { colors } from '@/constants/theme';
import { type AppRuntime, AppRuntimeContext } from '@/context/app-runtime';
import { AppNavigator } from '@/navigation/app-navigator';
import { observeDeviceState } from '@/platform/device-state';
import { KeyboardProvider } from '@/platform/keyboard-controller';
import { hideSplashScreen } from '@/platform/splash-screen';
import { UpdateScreen } from '@/screens/account/update-screen';

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const isSessionRestored = useStore(runtime.offlineStorage.store, (state) => state.isRestored);
  // A browser shows a fallback font, and lays the text out again when a font arrives.
  const canRenderText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
  const isReady = isSessionRestored && canRenderText;
  const isUpdateRequired = useStore(runtime.sessionStore, (state) => state.isUpdateRequired);
  // Held above `AccountLoader`, which remounts the navigator when the account changes.
  const [isLaunchUrlHandled, setIsLaunchUrlHandled] = useState(false);

  useSessionRevocation(runtime);
  useEffect(() => observeDeviceState(), []);
  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    <GestureRootView style={styles.root}>
      <AppRuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              {isReady && (
                <DoubleTapProvider>
                  {isUpdateRequired ? (
                    <UpdateScreen />
                  ) : (
                    <AccountLoader>
                      <AppNavigator
                        isLaunchUrlHandled={isLaunchUrlHandled}
                        onReady={() => setIsLaunchUrlHandled(true)}
                      />
                    </AccountLoader>
                  )}
                </DoubleTapProvider>
              )}
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </AppRuntimeContext>
    </GestureRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
