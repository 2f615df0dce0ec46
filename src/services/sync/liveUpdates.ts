import type { NetworkService } from '../device/network';
import { createBackoff } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveUpdateOptions {
  network: NetworkService;
  baseUrl: string;
  token: string;
  onChange(): void;
}

/** Calls `onChange` whenever the server has changes. Returns the unsubscribe function. */
export function subscribeToLiveUpdates({
  network,
  baseUrl,
  token,
  onChange,
}: LiveUpdateOptions): () => void {
  const backoff = createBackoff();
  let closeSocket: () => void;

  function connect(): void {
    closeSocket = network.openSocket(`${baseUrl.replace(/^http/, 'ws')}/live`, {
      // Proxies log URLs, so the token is sent as the first message.
      onOpen: (send) => send(JSON.stringify({ token })),
      onMessage() {
        backoff.reset();
        onChange();
      },
      onClose(code) {
        // The 401 of that sync ends the session.
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          onChange();
        }
        backoff.schedule(connect);
      },
    });
  }

  connect();
  return () => {
    backoff.reset();
    closeSocket();
  };
}
