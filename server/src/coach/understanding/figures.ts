import { isAside, isInPassing } from './asides';
import { MONTH } from './calendarWords';
import { NOT } from './stance';
import { anyOf, endsWith, lastWords, startsWith, type Mention, type Wording } from './wording';

// Which of the small numbers in a message count sessions, and which of those are being asked for.

export type Kind = 'days' | 'runs' | 'lifts';

export interface Figures extends Partial<Record<Kind, number>> {
  /** The sessions come on top of those already planned. */
  extra: boolean;
  /** "But I only have 3 days." */
  mostDays?: number;
}

/** The sessions a week that are asked for, of every kind. */
export const sessionsIn = ({ days, runs = 0, lifts = 0 }: Figures): number | undefined =>
  days ?? (runs + lifts || undefined);

export const RUN_WORD = anyOf('runs?|runnings?|jogs?|jogging');
const LIFT_WORD = anyOf(
  'lifts?|lifting|strength|force|musculation|gym|weights?|resistance|full body|bodyweight|calisthenics|dumbbell|kettlebell|barbell|band|machine|upper|lower|split(?! (?:evenly|between|over|across))',
);
export const KIND = `(?:easy|long|tempo|interval|free|spare|available|short|shorter|quick|hard|good|more|extra|training|workout|running|run|gym|lifting|lift|strength|weights?|
  full body|cardio|home|total|light|solid|bodyweight|dumbbell|kettlebell|band|upper body|mobility|stretching|yoga|hiit|weekly|weekday|weekend|#+)`;
const OTHER_UNITS = 'percent|km|mile|min|kg|lb|rest|off|recovery|weeks?|months?|years?|sets|reps|[ap]m';
const ANY_ADJECTIVE = `(?!(?:${OTHER_UNITS}|and|or|of|on|the|my|for|with|no)\\b)[a-z]+`;
const SESSIONS = `days?|times|sessions?|workouts?|runs?|jogs?|lifts?|mornings|evenings|afternoons|nights|lunchtimes|lunch (?:breaks|60 min)|lunches|walks|visits|slots|outings|
  trips|classes|seances|seshes|others|circuits|routines|goes|of (?:those|these|the) days|(?<=(?:any|pick) \\d )of|of (?:my|the) \\d \\w*days?|things|blocks|trainings?|x(?! \\d+(?! min|\\d))`;
/** What can be counted only beside another count: "2 upper and 2 lower". */
const IN_A_SUM = `(?<=\\d )(?:(?:of )?(?:strength|lifting|weights|running|cardio|yoga|mobility)|(?<=and \\d )at home|
  gym|upper|lower|easy|hard|tempo|short|long|weekday)(?= [,./]| and| plus| a week| in| on| \\d|$)|
  (?<=\\d (?:\\w+ ){1,4}and \\d )(?:of|with|for|on)(?= (?:the |my )?#)|
  (?<=(?:and|plus) \\d )(?:morning|evening|night|time)`;
const COUNT =
  anyOf(`(?<![.:/\\d])(?:(?:(?<!\\d )x |(?=\\d ###(?: [,.]| and| a week| \\d|$))|(?<=\\d runs (?:,|and|plus) )(?=\\d #+(?: [,.]| a week|$)))(\\d)(?! x)|
  (\\d\\d?)(?:(?:-|/| to | or | , maybe | maybe |(?<=between \\d) and )(\\d))?(?: x)?(?:(?: ${KIND}){0,3}|(?: ${ANY_ADJECTIVE}| #+){1,2}(?= days| sessions| workouts| runs))[ ]
  (?:${SESSIONS}|(?:${ANY_ADJECTIVE} ){0,2}(?!${OTHER_UNITS})[a-z]+(?= a week)|(?=a week\\b|weekly\\b)|${IN_A_SUM}))(?: ?(?:a week|weekly))?`);
