import { chatApi } from '@/api/chat';

export async function startConversation(userId: string): Promise<string> {
  return (await chatApi.start(userId)).id;
}
