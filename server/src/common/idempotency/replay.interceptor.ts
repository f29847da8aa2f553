import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { type Observable, tap } from 'rxjs';
import type { z } from 'zod';
import type { SessionRequest } from '../access/session.js';
import { RESPONSE_SCHEMA_KEY } from '../decorators.js';
import { ApiError } from '../errors/api-error.js';

/** Rejects a replay whose stored response does not match the route's current schema. */
@Injectable()
export class ReplayInterceptor implements NestInterceptor {
  constructor(private readonly reflector: Reflector) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const request = context.switchToHttp().getRequest<SessionRequest>().actor?.idempotentRequest;
    const schema = this.reflector.get<z.ZodType | undefined>(
      RESPONSE_SCHEMA_KEY,
      context.getHandler(),
    );
    return next.handle().pipe(
      tap((response) => {
        if (request?.isReplay && schema?.safeParse(response).error) {
          throw new ApiError(
            'IDEMPOTENCY_KEY_REUSED',
            `Idempotency-Key ${request.key} was applied, but its stored response has an outdated schema`,
          );
        }
      }),
    );
  }
}
