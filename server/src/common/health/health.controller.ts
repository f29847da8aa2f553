import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Audience } from '../access/decorators.js';
import { Returns } from '../decorators.js';
import { HealthService } from './health.service.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @Audience('public')
  @Returns(healthSchema)
  async getHealth(): Promise<z.output<typeof healthSchema>> {
    await this.healthService.checkHealth();
    return { status: 'ok' };
  }
}
