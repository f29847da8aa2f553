import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import type { Page } from '../../common/pagination.js';
import { readRecordBatches, type ReportContent } from '../report-files/report-content.js';
import type { ReportScope } from '../report-scope-rules.js';
import { ReportScopesService } from '../report-scopes.service.js';
import type { PeriodQuery, RecordQuery } from '../reports.schemas.js';
import { createSalesContent } from './sales-content.js';
import {
  listEstimateAnswers,
  listSalesEntries,
  summarizeApprovals,
  summarizeSales,
} from './sales.repository.js';
import type { EstimateAnswer, SalesEntry, SalesEntryQuery, SalesReport } from './sales.schemas.js';

@Injectable()
export class SalesService {
  constructor(
    private readonly database: Database,
    private readonly reportScopesService: ReportScopesService,
  ) {}

  async getReport(staff: Staff, query: PeriodQuery): Promise<SalesReport> {
    return this.loadReport(await this.reportScopesService.resolveScope(staff, query));
  }

  async listEntries(staff: Staff, query: SalesEntryQuery): Promise<Page<SalesEntry>> {
    const scope = await this.reportScopesService.resolveScope(staff, query);
    return listSalesEntries(this.database, scope, query);
  }

  async listEstimateAnswers(staff: Staff, query: RecordQuery): Promise<Page<EstimateAnswer>> {
    const scope = await this.reportScopesService.resolveScope(staff, query);
    return listEstimateAnswers(this.database, scope, query);
  }

  async getContent(staff: Staff, query: PeriodQuery): Promise<ReportContent> {
    const scope = await this.reportScopesService.resolveScope(staff, query);
    const entries = readRecordBatches((pageQuery: SalesEntryQuery) =>
      listSalesEntries(this.database, scope, pageQuery),
    );
    return createSalesContent(scope, await this.loadReport(scope), entries);
  }

  private async loadReport(scope: ReportScope): Promise<SalesReport> {
    const [sales, approvals] = await Promise.all([
      summarizeSales(this.database, scope),
      summarizeApprovals(this.database, scope),
    ]);
    return { ...scope, ...sales, ...approvals };
  }
}
