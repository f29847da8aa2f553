import type { Staff } from '../common/access/session.js';
import { validateDateRange } from '../common/calendar.js';
import { ApiError } from '../common/errors/api-error.js';
import type { PeriodQuery } from './reports.schemas.js';

export interface ReportLocations {
  locationIds: string[];
  locationNames: string[];
  currency: string;
  /** The most frequent one among the locations. */
  countryCode: string;
  /** The current date at each location. */
  currentDates: string[];
  /** The latest of `currentDates`, so that a period that ends on it omits no recent record. */
  latestDate: string;
}

export interface ReportScope extends ReportLocations {
  from: string;
  to: string;
}

export function createReportScope(locations: ReportLocations, query: PeriodQuery): ReportScope {
  const { to = locations.latestDate, from = to } = query;
  validateDateRange(from, to);
  return { ...locations, from, to };
}

export function validateTakingsAccess(
  role: Staff['role'],
  { from, to, currentDates }: ReportScope,
): void {
  const isCurrentDay = from === to && currentDates.includes(to);
  if (role !== 'admin' && !(role === 'advisor' && isCurrentDay)) {
    throw new ApiError('FORBIDDEN', `role ${role} cannot read the takings from ${from} to ${to}`);
  }
}
