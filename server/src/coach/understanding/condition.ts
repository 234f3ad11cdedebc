import { daysIn, PERIOD } from './dates';
import { anyOf, endsWith, type Wording } from './wording';

/** How the athlete is doing, and what has happened to their training. */
export interface ConditionReading {
  tired: boolean;
  /** 1 for harder, -1 for easier. */
  effort?: 1 | -1;
  travelling: boolean;
  backToNormal: boolean;
  /** A day or more without training is asked for. */
  rests: boolean;
  missed: boolean;
  daysOff?: number;
}

const TIRED =
  anyOf(`tired(?! of\\b)|wiped|exhausted|knackered|shattered|drained|fatigued|worn out|run down|burnt out|burned out|
  hungover|hangover|jet ?lagged|sluggish|sleepy|no energy|low energy|low on energy|0 energy|barely slept|didnt sleep|
  slept (?:\\w+ ){0,2}(?:\\d+ min|badly|terribly|poorly|awful|like)|(?:bad|no|poor|little|terrible|of|min) sleep|rough night|up all night|
  (?:im|am|feel|feeling|so|totally) (?:\\w+ )?(?:beat|dead|flat|wrecked|spent|cooked|fried|rough|meh|stressed|zonked|pooped|toast|destroyed|rubbish|crap|stiff|heavy)|
  killed me|wrecked me|destroyed me|sore|doms|not feeling it|overtrained|running on (?:empty|fumes)|deload|
  (?:easy|easier|light|lighter|recovery|down) week`);
const EASIER =
  anyOf(`easier|lighter|gentler|too (?:hard|much|tough|intense|heavy|difficult|demanding|brutal|ambitious|aggressive|advanced|far)|
  (?:go|take it|something|keep it|make it|nice and) (?:easy|light|gentle)(?! on (?:my|the))|(?:tone|dial|scale|turn) (?:\\w+ ){0,2}(?:down|back)|
  ease (?:up|off)|back off|cut back|less (?:intense|volume|intensity|hard|work|mileage|running)|reduce(?! (?:it )?to \\d)|lower the|fewer sets|
  cant keep up|struggl\\w+|overwhelm\\w+|cant (?:finish|cope|handle|recover|get through)|couldnt (?:finish|get through)|beyond me|over my head|
  (?:was|is|thats|its|bit|pretty|quite|really|so|very) (?:\\w+ )?(?:brutal|a lot|hard|tough|intense|much|exhausting|rough)(?! to| on| more)|
  simpler|minimal|bare minimum|maintenance|(?:busy|hectic|crazy|stressful|mad) week|swamped|slammed|milder|softer|chill|mellow|relaxed|less (?:hard|tough|demanding|brutal)|go lighter|slow (?:it )?down|have mercy|cut the volume|halve|ease me|a bit much|kicking my|killing me|lighten|gentle|nothing (?:too )?(?:hard|crazy|intense|heavy)`);
const HARDER =
  anyOf(`harder|tougher|too (?:easy|light|soft|little|basic)|more (?:challenging|intense|volume|intensity|difficult|sets|mileage)|
  challenge me|push me|(?:step|ramp|crank|turn|kick|amp|bump|dial|spice) (?:it|things|this) up|level up|not (?:hard|tough) enough|not (?:very |that |really )?challenging|
  isnt (?:hard|challenging)|not enough|killer|brutal|hardest|destroy me|wreck me|smash me|breez\\w+|piece of cake|can (?:do|handle|take) more|
  barely (?:broke a )?sweat|heavier|(?:increase|up|raise) the (?:intensity|difficulty|volume|load|ante)|more of a challenge|
  (?:was|is|felt|feels|thats|its|bit|pretty|quite|really|so|very) (?:\\w+ )?(?:easy|tame|soft|a breeze|a joke|a doddle)(?! on| run| pace| day| week)|
  (?:want|need|give me|ready for|like) (?:a (?:bigger |real )?challenge|more(?= [,.]|$))|not (?:being )?(?:challenged|pushed)|
  (?:didnt|dont|hardly|barely) (?:even )?(?:feel|felt|break|broke)|unchallenging|(?:want|ready|time|like) to (?:progress|push|step up|go further)|beef it up|punish\\w*|savage|beast mode|no mercy|smoke me|go hard`);
