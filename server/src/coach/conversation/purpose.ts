import { sessionsIn } from '../understanding/figures';
import type { Wishes } from '../understanding/understand';
import { otherWords, subjectWords } from '../understanding/vocabulary';
import { anyOf, clausesOf, startsWith } from '../understanding/wording';
import { changesPlan, howMany, some } from './signals';

// Whether a message asks for training, asks about it, or only tells of it.

export interface Purpose {
  kind: 'request' | 'question' | 'remark';
  /** The clauses that ask for facts or advice. */
  asked: string;
}

const WORK = `workouts?|routines?|sessions?|plan|program|programme|schedule|circuit|exercises|stretches|moves|drills|regimen?|warm ?up|cool ?down|finisher|intervals|repeats|\\d+ (?:min|km|mile) (?:\\w+ )?(?:run|jog)|
  (?:legs?|arms?|chest|back|push|pull|shoulders?|upper|lower|glutes?|core|body) day`;
const MAKE =
  'plan|make|build|write|create|design|suggest|program|schedule|map out|put together|sort out|draw up|set up|prepare|provide|generate|come up with';
const ASKS_FOR_WORK =
  anyOf(`give me(?! (?:\\w+ )?(?:reasons?|tips?|advice|motivation|a pep))|(?:hit|surprise|prescribe|train|coach|challenge|get|sort) me(?! (?:faster|fitter|stronger))|
  (?<=^|[,.] |\\b(?:please|kindly|you|just|so|now|and|you to|me) )(?:${MAKE}) (?:me|my|a|an|the|this|next|out|it|some|something|\\d)|
  (?:want|(?<!do i |do you |really )need|like|(?<=im |am |just |^)after|fancy|looking for|get|have|recommend|(?:how|what) about|is there|be a good|chance of|mind \\w+ing) (?:me )?(?:an? |1 |some |(?<=good ))(?:\\w+ ){0,4}(?:${WORK})|can i (?:get|have) (?:an? (?:\\w+ ){0,3}run|(?:\\w+ ){0,4}\\d (?:days|runs|weeks))|(?:want|need|like|fancy) something|
  what (?:\\w+ ){0,3}(?:should|can|could|shall|do) i (?:be )?(?:do|doing|train|run|hit|work)(?! (?:about|if|when|before|the day before|between|during|on (?:an? |my )?rest|with my|instead of|differently))|what to (?:do|train)|
  (?:(?<=^|[,.] |(?:whats?|what is|what are|know|got)(?: an?| some| any)? )(?:good|decent)|best|some|any|quick|which|what) (?:(?!is |are |does |do |should |order |time |way |for |to |pre |post )\\w+ ){0,3}(?:workouts?|exercises|routine|session|plan|program|programme|stretches|moves|circuit|(?:interval|tempo|hill) run)(?! (?:mean|is|are|split)\\b)|
  what (?:would|might|should|could) (?:(?:an?|my|the) (?:\\w+ ){0,3}(?:week|${WORK})|(?:today|tomorrow) (?:run|workout|session)) (?:\\w+ )?(?:look|be)|get back on track|
  (?:how (?:do|should|can|would) i|how to|help me) (?:train|prepare|get ready|build up|structure|split|plan|organi[sz]e) (?:for|to|this|next|my (?:week|training))|
  where (?:do|should) i (?:start|begin)|get started|what (?:do|would) you (?:recommend|suggest)(?: for me)?(?= [,.]|$)|be my (?:trainer|coach)|^make me|^something for`);
export const asksForWork = (text: string): boolean => ASKS_FOR_WORK.test(text);

const LEAD_IN =
  '(?:(?:so|ok|hey|hi|and|or|also|coach|sir|um|quick question|just wondering|like|then|lol|please) )*';
