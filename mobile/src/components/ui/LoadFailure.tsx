import type { ReactElement } from 'react';
import { explainFailure } from '@/api/client';
import { Button } from './Button';
import { EmptyNotice } from './EmptyNotice';

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  return (
    <EmptyNotice
      icon="cloud-offline-outline"
      tone="warning"
      title="That didn’t load"
      message={explainFailure(error)}
    >
      <Button label="Retry" icon="refresh" onPress={() => void onRetry()} />
    </EmptyNotice>
  );
}
