import type { WorkoutEntry } from '@athlete/core/api/training';
import { describeDate } from '@athlete/core/calendar';
import { volumeKg } from '@athlete/core/progress/strength';
import { describeRoundedWeight } from '@athlete/core/progress/wording';
import { describeMinutes } from '@athlete/core/units';
import { TYPE_LABELS } from '@athlete/core/workouts/titles';
import type { ReactElement } from 'react';
import { useUnits } from '@/hooks/account';
import { EntryHeadline } from '@/components/log/EntryHeadline';

/** A workout's title and its four figures. */
export function WorkoutHeadline({ workout }: { workout: WorkoutEntry }): ReactElement {
  const { weightUnit } = useUnits();
  const { title, date, type, durationMin, exercises } = workout;
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const volume = volumeKg(exercises);
  const reps = sets.reduce((total, set) => total + (set.reps ?? 0), 0);
  const figures = {
    Duration: durationMin > 0 ? describeMinutes(durationMin) : '–',
    ...(volume === 0 && reps > 0
      ? { Reps: String(reps) }
      : { Volume: volume > 0 ? describeRoundedWeight(volume, weightUnit) : '–' }),
    Exercises: String(exercises.length),
    Sets: String(sets.length),
  };

  const subtitle = `${describeDate(date, 'full')} · ${TYPE_LABELS[type]}`;
  return <EntryHeadline kind="workout" title={title} subtitle={subtitle} figures={figures} />;
}
