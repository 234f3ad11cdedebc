import type { ReactElement, ReactNode } from 'react';
import { training, useTrainingStore } from '@/stores/training/store';
import { loadDrafts, useDraftStore } from '@/stores/workoutDrafts';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

const UNREADABLE = new Error('The training on this device could not be read.');

/** Holds a screen back until the account's workouts and drafts have been read from the device. */
export function WhenLoaded({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const loaded = [useDraftStore((state) => state.loaded), useTrainingStore((state) => state.loaded)];
  const failed = [useDraftStore((state) => state.loadFailed), useTrainingStore((state) => state.loadFailed)];
  if (loaded.every(Boolean)) return <>{children}</>;
  return (
    <Screen title={title} scroll={failed.some(Boolean)}>
      {failed.some(Boolean) ? (
        <LoadFailure error={UNREADABLE} onRetry={() => Promise.all([loadDrafts(), training.syncNow()])} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
