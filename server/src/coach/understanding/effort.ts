import { NOT } from './stance';
import { anyOf, endsWith, type Wording } from './wording';

// Whether the athlete wants more or less: by a direction and an amount, by a verdict on the plan, or by an idiom.

const HARD =
  'hard|tough|intense|heavy|difficult|demanding|challenging|brutal|ambitious|aggressive|advanced|exhausting|tiring|taxing|strenuous|gruell?ing|hardcore|rough|spicy|savage|extreme|harsh|punishing|full on|hefty|steep';
const EASY =
  'easy|cushy|light|soft|tame|basic|simple|gentle|cruisy|comfortable|comfy|wimpy|mild|lenient|vanilla';
const AMOUNT = `volume|intensity|load|workload|work|effort|sets|reps|difficulty|challenge|push|mile|km|mileage|distance|ante|heat|spice|oomph`;
const SOME = '(?:(?:the|my|some|a|bit|little|lot|of|on|up|down|back|overall|weekly|training|in) )*';
const VERY =
  '(?:(?:a|bit|little|pretty|quite|really|so|very|way|far|kinda|kind of|much|all|just|super|rather|tad) )*';
const IT = '(?:it|things|this|that|them|everything|the plan|the week)';
const IS =
  '(?:is|are|was|were|its|thats|theyre|feels?|felt|looks?|seems?|(?:found|find|finding) (?:it|that|this|them))';

const EASIER =
  anyOf(`easier|lighter|gentler|simpler|milder|softer|lighten|halve the (?:${AMOUNT})|take the edge off|pump the brakes|foot off the|nothing left(?= [,.]|$)|overcooked|overdid|overdone|more (?:${EASY})(?! run| day| mile| km)|less (?:${HARD}|running)|too (?:${HARD}|much(?! easy)|far(?! away)|many (?:sets|reps|exercises|km|mile))|like a lot|(?:wrecked|broken|destroyed|sore) for days|
  (?:less|fewer|reduce|reducing|decrease|lower|cut|trim|drop|ease) ${SOME}(?:${AMOUNT})|reduce(?! (?:it )?(?:to|the \\w+ (?:of|to)|my weight|weight|fat|belly))|
  (?:tone|dial|scale|turn|take|bring|knock|pare|wind|rein|cut|slow) (?:(?:${IT}|the (?:${AMOUNT})) )?(?:down|back)(?! to \\d)|down a (?:notch|gear|level|peg)|(?:ease|back) (?:${IT} )?(?:up|off|back)|more than i can|ease me|
  (?:need|want|do|little|bit|^) ?less(?= [,.]|$| please| this)|(?:bit|tad|kinda|little|pretty) (?:${HARD})(?! to| on)|${IS} ${VERY}(?:${HARD}|a lot|much|insane|a slog)(?! to| on| more| enough| for (?:time|space))|(?:bit|tad) much|
  (?:go|take it|something|keep it|make it|nice and) (?:easy|light|gentle)(?! on (?:my|the))|nothing (?:too )?(?:${HARD}|crazy)|
  (?:cant|couldnt) (?:keep up(?! with (?:my|the) (?!plan|program))|finish|cope|handle|recover|get through|complete|manage ${IT})|not recovering|struggl\\w+|overwhelm\\w+|(?:beyond|above|over) (?:me|my (?:head|level|pay grade|ability))|
  (?:killing|destroying|breaking|crushing|wrecking|murdering|ruining|burying|flattening) me|getting (?:bodied|battered|destroyed|crushed)|kicking my|im dying|have mercy|bit off more|(?:barely|hardly|not) (?:surviving|coping|keeping up|hanging on)|im not (?:an?|in the) (?:\\w+ )?(?:seal|marine|marines|army|olympian|robot|machine|pro|superhero)|^(?:whoa|woah|yikes|steady on)|
  minimal(?! #| equipment)|bare minimum|(?:busy|hectic|crazy|stressful|mad) week|swamped|slammed|chill|mellow|relaxed|gentle`);

const HARDER =
  anyOf(`harder|tougher|nastier|meaner|spicier|meatier|beefier|heftier|load me up|more (?:teeth|bite|meat|pain|suffering)|barely registers|(?:loads|plenty|lots) left|outgrown|up (?:it|things)|(?<=^|[,.] )(?:more|moar)(?= [,.]|$| please)|eat (?:this|that|these|those|it) for breakfast|progress ${IT}|(?:bit|tad|kinda|little) (?:${EASY})(?! run| jog| workout| session| day| on)|
  (?:nan|gran|granny|grandma|toddler|child|anyone) could do|not (?:even )?(?:sweating|tired after|feeling (?:it|anything) after)|(?<!(?:getting|get|being|any|much|nothing) )heavier(?! than)|more (?:${HARD})|too (?:much )?(?:${EASY}|little)|
  (?:more|increase|raise|boost|bump|add|extra|up|turn up|pile on) ${SOME}(?:${AMOUNT})(?! to \\d| \\d)|(?:challenge|push|test|destroy|wreck|smash|smoke|punish|hurt|break) me|
  (?:step|ramp|turn|kick|amp|bump|dial|spice|scale|beef|toughen|take) ${IT} up|crank|level up|up a (?:notch|gear|level)|
  (?:not|isnt|wasnt|arent) ${VERY}(?:that )?(?:(?:${HARD}) enough|challenging|enough(?! time| rest| days| sleep)|(?:being )?(?:challenged|pushed))|unchallenging|insufficiently (?:${HARD})|
  ${IS} ${VERY}(?:${EASY}|a breeze|a joke|a doddle|(?:like )?a (?:warm ?up|rest day)|(?:baby|kids?|kiddie) stuff)(?! on| runs?| pace| days?| week| to| for me to)|
  (?:do|handle|take|cope with|manage|add|want|use|need|give me|ready for|welcome|like|fancy) (?:a (?:little|bit|lot|tad) |some |even |way )?more(?= [,.]|$| than| please| if| now)|(?:want|need|give me|ready for|like) a (?:bigger |real )?challenge|
  (?:want|ready|time|like) to (?:progress|push|step up|go further)|(?:didnt|dont|hardly|barely) (?:even )?(?:feel (?:it|a thing|anything)|felt|break|broke|sweat)|
  breez\\w+|coasting|cruising|yawn|snooze|is that (?:all you (?:have|got)|it$)|2 x over|(?:dont|stop) (?:go|going|take it|taking it) easy|(?:dont|stop) (?:hold|holding) back|piece of cake|in my sleep|eyes closed|walk in the park|childs play|in the tank|finish\\w* .*to spare|(?:killer|brutal|hardest|punishing|savage)(?! rota| job| commute| winter| week at| schedule at)|beast mode|no mercy|go hard`);

/** What leads to a word that is being denied: "not feeling that", "don't make it any". */
export const DENIES = endsWith(
  `(?:${NOT}|nothing|without)(?: (?:feel|feeling|that|very|too|so|really|be|make|it|go|want|any|longer|get|getting))*`,
);

/** 1 for harder, -1 for easier. */
export function readEffort(wording: Wording): 1 | -1 | undefined {
  const says = (pattern: RegExp): boolean =>
    wording.take(pattern, ({ before }) => !DENIES.test(before)).length > 0;
  return says(EASIER) ? -1 : says(HARDER) ? 1 : undefined;
}
