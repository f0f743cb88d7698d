import { SOCKET_UNAUTHORIZED } from '@/core/sync/protocol';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;

interface Listeners {
  onHint(hint: string): void;
  onUnauthorized(): void;
}

/** Keeps a socket open on which the server says that something changed. Returns how to close it. */
export function listenForHints(serverUrl: string, token: string, { onHint, onUnauthorized }: Listeners): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_RETRY_MS;

  function connect(): void {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/sync/hints`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      delay = FIRST_RETRY_MS;
      onHint(String(data));
    };
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (code === SOCKET_UNAUTHORIZED) return onUnauthorized();
      // Spread out, so that a whole office does not return to a restarted server at once.
      retry = setTimeout(connect, delay * (0.5 + Math.random()));
      delay = Math.min(delay * 2, LAST_RETRY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onclose = socket.onmessage = socket.onopen = null;
    socket.close();
  };
}
