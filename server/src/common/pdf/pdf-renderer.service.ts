import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { wrapInBuffer } from '../buffers.js';
import { type Requester, WorkLimiter } from '../rate-limits/work-limiter.service.js';
import { WORK_SLOT_COUNT } from '../rate-limits/work-limits.js';
import { ThreadExecutor } from '../worker-threads/thread-executor.js';
import { ThreadPoolFactory } from '../worker-threads/thread-pool-factory.js';
import type { PdfDescription } from './pdf-description.js';
import type { PdfFile } from './pdf-file.js';
import type { PosterDescription } from './pdf-poster.js';
import type * as PdfTasks from './pdf.worker.js';

@Injectable()
export class PdfRenderer implements OnApplicationShutdown {
  private readonly executor: ThreadExecutor<typeof PdfTasks>;

  constructor(
    poolFactory: ThreadPoolFactory,
    private readonly workLimiter: WorkLimiter,
  ) {
    this.executor = new ThreadExecutor(poolFactory, {
      moduleUrl: import.meta.resolve('./pdf.worker.js'),
      minThreadCount: 1,
      maxThreadCount: WORK_SLOT_COUNT,
      maxHeapMegabytes: 256,
      timeoutMs: 50_000,
      heapErrorCode: 'PDF_TOO_LARGE',
    });
  }

  renderDocument(requester: Requester, description: PdfDescription): Promise<PdfFile> {
    return this.renderFile(requester, () => this.executor.runTask('renderDocument', description));
  }

  renderPoster(requester: Requester, poster: PosterDescription): Promise<PdfFile> {
    return this.renderFile(requester, () => this.executor.runTask('renderPoster', poster));
  }

  onApplicationShutdown(): Promise<void> {
    return this.executor.onApplicationShutdown();
  }

  private async renderFile(
    requester: Requester,
    runTask: () => Promise<PdfFile>,
  ): Promise<PdfFile> {
    const file = await this.workLimiter.runOperation('pdfs', requester, runTask);
    return { ...file, content: wrapInBuffer(file.content) };
  }
}
