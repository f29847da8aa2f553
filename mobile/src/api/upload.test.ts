import { sendUpload } from './upload';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the abort signal of an upload that reports `progress` and then receives nothing. */
function startUpload(progress) {
  const sendFile = jest.fn(({ onProgress }) => new Promise(() => onProgress(progress)));
  void sendUpload(
    { path: '/imports', sendFile, sizeErrorCode: 'IMPORT_TOO_LARGE', responseTimeoutMs: 60_000 },
    { services: {}, session: {}, reportProgress: jest.fn() },
  );
  return sendFile.mock.calls[0][0].signal;
}

it('aborts an upload that sends no byte for 30 seconds', () => {
  const signal = startUpload(0.5);

  jest.advanceTimersByTime(30_000);

  expect(signal.aborted).toBe(true);
});

it('waits beyond the stall timeout for the response to a complete upload', () => {
  const signal = startUpload(1);

  jest.advanceTimersByTime(59_999);

  expect(signal.aborted).toBe(false);
});

it('aborts a complete upload after responseTimeoutMs', () => {
  const signal = startUpload(1);

  jest.advanceTimersByTime(60_000);

  expect(signal.aborted).toBe(true);
});
