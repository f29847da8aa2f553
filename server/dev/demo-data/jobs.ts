import { addHours, startOfHour, subDays, subMinutes } from 'date-fns';
import { requireFound } from '../../src/common/errors/api-error.js';
import { JobCreationService } from '../../src/job-workflow/job-creation.service.js';
import { JobStagesService } from '../../src/job-workflow/job-stages.service.js';
import { type Stage, STAGES } from '../../src/jobs/stage-rules.js';
import type { DevApp } from '../create-dev-app.js';
import type { DemoCustomers, DemoVehicle } from './customers.js';
import type { DemoGarage, DemoLocation } from './garages.js';

export const HISTORY_DAY_COUNT = 56;

const COMPLAINTS = [
  'Oil change due',
  'Grinding noise when braking',
  'Battery keeps going flat',
  'Full service',
  'Swap to winter tyres',
  'Pulls to the left at speed',
  'Check engine light is on',
];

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

interface JobPlan {
  vehicle: DemoVehicle;
  location: DemoLocation;
  complaint: string;
  createdAt: Date;
  finalStage: Stage;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return requireFound(items[index % items.length], 'Item');
}

async function seedJob({ app, clock }: DevApp, garage: DemoGarage, plan: JobPlan): Promise<void> {
  const { vehicle, location, finalStage } = plan;
  clock.setTime(plan.createdAt);
  vehicle.odometer += 840;
  const input = {
    ...vehicle,
    locationId: location.id,
    odometerIn: vehicle.odometer,
    complaint: plan.complaint,
    mechanicId: location.mechanic.id,
    promisedAt: startOfHour(addHours(plan.createdAt, 8)).toISOString(),
  };
  let job = await app.get(JobCreationService).createJob(garage.advisor, input, null);

  const stages =
    finalStage === 'cancelled' ? [finalStage] : STAGES.slice(1, STAGES.indexOf(finalStage) + 1);
  for (const stage of stages) {
    clock.advanceMinutes(35);
    const note = stage === 'cancelled' ? 'Customer will come back next month' : null;
    const move = { stage, expectedStage: job.stage, note };
    job = await app.get(JobStagesService).moveJobStage(location.mechanic, job.id, move, null);
  }
}

export async function seedJobs(
  devApp: DevApp,
  garage: DemoGarage,
  customers: DemoCustomers,
): Promise<void> {
  const now = new Date();
  const locations = [garage.mainLocation, garage.mainLocation, garage.secondLocation];
  const vehicles = [...customers.walkInVehicles, customers.ownerRav4];

  function createPlan(index: number, createdAt: Date, finalStage: Stage): JobPlan {
    return {
      vehicle: getCyclicItem(vehicles, index),
      location: getCyclicItem(locations, index),
      complaint: getCyclicItem(COMPLAINTS, index),
      createdAt,
      finalStage,
    };
  }

  for (let dayOffset = HISTORY_DAY_COUNT; dayOffset > 0; dayOffset -= 1) {
    await seedJob(devApp, garage, createPlan(dayOffset, subDays(now, dayOffset), 'delivered'));
  }
  for (const [index, stage] of CURRENT_STAGES.entries()) {
    await seedJob(devApp, garage, createPlan(index, subMinutes(now, 260 - index * 10), stage));
  }
  await seedJob(devApp, garage, {
    ...createPlan(1, subMinutes(now, 75), 'awaiting_approval'),
    vehicle: customers.ownerCivic,
  });
}
