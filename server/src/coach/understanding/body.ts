import type { BodyPart, Focus } from '@athlete/core/api/coachPlan';
import { NOT, turnsDown, welcomes } from './stance';
import { otherWords } from './vocabulary';
import {
  allMatches,
  anyOf,
  endsWith,
  lastWords,
  listReader,
  startsWith,
  type Listing,
  type Wording,
} from './wording';

export interface BodyReading {
  focus: Focus[];
  /** To be left alone for a few days. */
  sore: BodyPart[];
  /** To be left alone until the athlete says otherwise. */
  spare: BodyPart[];
  recovered: BodyPart[];
}

const BACK = `(?<!\\b(?:get|getting|got|come|coming|came|go|going|im|am|cut|dial|ease|easing|bring|be|scale|it|them|pushed|are|is|step|bounce|way|just|now|build|jump|hold|day|back to|ease me|get me|back on|push|move|moved|put|add|pick it|weekend|\\w+day|running|welcome|drop|knock|put it) )
  (?:lower |upper |low )?back(?! (?:to|into|in|from|off|at|up|after|home|on|down)\\b)|(?<=my |lower |upper |bad |dodgy |sore |stiff |(?:training|workout) of |train |for )backs?|lats|spine|traps`;
const UPPER = 'upper body|(?:top|upper) half';
const LEGS =
  'legs?|wheels|(?<=my |^)pins|lower body|(?:bottom|lower) half|quads?|hamstrings?|hammies|hams|thighs?|calf|calves';
const GLUTES = 'glutes?|butt|bum|booty|peach|backside|buttocks';

const PARTS: Record<BodyPart, RegExp> = {
  legs: anyOf(`${LEGS}|${GLUTES}`),
  knees: anyOf('knees?'),
  hips: anyOf('hips?|hip flexors?|groin'),
  ankles: anyOf('ankles?|(?<!\\d |on |on my )(?:feet|foot)|shins?|achilles'),
  back: anyOf(`${BACK}|${UPPER}`),
  core: anyOf(
    'core|abs?|abdominals?|abdomen|trunk|(?<!empty |full |cant |to )stomach|tummy|(?<!lose |lose my |reduce )belly(?! fat)|obliques|6 pack|midsection',
  ),
  chest: anyOf(`chest|pecs?|pectorals?|breast muscles|${UPPER}`),
  shoulders: anyOf(`shoulders?|delts?|neck|rotator cuffs?|${UPPER}`),
  arms: anyOf(`arms?|biceps?|triceps?|bis|tris|elbows?|forearms?|guns|${UPPER}`),
  wrists: anyOf('wrists?|(?<=my )hands?'),
};

