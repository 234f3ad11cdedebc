import type { ClientFrame, ServerFrame } from '@athlete/core/api/chat';
import { SOCKET_SIGNED_OUT } from '@athlete/core/api/limits';
import { absoluteUrl } from './client';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;

export interface ChatListener {
  onFrame: (frame: ServerFrame) => void;
  onConnection: (connected: boolean) => void;
  onSignedOut: () => void;
}

export interface ChatChannel {
  /** Does nothing while the socket is down. */
  send: (frame: ClientFrame) => void;
  /** Starts afresh without waiting, when the network is back or the socket has gone quiet. */
  reconnect: () => void;
  close: () => void;
}

/** Keeps a socket open until it is closed, waiting twice as long after each failure. */
export function openChatChannel(token: string, listener: ChatListener): ChatChannel {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const close = (): void => {
    clearTimeout(retry);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    listener.onConnection(false);
  };

  const reconnect = (): void => {
    close();
    socket = new WebSocket(absoluteUrl(`/ws?token=${encodeURIComponent(token)}`).replace(/^http/, 'ws'));
    socket.onopen = () => {
      failures = 0;
      listener.onConnection(true);
    };
    socket.onmessage = ({ data }) => listener.onFrame(JSON.parse(data as string) as ServerFrame);
    socket.onclose = ({ code }) => {
      close();
      if (code === SOCKET_SIGNED_OUT) return listener.onSignedOut();
      // The random half spreads out the phones that one restart cut off together.
      const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
      retry = setTimeout(reconnect, wait * (0.5 + Math.random() / 2));
    };
  };

  reconnect();
  return {
    send: (frame) => {
      if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
    },
    reconnect,
    close,
  };
}
