import { buildReport, type ReportScope } from './buildReport';
import { assertNotAborted, type ProgressOptions } from './progressTracker';
import type { ReportContext } from './reportContext';

/** The share of the progress bar that building the HTML fills. Rendering it reports no progress. */
const BUILD_FRACTION = 0.85;

export interface ExportedPdf {
  uri: string;
  fileName: string;
}

/** The native renderer takes one document at a time and cannot be stopped, so a cancelled export can still occupy it. */
let lastRender: Promise<unknown> = Promise.resolve();

/** Resolves to null if there is nothing to export. Rejects on failure, and once `signal` is aborted. */
export async function exportPdf(
  context: ReportContext,
  scope: ReportScope,
  { signal, onProgress }: ProgressOptions = {},
): Promise<ExportedPdf | null> {
  const document = await buildReport(context, scope, {
    signal,
    onProgress: ({ fraction, label }) =>
      onProgress?.({ fraction: fraction * BUILD_FRACTION, label }),
  });
  if (document === null) {
    return null;
  }
  onProgress?.({ fraction: BUILD_FRACTION, label: 'Laying out the pages' });
  const render = lastRender.then(() => {
    assertNotAborted(signal);
    return context.pdfExporter.createPdf(document);
  });
  lastRender = Promise.allSettled([render]);
  const uri = await render;
  assertNotAborted(signal);
  return { uri, fileName: `${document.baseName}.pdf` };
}