/** A figure with no unit, where it ends a thought: "I can commit to four", "3 is plenty". */
const LONE_FIGURE = anyOf(
  `(?<![.:/-])([1-7])(?= [,.]|$|(?<=(?:do|have|want|need|like|manage|me|just|only|try|fit in) \\d) of (?:them|those|these)(?: a week)?(?= [,.]|$| (?:please|instead|then|now))| (?:is|would|should|will|sounds|seems|feels|works|max|tops|please|instead|then|now|from now|after all|this week|
  at (?:best|most|a push)|other(?= [,.]|$)|but|if|and see|for now|though|again|really|tbh|and (?=i|im|no|keep|make)\\w+|(?<=(?:to|it) \\d )and(?! \\d| a half)|actually|sorry|not|rather|thanks|i (?:think|mean|reckon|guess))\\b)`,
);
const REPS_OF_SETS = anyOf('\\d\\d? , \\d\\d? (?:,|and|, then) \\d\\d?(?= [,.]|$)');
const NOT_A_FIGURE = endsWith(
  `zone|vo|rpe|level|week|day|phase|number|sub|under|age|aged|of|at|by|x|\\d to|(?<!go |settle )for|till|until|before|after|(?<!more )than|${MONTH}|from|im|set|round|[ap]m|#+|(?:is|are) (?:only )?`,
);
/** "One" is mostly a pronoun, so it needs a firm lead. */
const LEADS_TO_ONE = endsWith('make (?:it|that)|(?:down|it|drop|cut) to|(?:only|just) (?:do|manage)');

const NOT_A_COUNT_BEFORE = endsWith(
  `(?<!(?:chuck|throw|squeeze|fit|slot|put|add|work|mix|get|pencil|factor) )in|missed|skipped|last|past|next|after|within|did|done|took|every|been|for the first|is the|give them|(?:alone|off|rest|away|sore|it|them) for|tried(?: \\w+)?`,
);
const NOT_A_COUNT_AFTER = startsWith(
  'ago|off|on \\d|in a row|straight|away|before(?! work| school| breakfast)|after(?! work| school)|later|rest|of rest|a day|per day|each(?= a week|$)|a month|the \\w+s|over(?= [,.]|$)|as (?:much|many|fast|often|long)|id|i would|i will|maybe',
);

// What a count is doing in its sentence. Only where none is wished for does a habit stand in.
const REJECTED_BEFORE = endsWith(
  `instead of|not|(?<!(?:more|less|fewer) )than|from|(?:${NOT}|no way (?:can|could) i|no way i can)(?: (?:really|realistically|possibly|do|manage|make|want|need|handle|fit|in|commit|to|train|run|keep up|think))*`,
);
const REJECTED_AFTER = startsWith(
  `(?:is|are|was|were|feels|seems|would be) (?:\\w+ ){0,2}too|is a (?:bit|lot|stretch)|isnt|is not|wont|doesnt|is (?:killing|unrealistic|impossible|pushing)|i (?:work|commute|travel)$`,
);
const OF_OTHER_THINGS = endsWith(
  `(?:(?<!(?:nt|not) )work|working|shifts?|commute|travel|teach|study|uni|school|away|play \\w+|football|tennis|yoga|climb|swim|cycle|sleep(?: \\w+){0,3}|friend \\w+|(?:wife|husband|partner|brother|sister|mate) \\w+s)(?: about| like)?`,
);
const HABIT_BEFORE = anyOf('currently|usually|normally|used to|been|was|right now|at the moment|already');
const HABIT_AFTER = startsWith('(?:right )?now(?= and| but)|currently|at the moment|atm|already');
const WISH = anyOf('want|like|need|give|plan|make|can|could|lets|up to|down to|go to|these days');

function roleOf({ text, before, after }: Mention): 'wish' | 'habit' | 'aside' {
  if (REJECTED_BEFORE.test(before) || REJECTED_AFTER.test(after) || OF_OTHER_THINGS.test(before))
    return 'aside';
  if (isAside(before)) return /week(?:ly)?$/.test(text) ? 'habit' : 'aside';
  const lead = before.split(WISH).at(-1) ?? '';
  return HABIT_BEFORE.test(lead) || HABIT_AFTER.test(after) ? 'habit' : 'wish';
}

/** In "4 days gym 2 days running" the kind comes after each count, as the first of them shows. */
export function kindOf({ original: text, before, after }: Mention, kindsFollow: boolean): Kind {
  const kindIn = (words: string): Kind | undefined => {
    const [runs, lifts] = [RUN_WORD.test(words), LIFT_WORD.test(words)];
    return runs === lifts ? undefined : runs ? 'runs' : 'lifts';
  };
  const leading = lastWords(
    before.split(/\d (?:\w+ )?(?:x|days?|times|runs?|sessions?)\b|\bweek\b/).at(-1) ?? '',
    4,
  );
  const trailing = /^(?:of |in the |at the |for |split )?\w+/.exec(after)?.[0] ?? '';
  if (text.length === 1) return kindIn(trailing) ?? 'days';
  if (kindsFollow)
    return (
      kindIn(text) ??
      kindIn(trailing) ??
      (/^(?:and|plus) /.test(leading.trim()) ? kindIn(leading) : undefined) ??
      'days'
    );
  if (RUN_WORD.test(leading) && LIFT_WORD.test(leading)) return kindIn(text) ?? 'days';
  return kindIn(text) ?? kindIn(leading) ?? kindIn(trailing) ?? 'days';
}

