import { AccessibilityInfo, TextInput, type View } from 'react-native';

/** Speaks `message` after the current speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Moves the screen reader to an overlay's `header`, unless a text input has the focus. */
export function focusOverlayHeader(header: View): void {
  if (!TextInput.State.currentlyFocusedInput()) {
    AccessibilityInfo.sendAccessibilityEvent(header, 'focus');
  }
}
