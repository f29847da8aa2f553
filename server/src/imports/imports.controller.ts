import { Controller, Get, Param, Post, Query, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsFile } from '../common/decorators.js';
import { AcceptsFile, FileContent } from '../common/file-upload.js';
import { WorkLimiter } from '../common/rate-limits/work-limiter.service.js';
import { CustomerImportsService } from './customer-imports.service.js';
import { MAX_FILE_MEGABYTES } from './import-limits.js';
import { createTemplateFile } from './import-templates.js';
import {
  type GarageImportQuery,
  garageImportQuerySchema,
  type ImportKind,
  importKindSchema,
  type ImportResult,
  importResultSchema,
  type LogImportQuery,
  logImportQuerySchema,
  type PartImportQuery,
  partImportQuerySchema,
} from './imports.schemas.js';
import { ImportsService } from './imports.service.js';

@Controller()
export class ImportsController {
  constructor(
    private readonly customerImportsService: CustomerImportsService,
    private readonly importsService: ImportsService,
    private readonly workLimiter: WorkLimiter,
  ) {}

  @Get('imports/templates/:kind')
  @Audience('public')
  @ReturnsFile('text/csv')
  getImportTemplate(@Param('kind', { schema: importKindSchema }) kind: ImportKind): StreamableFile {
    return createTemplateFile(kind);
  }

  @Post('imports/customers')
  @Audience('admin')
  @AcceptsFile(MAX_FILE_MEGABYTES, 'IMPORT_TOO_LARGE')
  @Returns(importResultSchema)
  importCustomers(
    @CurrentStaff() staff: Staff,
    @FileContent() content: Buffer,
    @Query({ schema: garageImportQuerySchema }) query: GarageImportQuery,
  ): Promise<ImportResult> {
    return this.workLimiter.runOperation('imports', staff, () =>
      this.customerImportsService.importCustomers(staff, content, query),
    );
  }

  @Post('imports/parts')
  @Audience('admin')
  @AcceptsFile(MAX_FILE_MEGABYTES, 'IMPORT_TOO_LARGE')
  @Returns(importResultSchema)
  importParts(
    @CurrentStaff() staff: Staff,
    @FileContent() content: Buffer,
    @Query({ schema: partImportQuerySchema }) query: PartImportQuery,
  ): Promise<ImportResult> {
    return this.workLimiter.runOperation('imports', staff, () =>
      this.importsService.importParts(staff, content, query),
    );
  }

  @Post('me/vehicles/:id/imports')
  @Audience('user')
  @AcceptsFile(MAX_FILE_MEGABYTES, 'IMPORT_TOO_LARGE')
  @Returns(importResultSchema)
  importLogEntries(
    @CurrentUserId() userId: string,
    @IdParam() vehicleId: string,
    @FileContent() content: Buffer,
    @Query({ schema: logImportQuerySchema }) query: LogImportQuery,
  ): Promise<ImportResult> {
    return this.workLimiter.runOperation('imports', { userId }, () =>
      this.importsService.importLogEntries(userId, vehicleId, content, query),
    );
  }
}
