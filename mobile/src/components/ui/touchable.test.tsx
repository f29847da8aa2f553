import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DoubleTapProvider } from './double-tap-guard';
import { Touchable } from './touchable';

const TAP = { pageX: 200, pageY: 400 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Presses two controls `intervalMs` apart, and returns how many of their handlers ran. */
function countHandledPresses({ first = TAP, second = first, intervalMs = 200, props = {} }) {
  const onPress = jest.fn();
  render(
    <DoubleTapProvider>
      <Touchable aria-label="First" onPress={onPress} {...props} />
      <Touchable aria-label="Second" onPress={onPress} {...props} />
    </DoubleTapProvider>,
  );
  fireEvent.press(screen.getByLabelText('First'), { nativeEvent: first });
  act(() => jest.advanceTimersByTime(intervalMs));
  fireEvent.press(screen.getByLabelText('Second'), { nativeEvent: second });
  return onPress.mock.calls.length;
}

it.each([
  ['200 ms later', { intervalMs: 200 }],
  ['400 ms later', { intervalMs: 400 }],
  ['20 points away', { second: { pageX: 220, pageY: 380 } }],
])('ignores a second tap %s', (_description, options) => {
  expect(countHandledPresses(options)).toBe(1);
});

it.each([
  ['500 ms later', { intervalMs: 500 }],
  ['on the next row', { second: { ...TAP, pageY: 444 } }],
  ['on the next column', { second: { ...TAP, pageX: 244 } }],
  ['on a repeatable control', { props: { isRepeatable: true } }],
  ['on a checkbox', { props: { role: 'checkbox' } }],
  ['from an accessibility click, which has no coordinates', { first: {} }],
  ['from a keyboard click, whose coordinates are zero', { first: { pageX: 0, pageY: 0 } }],
])('handles a second press %s', (_description, options) => {
  expect(countHandledPresses(options)).toBe(2);
});
