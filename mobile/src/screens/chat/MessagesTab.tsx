import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function MessagesTab(): ReactElement {
  return (
    <Screen isTab title="Messages">
      {null}
    </Screen>
  );
}
