import { StreamableFile } from '@nestjs/common';

export const PDF_MEDIA_TYPE = 'application/pdf';

export interface PdfFile {
  /** Such as "Invoice INV-000001". It is in the metadata and in every page's footer. */
  title: string;
  fileName: string;
  content: Buffer;
}

export function createPdfResponse({ fileName, content }: PdfFile): StreamableFile {
  return new StreamableFile(content, {
    type: PDF_MEDIA_TYPE,
    disposition: `inline; filename="${fileName}"`,
  });
}
