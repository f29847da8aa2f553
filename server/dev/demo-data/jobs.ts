import { TZDate } from '@date-fns/tz';
import { differenceInDays, isSunday, setHours, subDays, subMinutes } from 'date-fns';
import { requireFound } from '../../src/common/errors/api-error.js';
import type { Stage } from '../../src/jobs/stage-rules.js';
import type { DevApp } from '../create-dev-app.js';
import type { DemoRepair } from './catalogue.js';
import type { DemoCustomers } from './customers.js';
import type { DemoGarage } from './garages.js';
import { type JobPlan, seedJob } from './job-lifecycle.js';

export const HISTORY_DAY_COUNT = 112;
const UNPAID_DAY_COUNT = 3;

const CURRENT_STAGES: Stage[] = [
  'in_progress',
  'ready',
  'received',
  'inspection',
  'quality_check',
  'in_progress',
  'received',
  'cancelled',
  'awaiting_approval',
];

/** Indexes into the repairs, with the common ones repeated. A vehicle's consecutive jobs differ. */
const REPAIR_INDEXES = [3, 1, 0, 4, 0, 2, 6, 1, 5, 3, 0];

export interface DemoRecords {
  garage: DemoGarage;
  customers: DemoCustomers;
  repairs: DemoRepair[];
}

export function getCyclicItem<Item>(items: Item[], index: number): Item {
  return requireFound(items[index % items.length], 'Item');
}

export async function seedJobs(
  devApp: DevApp,
  { garage, customers, repairs }: DemoRecords,
): Promise<void> {
  const now = new Date();
  const locations = [garage.mainLocation, garage.mainLocation, garage.secondLocation];
  const vehicles = [...customers.walkInVehicles, customers.ownerRav4];

  function createPlan(index: number, createdAt: Date, finalStage: Stage): JobPlan {
    return {
      advisor: garage.advisor,
      vehicle: getCyclicItem(vehicles, index),
      location: getCyclicItem(locations, index),
      repair: getCyclicItem(repairs, getCyclicItem(REPAIR_INDEXES, index)),
      createdAt,
      minutesPerStage: 35 + (index % 40),
      finalStage,
      isPaid: differenceInDays(now, createdAt) > UNPAID_DAY_COUNT,
    };
  }

  for (let dayOffset = HISTORY_DAY_COUNT; dayOffset > 0; dayOffset -= 1) {
    const morning = setHours(subDays(new TZDate(now, 'America/Toronto'), dayOffset), 8);
    const isQuietDay = dayOffset > HISTORY_DAY_COUNT / 2 && dayOffset % 4 === 0;
    if (!isSunday(morning) && !isQuietDay) {
      const index = CURRENT_STAGES.length + dayOffset;
      await seedJob(devApp, createPlan(index, new Date(morning), 'delivered'));
    }
  }
  for (const [index, stage] of CURRENT_STAGES.entries()) {
    await seedJob(devApp, createPlan(index, subMinutes(now, 260 - index * 10), stage));
  }
  await seedJob(devApp, {
    ...createPlan(1, subMinutes(now, 75), 'awaiting_approval'),
    vehicle: customers.ownerCivic,
  });
}
