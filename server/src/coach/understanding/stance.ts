import { anyOf, endsWith, exactly, startsWith } from './wording';

// The words that turn a thing down or welcome it, whether it is a day, an exercise or a piece of equipment.

export const NOT =
  'no|not|never|cant|dont|doesnt|didnt|isnt|arent|wasnt|wont|havent|couldnt|wouldnt|shouldnt|mustnt|aint';
const EXCEPTS = `(?:anything|everything) but|without|sans|except|excluding|apart from|other than|aside from|besides|minus|instead of|rather than|
  (?:sooner|rather) (?:\\w+ ){1,7}than|nothing|none|nowhere|neither|nor|unable|0`;
const REMOVES = `(?:avoid|skip|drop|ditch|scrap|scratch|omit|ban|veto|nix|axe)(?:s|[a-z]?ing)?|(?:exclud|remov|eliminat|ignor)(?:es?|ing)|lose|bin|
  forget|stop|quit|(?:cut|kill|hold|chop|dump) the|spare me|pass on|give up|gave up|(?:cut|take|leave|rule|miss|cross|count)s? out|(?:cutting|taking|leaving) out|
  (?:lay|stay|keep|sworn|swore|cross|block|me)s? off|(?:steer|stay|keep)s? (?:well )?(?:clear|away)|rid of|free (?:of|from)|lost|sold`;
const DISLIKES = `hates?|hated|hating|dislikes?|despise|detest|loathe|dread|refuse|(?:sick|tired|bored|scared|afraid|terrified|wary|enough) of|
  (?:fed up|done|bored|enough|struggle|trouble) with|allergic to|(?:nervous|worried|unsure) about|(?:screw|sod|fuck)(?= )`;

/** "Only", and the "just" that means it rather than "a moment ago". */
export const JUST_THESE =
  'only|just(?! (?:\\w+ed|found|been|took|began|heard|told|realised|put|cant|dont|not|too)\\b)';

export const NEGATION = anyOf(`${NOT}|${EXCEPTS}|${REMOVES}|${DISLIKES}`);

/** Two negatives that welcome a thing: "can't live without", "don't drop", "no problem with". */
const UNDONE = anyOf(`(?:${NOT})(?: (?:want|to|really|ever|please|you|dare|going|a|any|have))*[ ]
  (?:mind|forget|skip|drop|remove|lose|cut|hate|give up|leave out|take out|(?:live|do|go) without|get enough|wait|problems?|issues?|trouble|objection|afraid|scared)`);
/** Negatives that are about something else. */
const BESIDE_THE_POINT = new RegExp(
  anyOf(`(?:no|not a|havent a) (?:idea|clue|experience|race|excuses?|nonsense|frills|fuss|bs|rush|pressure(?! on)|judge?ment|joke|kidding|worries|matter|more than|longer than|wait)|not (?:sure|fussy|bothered|picky|much of)|dont (?:know|care)|
    nothing (?:fancy|crazy|special|major|serious)|lose (?:\\w+ ){0,2}(?:weight|fat|kg|lb)|if not|why not|
    never (?:\\w+ )?(?:trained|lifted|run|ran|exercised|worked out)(?: before)|not (?:very |that )?(?:sporty|fit|strong|athletic)|^(?:is |are )?(?:no good|(?:doesnt|dont) work)`),
  'g',
);

export const welcomes = (words: string): boolean => UNDONE.test(words);

/** Whether the words that lead to a thing turn it down. */
export const turnsDown = (words: string): boolean =>
  NEGATION.test(words.replace(BESIDE_THE_POINT, '')) && !welcomes(words);

/** What may stand between a thing and the verdict on it: "are just always". */
export const LINKING = `(?:(?:is|are|r|was|were|i|im|its|it|now|also|both|all|always|really|just|actually|usually|kind of|kinda|a|an|bit|of|my|as|be|been|being|
  has|have|got|get|will|must|should|to|needs?|stays?|kept|become|becomes|completely|totally|absolutely|definitely|strictly|pretty|very|way|basically|
  still|too|so|sadly|unfortunately|often|simply|def|total|complete|big|hard(?= no| pass)|the) )*`;

const VERDICTS = `(?:out|off)(?! (?:of (?:the|my|a) (?!question|picture|plan|program)|of storage|(?:of )?(?:marketplace|ebay|amazon|facebook|a friend|my \\w+|the (?!table|menu|cards|list|plan))))|banned|no go|no no|no good|no thanks|no thank you|no way|no chance|no can|no (?:more )?possible|no(?=$| from| for| please| sorry)|nope|nah|pass|
  (?:not|never|isnt|arent|aint)(?=$| (?:for me|my thing|an option|happening|possible|good|great|ok|okay|going|again|really|on|allowed|welcome|available|doable|work\\w*|ideal|please|thanks|at all|ever|any ?more|in|that|so|the|free|you)\\b)|
  (?:dont|doesnt|wont|didnt|never|no longer) (?:really )?(?:work|suit|agree|feel|like|happen|do|sit|fit|get)|cant|impossible|unavailable|gone|useless|awful|horrible|terrible|worst|evil|
  nightmare|sucks?|write off|non starter|forbidden|problem|struggle|(?:can|must|(?:have|has|had|needs?) to) (?:go|do 1|get (?:in|lost|stuffed)|die)`;
const VERDICT = startsWith(`(?!(?:i|im) (?:\\w+ )?(?:free|not (?:very|that|a|so) ))${LINKING}(?:${VERDICTS})|
  (?:(?!and )\\w+ ){0,2}(?:scare|intimidate|terrif(?:y|ie)|frighten|bore|annoy|wreck|ruin|irritate|freak|bother|kill|destroy)s? m[ey]|
  and (?:me|i) (?:dont|arent|never|have) (?:\\w+ )?(?:get|mix|agree|friends|history|got|been|on)`);

/** Whether the words that follow a thing turn it down: "are off the table", "bore me". */
export const isTurnedDown = (after: string): boolean => VERDICT.test(after);

const THEM = '(?:them|those|these|em|it|that)(?: days?| ones)?';
const TAKES_BACK = [
  endsWith(
    `(?:${REMOVES}|${DISLIKES}|without|not|none of|(?:${NOT}) (?:\\w+ )?(?:do|stand|like|want|use|put|include|enjoy|face|manage|count))(?: about| of| from| on)? ${THEM}(?: in| out| please| too| both| all| entirely| completely)*`,
  ),
  anyOf(`(?:leave|keep|take|count|rule|cut|block|cross|swap|leaving|need|want) ${THEM} (?:out|off|free|clear|alone|empty)|(?:work|plan|fit \\w+) around ${THEM}|
    (?:nothing|${NOT})(?: \\w+){0,3} (?:then|that day|on those|those days|those nights)`),
  startsWith(
    `(?:(?:thats(?: that days?| those)?|theyre|its|they|those(?: days)?|that(?: days?)?|these|which|it|both) ${LINKING})(?:${VERDICTS})`,
  ),
  exactly(
    `${LINKING}(?:no|nope|nah|never|not|no (?:thanks|thank you|way|chance|good|go|can do)|never again|pass|out|gone|impossible|not happening|not for me|ugh|yuck|dont|havent|avoid|skip|exclude|veto)(?: please)?`,
  ),
];

/** Whether the next clause turns down what was just named: "so leave them out", "no thanks". */
export const isTakenBack = (next: string): boolean =>
  !welcomes(next) && TAKES_BACK.some((pattern) => pattern.test(next));
