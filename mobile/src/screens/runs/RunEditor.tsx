import { useCallback, type ReactElement } from 'react';
import { MissingEntry } from '@/components/log/MissingEntry';
import { RunForm } from '@/components/runs/RunForm';
import type { ScreenProps } from '@/routes';
import { useRun } from '@/stores/training/store';

export function RunEditor({ navigation, route }: ScreenProps<'RunEditor'>): ReactElement {
  const runId = route.params?.runId;
  const run = useRun(runId);
  const leave = useCallback(
    () =>
      runId ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Train', params: { segment: 'log' } }),
    [navigation, runId],
  );
  return runId && !run ? <MissingEntry kind="run" /> : <RunForm run={run} onDone={leave} />;
}
