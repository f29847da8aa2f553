import { startTransition, useEffect, useState } from 'react';

const INITIAL_ROW_COUNT = 10;
const BATCH_ROW_COUNT = 10;

/**
 * Returns a prefix of `items` that grows by one batch per frame, so that a long list in a scroll
 * view mounts without blocking input. `getRowCount` returns the number of rows that an item renders.
 */
export function useIncrementalItems<Item>(
  items: Item[],
  getRowCount?: (item: Item) => number,
): Item[] {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  let rowCount = 0;
  let itemCount = 0;
  for (const item of items) {
    itemCount += rowCount < rowLimit ? 1 : 0;
    rowCount += getRowCount?.(item) ?? 1;
  }
  if (rowCount === 0 && rowLimit > INITIAL_ROW_COUNT) {
    setRowLimit(INITIAL_ROW_COUNT);
  }

  // A long list keeps one spare batch, so that an inserted row does not unmount the last item.
  const hasNextBatch = rowCount > INITIAL_ROW_COUNT && rowLimit < rowCount + BATCH_ROW_COUNT;
  useEffect(() => {
    if (!hasNextBatch) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setRowLimit(rowLimit + BATCH_ROW_COUNT)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [hasNextBatch, rowLimit]);

  return itemCount === items.length ? items : items.slice(0, itemCount);
}
