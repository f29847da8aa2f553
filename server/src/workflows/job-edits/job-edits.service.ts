import { Injectable } from '@nestjs/common';
import { reassignDeposits } from '../../billing/ledger/deposit-reassignment.js';
import { BookingStatusService } from '../../bookings/booking-status.service.js';
import { lockSchedule } from '../../bookings/schedule.repository.js';
import { requireBillingPermission } from '../../common/access/billing-permission.repository.js';
import type { Staff } from '../../common/access/session.js';
import type { AuditedValues } from '../../common/audit/audit-rules.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { VehicleSelectionService } from '../../customers/vehicle-selection.service.js';
import { lockStaffMemberForShare } from '../../garages/staff/staff.repository.js';
import { storeSignature } from '../../jobs/check-ins/check-ins.repository.js';
import { clearMismatchedComebacks } from '../../jobs/check-ins/comebacks.repository.js';
import { lockJob, rejectInvoicedJob, requireJob } from '../../jobs/job-access.js';
import { getJobView } from '../../jobs/job-views.repository.js';
import { type CheckedInJob, getJob, updateJobIntake } from '../../jobs/jobs.repository.js';
import type { Job } from '../../jobs/jobs.schemas.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { rejectQuote } from '../../jobs/quotes/quote-guards.js';
import { RecordCorrectionsService } from '../../service-history/record-corrections.service.js';
import { lockCustomersAndJobs } from '../merges/merge-guards.js';
import type { JobEdit } from './job-edits.schemas.js';
import { JobReassignmentService } from './job-reassignment.service.js';
import { VehicleReassignmentService } from './vehicle-reassignment.service.js';

/** The fields that a non-void invoice makes read-only. */
const INTAKE_FIELD_NAMES = ['customerId', 'vehicleId', 'odometerIn', 'odometerUnit'] as const;

/** Locks the job's location, then its current and its new customer. */
export async function lockJobParties(
  client: DatabaseClient,
  staff: Staff,
  jobId: string,
  edit: Pick<JobEdit, 'customerId'>,
): Promise<void> {
  await lockSchedule(client, (await requireJob(client, staff, jobId)).locationId);
  // A previous holder of the location's lock may have changed `customerId`.
  const job = await getJob(client, jobId);
  await lockCustomersAndJobs(client, staff.garageId, [
    job.customerId,
    edit.customerId ?? job.customerId,
  ]);
}

export async function getIntakeValues(
  client: DatabaseClient,
  jobId: string,
): Promise<AuditedValues> {
  const { customerId, customerName, vehicleId, vehicle, odometerIn, odometerUnit } =
    await getJobView(client, jobId);
  const { plate } = vehicle;
  return { customerId, customerName, vehicleId, plate, odometer: odometerIn, odometerUnit };
}

@Injectable()
export class JobEditsService {
  constructor(
    private readonly database: Database,
    private readonly bookingStatusService: BookingStatusService,
    private readonly jobReassignmentService: JobReassignmentService,
    private readonly jobsService: JobsService,
    private readonly recordCorrectionsService: RecordCorrectionsService,
    private readonly vehicleReassignmentService: VehicleReassignmentService,
    private readonly vehicleSelectionService: VehicleSelectionService,
  ) {}

  updateJob(staff: Staff, jobId: string, edit: JobEdit): Promise<Job> {
    return this.database.runTransaction(staff, async (client) => {
      if (edit.mechanicId) {
        await lockStaffMemberForShare(client, staff.garageId, edit.mechanicId);
      }
      if (edit.customerId ?? edit.vehicleId) {
        await lockJobParties(client, staff, jobId, edit);
      }
      const job = await lockJob(client, staff, jobId);
      rejectQuote(job);
      const editedJob = { ...job, ...edit };
      if (INTAKE_FIELD_NAMES.some((name) => editedJob[name] !== job[name])) {
        await rejectInvoicedJob(client, job);
        const before = await getIntakeValues(client, jobId);
        await this.correctIntake(client, staff, job, edit);
        const after = await getIntakeValues(client, jobId);
        await recordChange(client, { entity: 'job', jobId, before, after });
      }
      await this.jobsService.applyUpdate(client, staff, await getJob(client, jobId), edit);
      return this.jobsService.loadJob(client, staff, jobId);
    });
  }

  private async correctIntake(
    client: DatabaseClient,
    staff: Staff,
    previousJob: CheckedInJob,
    edit: JobEdit,
  ): Promise<void> {
    const job = await this.resolveEdit(client, previousJob, edit);
    await updateJobIntake(client, job);
    const isCustomerChanged = job.customerId !== previousJob.customerId;
    const isReassigned = isCustomerChanged || job.vehicleId !== previousJob.vehicleId;
    if (job.bookingId && isReassigned) {
      const bookingKey = { id: job.bookingId, locationId: job.locationId };
      await this.bookingStatusService.applyJobEdit(client, bookingKey, job);
    }
    if (isReassigned) {
      await storeSignature(client, job.id, null);
      await clearMismatchedComebacks(client, job.id);
    }
    if (isCustomerChanged) {
      if (edit.shouldMoveDeposits !== undefined) {
        await requireBillingPermission(
          client,
          staff,
          `Reassigning the deposits of jobId ${job.id}`,
        );
      }
      await reassignDeposits(client, job, edit.shouldMoveDeposits);
      await this.jobReassignmentService.transferAccess(client, staff, previousJob);
    }
    await this.recordCorrectionsService.correctJobRecords(client, previousJob, job);
    for (const customerId of new Set([previousJob.customerId, job.customerId])) {
      await publishChange(client, 'customer', customerId, [job.garageId]);
    }
  }

  /** Returns `job` with `edit`, and with the defaults of `vehicleId` and `odometerUnit`. */
  private async resolveEdit(
    client: DatabaseClient,
    job: CheckedInJob,
    edit: JobEdit,
  ): Promise<CheckedInJob> {
    const editedJob = { ...job, ...edit };
    const { customerId, locationId } = editedJob;
    if (customerId === job.customerId && editedJob.vehicleId === job.vehicleId) {
      return editedJob;
    }
    const vehicleId =
      edit.vehicleId ??
      (await this.vehicleReassignmentService.reassignVehicle(client, job, customerId));
    const { vehicle } = await this.vehicleSelectionService.resolveSelection(client, job.garageId, {
      locationId,
      customerId,
      vehicleId,
    });
    const { odometerUnit } = edit.vehicleId ? vehicle : job;
    return { ...job, odometerUnit, ...edit, vehicleId };
  }
}
