import { phrases, plainWording } from './wording';

/** Gym talk, figures of speech and denials that borrow an urgent sign's words. */
const HARMLESS = phrases(
  `suicide (sprint*|runs?|laps?|drills?|turns?|grip|squats?|shuttles?|push ?ups?|sets?|pace|lines?|planks?), suicides,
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

const CALORIES = '(k?cals?|calories?)';
/** Amounts that are no day's starvation ration, however much they read like one. */
const ORDINARY_AMOUNT = phrases(
  `(1[4-9]|[2-5]\\d)\\d\\d ${CALORIES}( (a|per|each|every) day| daily)?, (?<=burn\\w{0,3} (about |around )?)\\d+ ${CALORIES}( (a|per) day)?,
   \\d+ ${CALORIES} (deficit|surplus|snack|(before|during|after) (a|my|the|each)|(an|per) hour)`,
  'g',
);

/** Plain wording with stand-ins for what only sounds urgent, which a model of single words cannot tell apart. */
export function literalWording(text: string): string {
  return plainWording(text).replace(HARMLESS, '_').replace(ORDINARY_AMOUNT, '_food');
}
