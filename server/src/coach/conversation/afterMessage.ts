import { SESSION_MINUTES, type CoachMemory } from '@athlete/core/api/coachPlan';
import { findExercise } from '@athlete/core/exercises/names';
import { EQUIPMENT, type Equipment } from '@athlete/core/exercises/traits';
import type { Wishes } from '../understanding/understand';

// What one setting becomes once a message is laid over it. Undefined means that the message leaves it alone.

export const union = <Item>(old: Item[] = [], added: Item[], removed: Item[] = []): Item[] =>
  [...new Set([...old, ...added])].filter((item) => !removed.includes(item)).slice(-40);

export function equipmentAfter(
  { equipment, exercises, condition }: Wishes,
  known: Equipment[] | undefined,
): Equipment[] | undefined {
  const { have, lack, adds, awayFromGym } = equipment;
  const hasGym = (known?.length ?? 0) > 5;
  // "Kettlebell swings" shows that there is a kettlebell.
  const implied = exercises.include.flatMap((term) =>
    EQUIPMENT.filter((item) => term.startsWith(`${item.replace('_', ' ')} `) && item !== 'bench'),
  );
  let items: Equipment[] | undefined;
  if (have) items = adds && !condition.travelling && !(awayFromGym && hasGym) ? union(known, have) : have;
  else if (condition.travelling || (awayFromGym && (hasGym || !known))) items = [];
  else if (lack.length > 0)
    items = known ?? (lack.some((item) => /barbell|rack|machine|cable/.test(item)) ? [...EQUIPMENT] : []);
  else if (implied.length > 0) items = known ?? [];
  return (
    items &&
    EQUIPMENT.filter((item) => (items.includes(item) || implied.includes(item)) && !lack.includes(item))
  );
}

export function minutesAfter({ time }: Wishes, days: number, nowMinutes?: number): number | undefined {
  const { minutes, weeklyMinutes, step, scale } = time;
  const relative =
    nowMinutes && (step ? nowMinutes + step : scale && Math.round((nowMinutes * scale) / 5) * 5);
  // With nothing to add to, "another hour" is an hour.
  const fromNothing = !nowMinutes && step && step > 0 ? step : undefined;
  const wanted = minutes ?? fromNothing ?? (weeklyMinutes ? Math.floor(weeklyMinutes / days) : relative);
  return wanted ? Math.max(SESSION_MINUTES.min, Math.min(SESSION_MINUTES.max, wanted)) : undefined;
}

const QUICK_MINUTES = 20;

/** The length of a "quick" session, unless a distance sets it or the `usual` one is shorter still. */
export function quickMinutes({ time, runM, race }: Wishes, usual = Infinity): number | undefined {
  return time.isQuick && !runM && !race.distanceM ? Math.min(QUICK_MINUTES, usual) : undefined;
}

// As a sentence of its own, this outweighs whatever else is mentioned.
export const LIFTING_ALONE =
  /(?:^|\. )(?:(?:strength|lifting|weights) only|(?:just|only) (?:strength|lifting|weights))(?: ,)?(?: please| thanks)?(?: \.|$)/;
const RUNNING_ALONE =
  /(?:^|\. )(?:(?:running|runs) only|(?:just|only) (?:running|runs))(?: ,)?(?: please| thanks)?(?: \.|$)/;

export function activityAfter(
  { activities: { wanted, unwanted, runKind }, exercises, equipment, facts, text, race, counts }: Wishes,
  now?: CoachMemory['activity'],
): CoachMemory['activity'] {
  const runs = wanted.includes('run') || runKind !== undefined;
  const hasHandKit =
    equipment.have !== undefined &&
    equipment.have.length > 0 &&
    equipment.have.length < 4 &&
    !race.distanceM &&
    !counts.runs;
  const namesWeights =
    (hasHandKit && runs) ||
    (Boolean(equipment.have?.length) &&
      /\band (?:\w+ )?weights\b|\b(?:treadmill|half of them|mix|both|gym and|and (?:the )?gym)\b/.test(text));
  const lifts = wanted.includes('lift') || facts.split !== undefined || namesWeights;
  const cardio =
    wanted.includes('cardio') ||
    wanted.includes('circuit') ||
    exercises.include.some((term) => findExercise(term)?.pattern === 'cardio' && term !== 'burpee');
  const adds =
    now !== undefined && /\b(?:add|also|too|as well|some|more|throw in|mix in|include)\b/.test(text);
  const replaces =
    unwanted.length > 0 || /\b(?:instead|only|just|switch|swap|replace|change|make it)\b/.test(text);
  if (lifts && (LIFTING_ALONE.test(text) || (!runs && /\b(?:strength|lifting|weights) only\b/.test(text))))
    return 'lift';
  if (runs && RUNNING_ALONE.test(text)) return 'run';
  if (lifts && (runs || cardio)) return 'both';
  if (lifts) return adds && now !== 'lift' ? 'both' : 'lift';
  if (runs || cardio) {
    const keepsLifting = (adds || (!runs && !replaces)) && (now === 'lift' || now === 'both');
    if (facts.goal === 'muscle' || facts.goal === 'strength' || keepsLifting) return 'both';
    return runs || (now === 'run' && !replaces) ? 'run' : 'cardio';
  }
  if (wanted.includes('mobility')) return adds ? undefined : 'mobility';
  if (unwanted.includes('lift')) return 'run';
  if (unwanted.includes('cardio')) return 'lift';
  return unwanted.includes('run') && now === 'run' ? 'cardio' : undefined;
}

export function workoutKind({
  text,
  activities: { wanted, runKind },
  runM,
  body,
  exercises,
  equipment,
}: Wishes): NonNullable<CoachMemory['workout']>['kind'] {
  const asked = exercises.include.map((term) => findExercise(term));
  const wantsToLoosen =
    /\b(?:tight|stiff)\b/.test(text) &&
    body.sore.length > 0 &&
    body.focus.length + wanted.length === 0 &&
    !equipment.have;
  if (wanted.includes('mobility') || wantsToLoosen) return 'mobility';
  if (body.focus.some((focus) => focus !== 'full')) return 'strength';
  if (
    wanted.includes('circuit') ||
    asked.some((exercise) => /Sprints|Rope|Burpee|Jacks/.test(exercise?.name ?? ''))
  )
    return 'circuit';
  if (
    asked.some((exercise) => exercise?.pattern === 'cardio') &&
    body.focus.length === 0 &&
    !/\b(?:a|an|min|easy) (?:run|jog)\b/.test(text)
  )
    return 'cardio';
  if (runM || (body.focus.length === 0 && !wanted.includes('lift') && (runKind || wanted.includes('run'))))
    return 'run';
  if (wanted.includes('cardio') || equipment.have?.join() === 'medicine_ball') return 'circuit';
  return wanted.includes('lift') || body.focus.length > 0 || asked.length > 0 ? 'strength' : undefined;
}
