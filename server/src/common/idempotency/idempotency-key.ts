import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { SessionRequest } from '../access/session.js';
import { parseInput } from '../errors/validation.pipe.js';
import { nameSchema } from '../schemas.js';
import { hashText } from '../tokens.js';
import type { IdempotentRequest } from './idempotency.repository.js';

const HEADER_NAME = 'Idempotency-Key';

/** Null when the request has no Idempotency-Key header. */
export type IdempotencyKey = IdempotentRequest | null;

function readIdempotencyKey(_data: unknown, context: ExecutionContext): IdempotencyKey {
  const request = context.switchToHttp().getRequest<SessionRequest>();
  const key = request.header(HEADER_NAME);
  if (key === undefined) {
    return null;
  }
  return {
    callerId: request.session?.userId ?? hashText(String(request.params.token)),
    key: parseInput(nameSchema, key, HEADER_NAME),
    requestHash: hashText(JSON.stringify([request.method, request.originalUrl, request.body])),
  };
}

const documentHeader: ParameterDecorator = (target, methodName = '') => {
  const descriptor = Object.getOwnPropertyDescriptor(target, methodName) ?? {};
  ApiHeader({ name: HEADER_NAME, required: false })(target, methodName, descriptor);
};

/** Reads the header for `IdempotencyService.runTransaction`, and adds it to the OpenAPI file. */
export const IdempotencyHeader = createParamDecorator(readIdempotencyKey, [documentHeader]);
