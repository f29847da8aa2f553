import { z } from 'zod';
import { createTextSchema } from '../schemas.js';

export const LIVE_CHANNEL = 'live_events';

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

export const credentialsSchema = z.union([
  z.object({ sessionToken: createTextSchema(100) }),
  z.object({ trackingToken: createTextSchema(100) }),
  z.object({ shareToken: createTextSchema(100) }),
]);
export type Credentials = z.output<typeof credentialsSchema>;
