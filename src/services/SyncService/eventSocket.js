import { getBackoffDelayMs } from './backoff';

/**
 * Keeps WS /events open between `connect` and `disconnect`. `onSignal` is also called
 * when the socket closes: the pull that follows reveals a 401, a removal or an outage.
 */
export function createEventSocket(
  { config, openWebSocket, session },
  onSignal,
) {
  const url = `${config.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let currentSocket = null;
  let failureCount = 0;
  let reconnectTimer;

  function disconnect() {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(reconnectTimer);
    socket?.close();
  }

  /** Replaces an open socket, which a suspension or a network change may have invalidated. */
  function connect() {
    disconnect();
    const socket = openWebSocket(url);
    currentSocket = socket;
    socket.onopen = () =>
      socket.send(JSON.stringify({ token: session.getToken() }));
    socket.onmessage = () => {
      failureCount = 0;
      onSignal();
    };
    socket.onclose = () => {
      if (socket === currentSocket) {
        failureCount += 1;
        reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
        onSignal();
      }
    };
  }

  return { connect, disconnect };
}
