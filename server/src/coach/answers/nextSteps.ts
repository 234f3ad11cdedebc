import { EFFORT_DISTANCES_M } from '@athlete/core/api/runs';
import { describeDate } from '@athlete/core/calendar';
import { exerciseKey, findExercise } from '@athlete/core/exercises/names';
import { wordsOf } from '@athlete/core/exercises/words';
import { estimateOneRepMax } from '@athlete/core/progress/strength';
import { pluralize } from '@athlete/core/text';
import { describeClock, describePace, describeWeight, METRES_PER, weightIn } from '@athlete/core/units';
import { listOf, paragraphs, raceName, sentences, roughDistance } from '../phrases';
import type { Brief } from '../planning/brief';
import { longRunCap } from '../planning/fitness';
import { nextTarget, type LastLift } from '../planning/loads';
import { raceSeconds, trainingPace } from '../planning/vdot';
import type { Wishes } from '../understanding/understand';
import { otherWords } from '../understanding/vocabulary';
import { anyOf } from '../understanding/wording';

/** `isOpen` says that the message asks for no sessions, so that naming a lift is enough to ask about it. */
type Answerer = (wishes: Wishes, brief: Brief, isOpen: boolean) => string | undefined;

const SHARE_LOGS = 'Turn on log sharing, or tell me';

/** The lifts that the message gives or names. */
function liftsIn({ exercises, text }: Wishes, { lifts }: Brief): LastLift[] {
  // A weight given without reps says too little to build on.
  const given = exercises.lifts.filter(
    ({ reps }) => reps > 1 || /\b(?:single|1 rm|max|x 1|for 1)\b/.test(text),
  );
  if (given.length > 0)
    return given.map(({ name, weightKg, reps }) => {
      // The log of that same set also holds the sets around it.
      const logged = lifts.get(exerciseKey(name));
      const isLogged = logged?.weightKg === weightKg && Math.max(...logged.reps) === reps;
      return isLogged ? logged : { name, weightKg, reps: [reps], stalledFor: 0 };
    });
  // A logged lift goes by its last word too, such as "raises", and the bench press by its bench.
  const said = wordsOf(text);
  const lastWords = [...lifts.values()]
    .flatMap(({ name }) =>
      wordsOf(name).filter((word, place, all) => place === all.length - 1 || word === 'bench'),
    )
    .filter((word) => said.includes(word) && word !== 'up');
  const terms = exercises.named.length > 0 ? exercises.named : [...new Set(lastWords)];
  return terms.flatMap((term) => {
    const words = wordsOf(term);
    return (
      lifts.get(exerciseKey(term)) ??
      [...lifts.values()].findLast(({ name }) => words.every((word) => wordsOf(name).includes(word))) ??
      []
    );
  });
}

const oneRepMaxAnswer: Answerer = (wishes, brief) => {
  if (
    !anyOf(
      '1 rm|1 rep max\\w*|(?:the|my) 1 rep|maximum|what max|top end|max (?:from|for|if|be|is|at)|max(?= [,.]|$)|(?:lift|press|do|squat|bench|pull|deadlift) (?:1 time|1 x|once)|(?:my|a|the|true) (?:\\w+ ){0,2}max|max out|e 1 rm|estimated max|for 1|single',
    ).test(wishes.text)
  )
    return undefined;
  const [lift] = liftsIn(wishes, brief).filter(({ weightKg }) => weightKg > 0);
  if (!lift || (wishes.exercises.lifts.length > 0 && lift.reps[0] === 1)) return undefined;
  const { weightUnit } = brief;
  const reps = Math.max(...lift.reps);
  const maxKg = estimateOneRepMax(lift.weightKg, reps);
  if (!maxKg)
    return `A set of ${reps} says more about endurance than about your max. Give me a heavier set of ten or fewer.`;
  const estimate = weightIn(maxKg, weightUnit).toFixed(weightUnit === 'kg' ? 1 : 0);
  return sentences(
    `${describeWeight(lift.weightKg, weightUnit)} × ${reps} puts your one-rep max${findExercise(lift.name) ? ` for ${lift.name}` : ''} at about ${Number(estimate)} ${weightUnit}, by Epley's formula.`,
    reps > 10
      ? 'Past ten reps the estimate gets loose, so a heavier set would tell you more.'
      : 'It is an estimate, so work up in steps if you test it.',
  );
};

