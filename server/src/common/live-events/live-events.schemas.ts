import { z } from 'zod';
import { createTextSchema } from '../schemas.js';

export const LIVE_CHANNEL = 'live_events';
export const CHECKPOINT_CHANNEL = 'live_checkpoints';

/** The resource names of change events. The app uses them as the roots of its query keys. */
export const LIVE_RESOURCES = [
  'booking',
  'customer',
  'follow_up',
  'garage',
  'invoice',
  'job',
  'job_activity',
  'message',
  'notification',
  'part',
  'profile',
  'reminder',
  'service',
  'service_record',
  'staff',
  'vehicle',
] as const;
export type LiveResource = (typeof LIVE_RESOURCES)[number];

/** A message between server processes. A topic is a session, user, garage, location or job ID. */
export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('change'),
    topics: z.array(z.string()),
    resource: z.string(),
    id: z.string(),
  }),
  z.object({ type: z.literal('disconnect'), topics: z.array(z.string()) }),
]);
export type LiveMessage = z.output<typeof liveMessageSchema>;

/** `snapshot` is a `pg_snapshot`. Snapshots are comparable only within one `epoch`. */
export const checkpointSchema = z.object({ epoch: z.string(), snapshot: z.string() });
export type Checkpoint = z.output<typeof checkpointSchema>;

/** Both fields are null for a disconnect message. */
export interface StoredEvent {
  resource: string | null;
  id: string | null;
}

/** A client that resumes sends a null `cursor` at its first subscription. Others omit it. */
export const resumptionRequestSchema = z.object({ cursor: z.string().nullish() });

export const credentialsSchema = z.union([
  z.object({ sessionToken: createTextSchema(100) }),
  z.object({ trackingToken: createTextSchema(100) }),
  z.object({ shareToken: createTextSchema(100) }),
]);
export type Credentials = z.output<typeof credentialsSchema>;
