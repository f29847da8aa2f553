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

it('flushes every ID of a burst within 5 seconds', () => {
  addChanges(BURST_IDS, 100);

  jest.advanceTimersByTime(5000);

  expect(batches.flat()).toEqual(BURST_IDS);
});

it('groups 200 changes in 20 seconds into at most 8 batches', () => {
  addChanges(BURST_IDS, 100);

  jest.runAllTimers();

  expect(batches.length).toBeLessThanOrEqual(8);
});

it('flushes without delay again after a burst', () => {
  addChanges(BURST_IDS, 100);
  jest.advanceTimersByTime(10_000);

  addChanges(['job', 'job'], 1);

  expect(batches.slice(-2)).toEqual([['job'], ['job']]);
});
