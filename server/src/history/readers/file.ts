import { UnusableFile } from '../limits';
import type { Activity } from './activity';
import type { FileFindings, ReadOptions } from './findings';
import { readFit } from './fit';
import { readGpx } from './gpx';
import { isSetsHeader } from './setColumns';
import { readSets } from './sets';
import { isStravaHeader, withStravaDetails } from './strava';
import { readTable } from './table';
import { readTcx } from './tcx';
import { findRuns } from './toRun';

export const NOT_TRAINING = 'Not a GPX, TCX or FIT file, or a CSV from Strong, Hevy or FitNotes.';

/** Told by content, since phones and mail apps rename files. */
export function formatOf(bytes: Buffer): 'zip' | 'gzip' | 'fit' | 'gpx' | 'tcx' | 'json' | 'text' {
  const start = bytes.toString('latin1', 0, 4_096).replace(/^\xef\xbb\xbf/, '');
  if (bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 8) return 'zip';
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) return 'gzip';
  if (start.startsWith('.FIT', 8)) return 'fit';
  if (/^\s*\{/.test(start)) return 'json';
  if (!/^\s*</.test(start)) return 'text';
  if (/<(\w+:)?gpx\b/.test(start)) return 'gpx';
  return /<(\w+:)?TrainingCenterDatabase\b/.test(start) ? 'tcx' : 'text';
}

const ACTIVITY_READERS = { fit: readFit, gpx: readGpx, tcx: readTcx };

/** Reads one unpacked file. `listed` is what a Strava archive's index says of it. */
export async function readTrainingFile(
  name: string,
  bytes: Buffer,
  options: ReadOptions,
  listed?: Activity,
): Promise<FileFindings> {
  if (bytes.length === 0) throw new UnusableFile('The file is empty.');
  const format = formatOf(bytes);
  if (format === 'fit' || format === 'gpx' || format === 'tcx') {
    const activities = await ACTIVITY_READERS[format](bytes);
    const detailed =
      listed && activities.length === 1
        ? activities.map((one) => withStravaDetails(one, listed))
        : activities;
    return findRuns(name, detailed, options.timeZone);
  }
  const table =
    format === 'text'
      ? readTable(bytes, (columns) => isSetsHeader(columns) || isStravaHeader(columns))
      : undefined;
  if (!table) throw new UnusableFile(NOT_TRAINING);
  if (isStravaHeader(table.columns))
    throw new UnusableFile('This is only the index of a Strava archive. Import the whole zip.');
  return readSets(name, table, options);
}
