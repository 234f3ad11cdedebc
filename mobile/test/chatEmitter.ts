import type { ClientFrame, ServerFrame } from '@athlete/core/api/chat';
import { EventEmitter } from 'node:events';
import type { ChatChannel, ChatListener } from '@/api/chatSocket';

/** Stands in for the server's end of the chat socket, with the same events. */
export const chatEmitter = new EventEmitter<{
  fromApp: [ClientFrame];
  toApp: [ServerFrame];
  connection: [boolean];
}>();

export function openChatChannel(_token: string, { onFrame, onConnection }: ChatListener): ChatChannel {
  chatEmitter.on('toApp', onFrame).on('connection', onConnection);
  onConnection(true);
  return {
    send: (frame) => void chatEmitter.emit('fromApp', frame),
    reconnect: () => onConnection(true),
    close: () => void chatEmitter.off('toApp', onFrame).off('connection', onConnection),
  };
}
