import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { ignoredFieldRegistry } from '../request-body/json-body.decorator.js';
import { listUnknownFields } from '../request-body/unknown-field-rules.js';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

function createValidationError(issues: [fieldName: string, message: string][]): ApiError {
  const entries = issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const message = entries.map((entry) => entry.join(': ')).join('; ');
  return new ApiError('VALIDATION_FAILED', message, Object.fromEntries(entries));
}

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
  throw createValidationError(
    result.error.issues.map((issue) => [issue.path.join('.') || rootName, issue.message]),
  );
}

export function rejectUnknownFields(
  body: unknown,
  parsedBody: unknown,
  ignoredNames: string[] = [],
): void {
  const fieldNames = listUnknownFields(body, parsedBody).filter(
    (name) => !ignoredNames.includes(name),
  );
  if (fieldNames.length > 0) {
    throw createValidationError(fieldNames.map((fieldName) => [fieldName, 'Unknown field']));
  }
}

/** Replaces StandardSchemaValidationPipe, whose errors do not name a path parameter. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, data, type }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) {
      return value;
    }
    const parsedValue = parseInput(schema, value, data ?? type);
    if (type === 'body') {
      rejectUnknownFields(value, parsedValue, ignoredFieldRegistry.get(schema)?.fieldNames);
    }
    return parsedValue;
  }
}
