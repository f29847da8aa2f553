import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Audience } from '../access/decorators.js';
import { Config } from '../config.js';
import { Returns } from '../decorators.js';

const serverSettingsSchema = z
  .object({ privacyPolicyUrl: z.string().nullable(), isGarageSignUpOpen: z.boolean() })
  .meta({ id: 'ServerSettings' });

@Controller('server-settings')
export class ServerSettingsController {
  constructor(private readonly config: Config) {}

  @Get()
  @Audience('public')
  @Returns(serverSettingsSchema)
  getServerSettings(): z.output<typeof serverSettingsSchema> {
    const { privacyPolicyUrl, isGarageSignUpOpen } = this.config;
    return { privacyPolicyUrl, isGarageSignUpOpen };
  }
}
