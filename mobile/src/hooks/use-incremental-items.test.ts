import { act, renderHook } from '@testing-library/react-native';
import { useIncrementalItems } from './use-incremental-items';

const ITEMS = Array.from({ length: 50 }, (_, index) => index);

function renderItems(getRowCount?) {
  return renderHook((items) => useIncrementalItems(items, getRowCount), { initialProps: ITEMS });
}

async function advanceFrames(frameCount) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await act(() => jest.runOnlyPendingTimers());
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts with the first rows', async () => {
  const { result } = await renderItems();

  expect(result.current).toEqual(ITEMS.slice(0, 10));
});

it('counts each row of an item', async () => {
  const { result } = await renderItems(() => 5);

  expect(result.current).toEqual([0, 1]);
});

it('ends with every item', async () => {
  const { result } = await renderItems();

  await advanceFrames(5);

  expect(result.current).toEqual(ITEMS);
});

it('keeps the last item when another is inserted', async () => {
  const { result, rerender } = await renderItems();
  await advanceFrames(5);

  await rerender([-1, ...ITEMS]);

  expect(result.current).toEqual([-1, ...ITEMS]);
});

it('restarts after the list was empty', async () => {
  const { result, rerender } = await renderItems();
  await advanceFrames(5);
  await rerender([]);

  await rerender(ITEMS);

  expect(result.current).toHaveLength(10);
});
