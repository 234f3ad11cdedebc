import { METRES_PER, type DistanceUnit } from '../units';
import { countWholeSplits, splitAt } from './pace';
import { standingAt } from './race';
import type { Mark } from './timeline';

const UNIT_WORDS: Record<DistanceUnit, string> = { km: 'kilometre', mi: 'mile' };

const counted = (count: number, word: string): string => `${count} ${word}${count === 1 ? '' : 's'}`;

/** A speech engine would read "5:00" as five o'clock. */
function spokenTime(seconds: number): string {
  const total = Math.round(seconds);
  if (total < 60) return counted(total, 'second');
  const minutes = counted(Math.floor(total / 60), 'minute');
  return total % 60 === 0 ? minutes : `${minutes} ${counted(total % 60, 'second')}`;
}

function spokenMargin(secondsAhead: number): string {
  if (Math.round(secondsAhead) === 0) return 'level';
  return `${spokenTime(Math.abs(secondsAhead))} ${secondsAhead > 0 ? 'ahead' : 'behind'}`;
}

export interface Commentated {
  unit: DistanceUnit;
  rival?: readonly Mark[];
  targetM?: number;
}

/** What to tell a runner who was at `fromM` when last told anything. After a long silence, only the latest split. */
export function commentarySince(
  fromM: number,
  mine: readonly Mark[],
  { unit, rival, targetM }: Commentated,
): string {
  const toM = mine.at(-1)?.distanceM ?? 0;
  const passed = (markM: number | undefined): boolean => markM !== undefined && fromM < markM && markM <= toM;
  const finishM = rival?.at(-1)?.distanceM;
  const sentences: string[] = [];

  const number = countWholeSplits(toM, unit);
  if (number > countWholeSplits(fromM, unit)) {
    const word = UNIT_WORDS[unit];
    sentences.push(
      `${counted(number, word)}. Last ${word}, ${spokenTime(splitAt(mine, number, unit).seconds)}.`,
    );
    if (rival && toM < (finishM ?? 0)) {
      const atM = Math.min(toM, number * METRES_PER[unit]);
      sentences.push(`You are ${spokenMargin(standingAt(rival, mine, atM).secondsAhead)}.`);
    }
  }
  if (rival && passed(finishM)) {
    sentences.push(`Race over. You finished ${spokenMargin(standingAt(rival, mine, toM).secondsAhead)}.`);
  }
  if (passed(targetM)) sentences.push('Target distance reached.');
  return sentences.join(' ');
}
