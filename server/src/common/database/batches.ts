const BATCH_SIZE = 1000;

/**
 * Bounds the memory and event loop time of one statement. Returns the sum of the row counts that
 * `runBatch` returns.
 */
export async function runInBatches<Row>(rows: Row[], runBatch: (batch: Row[]) => Promise<number>): Promise<number> {
  let rowCount = 0;
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    rowCount += await runBatch(rows.slice(index, index + BATCH_SIZE));
  }
  return rowCount;
}