function liftStep(lift: LastLift, { weightUnit, afterBreak }: Brief): string {
  const target = nextTarget(lift, weightUnit, afterBreak);
  const sets = Math.max(3, lift.reps.length);
  const load = lift.weightKg > 0 ? `${describeWeight(lift.weightKg, weightUnit)} × ` : '';
  const did = lift.date
    ? `Your last ${lift.name}, on ${describeDate(lift.date, 'weekday')}, was ${load}${lift.reps.join(', ')}.`
    : `You lifted ${load}${lift.reps.join(', ')}.`;
  const next = `${sets} sets of ${target.reps}`;
  const weight = describeWeight(target.weightKg, weightUnit);
  if (target.move === 'heavier')
    return `${did} That is the top of the range, so go up to ${weight} for ${next}, and build the reps again.`;
  const stall =
    lift.stalledFor >= 2 && lift.weightKg > 0
      ? ' It has not moved for a while: if it stays put, take a tenth off and build back.'
      : '';
  if (target.move === 'more_reps')
    return `${did} ${lift.weightKg > 0 ? `Stay at ${weight} and aim` : 'Aim'} for ${next}.${stall}`;
  const reason = afterBreak
    ? 'After the break'
    : lift.stalledFor > 0
      ? `That is ${lift.stalledFor + 1} sessions without progress, so`
      : 'For working sets,';
  return `${did} ${reason} use ${weight} for ${next}, and climb from there.`;
}

const NEXT =
  anyOf(`whats? (?:is |comes |should be )?(?:the |my )?next|next (?:step|steps|time|session|workout|weight|for|(?:\\w+ ){0,2}(?:target|numbers?|session))|where am i|hows my|my \\w+ target|next(?= [,.]|$)|reckon|what now|now what|go up|move up|add (?:more )?weight|increase|heavier|
  progress|progressing|progression|how (?:much|heavy)|(?:a|starting|working) (?:\\w+ )?(?:weight|load)(?= [,.]|$| for| to)|what weight|what load|how many (?:kg|lb)|bump|put on the bar|(?:stay|same weight)|ready for more|stalled|stuck|plateau|plateaued|where (?:do i go|to) from here`);

const ABOUT_LOAD = anyOf(
  'weight|load|kg|lb|plates?|reps?|sets|heavy|light|easy|hard|up|down|more|same|stay|deload|fail\\w*|miss\\w*|grind\\w*|today|tomorrow|what (?:should|do|can) i \\w+|aim|go for|going|doing|restart|start|time|numbers?|target|next',
);
const ABOUT_SOMETHING_ELSE = anyOf(
  'form|technique|depth|grip|stance|cues?|muscles?|belt|shoes|breath\\w*|warm ?up|how often|times a week|difference|instead|alternatives?|vs|why (?:do|are|does)|how long|mean',
);

const liftAnswer: Answerer = (wishes, brief, isOpen) => {
  const { text } = wishes;
  // With its sets in the logs, a lift needs little more than naming.
  const isLoggedAlone =
    liftsIn(wishes, brief).some(({ date }) => date) &&
    !/\b(?:what (?:is|are|does)|whats an?|how (?:do|to)|good for|safe|bad)\b/.test(text) &&
    otherWords(wishes.unread).length <= 3;
  const asksLoad =
    NEXT.test(text) ||
    /\bwhat should i (?:bench|squat|deadlift|press)\b/.test(text) ||
    (isOpen && (ABOUT_LOAD.test(text) || isLoggedAlone));
  if (!asksLoad || ABOUT_SOMETHING_ELSE.test(text)) return undefined;
  const lifts = liftsIn(wishes, brief);
  return lifts.length > 0 ? paragraphs(...lifts.slice(0, 3).map((lift) => liftStep(lift, brief))) : undefined;
};

function longRunStep({ running, today, units, afterBreak, stated }: Brief): string {
  const metres = METRES_PER[units] / 10;
  const capM =
    Math.floor(Math.min(longRunCap(today, running.recent), running.longestM * 1.1) / metres + 1e-6) * metres;
  const longest = roughDistance(running.longestM, units);
  if (running.source === 'stated' && !stated.longestRunM)
    return `Going by your weekly distance, up to ${roughDistance(capM, units)} suits a long run, at an easy pace. Stay within 10% of your longest of the last 30 days.`;
  return afterBreak
    ? `Your longest recent run was ${longest}, but you've had a break since. Run about ${roughDistance(running.longestM * 0.7, units)} and build back from there.`
    : `Your longest run in the last 30 days was ${longest}, so go no further than ${roughDistance(capM, units)}, at an easy pace.`;
}

