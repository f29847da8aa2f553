import type { DatabaseClient } from '../database/database-client.js';
import {
  type Checkpoint,
  LIVE_CHANNEL,
  type LiveMessage,
  type LiveResource,
  type StoredEvent,
} from './live-events.schemas.js';

/** Keeps a payload under the 8,000 bytes that NOTIFY accepts. */
const MAX_TOPICS_PER_MESSAGE = 150;

/** A restart or failover changes the start time in `epoch`, and a restore changes the table's OID. */
export const SELECT_CHECKPOINT = `SELECT pg_current_snapshot()::text AS snapshot,
  concat(extract(epoch FROM pg_postmaster_start_time()), '/', to_regclass('live_events')::oid) AS epoch`;

async function notifyListeners(client: DatabaseClient, messages: LiveMessage[]): Promise<void> {
  await client.executeStatement(
    {
      name: 'notify_listeners',
      text: `WITH stored_events AS (
         INSERT INTO live_events (topic, resource, record_id, created_at)
         SELECT json_array_elements_text(message -> 'topics'), message ->> 'resource', message ->> 'id', $3
         FROM unnest($2::text[]::json[]) AS message
       )
       SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload`,
    },
    [
      LIVE_CHANNEL,
      messages.map((message) => JSON.stringify(message)),
      client.clock.getCurrentTime(),
    ],
  );
}

function publishMessage(client: DatabaseClient, message: LiveMessage): Promise<void> {
  const messages: LiveMessage[] = [];
  for (let index = 0; index < message.topics.length; index += MAX_TOPICS_PER_MESSAGE) {
    messages.push({
      ...message,
      topics: message.topics.slice(index, index + MAX_TOPICS_PER_MESSAGE),
    });
  }
  return client.addToBatch(notifyListeners, messages);
}

/** On commit, tells the subscribers of `topics` to refetch. A null topic is ignored. */
export function publishChange(
  client: DatabaseClient,
  resource: LiveResource,
  id: string,
  topics: (string | null)[],
): Promise<void> {
  const definedTopics = topics.filter((topic) => topic !== null);
  return publishMessage(client, { type: 'change', resource, id, topics: definedTopics });
}

/** On commit, closes the sockets of `topics`. Their clients authenticate again and refetch all. */
export function disconnectSubscribers(client: DatabaseClient, topics: string[]): Promise<void> {
  return publishMessage(client, { type: 'disconnect', topics });
}

export function getCheckpoint(client: DatabaseClient): Promise<Checkpoint> {
  return client.queryRow(SELECT_CHECKPOINT);
}

/** Returns the distinct events of the transactions that had not committed at `snapshot`. */
export function listEventsAfterSnapshot(
  client: DatabaseClient,
  snapshot: string,
  topics: string[],
  rowLimit: number,
): Promise<StoredEvent[]> {
  return client.queryRows(
    `SELECT DISTINCT resource, record_id AS id FROM live_events
     WHERE topic = ANY ($2) AND transaction_id >= pg_snapshot_xmin($1)
       AND NOT pg_visible_in_snapshot(transaction_id, $1)
     LIMIT $3`,
    [snapshot, topics, rowLimit],
  );
}

export async function deleteEventsCreatedBefore(
  client: DatabaseClient,
  cutoff: Date,
): Promise<void> {
  await client.executeStatement('DELETE FROM live_events WHERE created_at < $1', [cutoff]);
}

export async function deleteUserEvents(client: DatabaseClient, userId: string): Promise<void> {
  await client.executeStatement('DELETE FROM live_events WHERE topic = $1', [userId]);
}
