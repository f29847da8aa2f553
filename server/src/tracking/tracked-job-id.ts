import { Injectable, Param, type PipeTransform } from '@nestjs/common';
import { createTextSchema } from '../common/schemas.js';
import { TrackingService } from './tracking.service.js';

@Injectable()
class TrackingTokenPipe implements PipeTransform {
  constructor(private readonly trackingService: TrackingService) {}

  transform(token: string): Promise<string> {
    return this.trackingService.resolveJobId(token);
  }
}

/** Resolves the `:token` path parameter to its job's ID. The module must import `TrackingModule`. */
export function TrackedJobId(): ParameterDecorator {
  return Param('token', { schema: createTextSchema(100), pipes: [TrackingTokenPipe] });
}
