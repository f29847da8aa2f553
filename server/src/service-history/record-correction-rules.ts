import { SERVICE_INTERVAL_BY_UNIT } from '../customers/reminders/reminder-rules.js';
import type { JobRow } from '../jobs/jobs.repository.js';
import type { JobRecord } from './service-records.repository.js';

/** The reading at delivery follows `odometerIn` if they were equal, and is never below it. */
export function correctRecord(record: JobRecord, previousJob: JobRow, job: JobRow): JobRecord {
  const isDefault = record.odometer === previousJob.odometerIn;
  const odometer = isDefault ? job.odometerIn : Math.max(record.odometer, job.odometerIn);
  return { ...record, vehicleId: job.vehicleId, odometer, odometerUnit: job.odometerUnit };
}

/** Keeps a `dueOdometer` that staff chose, unless the corrected reading has reached it. */
export function correctDueOdometer(
  dueOdometer: number | null,
  previousRecord: JobRecord,
  record: JobRecord,
): number | null {
  const getDefault = ({ odometer, odometerUnit }: JobRecord): number =>
    odometer + SERVICE_INTERVAL_BY_UNIT[odometerUnit];
  const isOutdated =
    dueOdometer !== null &&
    (dueOdometer === getDefault(previousRecord) || dueOdometer <= record.odometer);
  return isOutdated ? getDefault(record) : dueOdometer;
}