const OPENS_A_QUESTION =
  startsWith(`${LEAD_IN}(?:whats?(?! (?:i(?! should| must| can| have to| need to do)|id|im|ive|we)\\b)|for what|wtf|why(?! not)|hows?|where|when (?:should|do|is|can|to|will)|(?:is|are|was)(?! (?:too|very|so|not|a bit)\\b)|isnt|am i|should(?! (?:mention|have|say|add|be)\\b)|shouldnt|does|doesnt|
  do (?:i|you|we|they|my \\w+ (?:say|show|suggest|look|mean)|\\w+s (?:\\w+ )?(?:help|work|count|matter|build|make|need|burn))|did (?:i|you)|have i|will(?! (?:be|have|do|need|only)\\b)|would(?! like| love| prefer| rather| you| be)|
  can(?! (?:only|do|train|run|manage|make|go|get|spare|commit|give|fit|lift|also|now|we|barely|just|jog|hardly|stretch|push|squeeze|afford|swing|actually|probably|handle|find|use|add|still|finally)\\b)|could i|
  explain|define|describe (?:an?|the|what)|convert|tell me (?:about|what|why|how)|tips|advice|benefits|ok to|difference|thoughts on|meaning of)`);
const HOLDS_A_QUESTION =
  anyOf(`how (?:many|much|often|long|do i|does|do you|can i|should i)|should i|is (?:it|that|this|there) (?:ok|okay|bad|normal|better|worth|true|safe|good|enough|too)|
  do i (?:really )?(?:need|have to)|any (?:tips|advice|way|guidelines)|vs|versus|worth it|explained|explain|difference between|what does|whats the (?:point|deal)|which (?:1 )?(?:is|are) (?:better|best)|yes or no|how heavy|or (?:nah|not|no)$|will i|what is (?:an?|the)|dunno (?:if|what)|best way to|(?:wondering|curious) (?:if|whether|about)(?! you)|
  (?:no idea|no clue|dont know|not sure) what (?:that|it|they|those|an?|\\w+ (?:is|are|means))|(?:dont|never) (?:get|understand|understood) (?:it|what|why|the)|what (?:is|are) (?:it|that|they|those)|meaning`);
/** What makes a question of a few words and a question mark: "twice a week enough?" */
const SHORT_QUESTION = anyOf(
  '(?:enough|normal|useful|necessary|bad)$|^(?:it is|its|is) (?:bad|good|ok|better|normal|necessary|true|important|dangerous)|^i (?:must|need to|have to)|before or after|(?:good|bad|ok|possible) for|worth',
);
const ASKS_WHAT_IT_IS = anyOf(
  'what (?:is|are) (?:it|that|they|those)(?= [,.]|$)|what does (?:\\w+ ){1,5}mean|tell me what (?:\\w+ ){1,6}(?:is|are|means)|dont understand|whats (?:that|this) (?:all )?about|(?<=\\. )(?:do|does|is|are) (?:it|they|he|she)(?= \\.)',
);
const INVERTED = anyOf('is there|is it|is that|does it|does that|do you|are they|do they');
const THIS_OR_THAT = /^(?!.*\b(?:no|not|without|only|\w+day|\d+)\b)(?:\w+ ){1,3}or(?: \w+){1,5}$/;
/** "Can you…" asks a favour, unless it is the "you" of anyone: "can you overdo stretching?" */
const ASKS_A_FAVOUR = startsWith(
  `${LEAD_IN}(?:can|could|would|will) (?:you|ya|ye)(?! (?:explain|tell|overdo|really|actually|spot|lose|gain|get (?:fit|strong|big)|build muscle|recommend))`,
);
/** What a question may hold and still be about nothing but the plan: "is that doable?", "how should I split it?" */
const ABOUT_THE_PLAN =
  anyOf(`doable|realistic|achievable|feasible|crazy|mad|ambitious|thoughts|advice|tips|recommend|split|structure|organi[sz]e|approach|
  train|training|plan|week|begin|fit|prepare|ready|work|enough|time|until|till|manage|pull|off|chance|got|left|change|affect`);
/** A change put as a question: "could I do 3 days?", "is it ok if I move it?" */
const PROPOSES = anyOf(
  `(?:can|could|may|shall|should) (?:i|we|it|they|the|my)|(?:how|what) about|what if|any (?:chance|way)|(?:is|would) (?:it|that) (?:be )?(?:ok|okay|alright|possible|fine)|is there|do i have to`,
);
const CAN_IT_BE_DONE = anyOf(
  '(?:can|could|will) i|ready|possible|doable|realistic|achievable|enough time|too (?:soon|late)',
);
const NAMES_WORK = anyOf(
  `(?<!\\b(?:that|the|this|last|your|my|yesterdays|during|after|before|post|pre|first) (?:\\w+ )?)(?:${WORK})|quick|adjust|update|redo|replan|rework|tweak`,
);
const WANTS = anyOf(
  'want|need|feel like|like to|love to|help|please|trying to|goal|time i|lets|looking to|hoping|signed up|training for|entered',
);

