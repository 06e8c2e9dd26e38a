import type { PdfExporter } from '../../src/platform/pdfExporter';
import { readBase64 } from './browserPhotos';

const FONT_URLS = import.meta.glob<string>('../../src/resources/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

function removeReportFrame(): void {
  document.querySelector('iframe[title="Report"]')?.remove();
}

/** Hands the report's HTML to the browser's print dialog. */
export const browserPdfExporter: PdfExporter = {
  readFontBase64: fontFamily =>
    readBase64(FONT_URLS[`../../src/resources/fonts/${fontFamily}.ttf`]),
  createPdf: async ({ html }) =>
    URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  async sharePdf(uri) {
    removeReportFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      src: uri,
      title: 'Report',
      hidden: true,
    });
    frame.onload = () => frame.contentWindow!.print();
    document.body.append(frame);
  },
  removePdfs: async () => removeReportFrame(),
};
