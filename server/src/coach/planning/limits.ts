import type { BodyPart, CoachMemory } from '@athlete/core/api/coachPlan';
import { weekdayOf, type LocalDate } from '@athlete/core/calendar';
import { spellingsOf } from '@athlete/core/exercises/names';
import type { CatalogueExercise, Equipment, Joint, Muscle } from '@athlete/core/exercises/traits';
import { wordsOf } from '@athlete/core/exercises/words';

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

export function loadsPart({ muscles, stresses }: CatalogueExercise, part: BodyPart): boolean {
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

/** A test of exercises against a day's limits. */
export function permittedBy({
  equipment,
  spare,
  avoid,
}: DayLimits): (exercise: CatalogueExercise) => boolean {
  const avoided = avoid.map(wordsOf);
  return (exercise) =>
    exercise.equipment.every((item) => equipment.includes(item)) &&
    !spare.some((part) => loadsPart(exercise, part)) &&
    !avoided.some(
      (words) =>
        isCalled(exercise, words) ||
        (Object.hasOwn(WIDER_TERMS, words.join(' ')) && WIDER_TERMS[words.join(' ')]?.(exercise)),
    );
}
