import { MONTH } from './calendarWords';
import type { Rewrite } from './wording';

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

/** Dotted dates put the day first everywhere, unless the second figure can be no month. */
function isoDate(_: string, first = '', second = '', year = ''): string {
  const [day, month] = Number(second) > 12 ? [second, first] : [first, second];
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Punctuation, emoji and shorthand, in lower case as typed. */
export const SYMBOLS: Rewrite[] = [
  [/[’‘`´′]/g, "'"],
  [/[–—]/g, '-'],
  [/×/g, 'x'],
  // Left dotted, a date's start would pass for a finishing time. With a short year it may be one: "sub 3.10.30".
  [/\b([0-3]?\d)\.([0-3]?\d)\.(20\d\d)\b/g, isoDate],
  [
    /\b(?<!\b(?:sub|under|in|target|goal|time|pb|pr)(?: is| of)?[ :-]{1,2})([0-3]?\d)\.(0?[1-9]|1[0-2])\.([23]\d)\b/g,
    isoDate,
  ],
  [/→|->|=>/g, ' to '],
  [/[🚫⛔](?= ?[a-z])/gu, ' , no '],
  [/[❌🚫⛔✗✘👎]/gu, ' nope , '],
  [/\b([1-5]\d)['m]([0-5]\d)(?:"|s\b|\b)/g, '$1:$2'],
  [/\b\d'\d\d?\b"?/g, ' tall '],
  [/(\d)'(?![\d\w])/g, '$1 min'],
  [/\b(i|we)'ll\b/g, '$1 will'],
  [/\b(back|body|knee|shoulder|neck|chest|core|hip|wrist|ankle|elbow)'s\b/g, '$1 is'],
  [/'/g, ''],
  // Requests laid out as a form: "Off: Mon, Fri", "freq=4".
  [
    /(?<=^|[.,;|\n] ?)(?:(?:days? )?off(?: days?)?|rest(?: days?)?|unavailable|busy|avoid|exclude|exclusions?|skip|no|never|not|without|banned|dislikes?|hates?|cant(?: do)?) ?[:=]/g,
    ' no ',
  ],
  [
    /(?<!\d )\b(?:freq(?:uency)?|(?:days|sessions)(?: ?(?:\/|per|a) ?(?:week|wk))?) ?[:=] ?([1-7])\b(?! ?(?:x|days|times|[-/:.]\d))/g,
    '$1 days a week',
  ],
  [
    /\b(unavailable|not available|not free|busy|cant(?: do| train| make| run)?|avoid|except|excluding)(?: on| are)? ?:/g,
    '$1 ',
  ],
  [
    /(?<=^|[.,;|\n] ?)(runs|lifts|gym|strength) ?[:=] ?([1-7])(?= ?(?:[.,;|\n]|$))/g,
    (_, kind, count) => `${count} ${kind} sessions`,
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
  [new RegExp(`(?<=\\b(?:on|the|am) [0-3]?\\d)\\.(?= ${MONTH}\\b(?! \\d\\d?\\b))`, 'g'), ''],
  [/(\d)#/g, '$1 lb'],
  [/\b([a-z]+)-less\b/g, 'no $1'],
  [/\bb4\b/g, 'before'],
  [/\beli5\b|\btl;?dr\b/g, 'explain'],
  // "No squats?? I love them" misses what it names.
  [
    /^(?:(?:wait|what|why|hmm),? )?no ([a-z -]{3,20})\?+(?=.*\b(?:add|put|include|love|want|need)\b)/g,
    'add $1 . ',
  ],
  [/(\d) ?%/g, '$1 percent'],
  [/(\d)\+/g, '$1 '],
  [/^\+ ?1$/g, '1 more'],
  [/^\+ ?/g, 'add '],
  [/^-(?=1 ?(?:day|run|session|$))/g, 'minus '],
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
