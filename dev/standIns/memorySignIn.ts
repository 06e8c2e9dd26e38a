import { BackupApiError } from '../../src/api/backupApiError';
import type { Clock } from '../../src/platform/clock';

const CODE_LIFETIME_MS = 10 * 60_000;
const WRONG_ATTEMPTS_PER_CODE = 5;

interface IssuedCode {
  code: string;
  issuedAt: number;
  wrongAttemptCount: number;
  isUsed: boolean;
}

export function normaliseEmail(typedEmail: string): string {
  const email = typedEmail.trim().toLowerCase();
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw new BackupApiError('rejected', {
      code: 'invalid_email',
      message:
        'That e-mail address does not look right. Please check it and try again.',
    });
  }
  return email;
}

/** The sign-in codes of the in-memory server. The daily limits are not modelled. */
export function createMemorySignIn(clock: Clock, codeIntervalSeconds: number) {
  const codesByEmail = new Map<string, IssuedCode>();

  function getAgeMs({ issuedAt }: IssuedCode): number {
    return clock.now().getTime() - issuedAt;
  }

  return {
    issueCode(typedEmail: string): void {
      const email = normaliseEmail(typedEmail);
      const previous = codesByEmail.get(email);
      const retryAfterSeconds = previous
        ? Math.ceil(codeIntervalSeconds - getAgeMs(previous) / 1000)
        : 0;
      if (retryAfterSeconds > 0) {
        throw new BackupApiError('rateLimited', {
          code: 'rate_limited',
          message: `You can ask for another code in ${retryAfterSeconds} seconds.`,
          retryAfterSeconds,
        });
      }
      codesByEmail.set(email, {
        code: String(Math.floor(Math.random() * 1e6)).padStart(6, '0'),
        issuedAt: clock.now().getTime(),
        wrongAttemptCount: 0,
        isUsed: false,
      });
    },

    /** Returns the code that the real server would have sent to `email`. */
    readCode(email: string): string | undefined {
      return codesByEmail.get(normaliseEmail(email))?.code;
    },

    redeemCode(email: string, typedCode: string): void {
      const issued = codesByEmail.get(normaliseEmail(email));
      if (!issued || issued.isUsed || getAgeMs(issued) >= CODE_LIFETIME_MS) {
        throw new BackupApiError('unauthorised', {
          code: 'code_expired',
          message: 'That code has expired. Please ask for a new one.',
        });
      }
      if (issued.wrongAttemptCount >= WRONG_ATTEMPTS_PER_CODE) {
        throw new BackupApiError('unauthorised', {
          code: 'too_many_attempts',
          message:
            'That code has been tried too many times. Please ask for a new one.',
        });
      }
      if (typedCode.replace(/[\s-]/g, '') !== issued.code) {
        issued.wrongAttemptCount++;
        throw new BackupApiError('unauthorised', {
          code: 'wrong_code',
          message: 'That code does not match. Please check the e-mail.',
        });
      }
      issued.isUsed = true;
    },
  };
}
