import { Controller, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { Returns } from '../common/decorators.js';
import { AcceptsFile, FileContent } from '../common/file-upload.js';
import { WorkLimiter } from '../common/rate-limits/work-limiter.service.js';
import { HistoryImportsService } from './history-imports.service.js';
import { MAX_FILE_MEGABYTES } from './import-limits.js';
import {
  type GarageImportQuery,
  garageImportQuerySchema,
  type ImportResult,
  importResultSchema,
} from './imports.schemas.js';

@Controller('imports/history')
export class HistoryImportsController {
  constructor(
    private readonly historyImportsService: HistoryImportsService,
    private readonly workLimiter: WorkLimiter,
  ) {}

  @Post()
  @Audience('admin')
  @AcceptsFile(MAX_FILE_MEGABYTES, 'IMPORT_TOO_LARGE')
  @Returns(importResultSchema)
  importHistory(
    @CurrentStaff() staff: Staff,
    @FileContent() content: Buffer,
    @Query({ schema: garageImportQuerySchema }) query: GarageImportQuery,
  ): Promise<ImportResult> {
    return this.workLimiter.runOperation('imports', staff, () =>
      this.historyImportsService.importHistory(staff, content, query),
    );
  }
}
