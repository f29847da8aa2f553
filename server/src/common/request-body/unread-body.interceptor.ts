import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import type { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import type { Observable } from 'rxjs';
import { rejectUnknownFields } from '../errors/validation.pipe.js';
import { READS_BODY_KEY } from './json-body.decorator.js';

/** On a route that reads no JSON body, every field is unknown. */
export class UnreadBodyInterceptor implements NestInterceptor {
  constructor(private readonly reflector: Reflector) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const body: unknown = context.switchToHttp().getRequest<Request>().body;
    if (body && !this.reflector.get<boolean | undefined>(READS_BODY_KEY, context.getHandler())) {
      rejectUnknownFields(body, {});
    }
    return next.handle();
  }
}
