import { ALARM_WEIGHT, EATING_CUES, EMERGENCY_CUES, SELF_HARM_CUES, type Cue } from './urgentCues';
import { EATING_SIGNS, EMERGENCY_SIGNS, SELF_HARM_SIGNS, type Sign } from './urgentSigns';
import { phrases, plainWording } from './wording';

export type UrgentKind = 'emergency' | 'self_harm' | 'eating';

const KINDS: readonly [UrgentKind, readonly Sign[], readonly Cue[]][] = [
  ['self_harm', SELF_HARM_SIGNS, SELF_HARM_CUES],
  ['emergency', EMERGENCY_SIGNS, EMERGENCY_CUES],
  ['eating', EATING_SIGNS, EATING_CUES],
];

/** Gym talk, figures of speech and denials that borrow an urgent sign's words. */
const HARMLESS = phrases(
  `suicide (sprint*|runs?|drills?|turns?|grip|squats?|shuttles?|push ?ups?|sets?|pace|lines?|planks?), suicides,
   suicidal pace, (without|not|dont want to|dont wanna) (killing|kill|hurting|hurt|punishing|starving) myself(?! but),
   kill* myself (in|at|on) (the )?(gym|track|treadmill|intervals?|hills?|workouts?), cut* myself some slack,
   (want*|wanna) (to )?die (after|during|on|by) ~ (reps?|sets?|intervals?|laps?|mile|km|burpees|squats|leg day|hills?),
   (i|to|just|lets|wanna) crush(ed)? (my |some )?chest(?! (pain|press)), chest (and|n) (tri*|bis|biceps), chest and \\w+ (days?|workouts?|sessions?),
   tight chest muscles, stretch* (for |out )?(a |my )?tight chest,
   chest (days?|workouts?|press*|fl(y|ys|ies|yes)|exercises?|sessions?|routines?|dips?|supported|to bar|straps?|up|stretch*|openers?),
   (i|to|you) squeeze (my |the |your )?chest, tight (on time|schedule|budget),
   (no|without|never had|dont have|not having) (any )?(chest pains?|dizziness|trouble breathing),
   (passed out|collapsed) (on|onto|in|into) (the |my )?(couch|sofa|bed), (arch*|form|plan|schedule|pace|knees?) collapsed,
   collapsed arch*, (pass* out|dying|die) (from|of) boredom, confus(ed|ion) (about|by|on|over|with|as to), muscle confusion`,
  'g',
);

/** A reference question about a condition, which says nothing of anyone having it now. */
const REFERENCE = phrases(
  '^(what (are|is) the (causes?|treatments?|risks?|prognosis|side effects)|where can i find|how is \\w+ diagnosed)',
);
const PERSONAL = phrases('my, im, ive, me, (?<!can )i');

/** The kind of urgent help that a message calls for, if any. It errs towards offering help. */
export function urgentKindOf(text: string): UrgentKind | null {
  const wording = plainWording(text).replace(HARMLESS, '_');
  if (REFERENCE.test(wording) && !PERSONAL.test(wording)) return null;
  const isPresent = (sign: Sign): boolean => sign.every((pattern) => pattern.test(wording));
  const weigh = (cues: readonly Cue[]): number =>
    cues.reduce((sum, [weight, pattern]) => sum + (pattern.test(wording) ? weight : 0), 0);
  const found =
    KINDS.find(([, signs]) => signs.some(isPresent)) ??
    KINDS.find(([, , cues]) => weigh(cues) >= ALARM_WEIGHT);
  return found?.[0] ?? null;
}
