import { isShortRun } from '@athlete/core/track/measureRun';
import type { ReactElement } from 'react';
import { EntryActions } from '@/components/log/EntryActions';
import { BrokenRecords } from '@/components/progress/BrokenRecords';
import { BestEfforts } from '@/components/runs/BestEfforts';
import { FinishedMap } from '@/components/runs/FinishedMap';
import { MissingEntry } from '@/components/log/MissingEntry';
import { RouteAnalysis } from '@/components/runs/RouteAnalysis';
import { MAP_HEIGHT } from '@/components/runs/RouteMap';
import { RunHeadline } from '@/components/runs/RunFigures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Bone } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useRunRoute } from '@/hooks/runs';
import type { ScreenProps } from '@/routes';
import { useRun } from '@/stores/training/store';
import { radius } from '@/theme';

export function RunDetail({ navigation, route }: ScreenProps<'RunDetail'>): ReactElement {
  const { runId } = route.params;
  const run = useRun(runId);
  const { units } = useUnits();
  const { data, isError, refetch } = useRunRoute(run);
  if (!run) return <MissingEntry kind="run" />;

  const actions = (
    <>
      {run.hasRoute && (
        <IconButton
          icon="cut-outline"
          label="Trim run"
          onPress={() => navigation.navigate('RunTrim', { runId })}
        />
      )}
      <EntryActions kind="run" id={runId} onEdit={() => navigation.navigate('RunEditor', { runId })} />
    </>
  );
  const footer = !isShortRun(run) && (
    <Button
      label="Race this run"
      icon="trophy-outline"
      tone="run"
      onPress={() => navigation.navigate('RunRecorder', { raceRunId: runId })}
    />
  );

  return (
    <Screen title="Run" actions={actions} footer={footer}>
      <RunHeadline run={run} unit={units} />
      {run.notes ? (
        <Card>
          <Text selectable ink="secondary">
            {run.notes}
          </Text>
        </Card>
      ) : null}
      {data && <FinishedMap track={data.track} />}
      {!data && !isError && run.hasRoute && <Bone height={MAP_HEIGHT} borderRadius={radius.card} />}
      {!data && isError && (
        <Notice
          tone="warning"
          message="The map and splits need a connection, as this route is not on the phone yet."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      <BrokenRecords run={run} />
      {data && <RouteAnalysis withChart run={run} track={data.track} unit={units} />}
      <BestEfforts efforts={run.bestEfforts} unit={units} />
    </Screen>
  );
}
