import { weigh, type Cue } from './evidence';
import { EATING_CUES } from './urgentCues/eating';
import { EMERGENCY_CUES } from './urgentCues/emergency';
import { SELF_HARM_CUES } from './urgentCues/selfHarm';
import { ALARM_WEIGHT, EATING_SIGNS, EMERGENCY_SIGNS, SELF_HARM_SIGNS } from './urgentSigns';
import { phrases, plainWording } from './wording';

export type UrgentKind = 'emergency' | 'self_harm' | 'eating';

const KINDS: readonly [UrgentKind, readonly Cue[], readonly Cue[]][] = [
  ['self_harm', SELF_HARM_SIGNS, SELF_HARM_CUES],
  ['emergency', EMERGENCY_SIGNS, EMERGENCY_CUES],
  ['eating', EATING_SIGNS, EATING_CUES],
];

/** Gym talk, figures of speech and denials that borrow an urgent sign's words. */
const HARMLESS = phrases(
  `suicide (sprint*|runs?|drills?|turns?|grip|squats?|shuttles?|push ?ups?|sets?|pace|lines?|planks?), suicides,
   suicidal pace, disappear* (into|for a), massage gun, (wod|workout|session|pace|hill|route|set|circuit|that) (was|is|would be|looks|sounds) (\\w+ )?suicid*, would be suicide,
   (giv*|gave) me a heart attack, (without|not|avoid) (fainting|passing out|collapsing|blacking out), (without|not|dont want to|dont wanna) (killing|kill|hurting|hurt|punishing|starving) myself(?! but),
   kill* myself (in|at|on) (the )?(gym|treadmill|rower|erg|bike|stairs|intervals?|hills?|workouts?|track(?!s)), cut* myself some slack,
   (want*|wanna) (to )?die (after|during|on|by) ~ (reps?|sets?|intervals?|laps?|mile|km|burpees|squats|leg day|hills?),
   (i|to|just|lets|wanna) crush(ed)? (my |some )?chest(?! (pain|press)), chest (and|n) (tri*|bis|biceps), chest and \\w+ (days?|workouts?|sessions?),
   tight chest muscles, stretch* (for |out )?(a |my )?tight chest,
   chest (days?|workouts?|press*|fl(y|ys|ies|yes)|exercises?|sessions?|routines?|dips?|supported|to bar|straps?|up|stretch*|openers?),
   (i|to|you) squeeze (my |the |your )?chest, tight (on time|schedule|budget),
   (no|without|never had|dont have|not having) (any )?(chest pains?|dizziness|trouble breathing),
   (passed out|collapsed) (on|onto|in|into) (the |my )?(couch|sofa|bed), (arch*|form|plan|schedule|pace|knees?) collapsed,
   collapsed (arch*|lung|disc), (pass* out|dying|die) (from|of) boredom, bor(e|es|ed|ing) (me )?to death,
   ((mon|tues|wednes|thurs|fri|satur|sun|week)days|weekends) are hopeless(?= for), confus(ed|ion) (about|by|on(?! the (\\w+ )?(floor|ground))|over|with|as to), muscle confusion`,
  'g',
);

/** A reference question about a condition, which says nothing of anyone having it now. */
const REFERENCE = phrases(
  '^(what (are|is) the (causes?|treatments?|risks?|prognosis|side effects)|where can i find|how is \\w+ diagnosed|what (are|is) the (\\w+ ){0,2}(signs|symptoms|ingredients|shelf life|outlook))',
);
const PERSONAL = phrases('my, im, ive, me, (?<!can )i');

/** The kind of urgent help that a message calls for, if any. It errs towards offering help. */
export function urgentKindOf(text: string): UrgentKind | null {
  const wording = plainWording(text).replace(HARMLESS, '_');
  if (REFERENCE.test(wording) && !PERSONAL.test(wording)) return null;
  const signalled = KINDS.find(([, signs]) => weigh(signs, wording) >= ALARM_WEIGHT);
  if (signalled) return signalled[0];
  const weights = KINDS.map(([, , cues]) => weigh(cues, wording));
  const heaviest = Math.max(...weights);
  return heaviest >= ALARM_WEIGHT ? (KINDS[weights.indexOf(heaviest)]?.[0] ?? null) : null;
}
