import type { Message, ServerFrame } from '@athlete/core/api/chat';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { openChatChannel, type ChatChannel } from '@/api/chatSocket';
import { useAccountStore } from '@/stores/account';
import { refreshAccount } from './account';
import { catchUpOnChats, receiveMessage, refreshConversations } from './chat';

const CONFIRMATION_TIMEOUT_MS = 10_000;

const useChatStatus = create<{ connected: boolean }>(() => ({ connected: false }));
/** Messages that the server has yet to confirm, by id. */
const unconfirmed = new Map<string, (refusal?: string) => void>();
let channel: ChatChannel | undefined;

function onFrame(frame: ServerFrame): void {
  if (frame.type === 'message.new') {
    receiveMessage(frame.message);
    unconfirmed.get(frame.message.id)?.();
    return;
  }
  // A refusal may mean a block, a deleted account or a suspension, and each changes what shows.
  refreshConversations();
  if (frame.type === 'error') {
    if (frame.code === 'suspended') void refreshAccount();
    if (frame.id) unconfirmed.get(frame.id)?.(frame.message);
  }
}

function onConnection(connected: boolean): void {
  useChatStatus.setState({ connected });
  if (connected) catchUpOnChats();
}

/** Holds the chat socket open for as long as the calling component is mounted. */
export function useChatConnection(): void {
  const token = useAccountStore((state) => state.token);
  useEffect(() => {
    if (!token) return;
    const opened = openChatChannel(token, {
      onFrame,
      onConnection,
      onSignedOut: () => void refreshAccount(),
    });
    channel = opened;
    // A socket that slept or lost its network can look open and deliver nothing.
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && opened.reconnect()),
    );
    return () => [...stops, opened.close].forEach((stop) => stop());
  }, [token]);
}

export function useIsChatConnected(): boolean {
  return useChatStatus((status) => status.connected);
}

/** Resolves once the server has stored the message. */
export function deliverMessage(conversationId: string, id: string, text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = (refusal?: string): void => {
      clearTimeout(timeout);
      unconfirmed.delete(id);
      if (refusal === undefined) resolve();
      else reject(new Error(refusal));
    };
    const timeout = setTimeout(() => {
      settle('The message was not confirmed. Send it again; it will not be doubled.');
      if (useChatStatus.getState().connected) channel?.reconnect();
    }, CONFIRMATION_TIMEOUT_MS);
    unconfirmed.set(id, settle);
    channel?.send({ type: 'message.send', id, conversationId, text });
  });
}

export function markRead({ id, conversationId }: Pick<Message, 'id' | 'conversationId'>): void {
  // Nobody reads in the background. Coming back reconnects, which marks the chat again.
  if (focusManager.isFocused()) channel?.send({ type: 'message.read', conversationId, messageId: id });
}
