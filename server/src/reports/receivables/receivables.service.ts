import { Injectable } from '@nestjs/common';
import { selectLocationIds, type Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { DEFAULT_PAGE_SIZE, type Page } from '../../common/pagination.js';
import { readRecordBatches, type ReportContent } from '../report-files/report-content.js';
import { ReportScopesService } from '../report-scopes.service.js';
import type { LocationQuery } from '../reports.schemas.js';
import { createReceivablesContent } from './receivables-content.js';
import {
  listCustomerBalances,
  listHeldDeposits,
  summarizeReceivables,
} from './receivables.repository.js';
import type {
  CustomerBalance,
  CustomerBalanceQuery,
  HeldDeposit,
  HeldDepositQuery,
  ReceivablesReport,
} from './receivables.schemas.js';

@Injectable()
export class ReceivablesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly reportScopesService: ReportScopesService,
  ) {}

  async getReport(staff: Staff, query: LocationQuery): Promise<ReceivablesReport> {
    const scope = await this.reportScopesService.resolveScope(staff, query);
    const pageQuery = { ...query, limit: DEFAULT_PAGE_SIZE };
    const [summary, customers, deposits] = await Promise.all([
      summarizeReceivables(this.database, scope.locationIds, this.clock.getCurrentTime()),
      this.listCustomerBalances(staff, pageQuery),
      this.listHeldDeposits(staff, pageQuery),
    ]);
    return { ...summary, date: scope.latestDate, currency: scope.currency, customers, deposits };
  }

  listCustomerBalances(staff: Staff, query: CustomerBalanceQuery): Promise<Page<CustomerBalance>> {
    const locationIds = selectLocationIds(staff, query.locationId);
    return listCustomerBalances(this.database, locationIds, this.clock.getCurrentTime(), query);
  }

  listHeldDeposits(staff: Staff, query: HeldDepositQuery): Promise<Page<HeldDeposit>> {
    return listHeldDeposits(this.database, selectLocationIds(staff, query.locationId), query);
  }

  async getContent(staff: Staff, query: LocationQuery): Promise<ReportContent> {
    const { database } = this;
    const scope = await this.reportScopesService.resolveScope(staff, query);
    const now = this.clock.getCurrentTime();
    const readDeposits = (isCredit: boolean): AsyncIterable<HeldDeposit[]> =>
      readRecordBatches((pageQuery: HeldDepositQuery) =>
        listHeldDeposits(database, scope.locationIds, { ...pageQuery, isCredit }),
      );
    const summary = await summarizeReceivables(database, scope.locationIds, now);
    return createReceivablesContent(scope, summary, {
      customers: readRecordBatches((pageQuery: CustomerBalanceQuery) =>
        listCustomerBalances(database, scope.locationIds, now, pageQuery),
      ),
      deposits: readDeposits(false),
      credits: readDeposits(true),
    });
  }
}
