import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/ListRow';
import { useRunOptions } from '@/stores/liveRun/options';

export function RunOptionRows(): ReactElement {
  const { spokenSplits, autoPause } = useRunOptions();
  return (
    <>
      <SwitchRow
        icon="volume-high-outline"
        title="Spoken splits"
        detail="Your time, and how a race stands"
        value={spokenSplits}
        onChange={(value) => void useRunOptions.setState({ spokenSplits: value })}
      />
      <SwitchRow
        icon="pause-circle-outline"
        title="Auto-pause"
        detail="Stops the clock when you stop"
        value={autoPause}
        onChange={(value) => void useRunOptions.setState({ autoPause: value })}
      />
    </>
  );
}
