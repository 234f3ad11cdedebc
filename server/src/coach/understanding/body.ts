import type { BodyPart, Focus } from '@athlete/core/api/coachPlan';
import { allMatches, anyOf, endsWith, listReader, NEGATION, startsWith, type Wording } from './wording';

export interface BodyReading {
  focus: Focus[];
  /** To be left alone for a few days. */
  sore: BodyPart[];
  /** To be left alone until the athlete says otherwise. */
  spare: BodyPart[];
  recovered: BodyPart[];
}

const BACK = `(?<!\\b(?:get|getting|got|come|coming|came|go|going|im|am|cut|dial|ease|easing|bring|be|scale|it|them|pushed|are|is|step|bounce|way|just|now|build|jump|hold|day|back to|ease me|get me|back on|push|move|moved|put|add|pick it|welcome|drop|knock|put it) )
  (?:lower |upper |low )?back(?! (?:to|into|in|from|off|at|up|after|home|on|down)\\b)|(?<=my )backs?|lats|spine|traps`;
const LEGS = 'legs?|lower body|quads?|hamstrings?|hammies|hams|thighs?|calf|calves';
const GLUTES = 'glutes?|butt|bum|booty';

const PARTS: Record<BodyPart, RegExp> = {
  legs: anyOf(`${LEGS}|${GLUTES}`),
  knees: anyOf('knees?'),
  hips: anyOf('hips?|hip flexors?|groin'),
  ankles: anyOf('ankles?|feet|foot|shins?|achilles'),
  back: anyOf(`${BACK}|upper body`),
  core: anyOf('core|abs?|abdominals|stomach|obliques|6 pack|midsection'),
  chest: anyOf('chest|pecs?|upper body'),
  shoulders: anyOf('shoulders?|delts?|neck|upper body'),
  arms: anyOf('arms?|biceps?|triceps?|bis|tris|elbows?|forearms?|guns|upper body'),
  wrists: anyOf('wrists?|(?<=my )hands?'),
};

const FOCUSES: Partial<Record<Focus, RegExp>> = {
  upper: anyOf('upper body'),
  legs: anyOf(`${LEGS}|knees?|ankles?`),
  glutes: anyOf(`${GLUTES}|hips?`),
  chest: anyOf('chest|pecs?'),
  back: anyOf(BACK),
  shoulders: anyOf('shoulders?|delts?|neck'),
  arms: anyOf('arms?|guns|forearms?'),
  biceps: anyOf('biceps?|bis'),
  triceps: anyOf('triceps?|tris'),
  core: PARTS.core,
};

export const SORE = `sore|doms|fried|wrecked|trashed|toast|cooked|smoked|destroyed|shot|aching|achy|achey|ache|aches|
  stiff|tight|tender|jelly|jello|beat up|hammered|battered|smashed|shredded|killing me|on fire|screaming|fatigued|
  knackered|spent|done in|ruined|torched|burning|like lead|like concrete|like bricks|worn out|thrashed|blasted|sensitive today`;
const FRAGILE = `bad|dodgy|cranky|creaky|sensitive|dicky|gammy|iffy|wonky|grumpy|temperamental|tweaky|niggly|old|fragile|delicate`;
const MEASURE =
  '(?:(?:is|are|was|were|feel|feels|feeling|felt|still|so|really|super|very|pretty|a|bit|little|kinda|kind of|totally|completely|absolutely|quite|crazy|too|all|both|got|get|gets|been|have|has|r|just|way|mad|hella|muscles?|now|much|proper|properly|extremely|insanely|rather) )*';

const DESCRIBED = startsWith(
  'is|are|r|was|were|feel|feels|feeling|felt|like|have|has|still|took|got|wont|dont|doesnt|arent|isnt|never|hurt|hurts|keep|keeps|would|prefer|object|protest',
);
const WANTS_WORK = anyOf(
  'weak|small|skinny|lagging|tiny|flabby|priority|focus|goal|grow|growing|needs? (?:more )?work|favou?rite|main|ok|okay',
);

type Stance = 'sore' | 'spare' | 'recovered' | 'focus';

