import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsSuspended } from '@/hooks/account';

export function SuspensionNotice(): ReactElement | null {
  if (!useIsSuspended()) return null;
  return (
    <Notice
      banner
      tone="danger"
      title="Your account is suspended"
      message="You cannot post, comment or send messages. Your training is unaffected."
    />
  );
}