/** Other things that people ask to have planned or written. */
const ELSEWHERE = anyOf(
  '(?:plan|book|organi[sz]e) (?:my|a|an|our|me a) (?:\\w+ ){0,3}(?:trip|holiday|vacation|party|wedding|table|flight|date|meals?|diet|budget|revision)|budget plan|(?:meal|diet|business|study|lesson|revision) (?:plan|schedule)|homework|essay|poem|recipe|itinerary|playlist|translate|remind me|set (?:a timer|an alarm)|(?:write|tell)(?: me)? an? (?:\\w+ )?(?:story|song|joke|letter|email)',
);
const ON_TOPIC = anyOf(
  'workouts?|train|training|exercises?|gym|runs?|running|lift|lifting|fitness|sessions?|dumbbell|bodyweight',
);

/** How strongly the parts of a message point to a request. Anyone may mention a muscle, but few a count of days. */
function weightOf(wishes: Wishes): number {
  const { text, counts, race, weekdays, time, equipment, facts, body, condition, exercises, activities } =
    wishes;
  const strong = howMany(
    sessionsIn(counts) ?? counts.everyDay,
    counts.weeks,
    race.date ?? race.impossible,
    race.goalSec,
    weekdays.on.length > 1,
    weekdays.off,
    time.minutes,
    wishes.target,
    equipment.have !== undefined || equipment.lack.length > 0,
    some(body.sore, condition.tired, condition.missed),
    some(body.spare, exercises.avoid),
    NAMES_WORK.test(text),
    WANTS.test(text) || clausesOf(text).some((clause) => ASKS_A_FAVOUR.test(clause)),
  );
  const weak = howMany(
    race.distanceM,
    facts.goal,
    facts.level,
    facts.split,
    facts.weeklyDistanceM,
    equipment.awayFromGym,
    condition.travelling,
    activities.unwanted,
    wishes.span,
    some(body.focus, activities.wanted, activities.runKind, exercises.include, wishes.runM),
  );
  return 2 * strong + weak;
}

const SURELY_A_REQUEST = 4;

