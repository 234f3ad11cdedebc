import { DAY, MONTH } from './calendarWords';
import type { Rewrite } from './wording';

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
  fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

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

/** Set phrases and numbers, once each word has its standard spelling. */
export const PHRASES: Rewrite[] = [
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
  [/\bthe lords day\b/g, 'sunday'],
  // Not the kind with a rope.
  [/\bskipping(?= (?:legs?|my|the|it|them|workouts|sessions|runs|cardio|breakfast|\w+day)\b)/g, 'skip'],
  [/\bshake (?:the|my) legs out\b|\bshake out (?:the|my) legs\b/g, 'shakeout'],
  // "A long run, a tempo run and an easy run each week".
  [
    /\ban?(?= (?:long|tempo|easy|interval) (?:run|session)\b.*\b(?:each|every|per|a) week)(?=.* an? (?:long|tempo|easy|interval) )|(?<=\b(?:long|tempo|easy|interval) (?:run|session) (?:,|and|, and) )an?(?= (?:long|tempo|easy|interval) (?:run|session))/g,
    '1',
  ],
  [/(?<=\b(?:the|any|whats) )diff\b|\bdiff(?= between| \.|$)/g, 'difference'],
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
  // A neighbouring key, which only the figure before it gives away.
  [/(?<=\d )(?:d[sqz]ys|da[tuh]s|day[ad]|[sf]ays)\b(?<!says)/g, 'days'],
  [/(?<=\d )(?:r[yij]ns|rums|run[ad])\b/g, 'runs'],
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
  [/\b(?:semi|demi|half a|media|meia|mezza|halb) ?marathon\b|\bhalf (?:mary|mazza|thon)\b/g, 'half marathon'],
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
  // A date put right: "April 11, no April 18".
  [
    new RegExp(
      `\\b(?:${MONTH} \\d\\d?\\w*|\\d\\d?\\w* ${MONTH})(?: [,.])* (?:no|sorry|i mean)(?: ,)? (?=${MONTH} \\d|\\d\\d?\\w* ${MONTH})`,
      'g',
    ),
    '',
  ],
  [
    new RegExp(
      `(?<=\\b(?:its|it is|at|until|till|by|from) )half (?:past )?(\\d\\d?)\\b(?! (?:${MONTH}|of|weeks|min)\\b|[:/.])`,
      'g',
    ),
    '$1:30',
  ],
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
