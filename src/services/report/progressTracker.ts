import type { Clock } from '../../platform/clock';

/** The longest that an export works before the screen can paint and take a tap. */
const TIME_SLICE_MS = 40;

export interface ReportProgress {
  /** 0 to 1. */
  fraction: number;
  /** The current step, in the keeper's words. */
  label: string;
}

export interface ProgressOptions {
  /** Once it is aborted, the export rejects at its next step. */
  signal?: AbortSignal;
  onProgress?(progress: ReportProgress): void;
}

/** Awaited before each step of an export. */
export type StartStep = (label: string) => Promise<void>;

export function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Error('The export was aborted through signal');
  }
}

/** Reports progress and yields to the event loop at the first step, then once in each time slice. */
export function createProgressTracker(
  clock: Clock,
  stepCount: number,
  { signal, onProgress }: ProgressOptions,
): StartStep {
  let completedCount = 0;
  let lastYieldTime = -Infinity;
  return async label => {
    if (clock.now().getTime() - lastYieldTime >= TIME_SLICE_MS) {
      onProgress?.({ fraction: completedCount / stepCount, label });
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = clock.now().getTime();
    }
    assertNotAborted(signal);
    completedCount += 1;
  };
}
