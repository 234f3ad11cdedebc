import type { SkippedItem } from '@athlete/core/api/history';
import type { Activity } from './activity';
import { BadRow, decimalMarkOf, readNumber } from './cells';
import { momentReader } from './dates';
import type { Table } from './table';

/** A row of `activities.csv` in a Strava archive. One that was entered by hand has no file. */
export interface StravaRow {
  line: number;
  file: string;
  activity: Activity;
}

export function isStravaHeader(columns: string[]): boolean {
  return ['activity date', 'activity type', 'filename'].every((name) => columns.includes(name));
}

export function readStravaIndex(
  name: string,
  { columns, rows }: Table,
): { rows: StravaRow[]; skipped: SkippedItem[] } {
  // Distance comes twice: in the athlete's unit, then in metres.
  const hasMetres = columns.indexOf('distance') !== columns.lastIndexOf('distance');
  const cellOf = (cells: string[], column: string): string => cells[columns.lastIndexOf(column)] ?? '';
  const columnOf = (column: string): string[] => rows.map(({ cells }) => cellOf(cells, column));
  const mark = decimalMarkOf(columnOf('distance'));
  const readMoment = momentReader(columnOf('activity date'), 'UTC');

  const skipped: SkippedItem[] = [];
  const read = rows.flatMap(({ line, cells }): StravaRow[] => {
    const numberOf = (column: string): number | undefined => readNumber(cellOf(cells, column), column, mark);
    try {
      const startMs = readMoment(cellOf(cells, 'activity date')).epochMs;
      const activity: Activity = {
        sport: cellOf(cells, 'activity type'),
        title: cellOf(cells, 'activity name'),
        notes: cellOf(cells, 'activity description'),
        startMs,
        endMs: startMs && startMs + (numberOf('elapsed time') ?? 0) * 1_000,
        distanceM: hasMetres ? numberOf('distance') : undefined,
        timerSec: numberOf('moving time'),
        fixes: [],
        pauses: [],
      };
      return [{ line, file: cellOf(cells, 'filename'), activity }];
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      skipped.push({ name: `${name}, line ${line}`, reason: error.message });
      return [];
    }
  });
  return { rows: read, skipped };
}

/** The athlete's own name and sport for a recording, and Strava's totals where the file has none. */
export function withStravaDetails(recorded: Activity, listed: Activity): Activity {
  return {
    ...recorded,
    sport: listed.sport || recorded.sport,
    title: listed.title || recorded.title,
    notes: listed.notes || recorded.notes,
    distanceM: recorded.distanceM || listed.distanceM,
    timerSec: recorded.timerSec || listed.timerSec,
  };
}
