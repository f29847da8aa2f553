import { Injectable } from '@nestjs/common';
import { getUnpaidTotal } from '../../billing/invoices.repository.js';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { ReportScopesService } from '../report-scopes.service.js';
import { createMetric, createPeriod, createPreviousPeriod } from './insights-rules.js';
import {
  countComebacks,
  listTopServices,
  listWeeklyRevenue,
  listWorkloads,
  summarizeDeliveries,
} from './insights.repository.js';
import type { Insights, InsightsQuery, WeeklyRevenue } from './insights.schemas.js';

function sumRevenue(weeks: WeeklyRevenue[]): number {
  return sumDecimals(weeks.map((week) => week.revenue));
}

@Injectable()
export class InsightsService {
  constructor(
    private readonly database: Database,
    private readonly reportScopesService: ReportScopesService,
  ) {}

  async getInsights(staff: Staff, { locationId, weekCount }: InsightsQuery): Promise<Insights> {
    const { database } = this;
    const { locationIds, latestDate } = await this.reportScopesService.resolveScope(staff, {
      locationId,
    });
    const period = createPeriod(latestDate, weekCount);
    const previousPeriod = createPreviousPeriod(latestDate, weekCount);
    const [topServices, weeks, previousWeeks, deliveries, previousDeliveries, workloads, unpaid] =
      await Promise.all([
        listTopServices(database, locationIds, period),
        listWeeklyRevenue(database, locationIds, period),
        listWeeklyRevenue(database, locationIds, previousPeriod),
        summarizeDeliveries(database, locationIds, period),
        summarizeDeliveries(database, locationIds, previousPeriod),
        listWorkloads(database, staff.garageId, locationIds),
        getUnpaidTotal(database, locationIds),
      ]);
    const [comebackCount, previousComebackCount] = await Promise.all([
      countComebacks(database, locationIds, period),
      countComebacks(database, locationIds, previousPeriod),
    ]);
    return {
      revenue: createMetric(sumRevenue(weeks), sumRevenue(previousWeeks)),
      weeks,
      completedJobCount: createMetric(deliveries.jobCount, previousDeliveries.jobCount),
      turnaroundHours: createMetric(deliveries.turnaroundHours, previousDeliveries.turnaroundHours),
      comebackCount: createMetric(comebackCount, previousComebackCount),
      topServices,
      workloads,
      unpaidBalance: unpaid.balance,
    };
  }
}
