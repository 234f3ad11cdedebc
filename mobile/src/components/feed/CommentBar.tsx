import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Composer } from '@/components/ui/Composer';
import { useAccount, useIsSuspended } from '@/hooks/account';
import { addComment } from '@/hooks/comments';
import { useAttempt } from '@/hooks/gate';
import { useIsOnline } from '@/hooks/online';
import { useOutgoingText } from '@/hooks/outgoingText';

interface CommentBarProps {
  postId: string;
  /** The keyboard opens whenever this changes to a new object. */
  focusRequest: object | undefined;
  onSent: () => void;
}

export function CommentBar({ postId, focusRequest, onSent }: CommentBarProps): ReactElement {
  const account = useAccount();
  const attempt = useAttempt();
  const online = useIsOnline();
  const suspended = useIsSuspended();
  const input = useRef<TextInput>(null);
  const outgoing = useOutgoingText(postId, async (id, text) => {
    if (!account) return;
    const sending = addComment(account, postId, id, text);
    onSent();
    await sending;
  });

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  if (!account) {
    return (
      <Button
        label="Add a comment"
        icon="chatbubble-outline"
        tone="neutral"
        onPress={() => void attempt({ action: 'comment', postId })}
      />
    );
  }
  return (
    <Composer
      ref={input}
      label="Add a comment"
      limit={TEXT_LIMITS.comment}
      disabled={!online || suspended}
      {...outgoing}
    />
  );
}
