import { Controller, Get } from '@nestjs/common';
import { Audience } from '../access/decorators.js';
import { Returns } from '../decorators.js';
import { type TimeZoneOffsets, timeZoneOffsetsSchema } from './time-zones.schemas.js';
import { TimeZonesService } from './time-zones.service.js';

@Controller('time-zone-offsets')
export class TimeZonesController {
  constructor(private readonly timeZonesService: TimeZonesService) {}

  @Get()
  @Audience('public')
  @Returns(timeZoneOffsetsSchema)
  getTimeZoneOffsets(): TimeZoneOffsets {
    return this.timeZonesService.getOffsets();
  }
}
