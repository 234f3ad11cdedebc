import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function CoachTab(): ReactElement {
  return (
    <Screen isTab title="Coach">
      {null}
    </Screen>
  );
}
