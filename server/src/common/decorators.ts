import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  Param,
  SerializeOptions,
  SetMetadata,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { errorResponseSchema } from './errors/api-error.js';
import { idSchema } from './schemas.js';

export const RESPONSE_SCHEMA_KEY = 'responseSchema';

const errorResponse = ApiResponse({
  status: 'default',
  description: 'Error',
  standardSchema: errorResponseSchema,
});

/** Documents the response and removes every property that `schema` does not list. */
export function Returns(schema: z.ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    SerializeOptions({ schema: z.compile(schema) }),
    SetMetadata(RESPONSE_SCHEMA_KEY, schema),
    ApiResponse({ status, description: 'Success', standardSchema: schema }),
    errorResponse,
  );
}

export function ReturnsCreated(schema: z.ZodType): MethodDecorator {
  return Returns(schema, HttpStatus.CREATED);
}

export function ReturnsNoContent(): MethodDecorator {
  const status = HttpStatus.NO_CONTENT;
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, description: 'Success' }),
    errorResponse,
  );
}

/** For a handler that returns a `StreamableFile`. */
export function ReturnsFile(mediaType: string): MethodDecorator {
  return applyDecorators(
    ApiResponse({
      status: HttpStatus.OK,
      description: 'Success',
      content: { [mediaType]: { schema: { type: 'string', format: 'binary' } } },
    }),
    errorResponse,
  );
}

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
