import type { RunEntry } from '@athlete/core/api/training';
import { describeDate } from '@athlete/core/calendar';
import { titleOf } from '@athlete/core/progress/log';
import { isShortRun } from '@athlete/core/track/measureRun';
import type { ReactElement } from 'react';
import { BrokenRecords } from '@/components/progress/BrokenRecords';
import { BestEfforts } from '@/components/runs/BestEfforts';
import { FinishedMap } from '@/components/runs/FinishedMap';
import { MissingRun } from '@/components/runs/MissingRun';
import { RouteAnalysis } from '@/components/runs/RouteAnalysis';
import { MAP_HEIGHT } from '@/components/runs/RouteMap';
import { RunTotals } from '@/components/runs/RunTotals';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { OverflowMenu, type MenuItem } from '@/components/ui/OverflowMenu';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Bone } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useUnits } from '@/hooks/account';
import { useRunRoute } from '@/hooks/runs';
import type { ScreenProps } from '@/routes';
import { showFailure, showToast } from '@/stores/toast';
import { training, useRun } from '@/stores/training/store';
import { radius } from '@/theme';

const SOURCES: Record<RunEntry['source'], string> = {
  gps: 'GPS',
  manual: 'Entered by hand',
  import: 'Imported',
};

export function RunDetail({ navigation, route }: ScreenProps<'RunDetail'>): ReactElement {
  const { runId } = route.params;
  const run = useRun(runId);
  const { units } = useUnits();
  const { data, isError, refetch } = useRunRoute(run);
  if (!run) return <MissingRun />;

  async function deleteRun(): Promise<void> {
    navigation.goBack();
    const undo = await training.deleteEntry(runId);
    showToast({
      message: 'Run deleted',
      action: { label: 'Undo', onPress: () => void undo().catch(showFailure) },
    });
  }

  const trim: MenuItem = {
    label: 'Trim',
    icon: 'cut-outline',
    onPress: () => navigation.navigate('RunTrim', { runId }),
  };
  const menu: MenuItem[] = [
    { label: 'Edit', icon: 'create-outline', onPress: () => navigation.navigate('RunEditor', { runId }) },
    ...(run.hasRoute ? [trim] : []),
    { label: 'Delete', icon: 'trash-outline', danger: true, onPress: () => deleteRun().catch(showFailure) },
  ];

  return (
    <Screen title={titleOf(run)} actions={<OverflowMenu label="Run options" items={menu} />}>
      <Row wrap>
        <Text variant="strong" ink="secondary">
          {describeDate(run.date, 'full')}
        </Text>
        <Chip tone="run" label={SOURCES[run.source]} />
      </Row>
      <RunTotals totals={run} unit={units} />
      {run.notes ? <Text selectable>{run.notes}</Text> : null}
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
      {!isShortRun(run) && (
        <Button
          label="Race this run"
          icon="trophy-outline"
          tone="run"
          onPress={() => navigation.navigate('RunRecorder', { raceRunId: runId })}
        />
      )}
      {data && <RouteAnalysis withChart run={run} track={data.track} unit={units} />}
      <BestEfforts efforts={run.bestEfforts} unit={units} />
    </Screen>
  );
}
