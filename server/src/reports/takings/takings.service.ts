import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { DEFAULT_PAGE_SIZE, type Page } from '../../common/pagination.js';
import { readRecordBatches, type ReportContent } from '../report-files/report-content.js';
import { type ReportScope, validateTakingsAccess } from '../report-scope-rules.js';
import { ReportScopesService } from '../report-scopes.service.js';
import type { PeriodQuery } from '../reports.schemas.js';
import { createTakingsContent } from './takings-content.js';
import { listTakingsPayments, summarizeTakings } from './takings.repository.js';
import type { TakingsPayment, TakingsPaymentQuery, TakingsReport } from './takings.schemas.js';

@Injectable()
export class TakingsService {
  constructor(
    private readonly database: Database,
    private readonly reportScopesService: ReportScopesService,
  ) {}

  async getReport(staff: Staff, query: PeriodQuery): Promise<TakingsReport> {
    return this.loadReport(staff, await this.resolveScope(staff, query));
  }

  async listPayments(staff: Staff, query: TakingsPaymentQuery): Promise<Page<TakingsPayment>> {
    const scope = await this.resolveScope(staff, query);
    return listTakingsPayments(this.database, staff.locationIds, scope, query);
  }

  async getContent(staff: Staff, query: PeriodQuery): Promise<ReportContent> {
    const scope = await this.resolveScope(staff, query);
    const payments = readRecordBatches((pageQuery: TakingsPaymentQuery) =>
      listTakingsPayments(this.database, staff.locationIds, scope, pageQuery),
    );
    return createTakingsContent(scope, await this.loadReport(staff, scope), payments);
  }

  private async resolveScope(staff: Staff, query: PeriodQuery): Promise<ReportScope> {
    const scope = await this.reportScopesService.resolveScope(staff, query);
    validateTakingsAccess(staff.role, scope);
    return scope;
  }

  private async loadReport(staff: Staff, scope: ReportScope): Promise<TakingsReport> {
    const [summary, payments] = await Promise.all([
      summarizeTakings(this.database, scope),
      listTakingsPayments(this.database, staff.locationIds, scope, { limit: DEFAULT_PAGE_SIZE }),
    ]);
    return { ...scope, ...summary, payments };
  }
}
