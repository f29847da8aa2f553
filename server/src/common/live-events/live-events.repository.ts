import type { DatabaseClient } from '../database/database-client.js';
import { LIVE_CHANNEL, type LiveMessage, type LiveResource } from './live-events.schemas.js';

/** Keeps a payload under the 8,000 bytes that NOTIFY accepts. */
const MAX_TOPICS_PER_MESSAGE = 150;

async function notifyListeners(client: DatabaseClient, messages: LiveMessage[]): Promise<void> {
  await client.executeStatement(
    'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    [LIVE_CHANNEL, messages.map((message) => JSON.stringify(message))],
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
