import { EFFORT_DISTANCES_M } from '@athlete/core/api/runs';
import { METRES_PER } from '@athlete/core/units';
import { MONTH } from './calendarWords';
import { NUMBER } from './wording';

const NOT_THE_RACE = `the|of|my|as|an?|that|these|those|term|way|day|ironman|rack|run|runs|running|lift|lifting|gym|weights|strength|cardio|and half|half|
  hearted|asleep|dead|decent|past|time(?! is| of)|price|body|home|crimp`;
/** With no article before it, "half" is a race only by what comes next. */
const OF_A_RACE = `on|in|is|at|by|next|this|plan|training|prep|pb|pr|race|goal|sub|with|to|from|tomorrow|instead|could|\\d+\\w*|${MONTH}`;
const NAMED = `half marathons?|full marathon|marathons?|park ?run|13\\.1(?: mile)?|26\\.2(?: mile)?|
  (?<=\\b(?:the|a|first) )full(?= [,.]|$| (?:not|instead|on|in|same|now|after|please|distance|1)\\b)|
  (?<!\\b(?:in|by|second|other|cut|(?:\\d|min|months?|weeks?|years?) and a|half and|half|top|upper|lower|bottom|back|latter|better|through|only|about|than|managed|nearly|almost) )(?:(?<=\\b(?:a|the|my|first|next|another) )half(?! (?:${NOT_THE_RACE})\\b)|half(?= [,.]|$| (?:${OF_A_RACE})\\b))`;

/** A race or run's length: "10 km", "the half", "parkrun". */
export const DISTANCE = `(?:${NAMED}|${NUMBER} (?:km|mile)|(?<=\\b(?:run|race|ran|for|do) (?:a|the) |\\bmy )mile|mile(?= (?:pb|pr|race|time|in \\d|under)))`;
export const CLOCK = '\\d{1,3}[:.]\\d\\d(?::\\d\\d)?(?: min)?(?! (?:[ap]m|km|mile)\\b)';
const BARE = `(?<!\\b${MONTH} |\\d[/-]\\d\\d?[/-]|\\d/)\\d+(?![.:/-]?\\d|st|nd|rd|th| (?:km|mile|weeks?|months?|days?|x|times|runs|sessions|years?|kg|lb|a week|of|${MONTH}(?! \\d\\d?\\b))\\b)`;
/** A finishing time: "24:30", "50 min", or the "50" of "sub 50". */
export const TIME = `(?:${CLOCK}|\\d+ min|${BARE})`;

/** Of a match of `DISTANCE`. */
export function metresOf(text: string): number {
  if (/half|13\.1|^21(?:\.\d+)? km/.test(text)) return EFFORT_DISTANCES_M.half;
  if (/marathon|full|26\.2|^42(?:\.\d+)? km/.test(text)) return EFFORT_DISTANCES_M.marathon;
  if (text.startsWith('park')) return 5_000;
  return (parseFloat(text) || 1) * METRES_PER[text.endsWith('km') ? 'km' : 'mi'];
}

const USUAL_SEC_PER_M = 0.36;

/**
 * Of a match of `TIME`, or undefined where nobody could take that long over the distance.
 * "1:45" is hours for a half and "24:30" is minutes for 5 km: the reading nearest a usual pace wins.
 */
export function secondsOf(text: string, distanceM: number): number | undefined {
  const parts = text.replace(' min', '').split(/[:.]/).map(Number);
  const count = parts.reduce((total, part) => total * 60 + part, 0);
  const short = parts.length === 1 ? count * 60 : count;
  const oddness = (seconds: number): number => Math.abs(Math.log(seconds / (distanceM * USUAL_SEC_PER_M)));
  const isShort = parts.length === 3 || text.endsWith('min') || oddness(short) <= oddness(short * 60);
  const seconds = isShort ? short : short * 60;
  return seconds >= distanceM * 0.1 && seconds <= distanceM * 0.8 ? seconds : undefined;
}
