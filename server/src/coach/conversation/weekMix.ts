import type { Brief } from '../planning/brief';
import type { Wishes } from '../understanding/understand';

/** Sessions a week, and how many of them are of each kind. What is absent was not said. */
export interface Mix {
  days?: number;
  runs?: number;
  lifts?: number;
}

type Now = Brief['memory'];

function mixOf({ activity, daysPerWeek: days, runsPerWeek }: Now): Required<Mix> {
  const runs = activity === 'run' ? days : activity === 'both' ? (runsPerWeek ?? Math.ceil(days / 2)) : 0;
  return { days, runs, lifts: days - runs };
}

function statedMix({ counts: { days, runs, lifts }, weekdays: { runDays, liftDays } }: Wishes): Mix {
  // "I lift on Tuesdays and Fridays and want two runs" counts one kind by its days.
  return {
    days,
    runs: runs ?? (lifts && runDays.length > 0 ? runDays.length : undefined),
    lifts: lifts ?? (runs && liftDays.length > 0 ? liftDays.length : undefined),
  };
}

/** A count that edits a plan leaves alone the kind of session that it does not name. */
function editedMix(wishes: Wishes, now: Now): Mix {
  const { counts, activities, race, span, text } = wishes;
  const { days, runs, lifts } = statedMix(wishes);
  const was = mixOf(now);
  const isMixed = now.activity === 'both';
  if (counts.within === 'among') return { days: days ?? was.days, runs, lifts };
  if (counts.within === 'instead')
    return { days: days ?? was.days, runs: runs && runs + was.runs, lifts: lifts && lifts + was.lifts };
  if (days !== undefined || (runs !== undefined && lifts !== undefined)) return { days, runs, lifts };

  const replacesAll =
    race.distanceM !== undefined ||
    activities.unwanted.length > 0 ||
    /\b(?:(?:only|just)(?! (?:\w+ ){0,2}\d)|instead|(?:scrap|forget|scratch|bin) (?:that|it|this))\b/.test(
      text,
    );
  if (runs !== undefined)
    return !replacesAll && (counts.extra || isMixed || (runs === 1 && was.runs === 0))
      ? { runs: runs + (counts.extra ? was.runs : 0), lifts: was.lifts }
      : { runs };
  if (lifts !== undefined)
    return !replacesAll && (counts.extra || was.runs > 0)
      ? { runs: was.runs, lifts: lifts + (counts.extra ? was.lifts : 0) }
      : { lifts };
  if (!isMixed) return {};

  if (counts.drops === 'runs') return { runs: was.runs - 1, lifts: was.lifts };
  if (counts.drops === 'lifts') return { runs: was.runs, lifts: was.lifts - 1 };
  if (span) return {};
  // Dropping one half of a mixed week leaves the days of the other.
  if (activities.unwanted.includes('lift') || /\b(?:just|only) (?:the |do )?run/.test(text))
    return { runs: was.runs };
  return activities.unwanted.includes('run') && /\b(?:keep|just|only|the runs)\b/.test(text)
    ? { lifts: was.lifts }
    : {};
}

/** The week that a message asks for. `days` is as stated, so it may be too few for the runs and lifts. */
export const askedMix = (wishes: Wishes, now?: Now): Mix =>
  now ? editedMix(wishes, now) : statedMix(wishes);
