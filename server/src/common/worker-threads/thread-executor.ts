import { Logger } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/error-codes.js';
import type { ThreadOptions, ThreadPool, ThreadPoolFactory } from './thread-pool-factory.js';
import type { TaskResult, ThreadTask } from './thread-task.js';

type TaskInput<Task> =
  Task extends ThreadTask<infer Input extends unknown[], unknown> ? Input : never;
type TaskOutput<Task> = Task extends ThreadTask<never, infer Output> ? Output : never;

interface ExecutorOptions extends ThreadOptions {
  /** Elapsed time depends on the host's load, so a timeout is `SERVICE_UNAVAILABLE`. */
  timeoutMs: number;
  /** The code for a task that exceeds `maxHeapMegabytes`. */
  heapErrorCode: ErrorCode;
}

const outOfMemoryErrorSchema = z.object({ code: z.literal('ERR_WORKER_OUT_OF_MEMORY') });

/** Runs the exports of a worker module on threads. A task that exceeds a limit ends its thread. */
export class ThreadExecutor<Tasks> {
  private readonly logger = new Logger(ThreadExecutor.name);
  private readonly pool: ThreadPool;

  constructor(
    poolFactory: ThreadPoolFactory,
    private readonly options: ExecutorOptions,
  ) {
    this.pool = poolFactory.createPool(options, (error) => this.logger.error(error));
  }

  async runTask<Name extends keyof Tasks & string>(
    name: Name,
    ...input: TaskInput<Tasks[Name]>
  ): Promise<TaskOutput<Tasks[Name]>> {
    const { timeoutMs, maxHeapMegabytes, heapErrorCode } = this.options;
    const signal = AbortSignal.timeout(timeoutMs);
    const result = (await this.pool.run(input, { name, signal }).catch((error: unknown) => {
      if (signal.aborted) {
        throw new ApiError(
          'SERVICE_UNAVAILABLE',
          `${name} exceeded the timeout of ${timeoutMs} ms`,
        );
      }
      throw outOfMemoryErrorSchema.safeParse(error).success
        ? new ApiError(heapErrorCode, `${name} exceeded the heap limit of ${maxHeapMegabytes} MB`)
        : error;
    })) as TaskResult<TaskOutput<Tasks[Name]>>;
    if ('error' in result) {
      throw new ApiError(result.error.code, result.error.message, result.error.fieldErrors);
    }
    return result.output;
  }

  /** Nest calls it on a provider after the last request has finished. */
  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
