import type { Actor, UserActor } from '../common/access/actor.js';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError, requireFound } from '../common/errors/api-error.js';
import { findJobInvoice, findJobViewInScope, type JobDetailView } from './job-views.repository.js';
import {
  type AccessibleJob,
  findJobInScope,
  type JobRow,
  type JobScope,
} from './jobs.repository.js';

/** The holder of a tracking link. `jobId` is the job that `trackingToken` resolved to. */
export interface TrackingActor extends Actor {
  userId: null;
  jobId: string;
  trackingToken: string;
}

export type CustomerActor = UserActor | TrackingActor;
export type JobActor = Staff | CustomerActor;

interface AccessOptions {
  shouldLock?: boolean;
  /** For a request that names a child row, so that the 404 does not disclose `jobId`. */
  resourceName?: string;
  lookup?: Record<string, string>;
}

export function isStaffActor(actor: JobActor): actor is Staff {
  return 'locationIds' in actor;
}

function getJobScope(actor: JobActor): JobScope {
  if (isStaffActor(actor)) {
    return { locationIds: actor.locationIds };
  }
  return actor.userId === null
    ? { trackingToken: actor.trackingToken }
    : { ownerUserId: actor.userId };
}

/** The access check for staff, owners and tracking links. Answers 404 outside the scope of `actor`. */
export async function requireJob(
  client: DatabaseClient,
  actor: JobActor,
  jobId: string,
  { shouldLock = false, resourceName = 'job', lookup = { jobId } }: AccessOptions = {},
): Promise<AccessibleJob> {
  const scope = getJobScope(actor);
  const job = requireFound(
    await findJobInScope(client, scope, jobId, shouldLock),
    resourceName,
    lookup,
  );
  // After a lock wait, PostgreSQL rereads only the `jobs` row. Ownership is stored in `customers`.
  return shouldLock && scope.ownerUserId
    ? requireJob(client, actor, jobId, { resourceName, lookup })
    : job;
}

/** `requireJob`, `getJobView` and `getJobWork` in one statement. */
export async function requireJobView(
  client: DatabaseClient,
  actor: JobActor,
  jobId: string,
): Promise<JobDetailView> {
  return requireFound(await findJobViewInScope(client, getJobScope(actor), jobId), 'job', {
    jobId,
  });
}

/** Every write to a job or its child rows takes this lock first, which serializes them. */
export function lockJob(
  client: DatabaseClient,
  actor: JobActor,
  jobId: string,
  options?: AccessOptions,
): Promise<AccessibleJob> {
  return requireJob(client, actor, jobId, { ...options, shouldLock: true });
}

/** A non-void invoice makes the intake, lines and estimates of `job` read-only. */
export async function rejectInvoicedJob(client: DatabaseClient, job: JobRow): Promise<void> {
  const invoice = await findJobInvoice(client, job.id);
  if (invoice) {
    throw new ApiError(
      'JOB_INVOICED',
      `jobId ${job.id} has the non-void invoice ${invoice.number}`,
    );
  }
}

export async function lockEditableJob(
  client: DatabaseClient,
  staff: Staff,
  jobId: string,
  options?: AccessOptions,
): Promise<JobRow> {
  const job = await lockJob(client, staff, jobId, options);
  await rejectInvoicedJob(client, job);
  return job;
}
