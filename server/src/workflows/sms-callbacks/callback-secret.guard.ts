import { timingSafeEqual } from 'node:crypto';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { Config } from '../../common/config.js';
import { ApiError, REDACTED } from '../../common/errors/api-error.js';
import { hashText } from '../../common/tokens.js';

/** Compares hashes, because `timingSafeEqual` needs equal lengths. */
function matchesSecret(value: unknown, secret: string): boolean {
  return (
    typeof value === 'string' &&
    timingSafeEqual(Buffer.from(hashText(value)), Buffer.from(hashText(secret)))
  );
}

/** Requires `SMS_CALLBACK_SECRET` as the query parameter `secret` or as a bearer token. */
@Injectable()
export class CallbackSecretGuard implements CanActivate {
  constructor(private readonly config: Config) {}

  canActivate(context: ExecutionContext): boolean {
    const { secret } = this.config.smsCallbacks;
    if (!secret) {
      throw new ApiError('NOT_FOUND', 'SMS callbacks are disabled: SMS_CALLBACK_SECRET is not set');
    }
    const { query, headers } = context.switchToHttp().getRequest<Request>();
    if (!matchesSecret(query.secret ?? headers.authorization?.replace(/^Bearer /i, ''), secret)) {
      throw new ApiError('UNAUTHENTICATED', `secret ${REDACTED} is not SMS_CALLBACK_SECRET`);
    }
    return true;
  }
}
