// A browser avoids the keyboard and moves the focus itself. The library does nothing there either.
export { Fragment as KeyboardProvider } from 'react';
export {
  KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const KeyboardController = { setFocusTo: (): void => undefined };
