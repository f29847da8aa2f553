import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  type PipeTransform,
} from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import { Audience } from '../../common/access/decorators.js';
import type { SessionRequest } from '../../common/access/session.js';
import { FieldError, REDACTED } from '../../common/errors/api-error.js';
import { createTextSchema } from '../../common/schemas.js';
import type { TrackingActor } from '../job-access.js';
import { TrackingService } from './tracking.service.js';

const MAX_TOKEN_LENGTH = 100;
const tokenSchema = createTextSchema(MAX_TOKEN_LENGTH);

@Injectable()
class TrackingActorPipe implements PipeTransform {
  constructor(private readonly trackingService: TrackingService) {}

  async transform({ actor, params }: SessionRequest): Promise<TrackingActor> {
    const { data: trackingToken } = tokenSchema.safeParse(params.token);
    if (trackingToken === undefined) {
      const message = `Expected at most ${MAX_TOKEN_LENGTH} printable characters, received ${REDACTED}`;
      throw new FieldError('VALIDATION_FAILED', 'token', message);
    }
    const jobId = await this.trackingService.resolveJobId(trackingToken);
    return { ...actor, userId: null, jobId, trackingToken };
  }
}

const CurrentRequest = createParamDecorator((_data, context) =>
  context.switchToHttp().getRequest<SessionRequest>(),
);

/** Declares a public route that has the `:token` path parameter of a tracking link. */
export function TrackingRoute(): MethodDecorator {
  return applyDecorators(
    Audience('public'),
    ApiParam({
      name: 'token',
      schema: { type: 'string', maxLength: MAX_TOKEN_LENGTH },
    }),
  );
}

/** Resolves `:token` to a `TrackingActor`. The controller's module must import `JobsModule`. */
export function CurrentTrackingActor(): ParameterDecorator {
  return CurrentRequest(TrackingActorPipe);
}
