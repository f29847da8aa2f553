import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { SessionRequest } from './session.js';

export const AUDIENCE_KEY = 'audience';

/** `billing` is `staff`, limited by `requireBillingPermission`. */
export type AudienceName = 'public' | 'user' | 'staff' | 'billing' | 'admin';

/** Sets the route's `audience`. `AccessGuard` denies a route without it. */
export function Audience(audience: AudienceName): MethodDecorator {
  const metadata = SetMetadata(AUDIENCE_KEY, audience);
  return audience === 'public' ? metadata : applyDecorators(metadata, ApiBearerAuth());
}

function getRequest(context: ExecutionContext): SessionRequest {
  return context.switchToHttp().getRequest<SessionRequest>();
}

export const CurrentActor = createParamDecorator((_data, context) => getRequest(context).actor);

export const CurrentSession = createParamDecorator((_data, context) => getRequest(context).session);

export const CurrentUserId = createParamDecorator(
  (_data, context) => getRequest(context).session?.userId,
);

/** For the `staff`, `billing` and `admin` audiences. */
export const CurrentStaff = createParamDecorator((_data, context) => {
  const { actor, session } = getRequest(context);
  return { ...actor, ...session?.staff };
});
