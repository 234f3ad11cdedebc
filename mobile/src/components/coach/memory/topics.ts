import {
  BODY_PARTS,
  COACH_ACTIVITIES,
  COACH_GOALS,
  COACH_LEVELS,
  COACH_SPLITS,
  SESSION_MINUTES,
  WEEKDAYS,
  type CoachMemory,
} from '@athlete/core/api/coachPlan';
import { describeDate } from '@athlete/core/calendar';
import { describeRace, nameRace } from '@athlete/core/coach/planWording';
import { EQUIPMENT } from '@athlete/core/exercises/traits';
import {
  describeClock,
  describeDistance,
  describeMinutes,
  describePace,
  describeWeight,
  KILOGRAMS_PER,
  METRES_PER,
  type UnitChoice,
} from '@athlete/core/units';

export type Option = string | number;

export type Editor =
  | { kind: 'one' | 'many'; options: readonly Option[]; hint?: string }
  /** `scale` is the stored amount in one `unit`. */
  | { kind: 'number'; unit: string; scale: number; hint: string }
  | { kind: 'names'; hint: string }
  | { kind: 'race' };

export interface Topic {
  key: keyof CoachMemory;
  label: string;
  /** In words, or undefined when the coach has not been told. */
  value?: string;
  /** Without one, it can only be forgotten, and is listed only while it has a value. */
  editor?: Editor;
}

const OPTION_NAMES: Record<string, string> = {
  pullup_bar: 'Pull-up bar',
  upper_lower: 'Upper and lower',
  push_pull_legs: 'Push, pull, legs',
  run: 'Running',
  lift: 'Lifting',
  both: 'Running and lifting',
};

export function nameOption(option: Option): string {
  const words = String(option).replaceAll('_', ' ');
  return OPTION_NAMES[option] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

const nameAll = (options: readonly Option[]): string => options.map(nameOption).join(', ') || 'None';

function nameEquipment(equipment: readonly string[]): string {
  if (equipment.length === 0) return 'Body weight only';
  return equipment.length === EQUIPMENT.length ? 'Full gym' : nameAll(equipment);
}

function describePassing({
  until,
  equipment,
  spare,
  minutesPerSession,
  lighter,
  rest,
}: NonNullable<CoachMemory['temporary']>[number]): string {
  const terms = [
    rest && 'rest',
    lighter && 'lighter',
    spare && `spare ${spare.join(', ')}`,
    equipment && nameEquipment(equipment).toLowerCase(),
    minutesPerSession && describeMinutes(minutesPerSession),
  ];
  return `Until ${describeDate(until, 'weekday')}: ${terms.filter(Boolean).join(', ')}`;
}

const EFFORT_NAMES = ['Much easier', 'Easier', 'As usual', 'Harder', 'Much harder'];
const DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7];

/** Everything that the coach can remember, in the groups that the page shows. */
export function topicsOf(
  memory: CoachMemory,
  { units, weightUnit }: UnitChoice,
): { title: string; topics: Topic[] }[] {
  function topic<Key extends keyof CoachMemory>(
    key: Key,
    label: string,
    describe: (value: NonNullable<CoachMemory[Key]>) => string,
    editor?: Editor,
  ): Topic[] {
    const stored = memory[key];
    const value = stored === undefined ? undefined : describe(stored);
    return editor || value ? [{ key, label, value, editor }] : [];
  }
  const distance = (metres: number): string => describeDistance(metres, units);
  const weight = (kilograms: number): string => describeWeight(kilograms, weightUnit);
  const minutes: Editor = {
    kind: 'number',
    unit: 'minutes',
    scale: 1,
    hint: `Whole minutes, from ${SESSION_MINUTES.min} to ${SESSION_MINUTES.max}.`,
  };
  const lately: Editor = {
    kind: 'number',
    unit: units,
    scale: METRES_PER[units],
    hint: 'What you have been running lately.',
  };

  const groups = {
    'Your aim': [
      topic('goal', 'Goal', nameOption, { kind: 'one', options: COACH_GOALS }),
      topic('activity', 'Kind of training', nameOption, { kind: 'one', options: COACH_ACTIVITIES }),
      topic('race', 'Race', (race) => `${describeRace(race, units)} · ${describeDate(race.date, 'full')}`, {
        kind: 'race',
      }),
      topic('level', 'Level', nameOption, { kind: 'one', options: COACH_LEVELS }),
      topic('effort', 'Effort', (steps) => EFFORT_NAMES[steps + 2] ?? ''),
    ],
    'Your week': [
      topic('daysPerWeek', 'Days a week', String, { kind: 'one', options: DAY_COUNTS }),
      topic('minutesPerSession', 'Time per session', describeMinutes, minutes),
      topic('weekendMinutes', 'Time at weekends', describeMinutes),
      topic('freeDays', 'Days to keep free', nameAll, { kind: 'many', options: WEEKDAYS }),
      topic('temporary', 'For now', (periods) => periods.map(describePassing).join('\n')),
    ],
    'Equipment and limits': [
      topic('equipment', 'Equipment', nameEquipment, {
        kind: 'many',
        options: EQUIPMENT,
        hint: 'Choose none for body weight only.',
      }),
      topic('maxLoadKg', 'Heaviest weight', weight, {
        kind: 'number',
        unit: weightUnit,
        scale: KILOGRAMS_PER[weightUnit],
        hint: `The most that you have at hand, up to ${weight(500)}.`,
      }),
      topic('spare', 'Parts to spare', nameAll, { kind: 'many', options: BODY_PARTS }),
      topic('avoid', 'Exercises to avoid', nameAll, {
        kind: 'names',
        hint: 'Separate them with commas, such as lunge, burpee.',
      }),
    ],
    Lifting: [
      topic('split', 'Split', nameOption, { kind: 'one', options: COACH_SPLITS }),
      topic('include', 'Exercises to include', nameAll, {
        kind: 'names',
        hint: 'Separate them with commas, such as deadlift, pull-up.',
      }),
      topic('emphasis', 'Extra work for', nameAll),
      topic('lifts', 'Your lifts', (lifts) =>
        lifts.map(({ name, weightKg, reps }) => `${name}: ${weight(weightKg)} × ${reps}`).join('\n'),
      ),
    ],
    Running: [
      topic('weeklyDistanceM', 'Weekly distance', distance, lately),
      topic('longestRunM', 'Longest recent run', distance, lately),
      topic('longRunDay', 'Long run day', nameOption, { kind: 'one', options: WEEKDAYS }),
      topic('runsPerWeek', 'Runs a week', String),
      topic('runDays', 'Running days', nameAll),
      topic('maxRunM', 'No run longer than', distance),
      topic('easyPaceSecPerKm', 'Easy pace', (pace) => describePace(pace, units)),
      topic(
        'recentResult',
        'Recent result',
        ({ distanceM, seconds }) => `${nameRace(distanceM, units)} in ${describeClock(seconds)}`,
      ),
    ],
  };
  return Object.entries(groups).map(([title, topics]) => ({ title, topics: topics.flat() }));
}
