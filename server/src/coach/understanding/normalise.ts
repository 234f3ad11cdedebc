import { standardSpelling } from './spelling';

type Rewrite = [RegExp, string | ((match: string, ...groups: string[]) => string)];

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
  fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const DAY_LETTERS: Record<string, string> = {
  m: 'monday',
  mo: 'monday',
  t: 'tuesday',
  tu: 'tuesday',
  w: 'wednesday',
  we: 'wednesday',
  th: 'thursday',
  r: 'thursday',
  f: 'friday',
  fr: 'friday',
  sa: 'saturday',
  s: 'saturday',
  su: 'sunday',
};
const DAY_LETTER = `(?:${Object.keys(DAY_LETTERS).join('|')}|sat|sun)`;
export const DAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

const HOLIDAYS: Record<string, string> = {
  'new years day': 'january 1',
  'may day': 'may 1',
  thanksgiving: 'the 4th thursday of november',
  'valentines day': 'february 14',
  'st patricks day': 'march 17',
  'st paddys day': 'march 17',
  'independence day': 'july 4',
  halloween: 'october 31',
  'christmas eve': 'december 24',
  'christmas day': 'december 25',
  'by christmas': 'by december 25',
  'boxing day': 'december 26',
  'new years eve': 'december 31',
};
/** Marathons that runners call by their city alone. */
const MAJORS = '(?:boston|london|berlin|chicago|new york|nyc|tokyo)';

const minutes = (hours: string, extra = '0'): number => Math.round(Number(hours) * 60 + Number(extra));

