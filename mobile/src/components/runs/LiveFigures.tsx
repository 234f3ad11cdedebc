import { currentPace } from '@athlete/core/track/pace';
import { clockSeconds } from '@athlete/core/track/recording';
import {
  distanceFigure,
  describeClock,
  describeDistance,
  paceFigure,
  paceSecPerKm,
  type DistanceUnit,
} from '@athlete/core/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/clock';
import type { LiveRun } from '@/stores/liveRun/journal';
import { useLiveRunStore } from '@/stores/liveRun/store';
import type { Ink } from '@/theme';
import { TEXT_GROWTH } from '@/theme';
import { RaceCard } from './RaceCard';

const UNIT_NAMES: Record<DistanceUnit, string> = { km: 'Kilometres', mi: 'Miles' };

/** The numbers that are read in motion. */
export function LiveFigures({ run, unit }: { run: LiveRun; unit: DistanceUnit }): ReactElement {
  const { track, distanceM } = useLiveRunStore((state) => state.reading);
  const { clock, rival, targetM } = run;
  // The shown second can lag a fix that has just come.
  const seconds = Math.max(clockSeconds(clock, useNow()), track.at(-1)?.movingSec ?? 0);
  const isRunning = clock.state === 'running';
  const ink = isRunning ? 'text' : 'muted';

  return (
    <>
      <Figure hero ink={ink} label={UNIT_NAMES[unit]} value={distanceFigure(distanceM, unit)} />
      {targetM !== undefined && (
        <>
          <ProgressBar tone="run" label="Target distance" share={distanceM / targetM} />
          <Text variant="label" ink="secondary" centered>
            {distanceM < targetM ? `${describeDistance(targetM - distanceM, unit)} to go` : 'Target reached'}
          </Text>
        </>
      )}
      <Row wrap style={styles.figures}>
        <Figure ink={ink} label="Time" value={describeClock(Math.floor(seconds))} />
        <Figure
          ink={ink}
          label={`Pace /${unit}`}
          value={paceFigure(isRunning ? currentPace(track, seconds) : null, unit)}
        />
        <Figure
          ink={ink}
          label={`Average /${unit}`}
          value={paceFigure(paceSecPerKm(distanceM, seconds), unit)}
        />
      </Row>
      {rival && <RaceCard rival={rival} track={track} movingSec={seconds} />}
    </>
  );
}

function Figure({
  label,
  value,
  ink,
  hero,
}: {
  label: string;
  value: string;
  ink: Ink;
  hero?: boolean;
}): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant={hero ? 'hero' : 'display'} ink={ink} centered>
        {value}
      </Text>
      <Text variant="label" ink="run" centered maxFontSizeMultiplier={TEXT_GROWTH.tight}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-around' } });