const readLists = listReader<Stance>(
  Object.values(PARTS)
    .map(({ source }) => source)
    .join('|'),
  {
    before: (words) => {
      if (
        endsWith(
          `(?:${SORE}|tired|dead)(?: (?:in|from|after|my|the|left|right|all over|yesterdays?|heavy))*|(?:did|trained|hit|killed|worked)(?: my| heavy)?|recover\\w* from|day after|yesterday was`,
        ).test(words)
      )
        return 'sore';
      if (
        endsWith(`(?:${FRAGILE})(?: left| right)?|(?:eas(?:y|ier)|gentle|gentler|kind|light|careful|soft) (?:on|to|with|for|of)(?: my| the)?(?: \\w+)?|
      (?:spare|sparing|spares|protect|protecting|rest|resting|save|saving|mind|watch|baby|off|around|about)(?: my| the| of)*(?: left| right)?`).test(
          words,
        )
      )
        return 'spare';
      const near = words.split(/\b(?:and (?=\w+ )|just|only|focus|want(?<!dont want))/).at(-1) ?? '';
      if (
        NEGATION.test(near) &&
        !anyOf('equipment|weights|gym|never skip|dont skip|dont forget|lose').test(near)
      )
        return 'spare';
      return anyOf('focus|bigger|grow|build|train|hit|work|more|target|do|give me').test(words)
        ? 'focus'
        : undefined;
    },
    after: (words) => {
      if (
        startsWith(
          `${MEASURE}(?:fine|better|recovered|ok|okay|good|fresh|great|back to normal|(?:not|no longer|arent|isnt) (?:${SORE}))`,
        ).test(words)
      )
        return 'recovered';
      if (
        startsWith(
          `${MEASURE}(?:${SORE}|dead|heavy|tired|done|gone|beat|exhausted|need a (?:break|rest)|needs a (?:break|rest)|(?:day |session |workout )?(?:yesterday|last night)|(?:day )?(?:wrecked|killed|destroyed) me)`,
        ).test(words)
      )
        return 'sore';
      if (
        startsWith(
          `${MEASURE}(?:${FRAGILE}|friendly|safe|sparing|issues?|problems?|trouble|not great|not the best|arent great|isnt great|dont like|doesnt like|hates?|cant|alone|out of it|off limits|plays? up|acts? up|acting up|playing up|a (?:rest|break|day off|breather)|complains?)`,
        ).test(words)
      )
        return 'spare';
      return startsWith('day|workout|session|only|focus|focused|instead').test(words) ? 'focus' : undefined;
    },
  },
);

export function readBody(wording: Wording): BodyReading {
  const reading: BodyReading = { focus: [], sore: [], spare: [], recovered: [] };
  for (const { text, led, followed, before, after } of readLists(wording)) {
    // Whatever else is said about how a part is, it is seldom a wish to train it.
    const isComplaint = !led && !followed && DESCRIBED.test(after) && !WANTS_WORK.test(`${before} ${after}`);
    const stances = [led, followed, isComplaint && 'sore'];
    const stance = (['recovered', 'sore', 'spare'] as const).find((each) => stances.includes(each));
    // Some parts are known only after "my", and these words are now known to name one.
    const parts = `my ${text}`;
    if (stance) reading[stance].push(...allMatches(parts, PARTS));
    else reading.focus.push(...allMatches(parts, FOCUSES));
  }
  if (
    anyOf('upper body only|only upper body').test(wording.whole) &&
    !/\b(?:today|tomorrow|workout|session)\b/.test(wording.whole) &&
    reading.sore.length === 0
  )
    reading.spare.push('legs');
  if (wording.has(anyOf('cant (?:walk|sit down)|barely (?:walk|sit)|stairs'))) reading.sore.push('legs');
  const isSore = wording.has(anyOf(`(?<!not |no |no longer |isnt )(?:sore|doms)`));
  if (
    isSore &&
    reading.sore.length === 0 &&
    anyOf('(?:from|after)\\b.*\\b(?:squats?|lunges|run|race|hike|marathon|half|km|hills)').test(wording.whole)
  ) {
    reading.sore.push('legs');
  }
  reading.focus.push(
    ...allMatches<Focus>(wording.unread, {
      full: anyOf('(?:full|whole|total) body'),
      push: anyOf('push (?:day|workout|session)'),
      pull: anyOf('pull(?:ing)? (?:day|workout|session|exercises)'),
      upper: anyOf('upper (?:day|workout|session)'),
      legs: anyOf('lower (?:day|workout|session)'),
    }),
  );
  reading.focus = [...new Set(reading.focus)];
  return reading;
}
