import type { z } from 'zod';
import type { ImportProblem } from './imports.schemas.js';

/** `value` defaults to the text of the field's cell. */
export type RowProblem = Pick<ImportProblem, 'cause' | 'field'> & { value?: string };

/**
 * Validates `values`, and omits the invalid ones that `omittableKeys` lists. `data` is undefined if
 * any other value is invalid. `issues` includes those of the omitted values.
 */
export function validateRow<Values>(
  schema: z.ZodType<Values>,
  values: object,
  omittableKeys: readonly PropertyKey[] = [],
): { data?: Values; issues: z.core.$ZodIssue[] } {
  const { data, error } = schema.safeParse(values, { reportInput: true });
  const issues = error?.issues ?? [];
  const invalidKeys = issues.map(({ path: [key = ''] }) => key);
  if (!error || !invalidKeys.every((key) => omittableKeys.includes(key))) {
    return { data, issues };
  }
  const validEntries = Object.entries(values).filter(([key]) => !invalidKeys.includes(key));
  return { data: schema.safeParse(Object.fromEntries(validEntries)).data, issues };
}
