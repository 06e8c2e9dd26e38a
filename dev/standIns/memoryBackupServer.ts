import type { Credentials } from '../../src/api/backupApi';
import { BackupApiError } from '../../src/api/backupApiError';
import { createRecordId } from '../../src/database/recordStore';
import { systemClock, type Clock } from '../../src/platform/clock';
import { createMemoryAccount, type MemoryAccount } from './memoryAccount';
import { createMemorySignIn, normaliseEmail } from './memorySignIn';

export interface MemoryBackupServerOptions {
  clock?: Clock;
  /** The minimum time between two codes for one address. */
  codeIntervalSeconds?: number;
  /** Records in a pulled page. */
  pageSize?: number;
}

export type MemoryBackupServer = ReturnType<typeof createMemoryBackupServer>;

export function createUnauthorisedError(): BackupApiError {
  return new BackupApiError('unauthorised', { code: 'unauthorized' });
}

/** The state behind `createMemoryBackupApi`. Phones that share one instance sync with each other. */
export function createMemoryBackupServer({
  clock = systemClock,
  codeIntervalSeconds = 60,
  pageSize = 2000,
}: MemoryBackupServerOptions = {}) {
  const accountsByEmail = new Map<string, MemoryAccount>();
  const sessionsByToken = new Map<string, { email: string; userId: string }>();

  /** Returns undefined for the valid token of a deleted user. */
  function findAccountByToken(token: string): MemoryAccount | undefined {
    const session = sessionsByToken.get(token);
    if (!session) {
      throw createUnauthorisedError();
    }
    const account = accountsByEmail.get(session.email);
    return account?.userId === session.userId ? account : undefined;
  }

  return {
    ...createMemorySignIn(clock, codeIntervalSeconds),

    findAccount(email: string): MemoryAccount | undefined {
      return accountsByEmail.get(normaliseEmail(email));
    },

    /** Issues a token without a code, and creates the account if it is new. */
    createSession(typedEmail: string): Credentials {
      const email = normaliseEmail(typedEmail);
      const account =
        accountsByEmail.get(email) ?? createMemoryAccount(pageSize);
      accountsByEmail.set(email, account);
      const token = createRecordId();
      sessionsByToken.set(token, { email, userId: account.userId });
      return { token, userId: account.userId };
    },

    /** Has the effect of rotating the real server's JWT secret. */
    revokeTokens(): void {
      sessionsByToken.clear();
    },

    requireAccount(token: string): MemoryAccount {
      const account = findAccountByToken(token);
      if (!account) {
        throw createUnauthorisedError();
      }
      return account;
    },

    deleteAccount(token: string): void {
      if (findAccountByToken(token)) {
        accountsByEmail.delete(sessionsByToken.get(token)!.email);
      }
    },
  };
}
