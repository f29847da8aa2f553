export const BATCH_ROW_COUNT = 1000;

/** JSON arrays, so that the event loop decodes at most one batch at a time and not the whole file. */
export interface RecordBatches<Item> {
  recordCount: number;
  batches: string[];
  /** Never set. It carries the type of the records to `deserializeBatches`. */
  itemType?: Item;
}

export function serializeBatches<Item>(records: Item[]): RecordBatches<Item> {
  const batches: string[] = [];
  for (let index = 0; index < records.length; index += BATCH_ROW_COUNT) {
    batches.push(JSON.stringify(records.slice(index, index + BATCH_ROW_COUNT)));
  }
  return { recordCount: records.length, batches };
}

export function* deserializeBatches<Item>({ batches }: RecordBatches<Item>): Generator<Item[]> {
  for (const batch of batches) {
    yield JSON.parse(batch) as Item[];
  }
}
