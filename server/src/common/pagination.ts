import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** `sortKeySchema` describes the sort key of the last row of the previous page. */
export function createPageQuerySchema<SortKey>(sortKeySchema: z.ZodType<SortKey>): z.ZodObject<{
  cursor: z.ZodOptional<z.ZodType<SortKey, string>>;
  limit: z.ZodDefault<z.ZodCoercedNumber>;
}> {
  return z.object({
    cursor: z.string().transform(decodeCursor).pipe(sortKeySchema).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query with `LIMIT limit + 1`. The extra row shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return createSinglePage(items);
  }
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

/** Wraps an unpaginated list: `nextCursor` is null. */
export function createSinglePage<Row>(items: Row[]): Page<Row> {
  return { items, nextCursor: null };
}
