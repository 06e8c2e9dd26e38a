import initSqlJs from 'sql.js';
import { createMemoryBackupApi } from '../../../dev/standIns/memoryBackupApi';
import { createMemoryPhotoFiles } from '../../../dev/standIns/memoryPhotoFiles';
import { createSqlJsConnection } from '../../../dev/standIns/sqlJsConnection';
import { openDatabase } from '../../../src/database/openDatabase';
import { removeOrphanedPhotoFiles } from '../../../src/services/photoService';
import { createBackupController } from '../../../src/services/sync/backupController';
import { createTestClock } from '../../support/createTestContext';

export const EMAIL = 'keeper@example.com';

const NETWORK_METHODS = [
  'requestCode',
  'verifyCode',
  'pushRecords',
  'pullRecords',
  'uploadPhoto',
  'downloadPhoto',
  'deleteAccountData',
];

export class CrashError extends Error {}

/** Returns a copy of `target` whose `methodNames` go through `intercept(name, callOriginal, args)`. */
function interceptMethods(target, methodNames, intercept) {
  const methods = methodNames.map(name => [
    name,
    async (...args) => intercept(name, () => target[name](...args), args),
  ]);
  return { ...target, ...Object.fromEntries(methods) };
}

let migratedFile;

/** Copies a database that was migrated once, which is quicker than migrating each phone's. */
async function createMigratedSqlite() {
  const { Database } = await initSqlJs();
  if (!migratedFile) {
    const template = new Database();
    await openDatabase(createSqlJsConnection(template));
    migratedFile = template.export();
    template.close();
  }
  const sqlite = new Database(migratedFile.slice());
  // A crash is simulated above SQLite, so its journal need not be a file.
  sqlite.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  return sqlite;
}

function createTokenStore() {
  let token = null;
  return {
    readToken: async () => token,
    async writeToken(nextToken) {
      token = nextToken;
    },
    async deleteToken() {
      token = null;
    },
  };
}

/**
 * A phone that runs the real services and sync code. It is a `ServiceContext`.
 * Its database, files and token survive `restart`.
 */
export async function createSimulatedPhone(
  server,
  { hasLiveUpdates = false } = {},
) {
  const sqlite = await createMigratedSqlite();
  const connection = createSqlJsConnection(sqlite);
  const files = createMemoryPhotoFiles();
  const tokenStore = createTokenStore();
  const api = createMemoryBackupApi({ photoFiles: files, server });
  const networkListeners = new Set();
  const hooks = [];
  let appProcess;

  function sendThroughHooks(name, send, args) {
    phone.requests.push({ name, args });
    const index = hooks.findIndex(hook => hook.name === name);
    return index === -1 ? send() : hooks.splice(index, 1)[0].handler(send);
  }

  function subscribeToChanges(token, listener) {
    phone.openSocketCount++;
    const unsubscribe =
      hasLiveUpdates && api.subscribeToChanges(token, listener);
    return () => {
      phone.openSocketCount--;
      unsubscribe && unsubscribe();
    };
  }

  async function launch() {
    const launched = { remainingOperationCount: Infinity };
    appProcess = launched;
    // From the crash on, no operation of this process reaches storage or the network.
    const guard = (target, methodNames) =>
      interceptMethods(target, methodNames, (_, callOriginal) => {
        if (--launched.remainingOperationCount < 0) {
          throw new CrashError();
        }
        return callOriginal();
      });
    phone.database = await openDatabase(guard(connection, ['execute']));
    phone.photoFiles = guard(files, ['moveIn', 'remove', 'removeTemporary']);
    phone.backup = createBackupController({
      ...phone,
      tokenStore: guard(tokenStore, ['writeToken', 'deleteToken']),
      backupApi: guard(
        {
          ...interceptMethods(api, NETWORK_METHODS, sendThroughHooks),
          subscribeToChanges,
        },
        NETWORK_METHODS,
      ),
    });
    await removeOrphanedPhotoFiles(phone);
    await phone.backup.start();
  }

  const phone = {
    api,
    files,
    tokenStore,
    clock: createTestClock(),
    imageResizer: {
      resize: async sourceUri => ({
        uri: files.writeTemporary(await files.readBase64(sourceUri)),
        width: 1600,
        height: 1200,
      }),
    },
    networkStatus: {
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    requests: [],
    openSocketCount: 0,

    getState: () => phone.backup.getSnapshot(),
    sync: () => phone.backup.syncNow(),

    async verify(email = EMAIL) {
      await phone.backup.requestCode(email);
      return phone.backup.verifyCode(email, server.readCode(email));
    },

    async signIn(email = EMAIL) {
      await phone.backup.completeSignIn(await phone.verify(email));
      await phone.sync();
    },

    setConnected(isConnected) {
      api.setFailure(isConnected ? null : 'offline');
      networkListeners.forEach(listener => listener(isConnected));
    },

    /** Hands the next call of the `BackupApi` method `name` to `handler(send)`. Handlers for one method run in order. */
    interceptNext(name, handler) {
      hooks.push({ name, handler });
    },

    clearHooks() {
      hooks.length = 0;
    },

    /** Lets `operationCount` more statements, file writes, token writes and requests through. */
    crashAfter(operationCount) {
      appProcess.remainingOperationCount = operationCount;
    },

    hasCrashed: () => appProcess.remainingOperationCount < 0,

    /** Kills the app and launches it again. An open transaction is rolled back. */
    async restart() {
      phone.crashAfter(0);
      await phone.backup.stop();
      try {
        sqlite.run('ROLLBACK');
      } catch {
        // No transaction was open.
      }
      await launch();
    },

    async close() {
      await phone.backup.stop();
      sqlite.close();
    },
  };
  await launch();
  return phone;
}
