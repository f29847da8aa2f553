const BATCH_SIZE = 1000;

/**
 * Passes `rows` to `runStatement` as JSON arrays of bounded size, and serializes each one while the
 * database runs the previous one. Returns the sum of the row counts that `runStatement` returns.
 */
export async function runInBatches<Row>(
  rows: Row[],
  convertRow: (row: Row) => object,
  runStatement: (json: string) => Promise<number>,
): Promise<number> {
  async function serializeBatch(index: number): Promise<string> {
    return JSON.stringify(rows.slice(index, index + BATCH_SIZE).map(convertRow));
  }

  let rowCount = 0;
  let json = await serializeBatch(0);
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const [batchRowCount, nextJson] = await Promise.all([
      runStatement(json),
      serializeBatch(index + BATCH_SIZE),
    ]);
    rowCount += batchRowCount;
    json = nextJson;
  }
  return rowCount;
}
