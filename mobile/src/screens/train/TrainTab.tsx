import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TrainTab(): ReactElement {
  return (
    <Screen isTab title="Train">
      {null}
    </Screen>
  );
}
