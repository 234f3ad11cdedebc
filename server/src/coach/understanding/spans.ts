import { mondayOf, shiftDate, type LocalDate } from '@athlete/core/calendar';
import { DAY } from './calendarWords';
import { daysIn, nearDate, PERIOD } from './dates';
import { anyOf, endsWith, type Wording } from './wording';

export interface Span {
  from: LocalDate;
  until: LocalDate;
}

const FOR_PERIOD = anyOf(`(?:for|next|away|travell?ing) (?:the )?(?:next )?${PERIOD}(?! a week)`);
const FROM_THEN_ON = anyOf(
  '(?<!(?:sore|tired|wrecked|recover|recovering) )(?:from|as of|starting|beginning) today|today onwards?',
);
const UNTIL_DAY = anyOf(`(?:until|till|til) (?:next |this )?(${DAY}|tomorrow)`);

/** The days that a passing circumstance covers: "today", "all week", "for 10 days". */
export function readSpan(
  wording: Wording,
  today: LocalDate,
  isPassing: boolean,
  isTrip = false,
): Span | undefined {
  const lasting = (days: number, from = today): Span => ({ from, until: shiftDate(from, days - 1) });
  if (isPassing) {
    const [period] = wording.take(
      FOR_PERIOD,
      ({ before, groups }) => daysIn(groups) > 7 || !/\b(?:plan|schedule|program|routine)$/.test(before),
    );
    if (period) return lasting(daysIn(period.groups));
  }
  const [end] = wording.take(
    UNTIL_DAY,
    ({ before }) => !endsWith(`${DAY}|move.*|postpone.*|push.*`).test(before),
  );
  if (end) return { from: today, until: nearDate(end.groups[0] ?? 'today', today) };
  if (wording.has(/\bnext week\b/)) return lasting(7, shiftDate(mondayOf(today), 7));
  if (
    wording.has(
      anyOf(
        '(?:this|all|(?<!across |over |through )the|easy|easier|light|lighter|recovery|deload|down|cutback|rest) week',
      ),
    )
  )
    return lasting(7);
  // For a trip, these words say only when it begins.
  if (isTrip) return wording.has(/\btomorrow\b/) ? lasting(7, shiftDate(today, 1)) : undefined;
  if (wording.has(FROM_THEN_ON)) return undefined;
  if (wording.has(/\btomorrow\b/))
    return wording.has(/\btoday\b/) ? lasting(2) : lasting(1, shiftDate(today, 1));
  return wording.has(anyOf('today|right now')) ? lasting(1) : undefined;
}
