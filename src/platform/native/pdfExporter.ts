import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { colors } from '../../theme';
import type { PdfExporter } from '../pdfExporter';
import {
  convertPathToUri,
  getTemporaryPath,
  moveFile,
  removeTemporaryFiles,
} from './fileSystem';
import { applyTimeout } from './timeout';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Applies to iOS only. Android takes its margins from the document's `@page` rule. */
const PAGE_MARGIN_POINTS = 36;
/** Equals the library's own timeout on Android. On iOS it has no failure callback. */
const RENDER_TIMEOUT_MS = 30_000;

export const pdfExporter: PdfExporter = {
  readFontBase64(fontFamily) {
    const assetPath = `fonts/${fontFamily}.ttf`;
    return Platform.OS === 'android'
      ? RNFS.readFileAssets(assetPath, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${assetPath}`, 'base64');
  },

  async createPdf({ html, baseName }) {
    const { filePath } = await applyTimeout(
      generatePDF({
        html,
        ...A4_SIZE_POINTS,
        padding: PAGE_MARGIN_POINTS,
        bgColor: colors.card,
      }),
      RENDER_TIMEOUT_MS,
      'generatePDF',
    );
    // Renamed here because Android appends random digits to the `fileName` option.
    const namedPath = getTemporaryPath(`${baseName}.pdf`);
    await moveFile(filePath, namedPath);
    return convertPathToUri(namedPath);
  },

  async sharePdf(uri) {
    await Share.open({
      url: uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },

  removePdfs: () => removeTemporaryFiles(fileName => fileName.endsWith('.pdf')),
};
