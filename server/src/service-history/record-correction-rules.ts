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

interface IntervalStart {
  odometer: number;
  /** The job's service interval. Null when it has only months. */
  distance: number | null;
}

/** Keeps a `dueOdometer` that staff chose, unless the corrected reading has reached it. */
export function correctDueOdometer(
  dueOdometer: number | null,
  previous: IntervalStart,
  { odometer, distance }: IntervalStart,
): number | null {
  if (dueOdometer === null) {
    return null;
  }
  const storedDistance = dueOdometer - previous.odometer;
  const isOutdated = storedDistance === previous.distance || dueOdometer <= odometer;
  return isOutdated ? odometer + (distance ?? storedDistance) : dueOdometer;
}
