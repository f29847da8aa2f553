import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import type { Page } from '../../common/pagination.js';
import type { TimeEntry } from '../../jobs/time/time-entries.schemas.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { readRecordBatches, type ReportContent } from '../report-files/report-content.js';
import { ReportScopesService } from '../report-scopes.service.js';
import type { PeriodQuery } from '../reports.schemas.js';
import { createHoursContent } from './hours-content.js';
import {
  type HoursScope,
  listBilledLabour,
  listClockedEntries,
  listMechanicHours,
} from './hours.repository.js';
import type { BilledLabour, BilledQuery, ClockedQuery, HoursReport } from './hours.schemas.js';

@Injectable()
export class HoursService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly reportScopesService: ReportScopesService,
  ) {}

  async getReport(staff: Staff, query: PeriodQuery): Promise<HoursReport> {
    return this.loadReport(await this.resolveScope(staff, query));
  }

  async listClockedEntries(staff: Staff, query: ClockedQuery): Promise<Page<TimeEntry>> {
    return listClockedEntries(this.database, await this.resolveScope(staff, query), query);
  }

  async listBilledLabour(staff: Staff, query: BilledQuery): Promise<Page<BilledLabour>> {
    return listBilledLabour(this.database, await this.resolveScope(staff, query), query);
  }

  async getContent(staff: Staff, query: PeriodQuery): Promise<ReportContent> {
    const scope = await this.resolveScope(staff, query);
    return createHoursContent(
      scope,
      await this.loadReport(scope),
      readRecordBatches((page: ClockedQuery) => listClockedEntries(this.database, scope, page)),
      readRecordBatches((page: BilledQuery) => listBilledLabour(this.database, scope, page)),
    );
  }

  private async resolveScope(staff: Staff, query: PeriodQuery): Promise<HoursScope> {
    return {
      ...(await this.reportScopesService.resolveScope(staff, query)),
      staffId: staff.role === 'admin' ? null : staff.id,
      now: this.clock.getCurrentTime(),
    };
  }

  private async loadReport(scope: HoursScope): Promise<HoursReport> {
    const byMechanic = await listMechanicHours(this.database, scope);
    return {
      ...scope,
      byMechanic,
      clockedHours: sumDecimals(byMechanic.map(({ clockedHours }) => clockedHours)),
      billedHours: sumDecimals(byMechanic.map(({ billedHours }) => billedHours)),
      overnightCount: sumDecimals(byMechanic.map(({ overnightCount }) => overnightCount)),
    };
  }
}
