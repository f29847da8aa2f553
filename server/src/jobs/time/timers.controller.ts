import { Controller, createParamDecorator, Post } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { parseInput } from '../../common/errors/validation.pipe.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { instantInputSchema } from '../../common/schemas.js';
import { type Job, jobSchema } from '../jobs.schemas.js';
import { type TimerInput, timerInputSchema } from './time-entries.schemas.js';
import { TimersService } from './timers.service.js';

/** A header, because it differs between retries, whose bodies must be equal. */
const DEVICE_TIME_HEADER = 'X-Device-Time';

const DeviceTime = createParamDecorator((_data, context) => {
  const value = context.switchToHttp().getRequest<Request>().header(DEVICE_TIME_HEADER);
  return parseInput(instantInputSchema.optional(), value, DEVICE_TIME_HEADER);
});

@Controller('jobs/:id/timer')
@ApiHeader({
  name: DEVICE_TIME_HEADER,
  required: false,
  description: "The device's current time. Its offset from the server's corrects tappedAt.",
})
export class TimersController {
  constructor(private readonly timersService: TimersService) {}

  @Post('start')
  @Audience('staff')
  @Idempotent()
  @Returns(jobSchema)
  startTimer(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(timerInputSchema.default({})) input: TimerInput,
    @DeviceTime() sentAt: string | undefined,
  ): Promise<Job> {
    return this.timersService.runCommand(staff, jobId, 'start', { ...input, sentAt });
  }

  @Post('stop')
  @Audience('staff')
  @Idempotent()
  @Returns(jobSchema)
  stopTimer(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(timerInputSchema.default({})) input: TimerInput,
    @DeviceTime() sentAt: string | undefined,
  ): Promise<Job> {
    return this.timersService.runCommand(staff, jobId, 'stop', { ...input, sentAt });
  }
}
