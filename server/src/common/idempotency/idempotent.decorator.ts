import { applyDecorators, SetMetadata, UseInterceptors } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import type { IdempotentRequest } from '../access/actor.js';
import { parseInput } from '../errors/validation.pipe.js';
import { nameSchema } from '../schemas.js';
import { hashText } from '../tokens.js';
import { ReplayInterceptor } from './replay.interceptor.js';

const HEADER_NAME = 'Idempotency-Key';

export const IDEMPOTENT_KEY = 'isIdempotent';

/** Adds the route's `Idempotency-Key` header to its actor. The route must run one transaction. */
export function Idempotent(): MethodDecorator {
  return applyDecorators(
    SetMetadata(IDEMPOTENT_KEY, true),
    UseInterceptors(ReplayInterceptor),
    ApiHeader({ name: HEADER_NAME, required: false }),
  );
}

/** Returns undefined without the header. A caller without `userId` is identified by its link's token. */
export function readIdempotentRequest(
  request: Request,
  userId: string | null,
  receivedAt: Date,
): IdempotentRequest | undefined {
  const key = request.header(HEADER_NAME);
  if (key === undefined) {
    return undefined;
  }
  return {
    callerId: userId ?? hashText(String(request.params.token)),
    key: parseInput(nameSchema, key, HEADER_NAME),
    requestHash: hashText(JSON.stringify([request.method, request.originalUrl, request.body])),
    receivedAt,
  };
}
