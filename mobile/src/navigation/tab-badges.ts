import { useBookingRequests } from '@/api/bookings';
import { useOwnJobs } from '@/api/customer-jobs';
import { useUnreadThreadCount } from '@/api/messages';
import { useParts } from '@/api/parts';
import { useOpenReminders } from '@/api/reminders';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import type { TabName } from './tab-icons';

const MAX_BADGE_COUNT = 9;

export type BadgeCounts = Partial<Record<TabName, number>>;

/** Returns undefined for a `count` of 0. */
export function formatBadge(count = 0): string | undefined {
  if (count === 0) {
    return undefined;
  }
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatTabLabel(title: string, badge: string | undefined): string {
  return badge ? `${title}, ${badge} to review` : title;
}

/** Counts booking requests, unread threads and low-stock parts. */
export function useGarageBadgeCounts(): BadgeCounts {
  const locationId = useSelectedLocation()?.id;
  const { data: requests } = useBookingRequests(locationId);
  const unreadThreadCount = useUnreadThreadCount(locationId);
  const { data: lowStockParts } = useParts({ locationId, isLowStock: 'true' });
  return {
    Today: requests?.length,
    Customers: unreadThreadCount,
    Inventory: lowStockParts?.length,
  };
}

/** Counts open jobs with an unanswered estimate or an unread message, and due reminders. */
export function useOwnerBadgeCounts(): BadgeCounts {
  const { data: jobs = [] } = useOwnJobs({ isOpen: 'true' });
  const { data: reminders = [] } = useOpenReminders();
  return {
    Home: jobs.filter(
      (job) => job.pendingEstimateTotal !== null || job.unreadMessageCount.customer > 0,
    ).length,
    Vehicles: reminders.filter(({ status }) => status === 'due').length,
  };
}
