import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Audience } from '../access/decorators.js';
import { Database } from '../database/database.js';
import { Returns } from '../decorators.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Audience('public')
  @Returns(healthSchema)
  async getHealth(): Promise<z.output<typeof healthSchema>> {
    await this.database.executeStatement('SELECT 1');
    return { status: 'ok' };
  }
}
