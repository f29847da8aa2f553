import { Injectable, type StreamableFile } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { MediaService } from '../../common/media/media.service.js';
import { createPdfResponse } from '../../common/pdf/pdf-file.js';
import { PdfRenderer } from '../../common/pdf/pdf-renderer.service.js';
import { createCsvResponse } from '../exports/export-csv.js';
import type { CsvOptions } from '../reports.schemas.js';
import type { ReportContent } from './report-content.js';
import { generateReportCsv } from './report-csv.js';
import { getReportIssuer } from './report-files.repository.js';
import { describeReport } from './report-pdf.js';

function createFileName({ title, scope }: ReportContent, extension: string): string {
  const dates = new Set([scope.from, scope.to]);
  return `${title.toLowerCase()}-${[...dates].join('-to-')}.${extension}`;
}

@Injectable()
export class ReportFilesService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly pdfRenderer: PdfRenderer,
  ) {}

  async createPdf(staff: Staff, content: ReportContent): Promise<StreamableFile> {
    const { logoMediaId, name } = await getReportIssuer(this.database, content.scope.locationIds);
    const logo = await this.mediaService.findThumbnail(logoMediaId);
    const description = await describeReport(content, {
      name,
      countryCode: content.scope.countryCode,
    });
    const fileName = createFileName(content, 'pdf');
    return createPdfResponse(
      await this.pdfRenderer.renderDocument(staff, { ...description, logo, fileName }),
    );
  }

  createCsv(content: ReportContent, options: CsvOptions): StreamableFile {
    return createCsvResponse(createFileName(content, 'csv'), generateReportCsv(content, options));
  }
}
