import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {
  files,
  resetFileSystem,
  TEMPORARY_DIRECTORY,
} from '../../../test/support/fakeReactNativeFs';
import { pdfExporter } from './pdfExporter';

jest.mock('react-native-fs', () =>
  require('../../../test/support/fakeReactNativeFs'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function createPdf(baseName = 'Marigold 2026') {
  return pdfExporter.createPdf({ html: '<h1>Marigold</h1>', baseName });
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  jest.mocked(generatePDF).mockImplementation(async () => {
    const filePath = `${TEMPORARY_DIRECTORY}/PDF_8675309.pdf`;
    files.set(filePath, 'pdf');
    return { filePath };
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['android', 'assets/fonts/Nunito-Bold.ttf'],
  ['ios', `${RNFS.MainBundlePath}/fonts/Nunito-Bold.ttf`],
])('reads a bundled font on %s', async (platform, fontPath) => {
  jest.replaceProperty(Platform, 'OS', platform);
  files.set(fontPath, 'ttf');
  expect(await pdfExporter.readFontBase64('Nunito-Bold')).toBe('dHRm');
});

test('renders white A4 pages into the default directory', async () => {
  await createPdf();
  expect(generatePDF).toHaveBeenLastCalledWith({
    html: '<h1>Marigold</h1>',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

test('leaves one file, named by baseName, after two exports', async () => {
  await createPdf();
  await createPdf();
  expect([...files.keys()]).toEqual([
    `${TEMPORARY_DIRECTORY}/Marigold 2026.pdf`,
  ]);
});

test('percent-encodes the file name in the URI', async () => {
  expect(await createPdf('Zoë #1')).toBe(
    `file://${TEMPORARY_DIRECTORY}/Zo%C3%AB%20%231.pdf`,
  );
});

test('rejects when rendering never finishes', async () => {
  jest.mocked(generatePDF).mockReturnValue(new Promise(() => {}));
  const result = createPdf();
  jest.advanceTimersByTime(30_000);
  await expect(result).rejects.toThrow('timed out');
});

test('shares the file without failing on cancel', async () => {
  await pdfExporter.sharePdf('file:///cache/Marigold.pdf');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Marigold.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('removes PDFs and no other temporary file', async () => {
  files.set(`${TEMPORARY_DIRECTORY}/hen.jpg`, 'jpeg');
  await createPdf();
  await pdfExporter.removePdfs();
  expect([...files.keys()]).toEqual([`${TEMPORARY_DIRECTORY}/hen.jpg`]);
});
