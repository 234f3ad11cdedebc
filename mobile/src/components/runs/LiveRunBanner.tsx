import { clockSeconds, type RunClock } from '@athlete/core/track/recording';
import { describeClock, describeDistance } from '@athlete/core/units';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityBanner } from '@/components/ui/ActivityBanner';
import { useAccount } from '@/hooks/account';
import { useNow } from '@/hooks/clock';
import type { LiveRun } from '@/stores/liveRun/journal';
import { useLiveRunStore } from '@/stores/liveRun/store';

const WORDS: Record<RunClock['state'], { title: string; actionLabel: string }> = {
  running: { title: 'Run in progress', actionLabel: 'Open' },
  paused: { title: 'Run paused', actionLabel: 'Open' },
  autoPaused: { title: 'Run auto-paused', actionLabel: 'Open' },
  interrupted: { title: 'Run interrupted', actionLabel: 'Resume or save' },
  finished: { title: 'Run not saved yet', actionLabel: 'Review' },
};

export function LiveRunBanner(): ReactElement | null {
  const navigation = useNavigation();
  const run = useLiveRunStore((state) => state.run);
  const isFailing = useLiveRunStore((state) => state.writeFailed || state.trackingFailed);
  if (!run) return null;
  return (
    <ActivityBanner
      {...WORDS[run.clock.state]}
      {...(isFailing && { title: 'Your run needs attention' })}
      tone={isFailing ? 'danger' : 'run'}
      icon="walk"
      detail={<Totals run={run} />}
      onPress={() => navigation.navigate('RunRecorder')}
    />
  );
}

function Totals({ run }: { run: LiveRun }): string {
  const unit = useAccount()?.units ?? run.unit;
  const distanceM = useLiveRunStore((state) => state.reading.distanceM);
  return `${describeClock(Math.floor(clockSeconds(run.clock, useNow())))} · ${describeDistance(distanceM, unit)}`;
}