const FOCUSES: Partial<Record<Focus, RegExp>> = {
  upper: anyOf(UPPER),
  legs: anyOf(`${LEGS}|knees?|ankles?`),
  glutes: anyOf(`${GLUTES}|hips?`),
  chest: anyOf('chest|pecs?|pectorals?|breast muscles'),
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
  '(?:(?:is|are|was|were|feel|feels|feeling|felt|still|so|really|super|very|pretty|a|bit|little|kinda|kind of|totally|completely|absolutely|quite|crazy|too|all|both|got|get|gets|been|have|has|r|just|way|mad|hella|muscles?|now|much|proper|properly|extremely|insanely|rather|can|be|tends?|to|sometimes|often) )*';

type Stance = 'sore' | 'spare' | 'recovered' | 'focus';

// Words before a part.
const SORE_BEFORE = endsWith(
  `(?:${SORE}|tired|dead)(?: (?:in|from|after|my|the|left|right|all over|yesterdays?|heavy))*|(?:did|trained|killed|worked|crushed|smashed|(?<=(?:i|already|just) )hit)(?: my| heavy)?|
  recover\\w* from|(?<!stretch\\w* |cool ?down |look |looking )after(?: yesterdays| my)?(?= ?$)|yesterday was|cant (?:feel|lift|move|raise|straighten) my`,
);
const SPARE_BEFORE =
  endsWith(`(?:${FRAGILE})(?: left| right)?|(?:eas(?:y|ier)|gentle|gently|gentler|kind|nice|light|careful|soft|mindful|cautious|history|issues?|trouble|problems?) (?:on|to|with|for|of)(?: my| the)?(?: \\w+)?|
  (?:spare|sparing|spares|protect|protecting|rest|resting|save|saving|mind|watch|baby|off|around|about|look after|(?:take )?care of|minimal|low)(?: my| the| of)*(?: left| right)?|
  (?:less|lower|reduced?|reducing|limit|minimi[sz]e|minimal|low|ease|too much)(?: of)?(?: the)? (?:pounding|impact|stress|strain|pressure|load|loading|jarring|wear(?: and tear)?) (?:on|to|for|through)(?: my| the)?(?: left| right)?`);
const WANTS_WORK =
  anyOf(`focus\\w*|bigger|stronger|strong|grow|growing|build|building|train|hit|hits|work|working|more|extra|target\\w*|do|give me|for|want|tone|
  strengthen|improve|develop|emphasi\\w+|prioriti\\w+|priority|blast|smash|destroy|torch|punish|murder|annihilate|obliterate|demolish|nuke|fry|roast|attack|^(?:please )?(?:make|wreck|crush|kill|hammer|ruin|cook)|burn|pump|sculpt|stretch\\w*|loosen|mobility|open\\w*|
  weak(?! spot)|small|skinny|lagging|tiny|flabby|goal|favou?rite|main|mainly|mostly|killer|brutal|heavy|finisher|burner|circuit|routine|exercises|nice|big|definition`);

// Words after it.
const RECOVERED = startsWith(
  `${MEASURE}(?:fine|better|recovered|ok|okay|good|great|fresh(?! for)|back to normal|(?:not|no longer|arent|isnt) (?:${SORE}))`,
);
const SORE_AFTER = startsWith(
  `${MEASURE}(?:${SORE}|dead|heavy|tired|done|gone|beat|exhausted|needs? (?:a (?:break|rest)|(?:\\w+ ){1,2}(?:days? )?off)|(?:day |session |workout )?(?:yesterday|last night)|(?:day )?(?:wrecked|killed|destroyed) me)`,
);
const SPARE_AFTER = startsWith(
  `${MEASURE}(?:${FRAGILE}|friendly|safe|sparing|issues?|problems?|trouble|(?:not|arent|isnt) (?:great|the best)|(?:dont|doesnt) (?:like|love)|hates?|cant|alone|out of it|out$|off limits|fresh for|
  plays? up|acts? up|acting up|playing up|a (?:rest|break|day off|breather)|complains?)`,
);
const NAMES_THE_WORK = startsWith('day|workout|session|only|focus|focused|instead|please|today');
/** "So don't stress it", "leave them alone". */
const SPARED_AFTER_ALL = anyOf(
  `(?:please|be) (?:careful|gentle)|go (?:easy|gently)|(?:${NOT}|nothing|avoid|without)(?: \\w+){0,3} (?:stress|load|strain|aggravat|annoy|upset|hammer|bother|us|work)\\w* (?:it|them)|(?:around|spare|protect|easy on|careful with|off|rest) (?:it|them)|(?:it|them) alone`,
);

function stanceBefore(words: string): Stance | undefined {
  if (SORE_BEFORE.test(words)) return 'sore';
  if (welcomes(words)) return 'focus';
  // In "elbow sparing back work" the word belongs to the part before.
  if (SPARE_BEFORE.test(words) && words !== 'sparing') return 'spare';
  const near = words.split(/\b(?:and (?=\w+ )|just|only|focus|want(?<!dont want))/).at(-1) ?? '';
  if (turnsDown(near) && !anyOf('(?:no|any|without) (?:equipment|weights|gym)(?! nothing)|lose').test(near))
    return 'spare';
  return WANTS_WORK.test(lastWords(words, 6)) ? 'focus' : undefined;
}

function stanceAfter(words: string): Stance | undefined {
  if (RECOVERED.test(words)) return 'recovered';
  if (SORE_AFTER.test(words)) return 'sore';
  if (SPARE_AFTER.test(words)) return 'spare';
  return NAMES_THE_WORK.test(words) ? 'focus' : undefined;
}

const readLists = listReader<Stance>(
  Object.values(PARTS)
    .map(({ source }) => source)
    .join('|'),
  { before: stanceBefore, after: stanceAfter },
);

const JOINT = anyOf('knees?|hips?|ankles?|wrists?|elbows?|back|shoulders?|neck|spine|achilles');
const IS_RECENT = anyOf(
  'today|yesterday|yesterdays|last night|still|after|from|right now|(?:few|for \\d) days',
);
const DESCRIBED = startsWith(
  'is|are|r|was|were|feel|feels|feeling|felt|like|have|has|still|took|got|wont|dont|doesnt|arent|isnt|never|hurts?|keeps?|would',
);

function stanceOf({ text, led, followed, before, after, next }: Listing<Stance>): Stance {
  if (
    /^fresh\b/.test(after) &&
    /\b(?:keep|keeps|keeping|leave|leaves|leaving|want|need)(?: my| the)?$/.test(before)
  )
    return 'spare';
  const told = (['recovered', 'sore', 'spare'] as const).find((each) => each === led || each === followed);
  if (told) return told;
  const isOwn = /\b(?:my|the)(?: left| right)?$/.test(before);
  const isRemark =
    DESCRIBED.test(after) ||
    ((isOwn || /^of\b/.test(after)) && otherWords(`${lastWords(before, 5)} ${after}`).length > 0);
  // Whatever else is said about how a part is, it is seldom a wish to train it.
  const isComplaint =
    SPARED_AFTER_ALL.test(next) || (isRemark && !led && !followed && !WANTS_WORK.test(after));
  if (!isComplaint) return 'focus';
  // Muscles get over it, where a joint that is complained of stays that way.
  return JOINT.test(text) && !IS_RECENT.test(`${before} ${after} ${next}`) ? 'spare' : 'sore';
}

export function readBody(wording: Wording): BodyReading {
  const reading: BodyReading = { focus: [], sore: [], spare: [], recovered: [] };
  for (const listing of readLists(wording)) {
    const stance = stanceOf(listing);
    // Some parts are known only after "my", and these words are now known to name one.
    const parts = `my ${listing.text}`;
    if (stance === 'focus') reading.focus.push(...allMatches(parts, FOCUSES));
    else reading[stance].push(...allMatches(parts, PARTS));
  }
  if (
    anyOf('upper body only|(?:only|just)(?: want)?(?: to \\w+)?(?: my| the)? upper body').test(
      wording.whole,
    ) &&
    !/\b(?:today|tomorrow|workout|session)\b/.test(wording.whole) &&
    reading.sore.length === 0
  )
    reading.spare.push('legs');
  if (
    wording.has(
      anyOf(
        'cant (?:walk|sit down)|barely (?:walk|sit)|stairs (?:are|is|hurt)|(?:manage|do|climb|down|with) (?:the )?stairs(?! workout)',
      ),
    )
  )
    reading.sore.push('legs');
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
      upper: anyOf('upper (?:day|workout|session|only|instead)|(?:just|only|do) upper'),
      legs: anyOf('lower (?:day|workout|session|only|instead)|(?:just|only|do) lower'),
    }),
  );
  reading.focus = [...new Set(reading.focus)];
  return reading;
}