const SYMBOLS: Rewrite[] = [
  [/[’‘`´′]/g, "'"],
  [/[–—]/g, '-'],
  [/×/g, 'x'],
  [/→|->|=>/g, ' to '],
  [/[🚫⛔](?= ?[a-z])/gu, ' , no '],
  [/[❌🚫⛔✗✘👎]/gu, ' nope , '],
  [/\b([1-5]\d)['m]([0-5]\d)(?:"|s\b|\b)/g, '$1:$2'],
  [/\b\d'\d\d?\b"?/g, ' tall '],
  [/(\d)'(?![\d\w])/g, '$1 min'],
  [/\b(i|we)'ll\b/g, '$1 will'],
  [/'/g, ''],
  // Requests laid out as a form: "Off: Mon, Fri", "freq=4".
  [
    /(?<=^|[.,;|\n] ?)(?:(?:days? )?off(?: days?)?|rest(?: days?)?|unavailable|busy|avoid|exclude|exclusions?|skip|no|dislikes?|hates?|cant(?: do)?) ?[:=]/g,
    ' no ',
  ],
  [
    /\b(?:freq(?:uency)?|(?:days|sessions)(?: ?(?:\/|per|a) ?(?:week|wk))?) ?[:=] ?([1-7])\b(?! ?(?:x|days|times|[-/:.]\d))/g,
    '$1 days a week',
  ],
  [
    /\b(unavailable|not available|not free|busy|cant(?: do| train| make| run)?|avoid|except|excluding)(?: on| are)? ?:/g,
    '$1 ',
  ],
  [/\bw\/o\b/g, 'without'],
  [/\bm-f\b/g, 'monday to friday'],
  [
    new RegExp(`\\b${DAY_LETTER}(?:[/,-] ?${DAY_LETTER})+\\b`, 'g'),
    (days) => days.replace(/[a-z]+/g, (letters) => DAY_LETTERS[letters] ?? letters),
  ],
  [
    /\b(?:m|mo|t|tu|w|th|f|fr|sa|su)(?: (?:t|tu|w|th|f|fr|sa|su)){2,}\b/g,
    (days) => days.replace(/[a-z]+/g, (letters) => DAY_LETTERS[letters] ?? letters),
  ],
  [/\bw\/ ?| w (?=\w)/g, ' with '],
  [/\bn\/a\b/g, 'none'],
  // Days after a colon or in brackets belong to the words before them.
  [/(?<=[a-z]) ?[:(] ?(?=(?:mon|tue|wed|thu|fri|sat|sun)(?:[a-z]*days?|s|rs)?\b)/g, ' '],
  [/\bp\/?w\b/g, ' a week'],
  [/\bc25k\b/g, 'couch to 5k'],
  [/(?<=\d) 1[/⁄]2\b(?! ?\/)/g, ' and a half'],
  [/\b1[/⁄]2\b(?! ?\/)/g, 'half'],
  [/(?<=^|\. )sat(?= (?:(?:on|at|in) (?:a|the|my) (?!gym)|down|around|here))/g, 'sitting'],
  [/\b(?:the|hot) sun\b|^suns? (?:is )?out(?=.{20})(?: guns out)?|\bsuns? (?:is )?shining/g, 'sunshine'],
  [/\b(i|been|just|im) sat\b(?= (?:at|in|on|down|around|all|for|here)\b)/g, '$1 sitting'],
  [/(\d),(\d{3})(?!\d)/g, '$1$2'],
  [/(\d),(\d)(?= ?(?:k|h|mi))/g, '$1.$2'],
  [/(\d)#/g, '$1 lb'],
  [/\b([a-z]+)-less\b/g, 'no $1'],
  [/\bb4\b/g, 'before'],
  [/(\d) ?%/g, '$1 percent'],
  [/(\d)\+/g, '$1 '],
  [/^\+ ?1$/g, '1 more'],
  [/^\+ ?/g, 'add '],
  [/[&+]/g, ' and '],
  [/@/g, ' at '],
  [/<=?|≤/g, ' under '],
  [/(\d)(?!(?:st|nd|rd|th|day|moro|nite|night)\b)([a-z])/g, '$1 $2'],
  [/([a-z])(\d)/g, '$1 $2'],
  [/\b(mon|tue|tues|wed|thu|thur|thurs|fri|sat|sun|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\.(?= )/g, '$1'],
  [/(?<=\d) ?- ?(?=\d)/g, '-'],
  [/[?!;\n]+|\.(?!\d)/g, ' . '],
  [/[,()|]|:(?!\d)|(?<!\d):| -+ /g, ' , '],
  [/(?<!\d)\/|\/(?!\d)/g, ' / '],
  [/[^a-z0-9.,:/-]+/g, ' '],
];

const PHRASES: Rewrite[] = [
  [new RegExp(`(?<!day-)\\b(${DAY})-(${DAY})\\b(?!-)`, 'g'), '$1 to $2'],
  [/(?<!\d)-|-(?!\d)/g, ' '],
  [/\b(?:lol|lmao|haha+|um+|uh+|erm|tbh|ngl|innit)\b/g, ''],
  [/ +/g, ' '],
  [/\bfourty\b/g, 'forty'],
  [/\b(?:tree|free)(?= times (?:a|per|in|for) week)/g, 'three'],
  // As dictation spells them.
  [
    /\b(to|too|for)(?= (?:days|runs|sessions|times|workouts) (?:a|per) week)(?<!\b(?:\d|two|three|four|five|six) \w+)/g,
    (word) => (word === 'for' ? 'four' : 'two'),
  ],
  [/(?<=\ba )for(?= day )/g, 'four'],
  [
    /\bto(?= (?:hard|easy|long|much|many|short|heavy)\b(?! run))(?<!\b(?:it|switch|change|back|go|easy|hard) to)/g,
    'too',
  ],
  [/\bloose(?= (?:weight|fat|some|about|\d|ten|five|twenty|a stone))/g, 'lose'],
  [/\ba (?:single|solitary)(?= (?:\w+ ){0,2}(?:session|day|run) (?:a|each|per) week)/g, '1'],
  // "Four runs and a gym session".
  [
    /(?<=\b(?:runs|days|sessions|workouts|lifts)(?: (?:a|per) week)?(?: ,)? (?:and|plus|with) )(?:just |only )?an?(?: single)?(?= (?:\w+ ){0,2}(?:session|workout|run|day(?! off)|visit)\b)(?! rest| long run)/g,
    '1',
  ],
  [/\bhalf a dozen\b/g, '6'],
  [/\ba dozen\b/g, '12'],
  [/\b(?:a|over a) decade\b/g, '10 years'],
  [/\b(running|lifting|cardio|gym)s\b(?= (?:not|a|too|out|off|shut|closed|boring)\b)/g, '$1 is'],
  [/\bfor a (double|triple)\b/g, (_, set) => (set === 'double' ? 'for 2' : 'for 3')],
  [/\ba trio of\b/g, '3'],
  [/\ba pair of(?= (?:\w+ )?(?:sessions|runs|workouts|days))/g, '2'],
  [/\bhump days?\b/g, 'wednesday'],
  // A day put right as it is spoken: "Sunday, sorry, not Sunday, Saturday".
  [
    new RegExp(`(?:(${DAY})(?: ,)? )?(?:sorry|no wait|i mean)(?: ,)? not (${DAY})(?: ,)?(?= ${DAY})`, 'g'),
    (_, said = '', wrong) => (said === wrong ? '' : said),
  ],
  [/(?<=\d )min[a-z]{1,5}\b(?<!minimum|minimal|minus|mini|minor)/g, 'min'],
  [
    /\ball (?:7|seven) days\b|(?<=\b(?:cant|not|never) (?:\w+ ){1,2})(?:any|every) day(?: of the week)(?= [,.]|$)|(?<=\brest )every day/g,
    'monday to sunday',
  ],
  // As texting spells them.
  [/(?<=\b(?:workout|session|something|run|day) )4(?= (?:now|today|tomorrow|me|my|the)\b)/g, 'for'],
  [/(?<!\b(?:and|plus) |\d.*)\b2(?= (?:easy|hard|long|much|many|short|heavy)(?: [,.]| for| now|$))/g, 'too'],
  [/\ball (?:the )?days\b(?! (?:ok|are|is|work|fine))/g, 'every day'],
  [new RegExp(`(?: ,)? which (?=(?:is|are) (?:on )?${DAY})`, 'g'), ' '],
  [/(?<=^|[,.] )y(?= (?:do|does|is|are|am|cant)\b)/g, 'why'],
  [/(?<=\s|^)r(?= [a-z])/g, 'are'],
  [
    /\bppl(?= (?:keep|say|are|who|always|talk|tell|do|go|think|at)\b)|(?<=\b(?:why do|some|most|other|many) )ppl\b/g,
    'people',
  ],
  [
    /\b(?:no (?:, )?wait|wait (?:, )?no(?= (?:, )?(?:make|actually|i mean|\d|two|three|four|five|six))|no (?:, )?make that|no (?:, )?sorry|scratch that|sorry i mean|or rather)\b/g,
    ', i mean',
  ],
  [
    /\b(?:(?:during|in) the (?:work(?:ing)? )?week(?= (?:and|only|but|plus)\b)|during the (?:work(?:ing)? )?week|the work(?:ing)? week|mid ?week|school (?:days|nights))\b/g,
    'weekday',
  ],
  [/\b(?:semi|demi|half a) marathon\b/g, 'half marathon'],
  [
    /\b(?:(?:long|big|longer) ones?|(?:big|long slow|longer) runs?|(?<=the |my )(?:long|big) (?:slog|plod|stuff|effort|miles|jog|session|trot|outing|uns?|boi|boy)|long (?!days?|shifts?|hours|meetings?|walk|ride|bike|drive|commute|lie)[a-z]+(?= on (?:sat|sun)\w*)|longest(?: one| run)?(?= (?:on|should|for|to be|to go|to fall) (?!\d|the (?:last|past|month|year)))|go(?:ing)? long)\b/g,
    'long run',
  ],
  [/\b(?:and|plus) a(?= long run)/g, 'and 1'],
  [/\b(a|per|each|every|this) weak\b(?= [,.]|$| and| for| with| no)/g, '$1 week'],
  [
    new RegExp(`\\b(${TENS.join('|')})(?: (${SMALL_NUMBERS.slice(1, 10).join('|')}))?\\b`, 'g'),
    (_, tens, ones) => String(20 + TENS.indexOf(tens) * 10 + Math.max(0, SMALL_NUMBERS.indexOf(ones))),
  ],
  [new RegExp(`\\b(?:${SMALL_NUMBERS.join('|')})\\b`, 'g'), (word) => String(SMALL_NUMBERS.indexOf(word))],
  [
    new RegExp(`\\b([23])0 (${ORDINALS.join('|')})\\b(?! (?:rest|break|hold|sprint|interval))`, 'g'),
    (_, tens, ones) => `${tens}${ORDINALS.indexOf(ones) + 1}th`,
  ],
  [
    new RegExp(
      `\\b(${ORDINALS.join('|')})(?= of ${MONTH}\\b)|(?<=\\b${MONTH} (?:the )?)(${ORDINALS.join('|')})\\b`,
      'g',
    ),
    (word) => `${ORDINALS.indexOf(word) + 1}th`,
  ],
  [/\bthirtieth\b/g, '30th'],
  [/\b(?:a )?couple(?: of)?\b/g, '2'],
  [
    /\b(?:(1|2) |a )hundred(?: and)?(?: (\d\d?)\b)?/g,
    (_, hundreds = '1', rest = '0') => String(Number(hundreds) * 100 + Number(rest)),
  ],
  [/\b(\d+) point (\d)\b/g, '$1.$2'],
  [/\brepetition/g, 'rep'],
  [/\b(comma|full stop|new paragraph)\b/g, ','],
  [/\ba few (?=days|weeks|months|times|years)/g, '3 '],
  [/\bonce(?= (?:a|per|\/) week| weekly| [,.]| and| (?:at|on) (?:the )?weekend|$)/g, '1 x'],
  [/\b(?:a )?fortnight\b/g, '2 weeks'],
  [/\bkettle (?:kettlebell|bells|balls?)\b/g, 'kettlebell'],
  [/\bdumb (?:kettlebell|bells)\b/g, 'dumbbell'],
  [/\bbody weight\b/g, 'bodyweight'],
  [/\bresistance bans\b/g, 'band'],
  [/\btemp run/g, 'tempo run'],
  [/\bwork out\b(?! (?:whether|how|what|why|if|my|the|your|a)\b)/g, 'workout'],
  [/\bcan not\b/g, 'cant'],
  [/\b(do|does|have|is|are|did|would|could|should) not\b/g, '$1nt'],
  [/\bwill not\b/g, 'wont'],
  [/\bthis (?:morning|afternoon|evening)\b/g, 'today'],
  [/ \/ (week|day|session)\b/g, ' a $1'],
  [
    /\b(?:per|each|every|in a|in the|of the|(?<=(?:times?|days?|x|sessions|trainings?|runnings|runs|workouts|km|mile) )(?:in|by|for|the)) week\b/g,
    'a week',
  ],
  [/\b([1-7]) d\b/g, '$1 days'],
  // "Lift 3 run 2" with each figure before its kind, as the readers expect.
  [
    /(?<=^|[,.] )(run|lift|gym) ([1-7])(?: x)? (run|lift|gym) ([1-7])(?: x)?(?! x| days| times)/g,
    '$2 $1 sessions and $4 $3 sessions',
  ],
  // Sessions by their minutes, where no lift is being described.
  [/\b([1-7]) x ([2-9][05])(?= [,.]|$| please| a week| with| at (?:the|home))/g, '$1 x $2 min'],
  [
    /(?<=\b(?:ready|want|need|how|able|have|going|like|trying)) 2(?= (?:add|do|get|go|be|train|start|lose|build)\b)/g,
    ' to',
  ],
  [/(?<![\d.])(21\.1|42\.2)(?! km| kg| lb| mile)/g, '$1 km'],
  // A time read aloud: "twenty six thirty".
  [
    /(?<=\b(?:in|under|sub|break|of|is|for|about|beat|target|goal) )(\d\d?) (?:oh (\d)|([1-5]\d))(?= [,.]|$| (?:and|on|or|at|for|i|please|my|but|\d (?:days|runs|times))\b)/g,
    (_, whole, oh, rest) => `${whole}:${rest ?? `0${oh}`}`,
  ],
  [/\b(\d+) (more|extra|fewer|less) min\b/g, '$1 min $2'],
  [/\b(\d+) (?:spare|free|whole|quick) min\b/g, '$1 min'],
  [/\b([1-3]) of each\b/g, '$1 runs and $1 lifts'],
  [/\b(\d+) mpw\b/g, '$1 mile a week'],
  [/\b(\d+) kpw\b/g, '$1 km a week'],
  [/\b(5|10|15)000 (?:m|meters|metres)\b/g, '$1 km'],
  [new RegExp(`\\b(?:${Object.keys(HOLIDAYS).join('|')})\\b`, 'g'), (name) => HOLIDAYS[name] ?? name],
  [
    new RegExp(
      `(?<=\\b(?:training for|got into|qualified for) )${MAJORS}(?= [,.]| on| in|$)|(?<!\\b(?:in|to|from|at|near) )\\b${MAJORS}(?: qualifier)?(?= (?:is |attempt |, )?(?:on |in |the )*(?:${MONTH}\\b|\\d\\d?\\w* (?:of )?${MONTH}|\\d\\d?/\\d))`,
      'g',
    ),
    'marathon',
  ],
  [/\b(?:an?|1) (month|week) and a half\b/g, '1.5 $1s'],
  [/\b(\d+) and a half (months|weeks|kg|lb|km|mile)\b/g, '$1.5 $2'],
  [/\b(\d+(?:\.\d+)?) (easy|slow|steady|recovery|tempo) (km|mile)\b/g, '$2 $1 $3'],
  // From here on, every length of time is in minutes.
  [
    /\b(\d) and (a quarter|3 quarters?) hour\b/g,
    (_, hours, part) => `${minutes(hours, part === 'a quarter' ? '15' : '45')} min`,
  ],
  [
    /\b(?:(\d) |an )hour and (a quarter|3 quarters)\b/g,
    (_, hours = '1', part) => `${minutes(hours, part === 'a quarter' ? '15' : '45')} min`,
  ],
  [/\b(?:3 quarters|3\/4) (?:of )?(?:an )?hour\b/g, '45 min'],
  [/\b(?:a )?quarter (?:of )?(?:an )?hour\b/g, '15 min'],
  [/\b(?:(\d) |an )?hour and (?:a )?half\b/g, (_, hours = '1') => `${minutes(hours, '30')} min`],
  [/\b(\d) (?:and a|and|a) half hour\b/g, (_, hours) => `${minutes(hours, '30')} min`],
  [/\b(?:a )?half (?:an |a )?hour\b/g, '30 min'],
  [/\b(\d):(\d\d) hour\b/g, (_, hours, extra) => `${minutes(hours, extra)} min`],
  [
    /\b(\d|an) hour (?:and )?([0-5]\d|\d(?= min))\b(?: min\b| m\b|(?! (?:km|mile|kg|lb|days|weeks?)\b))/g,
    (_, hours, extra) => `${minutes(hours === 'an' ? '1' : hours, extra)} min`,
  ],
  [/\b(\d+(?:\.\d+)?) hour\b/g, (_, hours) => `${minutes(hours)} min`],
  [/\b(?:an |a |(?<=under |inside |break |within )the )?hour\b/g, '60 min'],
  [/\b([1-9][05]) m\b(?! (?:sprint|shuttle|rep|dash))/g, '$1 min'],
];

function rewrite(text: string, rules: Rewrite[]): string {
  return rules.reduce(
    (current, [pattern, replacement]) =>
      typeof replacement === 'string'
        ? current.replace(pattern, replacement)
        : current.replace(pattern, replacement),
    text,
  );
}

/**
 * Everyday typing in one plain form: "Tue/Thu, an hr & a half" becomes "tuesday / thursday , 90 min".
 * Words stand one space apart, with " , " between clauses and " . " between sentences.
 */
export function normalise(typed: string): string {
  const plain = typed
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  const spelled = rewrite(plain, SYMBOLS).replace(
    /\b(?:2day|2moro|2nite|2night|[a-z]+)\b/g,
    standardSpelling,
  );
  return rewrite(spelled, PHRASES).trim();
}
