import { deserialize, serialize } from 'node:v8';

export const BATCH_ROW_COUNT = 1000;

/** Serialized, so that the event loop decodes one batch at a time and not the whole file. */
export interface RecordBatches<Item> {
  recordCount: number;
  batches: Uint8Array[];
  /** Never set. It carries the type of the records to `deserializeBatches`. */
  itemType?: Item;
}

export function serializeBatches<Item>(records: Item[]): RecordBatches<Item> {
  const batches: Uint8Array[] = [];
  for (let index = 0; index < records.length; index += BATCH_ROW_COUNT) {
    batches.push(serialize(records.slice(index, index + BATCH_ROW_COUNT)));
  }
  return { recordCount: records.length, batches };
}

export function* deserializeBatches<Item>({ batches }: RecordBatches<Item>): Generator<Item[]> {
  for (const batch of batches) {
    yield deserialize(batch) as Item[];
  }
}
