import { describeDistance } from '@athlete/core/units';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUnits } from '@/hooks/account';
import { canRecord, useLocationPreview } from '@/hooks/location';
import { useRival, type RivalChoice } from '@/hooks/runs';
import { liveRun } from '@/stores/liveRun/store';
import { useRun, useTrainingStore } from '@/stores/training/store';
import { space } from '@/theme';
import { AccessBlocked, AccessNotice } from './AccessNotice';
import { RivalPicker } from './RivalPicker';
import { RouteMap } from './RouteMap';
import { RunOptionRows } from './RunOptionRows';
import { nameRun } from './runWording';
import { SignalChip } from './SignalChip';

interface RunStartProps {
  title?: string;
  targetM?: number;
  raceRunId?: string;
}

/** The recorder before Start: the signal, what to race, and the way to type a run instead. */
export function RunStart({ title, targetM, raceRunId }: RunStartProps): ReactElement {
  const navigation = useNavigation();
  const { units } = useUnits();
  const { access, recheck, fix } = useLocationPreview();
  const hasRuns = useTrainingStore((state) => state.runs.length > 0);
  const offered = useRun(raceRunId);
  const [picked, setPicked] = useState<RivalChoice | null>();
  const [isPicking, setIsPicking] = useState(false);
  const rival = useRival(
    picked === undefined
      ? offered && { label: nameRun(offered, units), run: offered }
      : (picked ?? undefined),
  );

  const isReady = canRecord(access);
  const footer = (
    <>
      {isReady && (
        <Button
          label="Start"
          icon="play"
          tone="run"
          size="large"
          onPress={() => void liveRun.start({ title, targetM, rival })}
        />
      )}
      <Button
        label="Enter a run by hand"
        icon="create-outline"
        tone="run"
        look={isReady ? 'plain' : 'solid'}
        onPress={() => navigation.navigate('RunEditor')}
      />
    </>
  );

  return (
    <Screen
      title={title || 'Run'}
      footer={footer}
      actions={
        isReady && (
          <View style={styles.signal}>
            <SignalChip fix={fix} />
          </View>
        )
      }
    >
      {access === undefined && <Skeleton />}
      {access !== undefined && !isReady && <AccessBlocked access={access} recheck={recheck} />}
      {isReady && (
        <>
          {access === 'foregroundOnly' && <AccessNotice access={access} recheck={recheck} />}
          <RouteMap lines={[]} here={fix} emptyMessage="Finding you. This is quickest under open sky." />
          <Card flush>
            {targetM !== undefined && (
              <ListRow icon="flag-outline" title="Target" detail={describeDistance(targetM, units)} />
            )}
            <ListRow
              icon="trophy-outline"
              title="Race yourself"
              detail={
                rival?.label ??
                (hasRuns ? 'Pick a past run or a best' : 'Save a run, then come back to beat it')
              }
              onPress={hasRuns ? () => setIsPicking(true) : undefined}
            />
            <RunOptionRows />
          </Card>
        </>
      )}
      {isPicking && <RivalPicker onPick={setPicked} onClose={() => setIsPicking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ signal: { paddingRight: space.md } });
