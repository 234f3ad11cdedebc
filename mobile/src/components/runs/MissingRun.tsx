import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTrainingStore } from '@/stores/training/store';

/** Stands in for a run's screen while the log loads, or when the run is not in it. */
export function MissingRun(): ReactElement {
  const isLoading = useTrainingStore(
    (state) => (!state.loaded && !state.loadFailed) || (state.syncing && !state.pulledOnce),
  );
  return (
    <Screen title="Run">
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="walk-outline"
          tone="run"
          title="This run is not in your log"
          message="It may have been deleted. Go back to see the others."
        />
      )}
    </Screen>
  );
}
