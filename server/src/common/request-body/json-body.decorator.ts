import { Body, SetMetadata } from '@nestjs/common';
import type { z } from 'zod';

export const READS_BODY_KEY = 'readsBody';

/** For a handler that parses `request.body` itself. */
export function ReadsBody(): MethodDecorator {
  return SetMetadata(READS_BODY_KEY, true);
}

/** The request body, parsed with `schema`. A route without it accepts no body field. */
export function JsonBody(schema: z.ZodType): ParameterDecorator {
  return (controller, methodName = '', parameterIndex) => {
    Body({ schema })(controller, methodName, parameterIndex);
    ReadsBody()(controller, methodName, { value: Reflect.get(controller, methodName) });
  };
}
