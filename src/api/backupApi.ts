import type { ServerSchemas, SyncRecord } from './syncRecord';

export const MAX_PUSH_RECORDS = 500;
export const MAX_PUSH_BYTES = 2_000_000;

export type Credentials = ServerSchemas['VerifyResponse'];
export type PushResult = ServerSchemas['PushResult'];

export interface PullPage
  extends Omit<ServerSchemas['PullResponse'], 'records'> {
  records: SyncRecord[];
}

export interface RequestOptions {
  token: string;
  /** Aborts the request where the transport can. A photo transfer runs to its end. */
  signal?: AbortSignal;
}

/** The backup server. Every method that returns a promise rejects with a `BackupApiError`. */
export interface BackupApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Credentials>;
  /** Resolves to one result per record, in the order of `records`. */
  pushRecords(
    records: SyncRecord[],
    options: RequestOptions,
  ): Promise<PushResult[]>;
  pullRecords(cursor: number, options: RequestOptions): Promise<PullPage>;
  /** Resolves to the photo's remoteId. */
  uploadPhoto(
    photoId: string,
    fileUri: string,
    options: RequestOptions,
  ): Promise<string>;
  /** Resolves to the URI of a temporary file, which the caller moves or removes. */
  downloadPhoto(photoId: string, options: RequestOptions): Promise<string>;
  deleteAccountData(options: RequestOptions): Promise<void>;
  /**
   * Calls `listener` when another phone changes the account, and on each connection,
   * since events may have been missed. Returns the unsubscribe function.
   */
  subscribeToChanges(token: string, listener: () => void): () => void;
}
