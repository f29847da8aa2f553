import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { requireBillingPermission } from '../../common/access/billing-permission.repository.js';
import { AUDIENCE_KEY, type AudienceName } from '../../common/access/decorators.js';
import type { Session, SessionRequest } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import {
  IDEMPOTENT_KEY,
  readIdempotentRequest,
} from '../../common/idempotency/idempotent.decorator.js';
import { SessionsService } from './sessions.service.js';

function isInAudience(session: Session, audience: AudienceName | undefined): boolean {
  switch (audience) {
    case 'user':
      return true;
    case 'staff':
    case 'billing':
      return session.staff !== null;
    case 'admin':
      return session.staff?.role === 'admin';
    default:
      return false;
  }
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const audience = this.reflector.get<AudienceName | undefined>(AUDIENCE_KEY, handler);
    if (audience !== 'public') {
      request.session = await this.requireSession(request, audience);
    }
    const userId = request.session?.userId ?? null;
    const idempotentRequest = this.reflector.get<boolean | undefined>(IDEMPOTENT_KEY, handler)
      ? readIdempotentRequest(request, userId, this.clock.getCurrentTime())
      : undefined;
    request.actor = { userId, idempotentRequest, linkKey: request.params.token?.toString() };
    return true;
  }

  private async requireSession(
    request: SessionRequest,
    audience: AudienceName | undefined,
  ): Promise<Session> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = await this.sessionsService.requireSession(token);
    if (!isInAudience(session, audience)) {
      throw new ApiError('FORBIDDEN', `userId ${session.userId} is not in audience ${audience}`);
    }
    if (audience === 'billing') {
      await requireBillingPermission(this.database, session, `${request.method} ${request.path}`);
    }
    return session;
  }
}
