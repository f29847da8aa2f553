import { Injectable, Param, type PipeTransform } from '@nestjs/common';
import { createTextSchema } from '../../common/schemas.js';
import type { TrackingAccess } from './customer-access.js';
import { TrackingService } from './tracking.service.js';

const tokenSchema = createTextSchema(100);

@Injectable()
class TrackingTokenPipe implements PipeTransform {
  constructor(private readonly trackingService: TrackingService) {}

  async transform(trackingToken: string): Promise<TrackingAccess> {
    return { jobId: await this.trackingService.resolveJobId(trackingToken), trackingToken };
  }
}

const jobIdPipe: PipeTransform<TrackingAccess, string> = { transform: ({ jobId }) => jobId };

/** Resolves the `:token` path parameter to its job's ID. The module must import `TrackingModule`. */
export function TrackedJobId(): ParameterDecorator {
  return Param('token', { schema: tokenSchema, pipes: [TrackingTokenPipe, jobIdPipe] });
}

/** Like `TrackedJobId`, but gives the `TrackingAccess` that a write passes to `lockCustomerJob`. */
export function TrackedJobAccess(): ParameterDecorator {
  return Param('token', { schema: tokenSchema, pipes: [TrackingTokenPipe] });
}
