import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RunInProgress } from '@/components/runs/RunInProgress';
import { RunStart } from '@/components/runs/RunStart';
import { RunSummary } from '@/components/runs/RunSummary';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount, useIsAthlete } from '@/hooks/account';
import type { ScreenProps } from '@/routes';
import { openSignIn } from '@/stores/gate';
import { liveRun, useLiveRunStore } from '@/stores/liveRun/store';

const UNREADABLE = new Error('The phone’s storage could not be read, and a run may be waiting there.');

export function RunRecorder({ navigation, route }: ScreenProps<'RunRecorder'>): ReactElement {
  const account = useAccount();
  const isAthlete = useIsAthlete();
  const isFocused = useIsFocused();
  const run = useLiveRunStore((state) => state.run);
  const disk = useLiveRunStore((state) => state.disk);

  if (run) {
    const unit = account?.units ?? run.unit;
    if (run.clock.state !== 'finished' && run.clock.state !== 'interrupted') {
      return <RunInProgress run={run} unit={unit} />;
    }
    const leave = (): void =>
      navigation.popTo('Tabs', isAthlete ? { screen: 'Train', params: { segment: 'log' } } : undefined);
    return <RunSummary run={run} unit={unit} onClosed={leave} />;
  }

  // Out of focus, the screen is sliding away or covered, and should not keep the GPS on.
  if (disk === 'read' && isAthlete && isFocused) {
    const { title, distanceM, raceRunId } = route.params ?? {};
    // A link gives its parameters as text.
    const targetM = Number(distanceM) > 0 ? Number(distanceM) : undefined;
    return <RunStart title={title} targetM={targetM} raceRunId={raceRunId} />;
  }
  return (
    <Screen title="Run">
      {disk === 'unread' && <Skeleton />}
      {disk === 'unreadable' && <LoadFailure error={UNREADABLE} onRetry={() => liveRun.open()} />}
      {disk === 'read' && !isAthlete && (
        <EmptyNotice
          icon="walk-outline"
          tone="run"
          title="Sign in to record a run"
          message="Your runs are private."
        >
          <Button label="Sign in" onPress={() => openSignIn()} />
        </EmptyNotice>
      )}
    </Screen>
  );
}
