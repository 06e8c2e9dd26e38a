import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addCareEntry,
  addEggs,
  addHen,
  addHealthEntry,
} from '../../../test/support/records';
import {
  createTestPlatform,
  press,
  renderApp,
} from '../../../test/support/renderApp';
import { archiveHen } from '../../services/henService';

let platform;
let henId;

async function openLookback() {
  await renderApp(platform);
  await press('Open Marigold');
  await press('Lookback');
}

beforeEach(async () => {
  platform = await createTestPlatform();
  henId = await addHen(platform);
});

test('a screen reader reads each month with the year before as its hint', async () => {
  await addEggs(platform, henId, { date: '2025-05-04', count: 1 });
  await addEggs(platform, henId, { date: '2026-05-04', count: 2 });

  await openLookback();

  expect(await screen.findByLabelText('May 2026: 2 eggs')).toHaveProp(
    'accessibilityHint',
    'May 2025: 1 egg',
  );
});

test('her laying shows the best month, longest run, first egg and flags', async () => {
  await addEggs(platform, henId, { date: '2025-11-20' });
  await addEggs(platform, henId, { date: '2026-03-31', softShell: true });
  await addEggs(platform, henId, { date: '2026-04-01', count: 2 });

  await openLookback();

  for (const label of [
    'Best month: April, 2 eggs',
    'Longest run: 2 days, 31 Mar to 1 Apr',
    'First recorded egg: 20 November 2025',
    'Soft shell: 1',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('a year without eggs shows her health entries and care counts', async () => {
  await addHealthEntry(platform, henId, { text: 'Sneezed twice' });
  await addCareEntry(platform, henId, { type: 'dustBath' });

  await openLookback();

  expect(await screen.findByLabelText('Dust baths: 1')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Sneezed twice/ }),
  ).toBeOnTheScreen();
});

test('an empty year keeps the picker and has nothing to export', async () => {
  await openLookback();

  expect(await screen.findByText('Nothing yet in 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Year: 2026' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export to PDF' })).toBeNull();
});

test('an empty year leads to her last year with entries', async () => {
  await addEggs(platform, henId, { date: '2024-05-04', count: 3 });
  await openLookback();

  await press('Look back at 2024');

  expect(await screen.findByLabelText('May 2024: 3 eggs')).toBeOnTheScreen();
});

test('an archived hen opens on her last year with entries', async () => {
  await addEggs(platform, henId, { date: '2024-05-04' });
  await archiveHen(platform, {
    id: henId,
    input: { status: 'rehomed', date: '2025-02-01' },
  });
  await renderApp(platform);
  await press(/Show archived hens/, 'switch');
  await press('Open Marigold');

  await press('Lookback');

  expect(
    await screen.findByRole('button', { name: 'Year: 2024' }),
  ).toBeOnTheScreen();
});

describe('the export', () => {
  const PDF_URI = 'file:///cache/Hen Record - Marigold 2026.pdf';

  beforeEach(async () => {
    await addEggs(platform, henId);
    await openLookback();
  });

  test('opens the share sheet over its own open sheet', async () => {
    await press('Export to PDF');

    expect(await screen.findByText('Your PDF is ready')).toBeOnTheScreen();
    expect(platform.pdfExporter.sharePdf.mock.calls).toEqual([[PDF_URI]]);
  });

  test('can be shared again without a second rendering', async () => {
    await press('Export to PDF');

    await press('Share or print');

    expect(platform.pdfExporter.sharePdf).toHaveBeenCalledTimes(2);
    expect(platform.pdfExporter.createPdf).toHaveBeenCalledTimes(1);
  });

  test('explains a failure and can be tried again', async () => {
    platform.pdfExporter.createPdf.mockRejectedValueOnce(new Error('ENOSPC'));
    await press('Export to PDF');
    await screen.findByText(/some free space/);

    await press('Try again');

    expect(await screen.findByText('Your PDF is ready')).toBeOnTheScreen();
  });

  test('explains a share sheet that fails', async () => {
    platform.pdfExporter.sharePdf.mockRejectedValueOnce(
      new Error('No activity'),
    );

    await press('Export to PDF');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });

  test('shares nothing and shows no failure after Cancel', async () => {
    const { createPdf, sharePdf } = platform.pdfExporter;
    let finishRendering;
    createPdf.mockReturnValueOnce(
      new Promise(resolve => (finishRendering = resolve)),
    );
    await press('Export to PDF');
    await waitFor(() => expect(createPdf).toHaveBeenCalled());

    await press('Cancel');
    await act(async () => finishRendering(PDF_URI));

    expect(sharePdf).not.toHaveBeenCalled();
    expect(screen.queryByText(/PDF/)).toBeNull();
  });
});
