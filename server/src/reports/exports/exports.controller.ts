import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, ReturnsFile } from '../../common/decorators.js';
import { PDF_MEDIA_TYPE } from '../../common/pdf/pdf-file.js';
import {
  type ExportKind,
  exportKindSchema,
  type ExportQuery,
  exportQuerySchema,
  type HistoryPdfQuery,
  historyPdfQuerySchema,
} from './exports.schemas.js';
import { ExportsService } from './exports.service.js';

@Controller()
export class ExportsController {
  constructor(private readonly exportsService: ExportsService) {}

  @Get('exports/:kind')
  @Audience('admin')
  @ReturnsFile('text/csv')
  exportRecords(
    @CurrentStaff() staff: Staff,
    @Param('kind', { schema: exportKindSchema }) kind: ExportKind,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ): Promise<StreamableFile> {
    return this.exportsService.exportRecords(staff, kind, query);
  }

  @Get('me/vehicles/:id/history/pdf')
  @Audience('user')
  @ReturnsFile(PDF_MEDIA_TYPE)
  getHistoryPdf(
    @CurrentUserId() userId: string,
    @IdParam() vehicleId: string,
    @Query({ schema: historyPdfQuerySchema }) query: HistoryPdfQuery,
  ): Promise<StreamableFile> {
    return this.exportsService.getHistoryPdf(userId, vehicleId, query);
  }
}
