import { createTestContext } from '../../../test/support/createTestContext';
import { addEggs, addHen } from '../../../test/support/records';
import { exportPdf } from './exportPdf';

const JOURNAL = { kind: 'journal' };

let context;
let createPdf;

beforeEach(async () => {
  createPdf = jest.fn(async () => 'file:///cache/report.pdf');
  context = {
    ...(await createTestContext()),
    pdfExporter: { readFontBase64: async () => 'Zm9udA==', createPdf },
  };
  const henId = await addHen(context);
  await addEggs(context, henId, { date: '2025-05-01' });
  await addEggs(context, henId);
});

test('progress names each step of a slow export', async () => {
  let time = context.clock.now().getTime();
  context.clock = { now: () => new Date((time += 1000)) };
  const onProgress = jest.fn();

  await exportPdf(context, JOURNAL, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { fraction: 0, label: 'Marigold, 2025' },
    { fraction: 0.425, label: 'Marigold, 2026' },
    { fraction: 0.85, label: 'Laying out the pages' },
  ]);
});

test('an export that is aborted while it builds renders nothing', async () => {
  const controller = new AbortController();

  const result = exportPdf(context, JOURNAL, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
  expect(createPdf).not.toHaveBeenCalled();
});

test('overlapping exports use the renderer one at a time', async () => {
  let activeCount = 0;
  const activeCounts = [];
  let releaseRenderer;
  const release = new Promise(resolve => (releaseRenderer = resolve));
  createPdf.mockImplementation(async () => {
    activeCounts.push(++activeCount);
    await release;
    activeCount--;
  });
  const first = exportPdf(context, JOURNAL);

  const second = exportPdf(context, JOURNAL, {
    onProgress: ({ label }) =>
      label === 'Laying out the pages' && setImmediate(releaseRenderer),
  });

  await Promise.all([first, second]);
  expect(activeCounts).toEqual([1, 1]);
});
