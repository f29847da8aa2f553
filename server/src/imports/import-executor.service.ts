import { Injectable } from '@nestjs/common';
import { WORK_SLOT_COUNT } from '../common/rate-limits/work-limits.js';
import { ThreadExecutor } from '../common/worker-threads/thread-executor.js';
import { ThreadPoolFactory } from '../common/worker-threads/thread-pool-factory.js';
import type * as ImportTasks from './imports.worker.js';

@Injectable()
export class ImportExecutor extends ThreadExecutor<typeof ImportTasks> {
  constructor(poolFactory: ThreadPoolFactory) {
    super(poolFactory, {
      moduleUrl: import.meta.resolve('./imports.worker.js'),
      minThreadCount: 0,
      maxThreadCount: WORK_SLOT_COUNT,
      maxHeapMegabytes: 384,
      timeoutMs: 50_000,
      heapErrorCode: 'IMPORT_TOO_LARGE',
    });
  }
}
