import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** `rootName` names an issue that has no path, such as an invalid path parameter. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  rootName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => [issue.path.join('.') || rootName, issue.message] as const);
  const message = entries.map((entry) => entry.join(': ')).join('; ');
  throw new ApiError('VALIDATION_FAILED', message, Object.fromEntries(entries));
}

/** Replaces StandardSchemaValidationPipe, whose errors do not name a path parameter. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, data, type }: ArgumentMetadata): unknown {
    return schema instanceof z.ZodType ? parseInput(schema, value, data ?? type) : value;
  }
}