const HOW_FAR =
  anyOf(`how (?:far|long|much (?:longer|further)|many (?:km|mile))\\b.*\\b(?:run|i go)|(?:can|could|should) i (?:handle|manage|run|do|try|attempt) (?:a )?\\d+ (?:km|mile)|
  what distance|how many (?:km|mile) (?:should|can|could) i|weekly (?:distance|mileage|volume|km)\\b.*\\b(?:next|aim|should|me)|how far(?! (?:into|down|apart|back|forward|is an?))|\\d (?:km|mile)\\b.*\\btoo (?:much|far|big)|long run\\b.*\\bnext|long run\\b.*\\bhow long|what should (?:my |the |\\w+day )*long run be|long(?:est)? run\\b.*\\b(?:should|what)|next long run|next weeks? (?:mileage|distance|volume|km|mile)|
  (?:add|adding|increase|increasing|up|upping|more|build|bump|raise|extend) (?:up |more |my |the |weekly )*(?:distance|mileage|km|mile|long run|running volume)|
  (?:can|should|am) i\\b.*\\b(?:run|go) (?:further|farther|longer)|(?:distance|length)\\b.*\\blong run|long run (?:distance|length)|
  (?:my|the) (?:long )?runs? longer|ready (?:for a long run|to (?:go|run) (?:longer|further))|(?:pick|start|ease) (?:\\w+ ){0,2}running (?:back|again|up)`);

const longRunAnswer: Answerer = ({ text, race }, brief) => {
  if (race.named || race.goalSec) return undefined;
  if (!HOW_FAR.test(text) || /\bhow long\b.*\b(?:take|before|after|rest|until|wait)\b/.test(text))
    return undefined;
  const { running, units, afterBreak } = brief;
  const weekly =
    /\b(?:this|next|a) week\b|mileage|weekly|more (?:km|mile)/.test(text) &&
    !afterBreak &&
    `You run about ${roughDistance(running.weeklyM, units)} a week, so up to ${roughDistance(running.weeklyM * 1.1, units)} is a smooth step.`;
  if (running.source !== 'assumed') return sentences(weekly, longRunStep(brief));
  return `Keep it within 10% of your longest run of the last 30 days, at a pace that lets you talk. ${SHARE_LOGS} that distance, and I'll give you the number.`;
};

const predictionAnswer: Answerer = ({ text, race }, { running, units, stated }) => {
  if (
    !anyOf(
      'predict\\w*|what (?:\\w+ ){0,3}(?:could|would|will) i (?:run|do)|what (?:time )?(?:could|can|would|will) i (?:run|do|get|expect)|how fast (?:could|can|would)|equivalent|what time|realistic|expect|capable|translate|whats my (?:\\w+ ){1,2}time',
    ).test(text)
  )
    return undefined;
  if (running.vdot === undefined)
    return race.distanceM ? `${SHARE_LOGS} a recent race time, and I'll estimate it.` : undefined;
  const { vdot } = running;
  const distances = race.distanceM ? [race.distanceM] : [5_000, 10_000, EFFORT_DISTANCES_M.half];
  const times = distances.map((distanceM) => {
    const seconds = raceSeconds(vdot, distanceM);
    // Formulas flatter most marathoners, often by ten minutes or more.
    const range = distanceM > 30_000 ? ` to ${describeClock(seconds * 1.08)}` : '';
    return `${describeClock(seconds)}${range} for the ${raceName(distanceM, units)}`;
  });
  const basis = stated.recentResult
    ? `Your ${describeClock(stated.recentResult.seconds)} ${raceName(stated.recentResult.distanceM, units)} points`
    : 'Your running points';
  return `${basis} to about ${listOf(times)}, given training for the distance.`;
};

const paceAnswer: Answerer = ({ text }, { running, units, stated }) => {
  if (!/\b(?:what|which|whats)\b.*\bpaces?\b|\bhow (?:fast|slow)\b|\bmy (?:\w+ )?paces\b|\bvdot\b/.test(text))
    return undefined;
  const { vdot, easyPace } = running;
  if (vdot === undefined) return undefined;
  const { recentResult } = stated;
  const basis = recentResult
    ? `your ${describeClock(recentResult.seconds)} ${raceName(recentResult.distanceM, units)}`
    : `your usual pace of ${describePace(easyPace, units)}`;
  return `Going by ${basis}: easy and long runs at about ${describePace(easyPace, units)} or slower, tempo runs at ${describePace(trainingPace(vdot, 'threshold'), units)} and intervals at ${describePace(trainingPace(vdot, 'interval'), units)}.`;
};