function isCount({ text, original, before, after }: Mention, isAlone: boolean): boolean {
  const isWeekly = /week(?:ly)?$/.test(text);
  if (
    (NOT_A_COUNT_AFTER.test(after) &&
      !isWeekly &&
      !(/ings$/.test(text) && /^(?:before|after)/.test(after))) ||
    (text.startsWith('1 ') && /\b(?:any|each|every)$/.test(before))
  )
    return false;
  if (NOT_A_COUNT_BEFORE.test(before) && !(isWeekly && /\b(?:in|did|done|been|it)$/.test(before)))
    return false;
  // "1 run" asks for a workout, unless it is listed with more.
  const isOneSession =
    isAlone && /^1 (?:.*workout|(?!.*gym).*(?:session|training$)|(?:long |tempo )?run|x$)/.test(original);
  const figure = parseInt(text.replace('x ', ''));
  return isWeekly ? figure <= 14 : figure <= 7 && !isOneSession;
}

const COMES_ON_TOP = {
  before: endsWith(
    '(?:add|adding|plus|another|extra|(?:throw|chuck|squeeze|fit|slot|work|mix) in|tack on|include|stick|sprinkle|sneak)(?: in| on| some)?|^(?:oh )?and|keep (?:those|them|that|it) and(?: \\w+){0,3}|also(?: want| like| need| do)?(?: to \\w+)?',
  ),
  after: startsWith(
    '(?:\\w+ ){0,3}(?:on top|as well|too$|alongside|(?:off|rest|other) days|in between|in addition|besides|to go with)|more',
  ),
};
const NAMES_A_KIND =
  /(?:^|\band )(run|runs|lift|lifts|gym|weights|strength)(?: on)?(?: the other| the remaining)?$/;
// "I want 5 days but can only do 3" needs asking about, where "ideally 5" has already given way.
const ALL_THERE_IS = endsWith('only(?: have| got| do| train| free| available)?(?: on)?');
const isAllThereIs = ({ text, before, after }: Mention, kind: Kind): boolean =>
  (kind === 'days' || /^\d days/.test(text)) && (ALL_THERE_IS.test(before) || /^only\b/.test(after));
const INSISTS = anyOf('(?<!ideally i )want|need|give me|plan|please');
/** "I can train one day a week. Give me four sessions." */
const overrunsCapacity = ({ text, before }: Mention, first?: Mention): boolean =>
  /^i can (?:only )?\w+$/.test(first?.before ?? '') &&
  /^(?:give me|i need)$/.test(before) &&
  /sessions|workouts|runs/.test(text);
const PART_OF_A_SUM = /\d(?: \w+){1,5} (?:and|plus)$|^(?:and|plus)$/;
const OTHER_KIND = anyOf('cardio|mobility|yoga');
const QUALIFIED = anyOf(
  'long|easy|tempo|interval|hard|short|shorter|upper|lower|mornings?|evenings?|lunchtimes?',
);

const REVISES =
  anyOf(`realistic\\w*|more like|prefer|rather|preferably|probably|honestly|actually|only|just|now|want|need|make (?:it|that)|mean|meant|sorry|say|lets|
  call it|manage|plenty|enough|better|doable|manageable|my limit|(?:up|down|go|back|stretch|push) to|then`);

/** "1 long run and 2 easy" is three, and "twice in the week and once at the weekend" too. */
const continuesList = ({ before, original }: Mention, previous?: Mention): boolean =>
  PART_OF_A_SUM.test(before) ||
  (before === '' && QUALIFIED.test(original) && QUALIFIED.test(previous?.original ?? ''));

