import { ChangeBatcher } from './change-batcher';

let batches;
let batcher;

function addChanges(ids, intervalMs) {
  for (const id of ids) {
    batcher.addChange(id);
    jest.advanceTimersByTime(intervalMs);
  }
}

const BURST_IDS = Array.from({ length: 200 }, (_value, index) => `job-${index}`);

beforeEach(() => {
  jest.useFakeTimers();
  batches = [];
  batcher = new ChangeBatcher((ids) => batches.push(ids));
});

afterEach(() => jest.useRealTimers());

it('flushes each change of a single record without delay', () => {
  addChanges(['job', 'job', 'job'], 1);

  expect(batches).toEqual([['job'], ['job'], ['job']]);
});

it('flushes every ID of a burst within 3 seconds of its end', () => {
  addChanges(BURST_IDS, 100);

  jest.advanceTimersByTime(3000);

  expect(batches.flat()).toEqual(BURST_IDS);
});

it.each([10, 100])('groups 200 changes that are %d ms apart into 6 batches', (intervalMs) => {
  addChanges(BURST_IDS, intervalMs);

  jest.runAllTimers();

  expect(batches).toHaveLength(6);
});

it('flushes a change within 10 seconds while its burst continues', () => {
  addChanges(BURST_IDS.slice(0, 8), 2000);

  expect(batches.flat()).toContain('job-2');
});

it('does not extend a burst for repeated changes of its records', () => {
  addChanges(['first', 'second', 'third'], 1);

  addChanges(['first', 'second', 'first'], 1000);

  expect(batches.flat()).toContain('third');
});

it('flushes during a burst on request', () => {
  addChanges(['first', 'second', 'third'], 1);

  batcher.scheduleFlush();
  jest.advanceTimersByTime(1);

  expect(batches.at(-1)).toEqual(['third']);
});

it('flushes without delay again after a burst', () => {
  addChanges(BURST_IDS, 100);
  jest.advanceTimersByTime(10_000);

  addChanges(['job', 'job'], 1);

  expect(batches.slice(-2)).toEqual([['job'], ['job']]);
});
