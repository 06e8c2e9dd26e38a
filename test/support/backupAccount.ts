import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryBackupApi } from '../../dev/standIns/memoryBackupApi';
import { storeSignIn } from '../../src/services/sync/account';
import { runSyncCycle } from '../../src/services/sync/syncCycle';
import { createTestContext } from './createTestContext';
import { enterText, press } from './renderApp';

export const EMAIL = 'keeper@example.com';

/** Leaves `platform` as a finished sign-in does. Call it before `renderApp`. */
export function storeAccount(platform, email = EMAIL) {
  const credentials = platform.backupApi.server.createSession(email);
  return storeSignIn(platform, { email, credentials, previousAccount: null });
}

/** Creates a second phone on the server of `platform`. Its `sync` runs one cycle as `EMAIL`. */
export async function createOtherPhone({ backupApi: { server } }) {
  const context = await createTestContext();
  const cycleContext = {
    ...context,
    backupApi: createMemoryBackupApi({ ...context, server }),
    token: server.createSession(EMAIL).token,
    signal: new AbortController().signal,
    onDataChanged() {},
  };
  return { ...context, sync: () => runSyncCycle(cycleContext, () => {}) };
}

export function listBackedUpTypes({ backupApi }, email = EMAIL) {
  const records = backupApi.server.findAccount(email)?.listRecords() ?? [];
  return records.map(record => record.type);
}

/** Moves the injected clock and the fake timers together. */
export async function advanceTime({ clock }, durationMs) {
  clock.set(clock.now().getTime() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function requestCode(email = EMAIL) {
  await enterText('E-mail address', email);
  await press('Send code');
}

/** `enterText` would go on to blur the field, which a complete code unmounts. */
export async function enterCode(code) {
  const field = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(field, code));
}

/** Completes both steps of the open sign-in screen. */
export async function signIn({ backupApi }, email = EMAIL) {
  await requestCode(email);
  await enterCode(backupApi.server.readCode(email));
}