function addUp(counts: Mention[], kinds: Kind[]): Figures {
  const figures: Figures = { extra: COMES_ON_TOP.before.test(counts[0]?.before ?? '') };
  let previous: Kind | undefined;
  counts.forEach((count, place) => {
    const { text, after, groups } = count;
    // Of a range the lower end is taken, unless that is a single session.
    const figure = Number(groups[0] ?? (groups[1] === '1' ? (groups[2] ?? 1) : groups[1]));
    // Beside runs, plain sessions are the other kind.
    const isOtherWork =
      previous === 'runs' &&
      /\b(?:sessions?|workouts?|days?|of|with)\b/.test(text) &&
      !QUALIFIED.test(text) &&
      continuesList(count);
    const named = kinds[place] ?? 'days';
    const kind = named === 'days' && isOtherWork ? 'lifts' : named;
    figures.extra ||= /\b(?:more|extra)\b/.test(text) || COMES_ON_TOP.after.test(after);
    if (previous && isAllThereIs(count, kind) && INSISTS.test(`${counts[0]?.before} ${counts[0]?.after}`)) {
      figures.mostDays = figure;
    } else if (previous === 'days' && overrunsCapacity(count, counts[0])) {
      Object.assign(figures, { mostDays: figures.days, days: figure });
    } else if (previous && OTHER_KIND.test(text)) {
      figures.days = (sessionsIn(figures) ?? 0) + figure;
    } else if (
      previous &&
      (kind === previous || kind === 'days') &&
      continuesList(count, counts[place - 1])
    ) {
      figures[previous] = (figures[previous] ?? 0) + figure;
    } else {
      figures[kind] = figure;
      previous = kind;
    }
  });
  return figures;
}

const PART_DAYS = anyOf('(?:legs?|arms?|chest|back|glutes?|shoulders?|core|abs?) days?');

/** "Fish and chips twice this week": bare days or times in passing count no sessions, nor do any beside a firmer count. */
function isLoose(count: Mention, counts: Mention[]): boolean {
  // The "two leg days" of a longer week are among its days.
  if (
    PART_DAYS.test(count.original) &&
    counts.some(
      (other) =>
        !PART_DAYS.test(other.original) &&
        parseInt(other.text) > parseInt(count.text) &&
        !RUN_WORD.test(other.text),
    )
  )
    return true;
  if (!isInPassing(count) || kindOf(count, false) !== 'days') return false;
  return (
    /^\d (?:x|times)$/.test(count.text) ||
    counts.some((other) => !isInPassing(other) && roleOf(other) === 'wish')
  );
}

export function readFigures(wording: Wording): Figures {
  wording.take(REPS_OF_SETS);
  const isAlone = wording.find(COUNT).length === 1;
  const counts = wording.take(COUNT, (count) => isCount(count, isAlone));
  const lone = wording.take(
    LONE_FIGURE,
    ({ text, before }) =>
      !NOT_A_FIGURE.test(before) && (text !== '1' || LEADS_TO_ONE.test(before) || NAMES_A_KIND.test(before)),
  );
  const wished = counts.filter((count) => roleOf(count) === 'wish' && !isLoose(count, counts));
  const chosen = wished.length > 0 ? wished : counts.filter((count) => roleOf(count) === 'habit');
  const [first] = counts;
  const kindsFollow = counts.length > 1 && first?.before === '' && kindOf(first, true) !== 'days';
  // "One long, one tempo, two easy" are all runs.
  const areRuns =
    chosen.every(({ text }) => /^\d (?:long|easy|tempo|interval)$/.test(text)) &&
    chosen.some(({ text }) => /tempo|interval/.test(text));
  const kinds = chosen.map((count) => (areRuns ? 'runs' : kindOf(count, kindsFollow)));
  const figures = addUp(chosen, kinds);
  // "A long run on Sunday and three other runs".
  if (
    figures.runs &&
    counts.length === 1 &&
    /\bother\b/.test(first?.text ?? '') &&
    wording.has(/\blong run\b/)
  )
    figures.runs += 1;

  const last = lone.findLast((figure) => roleOf(figure) === 'wish');
  if (!last || last.index < (wished.at(-1)?.index ?? 0)) return figures;
  // "Run three days and lift two".
  const [, activity] = NAMES_A_KIND.exec(last.before) ?? [];
  if (activity) return { ...figures, [RUN_WORD.test(activity) ? 'runs' : 'lifts']: Number(last.text) };
  // Otherwise a figure alone has the last word: "ideally 5 days but realistically 3".
  const revises = wished.length === 0 || REVISES.test(`${last.before} ${last.text} ${last.after}`);
  return revises && new Set(kinds).size <= 1
    ? { ...figures, [kinds[0] ?? 'days']: Number(last.text) }
    : figures;
}
