export interface PdfDocument {
  /** Self-contained: images and fonts are data URIs. */
  html: string;
  /** A valid file name without the `.pdf` extension. */
  baseName: string;
}

export interface PdfExporter {
  /** Reads a bundled TrueType font by its PostScript name. */
  readFontBase64(fontFamily: string): Promise<string>;
  /** Renders A4 pages. Resolves to the URI of a temporary file; rejects on failure or timeout. */
  createPdf(document: PdfDocument): Promise<string>;
  /** Opens the share sheet. Resolves when it closes, also if the keeper cancels. */
  sharePdf(uri: string): Promise<void>;
  /** Removes every PDF that `createPdf` has left in temporary storage. */
  removePdfs(): Promise<void>;
}
