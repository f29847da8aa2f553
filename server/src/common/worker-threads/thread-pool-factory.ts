import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;
const MAX_YOUNG_GENERATION_MEGABYTES = 16;

export interface ThreadOptions {
  moduleUrl: string;
  /** These threads start with the pool. The others start on demand, and exit when idle. */
  minThreadCount: number;
  maxThreadCount: number;
  /** Per thread. Node's `--max-old-space-size` overrides it. */
  maxHeapMegabytes: number;
}

export interface ThreadPool {
  run(input: unknown, options: { name: string; signal: AbortSignal }): Promise<unknown>;
  destroy(): Promise<void>;
}

/** An abstract class, so that it is an injection token. */
export abstract class ThreadPoolFactory {
  abstract createPool(options: ThreadOptions, onError: (error: unknown) => void): ThreadPool;
}

export const piscinaPoolFactory: ThreadPoolFactory = {
  createPool: (options, onError) =>
    new Piscina({
      filename: options.moduleUrl,
      minThreads: options.minThreadCount,
      maxThreads: options.maxThreadCount,
      idleTimeout: IDLE_TIMEOUT_MS,
      // An idle thread keeps its event loop running, so that it can collect garbage.
      atomics: 'disabled',
      resourceLimits: {
        maxOldGenerationSizeMb: options.maxHeapMegabytes,
        maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MEGABYTES,
      },
    }).on('error', onError),
};
