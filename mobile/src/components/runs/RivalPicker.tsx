import { runRecords } from '@athlete/core/progress/records';
import { DISTANCE_LABELS } from '@athlete/core/progress/wording';
import { isShortRun } from '@athlete/core/track/measureRun';
import { describeClock, describePace } from '@athlete/core/units';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useUnits } from '@/hooks/account';
import type { RivalChoice } from '@/hooks/runs';
import { useTrainingStore } from '@/stores/training/store';
import { nameRun } from './runWording';

/** An older run is raced from its own page. */
const RECENT_RUNS = 15;

interface RivalPickerProps {
  onPick: (choice: RivalChoice | null) => void;
  onClose: () => void;
}

export function RivalPicker({ onPick, onClose }: RivalPickerProps): ReactElement {
  const { units } = useUnits();
  const runs = useTrainingStore((state) => state.runs);
  const bests = runRecords(runs).flatMap((record) => {
    const run = runs.find(({ id }) => id === record.entryId);
    if (record.measure !== 'effort' || !run) return [];
    const label = `Best ${DISTANCE_LABELS[record.effort].toLowerCase()}`;
    return [{ label, run, effort: { name: record.effort, seconds: record.value } }];
  });
  const recent = runs.filter((run) => !isShortRun(run)).slice(0, RECENT_RUNS);
  const pick = (choice: RivalChoice | null): void => {
    onPick(choice);
    onClose();
  };

  return (
    <Sheet flush title="Race yourself" onClose={onClose}>
      <ListRow icon="close-circle-outline" title="No race" trailing={null} onPress={() => pick(null)} />
      {bests.map((best) => (
        <ListRow
          key={best.label}
          icon="trophy-outline"
          title={best.label}
          detail={describeClock(best.effort.seconds)}
          trailing={null}
          onPress={() => pick(best)}
        />
      ))}
      {recent.map((run) => (
        <ListRow
          key={run.id}
          icon="walk-outline"
          title={nameRun(run, units)}
          detail={`${describeClock(run.movingSec)} · ${describePace(run.avgPaceSecPerKm, units)}`}
          trailing={null}
          onPress={() => pick({ label: nameRun(run, units), run })}
        />
      ))}
    </Sheet>
  );
}
