import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { type CronItem, parseCronItems, type Task, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import { Database } from '../database/database.js';
import { getRetryDelaySeconds } from './retry-rules.js';
import { enqueueTasks } from './tasks.repository.js';
import { WorkerPool } from './worker-pool.js';

const CONCURRENT_TASK_COUNT = 8;

const payloadSchema = z.object({ id: z.string(), attemptNumber: z.int().default(1) });

type RecordHandler = (recordId: string, isLastAttempt: boolean) => Promise<void>;

/** Runs background tasks from the PostgreSQL queue. Services register theirs in `onModuleInit`. */
@Injectable()
export class TaskRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(TaskRunner.name);
  private readonly taskList: TaskList = {};
  private readonly smsTaskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly workerPools: WorkerPool[] = [];

  constructor(private readonly database: Database) {}

  /** `handler` receives a record ID from `enqueueTasks`, and is retried when it throws. */
  registerTask(taskName: string, handler: RecordHandler): void {
    this.taskList[taskName] = this.createTask(taskName, handler);
  }

  /** Like `registerTask`, on separate workers, so that a slow SMS gateway delays no other task. */
  registerSmsTask(taskName: string, handler: RecordHandler): void {
    this.smsTaskList[taskName] = this.createTask(taskName, handler);
  }

  /** Each occurrence of `cronPattern` (UTC) runs on one process. */
  scheduleTask(taskName: string, cronPattern: string, handler: () => Promise<void>): void {
    this.taskList[taskName] = handler;
    this.cronItems.push({ task: taskName, match: cronPattern });
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.startWorkerPool(this.taskList, this.cronItems);
    await this.startWorkerPool(this.smsTaskList, []);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.workerPools.map((workerPool) => workerPool.stopRunner()));
  }

  /** Enqueues the retry itself, because the queue's backoff is fixed at 3, 7 and 20 seconds. */
  private createTask(taskName: string, handler: RecordHandler): Task {
    return async (payload) => {
      const { id, attemptNumber } = payloadSchema.parse(payload);
      const delaySeconds = getRetryDelaySeconds(attemptNumber);
      try {
        await handler(id, delaySeconds === undefined);
      } catch (error) {
        this.logger.warn(
          `${taskName} failed for id ${id}, attempt ${attemptNumber}: ${String(error)}`,
        );
        if (delaySeconds !== undefined) {
          const retry = { attemptNumber: attemptNumber + 1, delaySeconds };
          await enqueueTasks(this.database, taskName, [id], retry);
        }
      }
    };
  }

  private startWorkerPool(taskList: TaskList, cronItems: CronItem[]): Promise<void> {
    const workerPool = new WorkerPool({
      pgPool: this.database.pool,
      taskList,
      parsedCronItems: parseCronItems(cronItems),
      concurrency: CONCURRENT_TASK_COUNT,
    });
    this.workerPools.push(workerPool);
    return workerPool.startRunner();
  }
}
