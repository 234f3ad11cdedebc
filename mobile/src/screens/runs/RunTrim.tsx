import type { ReactElement } from 'react';
import { MissingEntry } from '@/components/log/MissingEntry';
import { TrimForm } from '@/components/runs/TrimForm';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRunRoute } from '@/hooks/runs';
import type { ScreenProps } from '@/routes';
import { useRun } from '@/stores/training/store';

export function RunTrim({ navigation, route }: ScreenProps<'RunTrim'>): ReactElement {
  const run = useRun(route.params.runId);
  const { data, error, refetch } = useRunRoute(run);
  if (!run?.hasRoute) return <MissingEntry kind="run" />;
  if (data) return <TrimForm run={run} {...data} onDone={() => navigation.goBack()} />;
  return (
    <Screen title="Trim run">{error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}</Screen>
  );
}
