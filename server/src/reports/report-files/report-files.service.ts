import { Injectable, type StreamableFile } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { MediaService } from '../../common/media/media.service.js';
import { createPdfResponse, renderPdf } from '../../common/pdf/pdf-document.js';
import { createCsvResponse } from '../exports/export-csv.js';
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
  ) {}

  async createPdf(content: ReportContent): Promise<StreamableFile> {
    const { logoMediaId, ...issuer } = await getReportIssuer(
      this.database,
      content.scope.locationIds,
    );
    const logo = await this.mediaService.findThumbnail(logoMediaId);
    const description = await describeReport(content, issuer);
    const fileName = createFileName(content, 'pdf');
    return createPdfResponse(await renderPdf({ ...description, logo, fileName }));
  }

  createCsv(content: ReportContent): StreamableFile {
    return createCsvResponse(createFileName(content, 'csv'), generateReportCsv(content));
  }
}
