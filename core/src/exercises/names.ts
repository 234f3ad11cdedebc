import { EXERCISES } from './catalogue';
import { MUSCLE_GROUPS, type CatalogueExercise } from './traits';
import { wordsOf } from './words';

/**
 * Word order means nothing ("Squat (Barbell)", "Barbell Squat"), except around "to":
 * a high to low fly is not a low to high one.
 */
function fingerprint(name: string): string {
  const words = wordsOf(name).join(' ').replaceAll(' to ', '>').split(' ');
  return words.sort().join(' ') || name.trim();
}

/** Other apps always name the implement, so each spelling is known with it too. */
export function spellingsOf({ name, aliases, equipment, measure }: CatalogueExercise): string[] {
  const implement = measure === 'bodyweight' ? 'bodyweight' : (equipment[0] ?? 'bodyweight');
  return [name, ...aliases].flatMap((spelling) => [spelling, `${spelling} ${implement}`]);
}

let byFingerprint: Map<string, CatalogueExercise> | undefined;

function lookUp(print: string): CatalogueExercise | undefined {
  byFingerprint ??= new Map(
    EXERCISES.flatMap((exercise) =>
      spellingsOf(exercise).map((spelling) => [fingerprint(spelling), exercise]),
    ),
  );
  return byFingerprint.get(print);
}

// A history repeats a few dozen names thousands of times. The cap keeps a server's memory bounded.
const MAX_REMEMBERED = 5_000;
const rememberedKeys = new Map<string, string>();

/**
 * Names with the same key are one history: "bench ", "Bench Press" and "Bench Press (Barbell)".
 * A key is for comparing only. It is never shown or stored, so the matching is free to improve.
 */
export function exerciseKey(name: string): string {
  let key = rememberedKeys.get(name);
  if (key === undefined) {
    const print = fingerprint(name);
    const known = lookUp(print);
    key = known ? fingerprint(known.name) : print;
    if (rememberedKeys.size >= MAX_REMEMBERED) rememberedKeys.clear();
    rememberedKeys.set(name, key);
  }
  return key;
}

/** The catalogue's entry for a name, or undefined for a custom exercise. */
export function findExercise(name: string): CatalogueExercise | undefined {
  return lookUp(exerciseKey(name));
}

/** Where an exercise is filed: Cardio, Mobility, or the group of its main muscle. A custom one has none. */
export function exerciseGroupOf(name: string): string | undefined {
  const { pattern, muscles: [main] = [] } = findExercise(name) ?? {};
  if (pattern === 'cardio') return 'Cardio';
  if (pattern === 'mobility') return 'Mobility';
  return Object.keys(MUSCLE_GROUPS).find((group) => main && MUSCLE_GROUPS[group]?.includes(main));
}
