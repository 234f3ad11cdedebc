import {
  describeClock,
  describePace,
  KILOGRAMS_PER,
  METRES_PER,
  type DistanceUnit,
} from '@athlete/core/units';
import { raceName, roughDistance } from '../phrases';
import type { Brief } from '../planning/brief';
import { DISTANCE, metresOf, secondsOf, TIME } from '../understanding/distances';
import { PACE, paceOf } from '../understanding/running';
import type { Wishes } from '../understanding/understand';
import { anyOf, NUMBER, Wording } from '../understanding/wording';

// Arithmetic that needs no knowledge of the athlete.

const ASKS = anyOf('whats?|how|convert|equals?|equivalent|same as');
const INTO = (unit: string): RegExp =>
  anyOf(`(?:in|to|into|as|many|per|a) (?:min (?:/ |per |a )?)?(?:${unit})|(?:${unit}) pace`);
const SPEED = anyOf(`(${NUMBER}) (kph|kmh|km (?:/|per) 60 min|mph)`);
const WEIGHT = anyOf(`(${NUMBER}) (kg|lb)`);
const LENGTH = anyOf(DISTANCE);
const FINISH = anyOf('how long|what time|finish\\w*|take|time for|whats? (?:is )?(?:that|my)');

const bothPaces = (secPerKm: number, first: DistanceUnit): string =>
  `${describePace(secPerKm, first)}, or ${describePace(secPerKm, first === 'km' ? 'mi' : 'km')}`;

function fromPace(
  secPerKm: number,
  given: DistanceUnit,
  rest: string,
  units: DistanceUnit,
): string | undefined {
  const pace = describePace(secPerKm, given);
  const other = given === 'km' ? 'mi' : 'km';
  const [length] = LENGTH.exec(rest.replace(/\b(?:a|the) mile\b/, '')) ?? [];
  if (length && FINISH.test(rest)) {
    const distanceM = metresOf(length);
    return `At ${pace}, the ${raceName(distanceM, units)} takes ${describeClock((secPerKm * distanceM) / 1_000)}.`;
  }
  if (!anyOf(`${other === 'mi' ? 'mile' : 'km'}|convert|kph|kmh|mph|speed`).test(rest)) return undefined;
  const speed = (unit: DistanceUnit): string => (3_600_000 / secPerKm / METRES_PER[unit]).toFixed(1);
  return `${pace} is ${describePace(secPerKm, other)}. On a treadmill that is ${speed('km')} km/h, or ${speed('mi')} mph.`;
}

/** "What is 5:30 a kilometre in miles?", "what pace is a 4 hour marathon?", "225 lb in kg". */
export function convert({ text }: Wishes, { units }: Brief): string | undefined {
  if (!ASKS.test(text) && text.split(' ').length > 8) return undefined;
  const wording = new Wording(text);

  const [speed] = wording.take(SPEED);
  if (speed && Number(speed.groups[0]) >= 1 && wording.has(/\bpace|\bmin\b/)) {
    const unit = speed.groups[1] === 'mph' ? 'mi' : 'km';
    return `That speed is ${bothPaces(3_600_000 / (Number(speed.groups[0]) * METRES_PER[unit]), unit)}.`;
  }
  const [pace] = wording.take(PACE).flatMap((mention) => paceOf(mention, units) ?? []);
  if (pace) return fromPace(pace.secPerKm, pace.unit, wording.unread, units);

  const [weight] = wording.take(WEIGHT);
  if (weight) {
    const [from, to] = weight.groups[1] === 'kg' ? (['kg', 'lb'] as const) : (['lb', 'kg'] as const);
    const figure = (Number(weight.groups[0]) * KILOGRAMS_PER[from]) / KILOGRAMS_PER[to];
    return wording.has(INTO(to)) ? `${weight.text} is ${Number(figure.toFixed(1))} ${to}.` : undefined;
  }

  const [length] = wording.take(LENGTH);
  const distanceM = length && metresOf(length.text);
  if (!length || !distanceM) return undefined;
  const [time] = wording.take(anyOf(TIME));
  const seconds = time && secondsOf(time.text, distanceM);
  if (
    seconds &&
    wording.has(
      anyOf(
        '(?:what|whats|which)(?: \\w+){0,3} (?:pace|splits?)(?! should i (?:train|do my|run my))|pace (?:for|is|needed)|how fast',
      ),
    ) &&
    !wording.has(anyOf('easy|tempo|threshold|intervals?|training|long run'))
  )
    return `${describeClock(seconds)} for the ${raceName(distanceM, units)} is ${bothPaces((seconds * 1_000) / distanceM, units)}. Start a few seconds slower than that and finish faster.`;
  const asksLength =
    wording.has(INTO('km|mile')) || /^how (?:far|long) is (?:an? |the )?#+[ .]*$/.test(wording.unread);
  return asksLength && !time && !wording.has(anyOf('should|week|need|train\\w*|before'))
    ? `That is ${roughDistance(distanceM, 'km')}, or ${roughDistance(distanceM, 'mi')}.`
    : undefined;
}
