import { io, type Socket } from 'socket.io-client';

const ORIGIN_PATTERN = /^https?:\/\/[^/]+/i;
const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Opens a socket that calls `listener` on each connection and each `recordsChanged` event. */
export function openLiveSocket(
  baseUrl: string,
  token: string,
  listener: () => void,
): Socket {
  // Socket.IO reads a path in its first argument as a namespace, so the path is passed separately.
  const origin = baseUrl.match(ORIGIN_PATTERN)?.[0] ?? '';
  return io(`${origin}/`, {
    path: `${baseUrl.slice(origin.length)}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  })
    .on('connect', listener)
    .on('recordsChanged', listener);
}
