import {
  type BeforeApplicationShutdown,
  Injectable,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { type CronItem, parseCronItems, type Task, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import { Database } from '../database/database.js';
import { WorkerPool } from './worker-pool.js';

const CONCURRENT_TASK_COUNT = 8;

const payloadSchema = z.object({ id: z.string() });

type RecordHandler = (recordId: string) => Promise<void>;

function createTask(handler: RecordHandler): Task {
  return (payload) => handler(payloadSchema.parse(payload).id);
}

/** Runs background tasks from the PostgreSQL queue. Services register theirs in `onModuleInit`. */
@Injectable()
export class TaskRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly smsTaskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly workerPools: WorkerPool[] = [];

  constructor(private readonly database: Database) {}

  /** `handler` receives a record ID from `enqueueTasks`, and is retried when it throws. */
  registerTask(taskName: string, handler: RecordHandler): void {
    this.taskList[taskName] = createTask(handler);
  }

  /** Like `registerTask`, on separate workers, so that a slow SMS gateway delays no other task. */
  registerSmsTask(taskName: string, handler: RecordHandler): void {
    this.smsTaskList[taskName] = createTask(handler);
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
