import { InvoiceIssuer } from '../../src/billing/invoice-issuer.service.js';
import { PaymentRecorder } from '../../src/billing/payment-recorder.service.js';
import type { Staff } from '../../src/common/access/session.js';
import { EstimateResponsesService } from '../../src/jobs/estimates/estimate-responses.service.js';
import { EstimatesService } from '../../src/jobs/estimates/estimates.service.js';
import type { Job } from '../../src/jobs/jobs.schemas.js';
import { JobsService } from '../../src/jobs/jobs.service.js';
import { type Stage, STAGES } from '../../src/jobs/stage-rules.js';
import { TimersService } from '../../src/jobs/time/timers.service.js';
import { LineItemsService } from '../../src/jobs/work/line-items.service.js';
import { ServicePackagesService } from '../../src/jobs/work/service-packages.service.js';
import { JobCreationService } from '../../src/workflows/jobs/job-creation.service.js';
import { JobStagesService } from '../../src/workflows/jobs/job-stages.service.js';
import type { DevApp } from '../create-dev-app.js';
import { addOpeningHours } from './calendar.js';
import type { DemoRepair } from './catalog.js';
import type { DemoVehicle } from './customers.js';
import type { DemoLocation } from './garages.js';

const OPTIONAL_LINE = {
  kind: 'part',
  description: 'Cabin air filter',
  qty: 1,
  unitPrice: 32,
  isOptional: true,
} as const;

export interface JobPlan {
  advisor: Staff;
  vehicle: DemoVehicle;
  location: DemoLocation;
  repair: DemoRepair;
  createdAt: Date;
  /** Defaults to six opening hours after `createdAt`. */
  promisedAt?: Date;
  isUnassigned?: boolean;
  minutesPerStage: number;
  finalStage: Stage;
  isPaid: boolean;
}

async function enterStage({ app }: DevApp, plan: JobPlan, job: Job, stage: Stage): Promise<void> {
  const { advisor, location } = plan;
  const [estimate] = job.estimates;
  if (stage === 'awaiting_approval') {
    await app.get(ServicePackagesService).addJobService(location.mechanic, job.id, plan.repair);
    if (plan.finalStage === stage) {
      await app.get(LineItemsService).createLineItem(location.mechanic, job.id, OPTIONAL_LINE);
    }
    await app.get(EstimatesService).sendEstimate(advisor, job.id, {});
  } else if (estimate?.status === 'sent') {
    const response = { status: 'approved', responseChannel: 'phone' } as const;
    await app.get(EstimateResponsesService).respondToEstimate(advisor, estimate.id, response);
  } else {
    const note = stage === 'cancelled' ? 'Customer will come back next month' : null;
    const move = { stage, expectedStage: job.stage, note, shouldUseRemainingParts: true };
    await app.get(JobStagesService).moveJobStage(location.mechanic, job.id, move);
  }
}

/** Skips the open jobs, which overlap in time. */
async function trackTime(
  { app }: DevApp,
  plan: JobPlan,
  jobId: string,
  stage: Stage,
): Promise<void> {
  if (plan.finalStage === 'delivered' && (stage === 'in_progress' || stage === 'ready')) {
    const action = stage === 'ready' ? 'stop' : 'start';
    await app.get(TimersService).runCommand(plan.location.mechanic, jobId, action);
  }
}

async function invoiceJob({ app }: DevApp, { advisor, isPaid }: JobPlan, job: Job): Promise<void> {
  const invoice = await app.get(InvoiceIssuer).createInvoice(advisor, job.id, {});
  if (isPaid) {
    const payment = { method: 'card', amount: invoice.total } as const;
    await app.get(PaymentRecorder).recordPayment(advisor, invoice.id, payment);
  }
}

/** Takes one job from its job card to `plan.finalStage`. Returns its ID. */
export async function seedJob(devApp: DevApp, plan: JobPlan): Promise<string> {
  const { app, clock } = devApp;
  const { advisor, vehicle, location, finalStage } = plan;
  clock.setTime(plan.createdAt);
  vehicle.odometer += 840;
  const input = {
    ...vehicle,
    locationId: location.id,
    odometerIn: vehicle.odometer,
    complaint: plan.repair.complaint,
    mechanicId: plan.isUnassigned ? undefined : location.mechanic.id,
    promisedAt: (plan.promisedAt ?? addOpeningHours(plan.createdAt, 6)).toISOString(),
  };
  let job = await app.get(JobCreationService).createJob(advisor, input);

  const stages =
    finalStage === 'cancelled' ? [finalStage] : STAGES.slice(1, STAGES.indexOf(finalStage) + 1);
  for (const stage of stages) {
    clock.advanceMinutes(plan.minutesPerStage);
    await enterStage(devApp, plan, job, stage);
    await trackTime(devApp, plan, job.id, stage);
    if (stage === 'ready') {
      await invoiceJob(devApp, plan, job);
    }
    job = await app.get(JobsService).getJob(advisor, job.id);
  }
  return job.id;
}
