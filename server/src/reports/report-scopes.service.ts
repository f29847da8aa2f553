import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { createReportScope, type ReportScope } from './report-scope-rules.js';
import { getReportLocations } from './reports.repository.js';
import type { PeriodQuery } from './reports.schemas.js';

@Injectable()
export class ReportScopesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async resolveScope(staff: Staff, query: PeriodQuery): Promise<ReportScope> {
    const locationIds = selectLocationIds(staff, query.locationId);
    const now = this.clock.getCurrentTime();
    const locations = await getReportLocations(this.database, staff.garageId, locationIds, now);
    return createReportScope(locations, query);
  }
}
