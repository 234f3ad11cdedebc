import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';
import type { Json } from './client';

export function socketAddress(url: string, token: string) {
  return `${url.replace('http', 'ws')}/ws?token=${token}`;
}

/** A chat socket whose frames are taken one at a time, in order. */
export async function openSocket(url: string, token: string, options?: ClientOptions) {
  const socket = new WebSocket(socketAddress(url, token), options);
  const frames = on(socket, 'message', { close: ['close'] });
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const send = (frame: unknown) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  /** Undefined once the socket has closed. */
  async function next(): Promise<Json> {
    const { done, value } = await frames.next();
    return done ? undefined : JSON.parse(String(value[0]));
  }
  return {
    send,
    next,
    closed,
    /** Sends a message and gives the next frame, which is its confirmation or refusal. */
    say(conversationId: string, text: string, id: string = randomUUID()) {
      send({ type: 'message.send', id, conversationId, text });
      return next();
    },
    close: () => socket.close(),
  };
}
