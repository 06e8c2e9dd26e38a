import { useState } from 'react';
import { hasErrorKind } from '../api/backupApiError';
import { useBackupController } from '../context/BackupContext';
import { usePlatform } from '../context/PlatformContext';

/** The server's default. A 429 response names the actual wait. */
const RESEND_INTERVAL_SECONDS = 60;

export interface CodeSender {
  /** When another code can be requested, in milliseconds since the epoch. */
  resendAt: number;
  /** Rejects with a `BackupApiError`. */
  sendCode(email: string): Promise<void>;
}

export function useCodeSender(): CodeSender {
  const { requestCode } = useBackupController();
  const { clock } = usePlatform();
  const [resendAt, setResendAt] = useState(0);

  function startWait(seconds: number): void {
    setResendAt(clock.now().getTime() + seconds * 1000);
  }

  async function sendCode(email: string): Promise<void> {
    try {
      await requestCode(email);
      startWait(RESEND_INTERVAL_SECONDS);
    } catch (error) {
      if (hasErrorKind(error, 'rateLimited')) {
        startWait(error.retryAfterSeconds ?? RESEND_INTERVAL_SECONDS);
      }
      throw error;
    }
  }

  return { resendAt, sendCode };
}
