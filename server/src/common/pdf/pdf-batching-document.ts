import PDFDocument from 'pdfkit';

/**
 * Joins a page's consecutive operators into one chunk. pdfkit otherwise retains a `Uint8Array` per
 * operator of each buffered page, which takes about ten times the memory of the operators.
 */
export class BatchingDocument extends PDFDocument {
  private batch?: { page: PDFKit.PDFPage; operators: string[] };

  constructor(options: PDFKit.PDFDocumentOptions) {
    // Adding a page calls `addContent`, so it must follow the initialization of `batch`.
    super({ ...options, autoFirstPage: false });
    this.addPage();
  }

  override addContent(operator: string): this {
    if (this.batch?.page !== this.page) {
      this.writeBatch();
    }
    this.batch ??= { page: this.page, operators: [] };
    this.batch.operators.push(operator);
    return this;
  }

  override flushPages(): void {
    this.writeBatch();
    super.flushPages();
  }

  private writeBatch(): void {
    this.batch?.page.write(this.batch.operators.join('\n'));
    this.batch = undefined;
  }
}
