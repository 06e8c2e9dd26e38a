/** Resolves on the listener's first call, which marks the connection. Later calls count as events. */
export function connectSocket(api, token) {
  return new Promise(resolveConnection => {
    let isConnected = false;
    let resolveFirstEvent;
    const socket = {
      eventCount: 0,
      firstEvent: new Promise(resolve => (resolveFirstEvent = resolve)),
      close: api.subscribeToChanges(token, () => {
        if (isConnected) {
          socket.eventCount++;
          resolveFirstEvent();
        }
        isConnected = true;
        resolveConnection(socket);
      }),
    };
  });
}
