import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is replaced, because the polling is in the library's JavaScript.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: () => new Promise(() => {}),
};
const { createNetworkStatus } = require('./networkStatus');

/** Like iOS, omits `isInternetReachable`. */
function emitState(isConnected, type = 'wifi') {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

function subscribe() {
  const listener = jest.fn();
  return { listener, unsubscribe: createNetworkStatus().subscribe(listener) };
}

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
});

afterEach(() => jest.restoreAllMocks());

test('makes no request when the phone connects', () => {
  subscribe();
  emitState(true);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('reports each change of connectivity once', () => {
  const { listener } = subscribe();
  emitState(true);
  emitState(true, 'cellular');
  emitState(false, 'none');
  emitState(true);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('does not report an unknown state', () => {
  const { listener } = subscribe();
  emitState(null, 'unknown');
  expect(listener).not.toHaveBeenCalled();
});

test('stops reporting after unsubscribe', () => {
  const { listener, unsubscribe } = subscribe();
  unsubscribe();
  emitState(true);
  expect(listener).not.toHaveBeenCalled();
});
