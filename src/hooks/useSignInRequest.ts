import { useRef, useState } from 'react';
import {
  BackupApiError,
  hasErrorKind,
  type ServerErrorCode,
} from '../api/backupApiError';
import { describeWriteError } from '../domain/ruleError';

/** The server words the messages of these codes for the keeper. */
const SIGN_IN_ERROR_CODES: Array<ServerErrorCode | null> = [
  'invalid_email',
  'wrong_code',
  'code_expired',
  'too_many_attempts',
  'rate_limited',
  'mail_unavailable',
];

export interface SignInRequest {
  isBusy: boolean;
  errorMessage: string | undefined;
  clearError(): void;
  /** Runs `request` unless another is running. A rejection sets `errorMessage` and calls `onError`. */
  run(
    request: () => Promise<void>,
    onError?: (error: unknown) => void,
  ): Promise<void>;
}

function describeSignInError(error: unknown): string {
  if (!(error instanceof BackupApiError)) {
    return describeWriteError(error);
  }
  if (error.serverMessage && SIGN_IN_ERROR_CODES.includes(error.code)) {
    return error.serverMessage;
  }
  return hasErrorKind(error, 'offline', 'timeout')
    ? 'The backup server could not be reached. Check your connection and try again.'
    : 'The backup server could not answer just now. Please try again in a little while.';
}

export function useSignInRequest(): SignInRequest {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A ref, because a second tap can arrive before `isBusy` has rendered.
  const isRunning = useRef(false);

  return {
    isBusy,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
    async run(request, onError) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      setErrorMessage(undefined);
      try {
        await request();
      } catch (error) {
        setErrorMessage(describeSignInError(error));
        onError?.(error);
      }
      isRunning.current = false;
      setIsBusy(false);
    },
  };
}
