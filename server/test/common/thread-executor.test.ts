import { expect, it, onTestFinished } from 'vitest';
import { ThreadExecutor } from '../../src/common/worker-threads/thread-executor.js';
import { piscinaPoolFactory } from '../../src/common/worker-threads/thread-pool-factory.js';

function createExecutor(overrides = {}) {
  const executor = new ThreadExecutor(piscinaPoolFactory, {
    moduleUrl: new URL('fixture.worker.js', import.meta.url).href,
    minThreadCount: 0,
    maxThreadCount: 1,
    maxHeapMegabytes: 16,
    timeoutMs: 60_000,
    heapErrorCode: 'PDF_TOO_LARGE',
    ...overrides,
  });
  onTestFinished(() => executor.onApplicationShutdown());
  return executor;
}

it('ends a task that exceeds timeoutMs', async () => {
  await expect(createExecutor({ timeoutMs: 100 }).runTask('blockThread')).rejects.toMatchObject({
    code: 'SERVICE_UNAVAILABLE',
    message: 'blockThread exceeded the timeout of 100 ms',
  });
});

it('ends a task that exceeds maxHeapMegabytes', async () => {
  await expect(createExecutor().runTask('exhaustHeap')).rejects.toMatchObject({
    code: 'PDF_TOO_LARGE',
    message: 'exhaustHeap exceeded the heap limit of 16 MB',
  });
});

it('replaces a thread that has exceeded a limit', async () => {
  const executor = createExecutor();
  await expect(executor.runTask('exhaustHeap')).rejects.toThrow('heap limit');

  expect(await executor.runTask('echoInput', 'next')).toBe('next');
});
