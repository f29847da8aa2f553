import type { ThreadPoolFactory } from '../src/common/worker-threads/thread-pool-factory.js';

/**
 * Runs a worker module's tasks on the calling thread, so that a test server compiles no module twice.
 * It clones each input and output, as a thread boundary does, and enforces no limit.
 */
export const inlinePoolFactory: ThreadPoolFactory = {
  createPool({ moduleUrl }) {
    const modulePromise = import(moduleUrl);
    return {
      async run(input, { name }) {
        const tasks = await modulePromise;
        return structuredClone(await tasks[name](structuredClone(input)));
      },
      async destroy() {
        await modulePromise;
      },
    };
  },
};
