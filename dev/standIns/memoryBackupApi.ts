import type { BackupApi } from '../../src/api/backupApi';
import { BackupApiError } from '../../src/api/backupApiError';
import type { MemoryAccount } from './memoryAccount';
import {
  createMemoryBackupServer,
  createUnauthorisedError,
  type MemoryBackupServer,
} from './memoryBackupServer';
import type { MemoryPhotoFiles } from './memoryPhotoFiles';

export const SLOW_RESPONSE_MS = 5000;

/** 'unauthorised' is a 401 for calls that send a token, and 'server' is a 500. */
export type BackupFailure = 'offline' | 'unauthorised' | 'server' | 'slow';

export interface MemoryBackupApi extends BackupApi {
  server: MemoryBackupServer;
  /** Applies to every later call, until it is set to null. */
  setFailure(failure: BackupFailure | null): void;
}

export interface MemoryBackupApiOptions {
  /** The phone's files, which uploads read and downloads write. */
  photoFiles: Pick<MemoryPhotoFiles, 'readBase64' | 'writeTemporary'>;
  server?: MemoryBackupServer;
}

/** One phone's connection to an in-memory server. */
export function createMemoryBackupApi({
  photoFiles,
  server = createMemoryBackupServer(),
}: MemoryBackupApiOptions): MemoryBackupApi {
  let failure: BackupFailure | null = null;
  let ownListener: (() => void) | undefined;

  async function simulateNetwork(): Promise<void> {
    if (failure === 'offline' || failure === 'server') {
      throw new BackupApiError(failure);
    }
    if (failure === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  async function simulateRequestWithToken(): Promise<void> {
    await simulateNetwork();
    if (failure === 'unauthorised') {
      throw createUnauthorisedError();
    }
  }

  async function openAccount(token: string): Promise<MemoryAccount> {
    await simulateRequestWithToken();
    return server.requireAccount(token);
  }

  function notifyOtherPhones({ listeners }: MemoryAccount): void {
    [...listeners]
      .filter(listener => listener !== ownListener)
      .forEach(listener => listener());
  }

  return {
    server,

    setFailure(nextFailure) {
      failure = nextFailure;
    },

    async requestCode(email) {
      await simulateNetwork();
      server.issueCode(email);
    },

    async verifyCode(email, code) {
      await simulateNetwork();
      server.redeemCode(email, code);
      return server.createSession(email);
    },

    async pushRecords(records, { token }) {
      const account = await openAccount(token);
      const results = account.mergeRecords(records);
      if (results.some(result => result.status === 'applied')) {
        notifyOtherPhones(account);
      }
      return results;
    },

    async pullRecords(cursor, { token }) {
      return (await openAccount(token)).readPage(cursor);
    },

    async uploadPhoto(photoId, fileUri, { token }) {
      const base64 = await photoFiles.readBase64(fileUri);
      const account = await openAccount(token);
      account.storePhoto(photoId, base64);
      notifyOtherPhones(account);
      return photoId;
    },

    async downloadPhoto(photoId, { token }) {
      const account = await openAccount(token);
      return photoFiles.writeTemporary(account.readPhoto(photoId));
    },

    async deleteAccountData({ token }) {
      await simulateRequestWithToken();
      server.deleteAccount(token);
    },

    subscribeToChanges(token, listener) {
      let isSubscribed = true;
      let account: MemoryAccount | undefined;
      function deliverEvent(): void {
        if (isSubscribed && failure !== 'offline') {
          listener();
        }
      }
      openAccount(token).then(
        openedAccount => {
          if (isSubscribed) {
            account = openedAccount;
            ownListener = deliverEvent;
            account.listeners.add(deliverEvent);
            deliverEvent();
          }
        },
        // As with the real socket, a refused connection only means that no events arrive.
        () => {},
      );
      return () => {
        isSubscribed = false;
        account?.listeners.delete(deliverEvent);
      };
    },
  };
}
