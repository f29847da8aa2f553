import { SERVICE_INTERVAL_BY_UNIT } from '../customers/reminders/reminder-rules.js';
import type { JobSummary } from '../jobs/jobs.schemas.js';

type JobReading = Pick<JobSummary, 'vehicleId' | 'odometerIn' | 'odometerUnit'>;
type RecordReading = Omit<JobReading, 'odometerIn'> & { odometer: number };

/** The reading at delivery follows `odometerIn` if they were equal, and is never below it. */
export function correctRecord<Row extends RecordReading>(
  record: Row,
  previousJob: JobReading,
  job: JobReading,
): Row {
  const isDefault = record.odometer === previousJob.odometerIn;
  const odometer = isDefault ? job.odometerIn : Math.max(record.odometer, job.odometerIn);
  return { ...record, vehicleId: job.vehicleId, odometer, odometerUnit: job.odometerUnit };
}

/** Keeps a `dueOdometer` that staff chose, unless the corrected reading has reached it. */
export function correctDueOdometer(
  dueOdometer: number | null,
  previousRecord: RecordReading,
  record: RecordReading,
): number | null {
  const getDefault = ({ odometer, odometerUnit }: RecordReading): number =>
    odometer + SERVICE_INTERVAL_BY_UNIT[odometerUnit];
  const isOutdated =
    dueOdometer !== null &&
    (dueOdometer === getDefault(previousRecord) || dueOdometer <= record.odometer);
  return isOutdated ? getDefault(record) : dueOdometer;
}
