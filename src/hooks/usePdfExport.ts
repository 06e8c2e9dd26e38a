import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import type { ReportScope } from '../services/report/buildReport';
import { exportPdf, type ExportedPdf } from '../services/report/exportPdf';
import type { ReportProgress } from '../services/report/progressTracker';

export type ExportState =
  | { status: 'working'; progress: ReportProgress }
  | { status: 'empty' }
  | { status: 'failed' }
  | { status: 'ready'; pdf: ExportedPdf; hasShareFailed: boolean };

const INITIAL_STATE: ExportState = {
  status: 'working',
  progress: { fraction: 0, label: 'Opening your journal' },
};

/** Makes the PDF on mount and then opens the share sheet. Unmounting cancels it. */
export function usePdfExport(scope: ReportScope) {
  const context = useServices();
  const { pdfExporter } = usePlatform();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(1);

  const share = useCallback(
    (pdf: ExportedPdf): void => {
      setState({ status: 'ready', pdf, hasShareFailed: false });
      pdfExporter
        .sharePdf(pdf.uri)
        .catch(() => setState({ status: 'ready', pdf, hasShareFailed: true }));
    },
    [pdfExporter],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    setState(INITIAL_STATE);
    exportPdf({ ...context, pdfExporter }, scope, {
      signal,
      onProgress: progress => setState({ status: 'working', progress }),
    }).then(
      pdf => (pdf ? share(pdf) : setState({ status: 'empty' })),
      () => !signal.aborted && setState({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [context, pdfExporter, scope, share, attemptCount]);

  return { state, share, retry: () => setAttemptCount(attemptCount + 1) };
}
