import type { DistanceUnit } from '@athlete/core/units';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { keepScreenOn } from '@/device/screenLight';
import { useLocationAccess } from '@/hooks/location';
import type { LiveRun } from '@/stores/liveRun/journal';
import { liveRun } from '@/stores/liveRun/store';
import { AccessNotice } from './AccessNotice';
import { HoldToFinish } from './HoldToFinish';
import { LiveFigures } from './LiveFigures';
import { LiveMap, LiveSplits } from './LiveRoute';
import { SignalWarning, WriteWarning } from './RecordingWarnings';
import { RunOptionRows } from './RunOptionRows';

const finish = (): void => void liveRun.finish();

export function RunInProgress({ run, unit }: { run: LiveRun; unit: DistanceUnit }): ReactElement {
  const { access, recheck } = useLocationAccess();
  useEffect(() => (access === 'foregroundOnly' ? keepScreenOn() : undefined), [access]);
  const { state } = run.clock;
  const isRunning = state === 'running';

  // Finish needs a pause and then a hold, which a pocket does not manage.
  const footer = isRunning ? (
    <Button label="Pause" icon="pause" tone="run" size="large" onPress={() => void liveRun.pause()} />
  ) : (
    <Row>
      <Button
        label="Resume"
        tone="run"
        size="large"
        style={styles.half}
        onPress={() => void liveRun.resume()}
      />
      <HoldToFinish onFinish={finish} />
    </Row>
  );
  const warnings = (
    <>
      <WriteWarning />
      <SignalWarning />
    </>
  );

  return (
    <Screen
      title={isRunning ? run.draft.title || 'Running' : state === 'paused' ? 'Paused' : 'Auto-paused'}
      banner={warnings}
      footer={footer}
    >
      <LiveFigures run={run} unit={unit} />
      <LiveMap />
      <LiveSplits unit={unit} />
      {access !== undefined && access !== 'full' && <AccessNotice access={access} recheck={recheck} />}
      {!isRunning && (
        <Card flush>
          <RunOptionRows />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, paddingHorizontal: 0 } });
