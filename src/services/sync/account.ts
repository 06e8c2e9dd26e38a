import type { BackupApi, Credentials } from '../../api/backupApi';
import { BackupApiError } from '../../api/backupApiError';
import { withCommonColumns } from '../../database/recordStore';
import type { SettingsTable } from '../../database/schema';
import { RECORD_TYPES } from '../../domain/records';
import { normaliseEmail } from '../../domain/text';
import type { TokenStore } from '../../platform/tokenStore';
import { removeOrphanedPhotoFiles } from '../photoService';
import { runWrite, type ServiceContext } from '../serviceContext';
import { getSettings } from '../settingsService';

// The functions that write here must not run during a sync cycle. The controller cancels it first.

export interface AccountContext extends ServiceContext {
  backupApi: BackupApi;
  tokenStore: TokenStore;
}

export interface Account extends SettingsTable {
  token: string | null;
  /** Also true when backup is on and the token is lost, since the server still holds the keeper's data. */
  isSignedIn: boolean;
}

/** A code that the server has accepted. Nothing is stored until it is passed to `completeSignIn`. */
export interface VerifiedSignIn {
  email: string;
  credentials: Credentials;
  /** Set if this phone's journal was last backed up to another account. Ask before completing the sign-in. */
  previousAccount: { email: string | null } | null;
}

const INITIAL_SETTINGS: SettingsTable = {
  unit: 'g',
  backupOn: false,
  userId: null,
  email: null,
  lastSyncAt: null,
  pullCursor: 0,
  invalidRecordCount: 0,
  isRestoring: false,
};

export async function updateBackupSettings(
  { database }: ServiceContext,
  changes: Partial<Pick<SettingsTable, 'backupOn' | 'isRestoring'>>,
): Promise<void> {
  await database.updateTable('settings').set(changes).execute();
}

export async function loadAccount(context: AccountContext): Promise<Account> {
  const { tokenStore } = context;
  const settings = await getSettings(context);
  // An unreadable token counts as none, so that the keeper is asked to sign in again.
  let token = await tokenStore.readToken().catch(() => null);
  if (token !== null && settings.userId === null) {
    // The iOS keychain survives an uninstall.
    await tokenStore.deleteToken();
    token = null;
  }
  const isSignedIn = token !== null || settings.backupOn;
  return { ...settings, token, isSignedIn };
}

export async function verifySignInCode(
  context: AccountContext,
  typedEmail: string,
  code: string,
): Promise<VerifiedSignIn> {
  const email = normaliseEmail(typedEmail);
  const credentials = await context.backupApi.verifyCode(email, code);
  const stored = await getSettings(context);
  const isOtherAccount =
    stored.userId !== null && stored.userId !== credentials.userId;
  return {
    email,
    credentials,
    previousAccount: isOtherAccount ? { email: stored.email } : null,
  };
}

/** In this order, a crash between two steps never pairs one account's token with another's cursor. */
export async function storeSignIn(
  context: AccountContext,
  { email, credentials }: VerifiedSignIn,
): Promise<void> {
  await context.tokenStore.deleteToken();
  await runWrite(context, async ({ transaction }) => {
    await transaction
      .updateTable('settings')
      .set({
        backupOn: true,
        userId: credentials.userId,
        email,
        lastSyncAt: null,
        pullCursor: 0,
        invalidRecordCount: 0,
      })
      .execute();
    await transaction.updateTable('photo').set({ remoteId: null }).execute();
    await transaction.updateTable('tombstone').set({ dirty: true }).execute();
    for (const type of RECORD_TYPES) {
      await withCommonColumns(transaction)
        .updateTable(type)
        .set({ dirty: true })
        .execute();
    }
  });
  await context.tokenStore.writeToken(credentials.token);
}

export function disableBackup(context: AccountContext): Promise<void> {
  return updateBackupSettings(context, { backupOn: false, isRestoring: false });
}

/** Keeps the userId, so that a later sign-in to another account is noticed. */
export async function storeSignOut(context: AccountContext): Promise<void> {
  await disableBackup(context);
  await context.tokenStore.deleteToken();
}

/** Makes no request when signed out. */
export async function deleteRemoteData(context: AccountContext): Promise<void> {
  const { token, isSignedIn } = await loadAccount(context);
  if (token !== null) {
    await context.backupApi.deleteAccountData({ token });
  } else if (isSignedIn) {
    throw new BackupApiError('unauthorised');
  }
}

/** The database goes first. After a crash, the next start discards the token and the files. */
export async function wipePhone(context: AccountContext): Promise<void> {
  await runWrite(context, async ({ transaction }) => {
    for (const table of [...RECORD_TYPES, 'tombstone'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    await transaction.updateTable('settings').set(INITIAL_SETTINGS).execute();
  });
  await removeOrphanedPhotoFiles(context);
  await context.tokenStore.deleteToken();
}
