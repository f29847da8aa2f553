import { Readable } from 'node:stream';
import { Injectable, StreamableFile } from '@nestjs/common';
import type { ReportContent } from './report-content.js';
import { generateReportCsv } from './report-csv.js';

function createFileName({ title, scope }: ReportContent, extension: string): string {
  const dates = new Set([scope.from, scope.to]);
  return `${title.toLowerCase()}-${[...dates].join('-to-')}.${extension}`;
}

@Injectable()
export class ReportFilesService {
  createCsv(content: ReportContent): StreamableFile {
    return new StreamableFile(Readable.from(generateReportCsv(content), { objectMode: false }), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="${createFileName(content, 'csv')}"`,
    });
  }
}
