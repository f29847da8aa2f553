import { TZDate } from '@date-fns/tz';
import { differenceInDays, isSunday, setHours, subDays, subHours, subMinutes } from 'date-fns';
import { PaymentRecorder } from '../../src/billing/payment-recorder.service.js';
import { requireFound } from '../../src/common/errors/api-error.js';
import { type Stage, STAGES } from '../../src/jobs/stage-rules.js';
import { TimersService } from '../../src/jobs/time/timers.service.js';
import type { DevApp } from '../create-dev-app.js';
import { addOpeningHours, DEMO_TIME_ZONE } from './calendar.js';
import type { DemoRepair } from './catalog.js';
import type { DemoCustomers } from './customers.js';
import { seedFleetCustomer } from './fleet.js';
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
  'in_progress',
  'cancelled',
  'awaiting_approval',
  'ready',
  'awaiting_approval',
  'inspection',
  'received',
  'received',
  'received',
  'in_progress',
];

/** Indexes into `CURRENT_STAGES`. */
const OVERDUE_JOB_INDEX = 0;
const DEPOSIT_JOB_INDEX = 5;
const TIMER_JOB_INDEX = 6;
const UNASSIGNED_JOB_INDEX = 12;

/** Indexes into the repairs, with the common ones repeated. A vehicle's consecutive jobs differ. */
const REPAIR_INDEXES = [3, 1, 0, 4, 0, 2, 6, 1, 5, 3, 0];

export interface DemoRecords {
  garage: DemoGarage;
  customers: DemoCustomers;
  repairs: DemoRepair[];
}

export function getCyclicItem<Item>(items: Item[], index: number): Item {
  return requireFound(items[index % items.length], 'item', { index: String(index) });
}

/** Returns the ID of the demo owner's open job. */
export async function seedJobs(
  devApp: DevApp,
  { garage, customers, repairs }: DemoRecords,
): Promise<string> {
  const now = new Date();
  const { mainLocation, secondLocation } = garage;
  const locations = [
    mainLocation,
    { ...mainLocation, mechanic: secondLocation.mechanic },
    secondLocation,
  ];
  const vehicles = [...customers.walkInVehicles, customers.ownerRav4];
  const fleetJobs = await seedFleetCustomer(devApp, garage.advisor);

  function createPlan(index: number, createdAt: Date, finalStage: Stage): JobPlan {
    return {
      advisor: garage.advisor,
      vehicle: getCyclicItem(vehicles, index),
      location: getCyclicItem(locations, index),
      repair: getCyclicItem(repairs, getCyclicItem(REPAIR_INDEXES, index)),
      createdAt,
      // Older jobs take longer, so that Insights shows a falling turnaround.
      minutesPerStage: 35 + Math.floor(index / 8),
      finalStage,
      isPaid: differenceInDays(now, createdAt) > UNPAID_DAY_COUNT,
    };
  }

  for (let dayOffset = HISTORY_DAY_COUNT; dayOffset > 0; dayOffset -= 1) {
    const openingTime = setHours(subDays(new TZDate(now, DEMO_TIME_ZONE), dayOffset), 8);
    // The earlier half has fewer jobs, so that Insights shows growth.
    const isSkippedDay = dayOffset > HISTORY_DAY_COUNT / 2 && dayOffset % 4 === 0;
    const plan = createPlan(CURRENT_STAGES.length + dayOffset, new Date(openingTime), 'delivered');
    const fleetJob = fleetJobs.find(({ ageInDays }) => ageInDays === dayOffset);
    if (fleetJob) {
      await seedJob(devApp, { ...plan, ...fleetJob, location: mainLocation });
    } else if (!isSunday(openingTime) && !isSkippedDay) {
      await seedJob(devApp, plan);
    }
  }
  for (const [index, stage] of CURRENT_STAGES.entries()) {
    const isOverdue = index === OVERDUE_JOB_INDEX;
    const remainingStageCount =
      stage === 'cancelled' ? 1 : STAGES.indexOf('delivered') - STAGES.indexOf(stage);
    const promisedAt = addOpeningHours(now, isOverdue ? -1 : remainingStageCount);
    const createdAt = isOverdue ? subHours(promisedAt, 4) : subMinutes(now, 340 - index * 10);
    const jobId = await seedJob(devApp, {
      ...createPlan(index, createdAt, stage),
      promisedAt,
      isUnassigned: index === UNASSIGNED_JOB_INDEX,
    });
    if (index === TIMER_JOB_INDEX) {
      devApp.clock.setTime(subMinutes(now, 42));
      await devApp.app.get(TimersService).runCommand(mainLocation.mechanic, jobId, 'start');
    }
    if (index === DEPOSIT_JOB_INDEX) {
      const deposit = { amount: 100, method: 'card' } as const;
      await devApp.app.get(PaymentRecorder).recordDeposit(garage.advisor, jobId, deposit);
    }
  }
  return seedJob(devApp, {
    ...createPlan(1, subMinutes(now, 75), 'awaiting_approval'),
    vehicle: customers.ownerCivic,
    location: mainLocation,
  });
}
