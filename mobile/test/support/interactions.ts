import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until a control with that name is enabled and idle, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectChip(name) {
  return pressControl('radio', name);
}

export function selectSegment(name) {
  return pressControl('tab', name);
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, .+ to review)?$`)));
}

/** Opens an item of an admin's avatar sheet. */
export async function openAccountMenuItem(name) {
  await pressButton('Profile and settings');
  fireEvent.press(await screen.findByText(name));
}

export async function toggleSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
