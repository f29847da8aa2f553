import { Injectable } from '@nestjs/common';
import { getUnpaidTotal } from '../../billing/invoices.repository.js';
import { selectLocationIds, type Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { createMetric, createPeriod, createPreviousPeriod } from './insights-rules.js';
import {
  getLatestLocalDate,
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
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  async getInsights(staff: Staff, { locationId, weekCount }: InsightsQuery): Promise<Insights> {
    const { database } = this;
    const locationIds = selectLocationIds(staff, locationId);
    const today = await getLatestLocalDate(database, locationIds, this.clock.getCurrentTime());
    const period = createPeriod(today, weekCount);
    const previousPeriod = createPreviousPeriod(today, weekCount);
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
    return {
      revenue: createMetric(sumRevenue(weeks), sumRevenue(previousWeeks)),
      weeks,
      completedJobCount: createMetric(deliveries.jobCount, previousDeliveries.jobCount),
      turnaroundHours: createMetric(deliveries.turnaroundHours, previousDeliveries.turnaroundHours),
      topServices,
      workloads,
      unpaidBalance: unpaid.balance,
    };
  }
}
