import { BackupApiError } from '../../../src/api/backupApiError';

// Handlers for `phone.interceptNext`.

export function passThrough(send) {
  return send();
}

export function failWith(kind, details?) {
  return () => Promise.reject(new BackupApiError(kind, details));
}

/** The server handles the request, and the phone times out. */
export async function loseResponse(send) {
  await send();
  throw new BackupApiError('timeout');
}

/** Runs `action` after the server has handled the request and before the phone has the response. */
export function runBeforeResponse(action) {
  return async send => {
    const response = await send();
    await action();
    return response;
  };
}

/** Starts a cycle and resolves when the server has handled `methodName`. Its response arrives when the returned function is called. */
export function startCycleAndHoldResponse(phone, methodName) {
  return new Promise(resolve => {
    phone.interceptNext(
      methodName,
      runBeforeResponse(() => new Promise(resolve)),
    );
    phone.sync();
  });
}
