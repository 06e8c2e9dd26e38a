import { screen } from '@testing-library/react-native';
import { addHen } from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';

let platform;

async function exportJournal() {
  await renderApp(platform);
  await press('Settings');
  await press(/^Export to PDF/);
}

beforeEach(async () => {
  platform = await createTestPlatform();
});

test('an empty journal says that there is nothing to export', async () => {
  await exportJournal();

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  expect(platform.pdfExporter.createPdf).not.toHaveBeenCalled();
});

test('the journal is shared under a dated file name', async () => {
  await addHen(platform);

  await exportJournal();

  await screen.findByText('Your PDF is ready');
  expect(platform.pdfExporter.sharePdf).toHaveBeenCalledWith(
    'file:///cache/Hen Record - Journal 2026-06-10.pdf',
  );
});
