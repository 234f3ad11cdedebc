import type { RunEntry } from '@athlete/core/api/training';
import { trimmerOf, vehicleStartMs } from '@athlete/core/track/trim';
import { describeClock } from '@athlete/core/units';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useUnits } from '@/hooks/account';
import type { RunRoute } from '@/hooks/runs';
import { showFailure, showToast } from '@/stores/toast';
import { training } from '@/stores/training/store';
import { CutSlider } from './CutSlider';
import { FinishedMap } from './FinishedMap';
import { RunTotals } from './RunFigures';

const LEAST_KEPT_SEC = 10;

export function TrimForm({
  run,
  route,
  track,
  onDone,
}: RunRoute & { run: RunEntry; onDone: () => void }): ReactElement {
  const { units } = useUnits();
  const [startMs, endMs] = [Date.parse(run.startedAt), Date.parse(run.endedAt)];
  const wholeSec = Math.floor((endMs - startMs) / 1_000);
  const [cuts, setCuts] = useState({ start: 0, end: 0 });
  const cut = (end: 'start' | 'end', seconds: number): void => {
    const mostSec = wholeSec - LEAST_KEPT_SEC - cuts[end === 'start' ? 'end' : 'start'];
    setCuts({ ...cuts, [end]: Math.max(0, Math.min(seconds, mostSec)) });
  };

  const trim = useMemo(() => trimmerOf({ ...run, route }), [run, route]);
  const vehicleMs = useMemo(() => vehicleStartMs(route), [route]);
  const vehicleSec = vehicleMs === undefined ? 0 : Math.round((endMs - vehicleMs) / 1_000);
  // Measuring a long run again takes longer than a frame, so the preview follows the thumb at its own pace.
  const shownCuts = useDeferredValue(cuts);
  const preview = useMemo(() => {
    const [fromMs, toMs] = [startMs + shownCuts.start * 1_000, endMs - shownCuts.end * 1_000];
    const kept = track.filter(({ t }) => t >= fromMs && t <= toMs);
    return { totals: trim(fromMs, toMs), track: kept };
  }, [trim, track, startMs, endMs, shownCuts]);

  const save = useMutation({
    mutationFn: async () => {
      const undo = (): void => void training.saveRun(run.id, { ...run, route }).catch(showFailure);
      await training.saveRun(run.id, trim(startMs + cuts.start * 1_000, endMs - cuts.end * 1_000));
      showToast({ message: 'Run trimmed', action: { label: 'Undo', onPress: undo } });
      onDone();
    },
    onError: showFailure,
  });

  const footer = (
    <Button
      label="Save trim"
      tone="run"
      disabled={cuts.start + cuts.end === 0}
      busy={save.isPending}
      onPress={() => save.mutate()}
    />
  );
  return (
    <Screen title="Trim run" footer={footer}>
      <RunTotals totals={preview.totals} unit={units} />
      <FinishedMap track={preview.track} />
      <Card>
        <CutSlider
          end="start"
          seconds={cuts.start}
          wholeSec={wholeSec}
          onChange={(seconds) => cut('start', seconds)}
        />
        <CutSlider
          end="end"
          seconds={cuts.end}
          wholeSec={wholeSec}
          onChange={(seconds) => cut('end', seconds)}
        />
      </Card>
      {vehicleSec > cuts.end && (
        <Notice
          icon="car-outline"
          message={`The last ${describeClock(vehicleSec)} looks like a ride.`}
          action={{ label: 'Cut it', onPress: () => cut('end', vehicleSec) }}
        />
      )}
    </Screen>
  );
}
