import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ConversationPage(): ReactElement {
  return <Screen title="Conversation">{null}</Screen>;
}
