import type { ServerSchemas } from './syncRecord';

export type BackupApiErrorKind =
  /** No response arrived: the phone has no connection, or the server is unreachable. */
  | 'offline'
  | 'timeout'
  | 'cancelled'
  /** 401: a bad token, or a wrong or expired sign-in code. */
  | 'unauthorised'
  | 'notFound'
  | 'rateLimited'
  /** Any other 4xx: repeating the same request cannot succeed. */
  | 'rejected'
  /** A 5xx, or a response that is not the API's. */
  | 'server';

type ErrorBody = ServerSchemas['ErrorBody'];
export type ServerErrorCode = ErrorBody['code'];

interface ErrorDetails extends Partial<ErrorBody> {
  retryAfterSeconds?: number;
}

/** Holds no part of the request, so it cannot carry a token or a record into a log. */
export class BackupApiError extends Error {
  readonly code: ServerErrorCode | null;
  /** The server's explanation. For the sign-in calls it is worded for the keeper. */
  readonly serverMessage: string | null;
  /** Set when `kind` is 'rateLimited' and the server named the wait. */
  readonly retryAfterSeconds: number | null;

  constructor(readonly kind: BackupApiErrorKind, details: ErrorDetails = {}) {
    super(`Backup request failed: kind ${kind}, code ${details.code ?? null}`);
    this.name = 'BackupApiError';
    this.code = details.code ?? null;
    this.serverMessage = details.message ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function hasErrorKind(
  error: unknown,
  ...kinds: BackupApiErrorKind[]
): error is BackupApiError {
  return error instanceof BackupApiError && kinds.includes(error.kind);
}
