import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/**
 * Waits until `queryElement` returns an element, and passes it to `action`. `waitFor` yields before
 * it resolves, so the query runs again: its element may have been unmounted or disabled since.
 */
async function actOnElement(queryElement, action) {
  await waitFor(() => expect(queryElement()).not.toBeNull());
  const element = queryElement();
  if (element) {
    action(element);
  } else {
    await actOnElement(queryElement, action);
  }
}

/** Waits until a control with that name is enabled and idle, then presses it. */
export function pressControl(role, name) {
  return actOnElement(
    () => screen.queryByRole(role, { name, disabled: false, busy: false }),
    fireEvent.press,
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressText(text) {
  return actOnElement(() => screen.queryByText(text), fireEvent.press);
}

export function selectChip(name) {
  return pressControl('radio', name);
}

export function selectSegment(name) {
  return pressControl('tab', name);
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export function openTab(name) {
  const label = new RegExp(`^${name}(, .+ to review)?$`);
  return actOnElement(() => screen.queryByLabelText(label), fireEvent.press);
}

/** Opens an item of an admin's avatar sheet. */
export async function openAccountMenuItem(name) {
  await pressButton('Profile and settings');
  await pressText(name);
}

export function toggleSwitch(name) {
  return actOnElement(
    () => screen.queryByRole('switch', { name }),
    (control) => fireEvent(control, 'valueChange', !control.props.value),
  );
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await actOnElement(
      () => screen.queryByLabelText(label),
      (field) => fireEvent.changeText(field, text),
    );
  }
}

export function waitUntilVisible(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeVisible());
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
