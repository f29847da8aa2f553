import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '@/components/ui/action-bar';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/screen-header';
import { KEYBOARD_DISMISS_MODE } from '@/constants/gestures';
import { spacing } from '@/constants/theme';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/platform/keyboard-controller';
import { InputOrderProvider } from './input-order';
import { SubmitButton, type SubmitButtonProps } from './submit-button';
import type { AppForm } from './use-app-form';
import { useDiscardGuard } from './use-discard-guard';

interface FormContentProps<Values extends FieldValues> extends SubmitButtonProps {
  form: AppForm<Values>;
  /** Additional space under the focused input while the keyboard is open. */
  keyboardOffset?: number;
  /** Fields. A group that several forms share reads the form with `useFormContext`. */
  children: ReactNode;
}

/** Scrolling fields above an action bar that stays clear of the keyboard. For use in a `Screen`. */
export function FormContent<Values extends FieldValues>({
  children,
  keyboardOffset = 0,
  ...submitProps
}: FormContentProps<Values>): ReactElement {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  useDiscardGuard(submitProps.form.hasUnsavedChanges);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + spacing.xl + keyboardOffset}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FormProvider {...submitProps.form}>
          <InputOrderProvider>{children}</InputOrderProvider>
        </FormProvider>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>
          <Column isFlexible>
            <SubmitButton {...submitProps} />
          </Column>
        </ActionBar>
      </KeyboardStickyView>
    </>
  );
}

/** A form that needs no data before it renders. */
export function FormScreen<Values extends FieldValues>({
  title,
  subtitle,
  ...contentProps
}: FormContentProps<Values> & Pick<ScreenHeaderProps, 'title' | 'subtitle'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
      <FormContent {...contentProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.lg },
});
