import { bodyOf, http } from './client';

export const chatApi = {
  start: (userId: string): Promise<{ id: string }> => bodyOf(http.post('/conversations', { userId })),
};