const REVIEW =
  anyOf(`whats? (?:is |comes |should be )?(?:the |my )?next|next (?:steps?|goal|target|objective)|do next|am i overdoing|my (?:recent )?(?:training|runs|lifts|workouts) (?:say|look|show|suggest)\\w*|what now|now what|what should i (?:do next|work on|focus on|improve|change)|how am i|
  hows my (?:training|progress|running|lifting|month)|room for improvement|(?:review|rate|grade|evaluate|analy[sz]e|diagnose|assess|look at|check|summari[sz]e) my|whats missing|what would you (?:change|improve)|am i (?:improving|progressing|doing enough|on track|making progress)|
  how (?:did i do|was my)|from here|my (?:logs?|last month|numbers|data)|(?:ive|i have|i) logged|am i ready|have i been|am i (?:\\w+ ){1,2}(?:enough|too much)|
  where (?:do|should) i (?:pick|go|stand)|how (?:is|has) my (?:training|running|lifting|progress|month)`);

const hasLogs = ({ logs }: Brief): boolean => logs.runs.length + logs.workouts.length > 0;

function review(brief: Brief): string {
  const { logs, running, lifts, units } = brief;
  const main = [...lifts.values()]
    .filter(({ date }) => date)
    .sort((one, other) => other.weightKg - one.weightKg)
    .slice(0, 3);
  return paragraphs(
    running.source === 'logs' &&
      `Your logs show ${pluralize(running.runsPerWeek ?? 1, 'run')} and about ${roughDistance(running.weeklyM, units)} a week. ${longRunStep(brief)}`,
    logs.workouts.length > 0 &&
      `You logged ${pluralize(logs.workouts.length, 'workout')} in the last 30 days.`,
    ...main.map((lift) => liftStep(lift, brief)),
    logs.workouts.length === 0 &&
      'There is no strength work in them. Two short sessions a week would round things out.',
    'Say "Plan my week" and I will put it on the calendar.',
  );
}

const reviewAnswer: Answerer = ({ text, exercises }, brief) => {
  if (!REVIEW.test(text)) return undefined;
  if (hasLogs(brief) && exercises.named.length === 0) return review(brief);
  return `I have no recent numbers for that. ${SHARE_LOGS} your last session, such as "bench 60 kg × 10" or "longest run 8 km", and I'll give you the next step. As a rule, add a rep or the smallest plate to a lift, and at most 10% to your longest run.`;
};

const OWN_TRAINING = anyOf(
  'runs?|running|speed|lifts?|lifting|trainings?|sessions?|workouts?|progress\\w*|mileage|volume|km|mile|distance|weights?|month|days|doing|ready|improv\\w+|weak\\w*|more|enough|rest|deload|break',
);
const HOW_MUCH = anyOf(
  'my|me|am i|do i need a (?:rest|deload|break)|ive been|is it time|should i|can i (?:add|do more|increase)',
);

/** For a question on the athlete's own training, the logs summed up, after the `note` on it if there is one. */
export function reviewIfRelevant({ text }: Wishes, brief: Brief, note?: string): string | undefined {
  const isPlainlyOwn = /\b(?:i|my|me)\b/.test(text) && otherWords(text).length <= 1;
  const isRelevant =
    hasLogs(brief) &&
    (note
      ? OWN_TRAINING.test(text) && HOW_MUCH.test(text)
      : (OWN_TRAINING.test(text) && /\b(?:i|im|ive|me|my|next|should|been|now|move)\b/.test(text)) ||
        isPlainlyOwn);
  return isRelevant ? paragraphs(note, review(brief)) : undefined;
}

/** An answer worked out from the athlete's own numbers, where the message asks for one. */
export function answerWithNumbers(wishes: Wishes, brief: Brief, isOpen: boolean): string | undefined {
  for (const answer of [
    oneRepMaxAnswer,
    liftAnswer,
    longRunAnswer,
    predictionAnswer,
    paceAnswer,
    reviewAnswer,
  ]) {
    const text = answer(wishes, brief, isOpen);
    if (text) return text;
  }
  return undefined;
}
