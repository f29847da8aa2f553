declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** pdfkit accepts a parsed fontkit font, which @types/pdfkit does not declare. */
    font(source: import('fontkit').Font, size?: number): this;
  }

  interface PDFImage {
    /** Parses the header of an image. @types/pdfkit does not declare it. */
    openImage(source: Buffer): { width: number; height: number };
  }
}
