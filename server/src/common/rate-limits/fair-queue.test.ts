import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { FairQueue } from './fair-queue.js';

/** Enqueues one pending operation per name. The first letter of a name is its tenant. */
async function enqueueOperations(queue, names) {
  const resolversByStartedName = new Map();
  for (const name of names) {
    void queue.runOperation(
      name[0],
      () => new Promise((resolve) => resolversByStartedName.set(name, resolve)),
    );
  }
  await setImmediate();
  return resolversByStartedName;
}

it("starts another tenant's operation beside a tenant's backlog", async () => {
  const started = await enqueueOperations(new FairQueue(2), ['a1', 'a2', 'a3', 'a4', 'b1']);

  expect([...started.keys()]).toEqual(['a1', 'b1']);
});

it('runs at most slotCount operations', async () => {
  const started = await enqueueOperations(new FairQueue(2), ['a1', 'b1', 'c1']);

  expect([...started.keys()]).toEqual(['a1', 'b1']);
});

it('gives a free slot to the tenant that has not had one', async () => {
  const started = await enqueueOperations(new FairQueue(1), ['a1', 'a2', 'b1']);

  started.get('a1')();
  await setImmediate();

  expect([...started.keys()]).toEqual(['a1', 'b1']);
});

it('stops counting an operation that has failed', async () => {
  const queue = new FairQueue(1);

  await expect(queue.runOperation('a', () => Promise.reject(new Error('Failed')))).rejects.toThrow(
    'Failed',
  );

  expect(queue.countAllOperations()).toBe(0);
});
