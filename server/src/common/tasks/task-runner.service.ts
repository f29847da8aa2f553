import {
  type BeforeApplicationShutdown,
  Injectable,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { type CronItem, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import { Database } from '../database/database.js';
import { workerLogger } from './worker-logger.js';

const CONCURRENT_TASK_COUNT = 8;

const payloadSchema = z.object({ id: z.string() });

/** Runs background tasks from the PostgreSQL queue. Services register theirs in `onModuleInit`. */
@Injectable()
export class TaskRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private runner?: Runner;

  constructor(private readonly database: Database) {}

  /** `handler` receives a record ID from `enqueueTasks`, and is retried when it throws. */
  registerTask(taskName: string, handler: (recordId: string) => Promise<void>): void {
    this.taskList[taskName] = (payload) => handler(payloadSchema.parse(payload).id);
  }

  /** Each occurrence of `cronPattern` (UTC) runs on one process. */
  scheduleTask(taskName: string, cronPattern: string, handler: () => Promise<void>): void {
    this.taskList[taskName] = handler;
    this.cronItems.push({ task: taskName, match: cronPattern });
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.database.pool,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.cronItems),
      concurrency: CONCURRENT_TASK_COUNT,
      noHandleSignals: true,
      logger: workerLogger,
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
