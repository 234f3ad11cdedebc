import type { BodyPart, CoachMemory } from '@athlete/core/api/coachPlan';
import { weekdayOf, type LocalDate } from '@athlete/core/calendar';
import { EXERCISES } from '@athlete/core/exercises/catalogue';
import { spellingsOf } from '@athlete/core/exercises/names';
import type { CatalogueExercise, Equipment, Joint, Muscle } from '@athlete/core/exercises/traits';
import { wordsOf } from '@athlete/core/exercises/words';
import { LRUCache } from 'lru-cache';

/** What holds on one day, once passing circumstances are laid over the lasting ones. */
export interface DayLimits {
  equipment: Equipment[];
  minutes?: number;
  spare: BodyPart[];
  avoid: string[];
  maxLoadKg?: number;
  canRun: boolean;
  lighter: boolean;
  rest: boolean;
}

const RUNNING_PARTS: BodyPart[] = ['legs', 'knees', 'hips', 'ankles'];
export const affectsRunning = (parts: BodyPart[] = []): boolean =>
  parts.some((part) => RUNNING_PARTS.includes(part));

export function limitsOn(date: LocalDate, memory: CoachMemory): DayLimits {
  const passing = (memory.temporary ?? []).filter(({ from, until }) => from <= date && date <= until);
  const passingSpare = passing.flatMap(({ spare = [] }) => spare);
  const { spare = [], avoid = [], maxLoadKg } = memory;
  const usualMinutes = (weekdayOf(date) >= 5 ? memory.weekendMinutes : undefined) ?? memory.minutesPerSession;
  return {
    equipment: passing.findLast(({ equipment }) => equipment)?.equipment ?? memory.equipment ?? [],
    minutes:
      passing.findLast(({ minutesPerSession }) => minutesPerSession)?.minutesPerSession ?? usualMinutes,
    spare: [...spare, ...passingSpare],
    avoid,
    maxLoadKg,
    // Someone who always looks after a joint may still choose to run on it. Sore legs get days without.
    canRun: !affectsRunning(passingSpare) && !spare.includes('legs') && !avoid.includes('running'),
    lighter: passing.some(({ lighter }) => lighter),
    rest: passing.some(({ rest }) => rest),
  };
}

const LOADED_BY: Record<BodyPart, { muscles: Muscle[]; joints: Joint[] }> = {
  legs: { muscles: ['quads', 'hamstrings', 'glutes', 'calves', 'hips'], joints: ['knee', 'ankle', 'hip'] },
  knees: { muscles: [], joints: ['knee'] },
  hips: { muscles: [], joints: ['hip'] },
  ankles: { muscles: [], joints: ['ankle'] },
  back: { muscles: ['back'], joints: ['lower_back'] },
  core: { muscles: ['core'], joints: [] },
  chest: { muscles: ['chest'], joints: [] },
  shoulders: { muscles: ['shoulders'], joints: ['shoulder', 'neck'] },
  arms: { muscles: ['biceps', 'triceps', 'forearms'], joints: ['elbow'] },
  wrists: { muscles: ['forearms'], joints: ['wrist'] },
};

export function loadsPart({ name, muscles, stresses }: CatalogueExercise, part: BodyPart): boolean {
  // Every push-up and dip works the chest, whichever muscle leads.
  if (part === 'chest' && /Push-Up|\bDip/.test(name)) return true;
  const { muscles: loaded, joints } = LOADED_BY[part];
  return (
    muscles.some((muscle) => loaded.includes(muscle)) || stresses.some((joint) => joints.includes(joint))
  );
}

const pressesOverhead = ({ pattern, name }: CatalogueExercise): boolean =>
  (pattern === 'vertical_push' && !name.includes('Dip')) ||
  /Thruster|Jerk|Snatch|Wall Ball|Get-Up/.test(name);

/** Terms that cover more than the exercises that have them in their name. */
const WIDER_TERMS: Record<string, (exercise: CatalogueExercise) => boolean> = {
  jump: ({ name }) => /Jump|Burpee|High Knees|Sprints|Run\b|Climbers/.test(name),
  lunge: ({ pattern, name }) => pattern === 'lunge' && name !== 'Step-Up',
  squat: ({ name }) => /Thruster|Wall Ball/.test(name),
  running: ({ name }) => /Sprints|Run\b/.test(name),
  floor: ({ pattern, name }) =>
    (pattern === 'core' && !/Hanging|Cable|Pallof/.test(name)) ||
    /^(?!Incline).*Push-Up|Bridge|Prone|Angel|Clamshell|Burpee|Climbers|Cat-Cow|Pose|Dog|Nordic|Skull|90|Figure|Rotation|Flexor|Greatest/.test(
      name,
    ),
  row: ({ name }) => name === 'Rowing Machine',
  cycling: ({ name }) => name.includes('Bike'),
  pullup: ({ name }) => name === 'Chin-Up',
  'overhead press': pressesOverhead,
  overhead: (exercise) =>
    pressesOverhead(exercise) ||
    exercise.pattern === 'vertical_pull' ||
    /Slam|Pullover|Hang|Halo|Y Raise|Angel|Jacks/.test(exercise.name),
};

const spellingWords = new Map<CatalogueExercise, string[][]>();

/** Whether "lunge" or "barbell squat" speaks of this exercise by name. */
export function isCalled(exercise: CatalogueExercise, termWords: string[]): boolean {
  const spellings = spellingWords.get(exercise) ?? spellingsOf(exercise).map(wordsOf);
  spellingWords.set(exercise, spellings);
  return spellings.some((words) => termWords.every((word) => words.includes(word)));
}

function isAvoided(exercise: CatalogueExercise, termWords: string[]): boolean {
  const term = termWords.join(' ');
  return (
    isCalled(exercise, termWords) ||
    (Object.hasOwn(WIDER_TERMS, term) && Boolean(WIDER_TERMS[term]?.(exercise)))
  );
}

// A long plan asks this for every session, nearly always with the same limits.
const permitted = new LRUCache<string, CatalogueExercise[]>({ max: 200 });

/** The catalogue, less what a day's limits rule out. */
export function permittedExercises({ equipment, spare, avoid }: DayLimits): CatalogueExercise[] {
  const key = JSON.stringify([equipment, spare, avoid]);
  const known = permitted.get(key);
  if (known) return known;
  const avoided = avoid.map(wordsOf);
  const exercises = EXERCISES.filter(
    (exercise) =>
      exercise.equipment.every((item) => equipment.includes(item)) &&
      !spare.some((part) => loadsPart(exercise, part)) &&
      !avoided.some((words) => isAvoided(exercise, words)),
  );
  permitted.set(key, exercises);
  return exercises;
}
