const TIMER_NAMES = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

afterEach(() => {
  jest.useRealTimers();
});

/** Sets the app's `Date` until the test ends. The server is shared, so it keeps its own time. */
export function setAppTime(now) {
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: TIMER_NAMES });
}
