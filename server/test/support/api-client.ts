import { randomBytes } from 'node:crypto';
import supertest from 'supertest';

/** Each client reports its own address from the documentation range, so it has its own rate limits. */
export function createApiClient(server, token?) {
  const client = supertest.agent(server.url);
  const addressSuffix = randomBytes(6).toString('hex').match(/.{4}/g).join(':');
  client.set('X-Forwarded-For', `2001:db8::${addressSuffix}`);
  if (server.httpAgent) {
    client.use((request) => request.agent(server.httpAgent));
    client.set('Accept-Encoding', 'identity');
  }
  if (token) {
    client.set('Authorization', `Bearer ${token}`);
  }
  return Object.assign(client, { server, token });
}

/** Returns the body of a request that a test needs to succeed. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} answered ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

/** Follows `nextCursor` from the first page to the last. */
export async function listAllItems(client, path, query = {}) {
  const page = await readBody(client.get(path).query(query));
  if (!page.nextCursor) {
    return page.items;
  }
  return [
    ...page.items,
    ...(await listAllItems(client, path, { ...query, cursor: page.nextCursor })),
  ];
}