/** A message is a request where what it asks for outweighs whatever else it is about. */
function isRequest(wishes: Wishes, hasPlan: boolean, endsInQuestion: boolean): boolean {
  if (hasPlan && (changesPlan(wishes) || wishes.facts.level)) return true;
  const weight = weightOf(wishes) + Number(hasPlan);
  const others = otherWords(wishes.unread).filter((word) => !ABOUT_THE_PLAN.test(word)).length;
  const namesASession =
    some(wishes.time.minutes) &&
    some(wishes.activities.wanted, wishes.body.focus, NAMES_WORK.test(wishes.text));
  // A count or a length with a clause to itself: "Stuck in a hotel. 20 minutes?"
  const isStatedPlainly =
    some(wishes.time.minutes, sessionsIn(wishes.counts)) &&
    clausesOf(wishes.unread).some((clause) => /^#{5,}$/.test(clause));
  if (isStatedPlainly) return true;
  // A term alone with a question mark asks what it is.
  if (endsInQuestion && weight === 1 && wishes.text.split(' ').length <= 4 && wishes.body.focus.length === 0)
    return false;
  if (endsInQuestion) return weight > SURELY_A_REQUEST || others <= weight / 2 || namesASession;
  return (
    weight >= SURELY_A_REQUEST ||
    others <= weight * 1.5 ||
    some(sessionsIn(wishes.counts), wishes.body.sore, wishes.condition.tired)
  );
}

/** Whether a question is there for politeness, around something to do. */
function wrapsARequest(wishes: Wishes, asked: string, hasPlan: boolean): boolean {
  const { text, condition, body, exercises, weekdays, race } = wishes;
  const wantsReasons = /\b(?:why|how (?:many|much|long|often))\b/.test(asked);
  const saysMore = asked !== '' && !text.startsWith(asked);
  if (race.date && !race.rough && CAN_IT_BE_DONE.test(asked)) return true;
  if (/^(?:how|what) about \d/.test(asked)) return true;
  if (
    wishes.time.minutes &&
    /^(?:is there|whats|what is) an? /.test(asked) &&
    !/\b(?:pace|time|mile|km)\b/.test(asked)
  )
    return true;
  if (!hasPlan) return false;
  return (
    (PROPOSES.test(asked) &&
      !wantsReasons &&
      some(
        changesPlan(wishes),
        wishes.facts.level,
        /\b(?:have|add|get|put|include)\b/.test(asked) && exercises.include,
      )) ||
    // "My legs are sore, should I still run?" has news for the plan, whatever it asks.
    (saysMore &&
      !/\b(?:why|if i|when i)\b/.test(asked) &&
      some(body.sore, condition.tired, condition.missed)) ||
    // "Why are there deadlifts? I hate them."
    (!text.endsWith(asked) && some(exercises.avoid, exercises.include.length > 1, weekdays.off))
  );
}

export function purposeOf(wishes: Wishes, typed: string, hasPlan: boolean): Purpose {
  const { text } = wishes;
  if (ELSEWHERE.test(text) && !ON_TOPIC.test(text) && !hasPlan) return { kind: 'question', asked: text };
  const hasMark = typed.includes('?');
  const isQuestion = (clause: string): boolean =>
    OPENS_A_QUESTION.test(clause) ||
    // Within a sentence these words only tell more: "a commute, which ate my mornings".
    (/^(?:which|who)\b/.test(clause) && `. ${text}`.includes(`. ${clause}`)) ||
    (!hasPlan &&
      text.startsWith(clause) &&
      THIS_OR_THAT.test(clause) &&
      weightOf(wishes) < SURELY_A_REQUEST &&
      !NAMES_WORK.test(text)) ||
    (INVERTED.test(clause) && weightOf(wishes) <= 2 && !hasPlan) ||
    // Amid many constraints, these words need their question mark: "that's how many days I have".
    (HOLDS_A_QUESTION.test(clause) && (hasMark || weightOf(wishes) <= SURELY_A_REQUEST + 1)) ||
    (hasMark && !hasPlan && SHORT_QUESTION.test(clause));
  const asked = clausesOf(text)
    .filter((clause) => isQuestion(clause) && !ASKS_A_FAVOUR.test(clause))
    .join(' , ');
  if (ASKS_WHAT_IT_IS.test(text) && !isEnoughToPlan(wishes, ''))
    return { kind: 'question', asked: asked || text };
  if (asksForWork(text.replace(/\bwhy\b[^,.]*/g, '')) || wrapsARequest(wishes, asked, hasPlan))
    return { kind: 'request', asked };

  const isOpen =
    !/\b(?:why|better|worse|best (?:\w+ )?split)\b|^(?:whats|what (?:\w+ ){0,2}(?:is|are)) (?:an? |\d)/.test(
      asked,
    ) && subjectWords(asked).every((word) => ABOUT_THE_PLAN.test(word));
  if (isOpen && isRequest(wishes, hasPlan, hasMark)) return { kind: 'request', asked };
  return { kind: asked || hasMark ? 'question' : 'remark', asked };
}

/** Whether a question that no note answers holds enough to plan from: "is a half on 18 April too soon?" */
export function isEnoughToPlan(wishes: Wishes, asked: string): boolean {
  const { race, counts, time, equipment, weekdays, target, facts } = wishes;
  if (
    /^(?:why|will|does|which|should i \w+ (?:each|every)|can you (?:get|build|lose|gain)(?! me))\b|^(?:is|are)\b.*\benough\b(?! time)/.test(
      asked,
    )
  )
    return false;
  return (
    some(race.distanceM && (race.date ?? race.impossible), target, wishes.runM && wishes.span) ||
    howMany(
      sessionsIn(counts),
      time.minutes,
      equipment.have !== undefined,
      weekdays.on,
      weekdays.off,
      facts.level,
      facts.goal,
      race.distanceM,
    ) > 1
  );
}
