import { isAside } from './asides';
import { DAY } from './normalise';
import { anyOf, endsWith, startsWith, type Wording } from './wording';

export interface TimeReading {
  minutes?: number;
  /** "At least an hour". */
  leastMinutes?: number;
  weekendMinutes?: number;
  weeklyMinutes?: number;
  /** Minutes more, or fewer, than now. */
  step?: number;
  /** "Shorter" or "longer", with no figure. */
  scale?: number;
}

const MINUTES = anyOf('(?:\\d+(?:-| to | or | and | min to | min or ))?(\\d+)(?: ish| or so)? min');
const OTHER_TIME_BEFORE =
  endsWith(`(?:slept|sleep|sleeping|sit|sitting|commute|drive|drove|flew|instead of|rather than|not|
  from|cant (?:do|manage|spare)|rest|(?<!before |after )work|working|took|(?:dinners?|meeting|train|bus|class|call|leaves?|starts?)(?: is)? in)(?: for| only| about| like| just| maybe| under| barely| is| was)*`);
const OTHER_TIME_AFTER = startsWith(
  '(?:of )?(?:sleep|rest)|shifts?|flight|drive|commute|away|each way|chunks|to shower|ago|days? at work|is too|are too|was too|is way|non ?stop|without stopping|straight',
);
/** A round number left with no unit: "done in under 40". */
const BARE_MINUTES = anyOf(
  '(?<![.:/-])([1-9][05]|120)(?= [,.]|$| (?:instead|max|tops|please|each|a session|or so|ish|now|today|at most|is|per session|with|to (?:exercise|train|spare|workout))\\b)',
);
const NOT_MINUTES = endsWith(
  '(?:im|am|age|aged|turned|turning|weigh|over|woman|man|male|female|[mf]|x|(?<!(?:sessions|workouts|runs) )of|rpe|from|not|at|nearly|almost|pushing)(?: about)?|up to',
);
/** "I get an hour, so call it 40". */
const SETTLES_ON = endsWith(
  '(?:done|finished|out|home) (?:in|by|within)|call it|make (?:it|that)|i mean|more like|realistically|leaves(?: me)?|(?:only|just) (?:have|got)',
);
const WEEKEND = `weekend|saturday|sunday|long runs?|long 1`;

/** How long a session may last. Race times have been taken by now. */
export function readTime(wording: Wording): TimeReading {
  const reading: TimeReading = {};
  const lengths = wording.take(
    MINUTES,
    ({ before, after }) =>
      !isAside(before) &&
      !OTHER_TIME_BEFORE.test(before) &&
      !OTHER_TIME_AFTER.test(after) &&
      !endsWith('can (?:run|jog)(?: for)?(?: about)?').test(before),
  );
  // "A 45 minute workout, but I only have 20" needs asking about.
  const [first] = lengths;
  const insists =
    first &&
    /^(?:\w+ )?(?:workout|session|run)\b/.test(first.after) &&
    !/\b(?:usual\w*|normal\w*|was|my|the|that)\b/.test(first.before);
  for (const { groups, before, after } of lengths) {
    const minutes = Number(groups[0]);
    const onWeekend =
      (startsWith(`(?:\\w+ ){0,3}?(?:${WEEKEND})`).test(after.split(/\band\b|\d/)[0] ?? '') &&
        !endsWith('weekday(?: \\w+)?').test(before)) ||
      (endsWith(`(?:${WEEKEND})(?: [a-z]+){0,5}`).test(before) &&
        !/\bweekday\b/.test(after.split(/\band\b|\d/)[0] ?? ''));
    if (startsWith('(?:total |in total |of training )?(?:a week|weekly)').test(after))
      reading.weeklyMinutes = minutes;
    else if (
      startsWith('shorter|less|fewer|off').test(after) ||
      endsWith('(?:cut|shorten|reduce)\\b.* by|shave|knock').test(before)
    )
      reading.step = -minutes;
    else if (startsWith('longer|more|extra').test(after) || endsWith('add|extra|another').test(before))
      reading.step = minutes;
    else if (endsWith('at least|minimum(?: of)?|no less than').test(before) && lengths.length > 1)
      reading.leastMinutes = minutes;
    else if (onWeekend && (lengths.length > 1 || /\blong (?:run|1)/.test(`${before} ${after}`)))
      reading.weekendMinutes = minutes;
    else if (
      reading.minutes &&
      minutes > reading.minutes &&
      endsWith('(?:with|has|including|include|containing) an?').test(before)
    )
      reading.leastMinutes = minutes;
    else if (reading.minutes && minutes < reading.minutes && insists && /\bonly (?:have|got)$/.test(before))
      Object.assign(reading, { minutes, leastMinutes: reading.minutes });
    else reading.minutes = minutes;
  }
  if (reading.weekendMinutes && reading.minutes) {
    // These day names only said when each length applies.
    wording.take(anyOf(`weekday|during the week|weekend|${DAY}`), ({ before, after }) =>
      /\bmin\b/.test(`${before} ${after}`),
    );
  }
  const bare = wording
    .take(
      BARE_MINUTES,
      ({ before, after }) =>
        (lengths.length === 0 || SETTLES_ON.test(before)) &&
        !NOT_MINUTES.test(before) &&
        !OTHER_TIME_BEFORE.test(before) &&
        !OTHER_TIME_AFTER.test(after),
    )
    .at(-1);
  if (bare) reading.minutes = Number(bare.groups[0]);
  if (lengths.length === 0 && !bare) {
    if (wording.has(anyOf('half (?:the (?:time|length)|as long|that|of that)'))) reading.scale = 0.5;
    else if (
      wording.has(
        anyOf(
          'shorter|shorten|too long|less time|quicker|(?:short|tight|pushed) (?:on|for) time|(?:takes?|took) (?:forever|ages)|(?:dont|havent) (?:have|got) (?:that much|the|enough) time',
        ),
      )
    )
      reading.scale = 0.7;
    else if (
      wording.has(
        anyOf('(?:it|them|sessions?|workouts?|bit) longer|longer (?:sessions|workouts)|too short|more time'),
      )
    )
      reading.scale = 1.3;
  }
  return reading;
}
