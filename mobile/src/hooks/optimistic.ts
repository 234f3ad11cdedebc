import { MutationObserver, type QueryKey } from '@tanstack/react-query';
import { showFailure } from '@/stores/toast';
import { queryClient } from './queryClient';

/**
 * Edits the cache now, and again when the requests under way for `queryKey` have landed, since their
 * replies may predate the edit. Making the edit twice must equal making it once.
 */
export function editCache(queryKey: QueryKey, edit: () => void): void {
  edit();
  const underWay = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  if (underWay.length > 0)
    void Promise.allSettled(underWay.flatMap((query) => query.promise ?? [])).then(edit);
}

interface Toggle<Reply> {
  /** Toggles of one thing reach the server in the order they were tapped. */
  id: string;
  on: boolean;
  send: () => Promise<Reply>;
  show: (on: boolean) => void;
  /** Takes the server's word, once no later tap is waiting. */
  settle: (reply: Reply) => void;
}

/** Shows a like or follow at once, and takes it back with a message if the server refuses. */
export async function toggleAtOnce<Reply>({ id, on, send, show, settle }: Toggle<Reply>): Promise<void> {
  show(on);
  const mutationKey = ['toggle', id];
  const isLastTap = (): boolean => queryClient.isMutating({ mutationKey }) === 0;
  try {
    const reply = await new MutationObserver(queryClient, {
      mutationKey,
      scope: { id },
      mutationFn: send,
    }).mutate();
    if (isLastTap()) settle(reply);
  } catch (error) {
    if (isLastTap()) show(!on);
    showFailure(error);
  }
}
