import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStartWorkout } from '@/hooks/startWorkout';
import { training, useTrainingStore } from '@/stores/training/store';

const syncNow = (): void => void training.syncNow();

/** Stands in for a log that shows nothing: it is still being read or fetched, could not be, or is empty. */
export function NothingLogged({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const { loaded, loadFailed, pulledOnce, syncing } = useTrainingStore();

  if (loadFailed) {
    return (
      <EmptyNotice
        icon="alert-circle-outline"
        tone="warning"
        title="Your log didn’t open"
        message="This device’s storage could not be read. Nothing was deleted."
      >
        <Button label="Retry" icon="refresh" onPress={syncNow} />
      </EmptyNotice>
    );
  }
  if (!loaded || (syncing && !pulledOnce)) return <Skeleton />;
  return (
    <>
      {!pulledOnce && (
        <Notice
          tone="warning"
          message="Sessions from your other devices will appear once the server can be reached."
          action={{ label: 'Retry', onPress: syncNow }}
        />
      )}
      <EmptyNotice icon="barbell" title="Log your first session" message={message}>
        <Button label="Start a workout" icon="barbell" tone="workout" onPress={() => void startWorkout()} />
        <Button
          label="Record a run"
          icon="walk"
          tone="run"
          onPress={() => navigation.navigate('RunRecorder')}
        />
        <Button
          label="Import your history"
          icon="download-outline"
          look="plain"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyNotice>
    </>
  );
}
