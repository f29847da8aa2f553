import { Logger } from '@nestjs/common';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import { workerLogger } from './worker-logger.js';

const RESTART_DELAY_MS = 1000;

/** Keeps a graphile-worker runner running. A runner stops when it cannot store a task's result. */
export class WorkerPool {
  private readonly logger = new Logger(WorkerPool.name);
  private runner?: Runner;
  private restartTimer?: NodeJS.Timeout;
  private restartPromise?: Promise<void>;
  private isStopped = false;

  constructor(private readonly options: RunnerOptions) {}

  async startRunner(): Promise<void> {
    this.runner = await run({
      ...this.options,
      noHandleSignals: true,
      logger: workerLogger,
      // Only batched results are awaited on shutdown. Without batching, a connection
      // error while storing a result is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    void this.runner.promise
      .catch((error: unknown) => this.logger.warn(error))
      .then(() => this.scheduleRestart());
  }

  /** Resolves after the running tasks have finished. */
  async stopRunner(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    await this.restartPromise;
    await this.runner?.stop().catch((error: unknown) => this.logger.warn(error));
  }

  private scheduleRestart(): void {
    this.runner = undefined;
    if (this.isStopped) {
      return;
    }
    this.restartTimer = setTimeout(() => {
      this.restartPromise = this.startRunner().catch((error: unknown) => {
        this.logger.warn(error);
        this.scheduleRestart();
      });
    }, RESTART_DELAY_MS);
  }
}