const TRAVELLING =
  anyOf(`travell?ing|travel|on the road|hotel|trip|vacation|holiday|out of town|(?:im|am|be|going) away|airbnb|
  abroad|camping|conference|suitcase|work trip|out of the country|overseas|on tour|offshore|staying (?:at|with)|in laws|(?:at|to) my (?:parents|mums|moms|dads|sisters|brothers)|visiting|cruise`);
const BACK_TO_NORMAL =
  anyOf(`back (?:home|from|to normal|at the gym|in the gym)|(?:im|am) back|trip is over|recovered|
  (?:feel|feeling) (?:much |a lot )?(?:better|fresh|great|good)|(?:not|no longer) (?:sore|tired)|home again`);
const RESTS = anyOf(`(?:cant|wont|not able to|unable to|no time to) (?:\\w+ ){0,3}?(?:today|tomorrow)|
  (?:skip|cancel|rest|rest day|day off|busy|no time|no training|no workout|no run|not training|not running)(?: for)? (?:today|tomorrow)|
  (?:today|tomorrow) (?:off|is out|doesnt work|wont work|a rest day)|(?:week|days) off(?= please| [,.]|$)(?<=(?:need|take|taking|want) .*)`);
const MISSED =
  anyOf(`missed|skipped|didnt (?:do|run|train|make|get|manage|go)|(?:fell|fallen|falling|im|got) (?:off|behind)|only (?:ran|trained|managed|did|made it|got)(?= (?:once|1|2 x|2))|bailed|blew off|lost (?:a|\\d) weeks?|off the wagon|didnt happen|slacked|slacking|behind on|
  havent (?:trained|run|ran|lifted|done|worked out|been|exercised)|couldnt (?:train|run|make|do)|took (?:\\w+ ){1,3}off|been off|
  (?:weeks?|months?|days|time|years?) off|(?:a|long) break|layoff|was (?:sick|ill|away)|been (?:sick|ill|away)|had (?:a cold|the flu|flu|covid|a bug)|getting back into`);

const LONG_AGO = anyOf('since (?:my|high|school|college|i was)');
const NOT = endsWith(
  '(?:not|no|dont|never|isnt|arent|wasnt|nothing|without)(?: (?:feel|feeling|that|very|too|so|really|be|make|it|go|want|any|longer|get|getting))*',
);

export function readCondition(wording: Wording): ConditionReading {
  const says = (pattern: RegExp): boolean =>
    wording.take(pattern, ({ before }) => !NOT.test(before)).length > 0;
  const backToNormal = wording.has(BACK_TO_NORMAL);
  const rests = RESTS.test(wording.unread);
  const missed = !rests && MISSED.test(wording.whole) && !LONG_AGO.test(wording.whole);
  const [period] = missed
    ? wording.take(
        anyOf(`${PERIOD}|(?:last|this|the|whole|all) (week|month)|(?:in|for) (weeks|months|years|ages)`),
        ({ before, after, text }) =>
          MISSED.test(`${before} ${text} ${after}`) &&
          !/^a week/.test(after) &&
          !/\d (?:days?|x|times|runs)$/.test(before),
      )
    : [];
  const [count, unit, whole, many] = period?.groups ?? [];
  const wholeWeek =
    whole &&
    !anyOf('(?:a|1|2|my|the) (?:\\w+ )?(?:runs?|sessions?|workouts?|days?)').test(period?.before ?? '');
  const daysOff = count
    ? daysIn([count, unit])
    : wholeWeek
      ? daysIn(['1', whole])
      : many
        ? many === 'weeks'
          ? 21
          : 180
        : undefined;

  const tired =
    TIRED.test(wording.unread) &&
    [...wording.unread.matchAll(new RegExp(TIRED, 'g'))].some(
      ({ index }) => !NOT.test(wording.whole.slice(0, index).trim()),
    );
  const effort = says(EASIER) ? -1 : says(HARDER) ? 1 : undefined;
  return {
    tired,
    effort,
    travelling: !backToNormal && !missed && wording.has(TRAVELLING),
    backToNormal,
    rests,
    missed,
    daysOff,
  };
}
