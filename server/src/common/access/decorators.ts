import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Session, SessionRequest } from './session.js';

export const AUDIENCE_KEY = 'audience';

export type AudienceName = 'public' | 'user' | 'staff' | 'admin';

/** Declares who may call a route. `AccessGuard` denies a route without it. */
export function Audience(audience: AudienceName): MethodDecorator {
  const metadata = SetMetadata(AUDIENCE_KEY, audience);
  return audience === 'public' ? metadata : applyDecorators(metadata, ApiBearerAuth());
}

function getSession(context: ExecutionContext): Session | undefined {
  return context.switchToHttp().getRequest<SessionRequest>().session;
}

export const CurrentSession = createParamDecorator((_data, context) => getSession(context));

export const CurrentUserId = createParamDecorator((_data, context) => getSession(context)?.userId);

/** For the `staff` and `admin` audiences. */
export const CurrentStaff = createParamDecorator((_data, context) => getSession(context)?.staff);
