import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { createSinglePage, type Page } from '../../common/pagination.js';
import { listDayLoads } from './day-loads.repository.js';
import type { DayLoad, DayLoadQuery } from './day-loads.schemas.js';

@Injectable()
export class DayLoadsService {
  constructor(private readonly database: Database) {}

  async listDayLoads(staff: Staff, query: DayLoadQuery): Promise<Page<DayLoad>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    return createSinglePage(await listDayLoads(this.database, locationIds, query));
  }
}
