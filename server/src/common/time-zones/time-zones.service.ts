import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { listOffsetRules, TIME_ZONE_DATA_VERSION } from './time-zone-rules.js';
import { loadTimeZones } from './time-zones.repository.js';
import type { TimeZoneOffsets } from './time-zones.schemas.js';

const FIRST_YEAR = 2020;
const FUTURE_YEAR_COUNT = 11;

@Injectable()
export class TimeZonesService implements OnModuleInit {
  private offsets?: TimeZoneOffsets;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** SQL gets this process's data even after a rollback, or an update without `migrate`. */
  async onModuleInit(): Promise<void> {
    await loadTimeZones(this.database);
  }

  getOffsets(): TimeZoneOffsets {
    const lastYear = this.clock.getCurrentTime().getUTCFullYear() + FUTURE_YEAR_COUNT;
    this.offsets ??= {
      version: TIME_ZONE_DATA_VERSION,
      rules: listOffsetRules(FIRST_YEAR, lastYear),
    };
    return this.offsets;
  }
}
