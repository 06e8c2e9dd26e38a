import type { BackupApi, RequestOptions } from '../../api/backupApi';
import { BackupApiError } from '../../api/backupApiError';
import type { ServiceContext } from '../serviceContext';

export type CycleProgress =
  /** `recordCount` is what the phone holds so far. The server does not say how many remain. */
  | { phase: 'records'; recordCount: number }
  | { phase: 'photos'; completedCount: number; totalCount: number };

/** What the steps of one sync cycle share. */
export interface CycleContext extends ServiceContext, Required<RequestOptions> {
  backupApi: BackupApi;
  /** Called after pulled records are committed or a photo file is stored. */
  onDataChanged(): void;
  /** Set during a restore only. */
  onProgress?(progress: CycleProgress): void;
}

/**
 * Resolves to the response of `send`, or rejects as soon as the cycle is cancelled.
 * A response that arrives after that goes to `discard`.
 */
export function sendCancellable<Response>(
  { token, signal }: CycleContext,
  send: (options: RequestOptions) => Promise<Response>,
  discard?: (response: Response) => Promise<void>,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new BackupApiError('cancelled'));
    if (signal.aborted) {
      rejectAsCancelled();
      return;
    }
    signal.addEventListener('abort', rejectAsCancelled);
    send({ token, signal })
      .then(response =>
        signal.aborted ? discard?.(response) : resolve(response),
      )
      .catch(reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}
