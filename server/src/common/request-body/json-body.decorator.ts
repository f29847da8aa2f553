import { Body, SetMetadata } from '@nestjs/common';
import { z } from 'zod';

export const READS_BODY_KEY = 'readsBody';

/** The fields outside a body schema that a released app sends. They are accepted and dropped. */
export const ignoredFieldRegistry = z.registry<{ fieldNames: string[] }>();

/** For a handler that parses `request.body` itself. */
export function ReadsBody(): MethodDecorator {
  return SetMetadata(READS_BODY_KEY, true);
}

/** The request body, parsed with `schema`. A route without it accepts no body field. */
export function JsonBody(schema: z.ZodType, ignoredFieldNames?: string[]): ParameterDecorator {
  if (ignoredFieldNames) {
    ignoredFieldRegistry.add(schema, { fieldNames: ignoredFieldNames });
  }
  return (controller, methodName = '', parameterIndex) => {
    Body({ schema })(controller, methodName, parameterIndex);
    ReadsBody()(controller, methodName, { value: Reflect.get(controller, methodName) });
  };
}
