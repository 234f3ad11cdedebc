import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function FeedTab(): ReactElement {
  return (
    <Screen isTab title="Feed">
      {null}
    </Screen>
  );
}
