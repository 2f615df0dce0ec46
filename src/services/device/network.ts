import NetInfo from '@react-native-community/netinfo';

export interface SocketHandlers {
  onOpen(send: (message: string) => void): void;
  onMessage(): void;
  onClose(code: number | undefined): void;
}

export interface NetworkService {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Returns the function that closes the WebSocket. */
  openSocket(url: string, handlers: SocketHandlers): () => void;
}

// By default NetInfo polls a Google host. Our own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: NetworkService = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen((message) => socket.send(message));
    socket.onmessage = handlers.onMessage;
    socket.onclose = ({ code }) => handlers.onClose(code);
    return () => {
      socket.onclose = null;
      socket.close();
    };
  },
};
