import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { readData } from '@/api/client';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { colors, readableWidth, spacing } from '@/constants/theme';
import { useAppRuntime } from '@/context/app-runtime';
import { formatCount } from '@/lib/text';
import { usePendingCommands } from '@/offline/use-command-queue';
import { startAppUpdate } from '@/platform/app-update';

/** Replaces the navigator while `isUpdateRequired` is true. */
export function UpdateScreen(): ReactElement {
  const { api, services, sessionStore } = useAppRuntime();
  const commandCount = usePendingCommands().length;

  async function checkAppVersion(): Promise<void> {
    await readData(api.GET('/health'));
    sessionStore.setState({ isUpdateRequired: false });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          icon="circle-arrow-up"
          title="Update Baylight"
          message="This version is no longer supported. Get the latest one to carry on where you left off."
        />
        {commandCount > 0 && (
          <Banner
            icon="check-circle"
            color={colors.success}
            message={`${formatCount(commandCount, 'change')} saved on this device will sync after the update.`}
          />
        )}
        <Button label="Update now" icon="download" onPress={startAppUpdate} />
        <Button label="Check again" variant="secondary" onPress={checkAppVersion} />
        <Text variant="caption" isCentered>
          You have version {services.appVersion}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...readableWidth, flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
