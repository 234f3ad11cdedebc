import type { Pause } from '@athlete/core/api/runs';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { describeBytes, IMPORT_LIMITS, OverLimit, UnusableFile } from '../limits';
import { Recording, type Activity } from './activity';

type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;

const DATA_SIZE_AT = 4;
const MAX_UTC_OFFSET_MIN = 14 * 60;

const millisOf = (time: unknown): number => (time instanceof Date ? time.getTime() : NaN);

/** The file's first `length` bytes, with a header that says so. */
function cutAt(bytes: Buffer, length: number): Buffer<ArrayBuffer> {
  const cut = Buffer.from(bytes.subarray(0, length));
  cut.writeUInt32LE(length - cut.readUInt8(0), DATA_SIZE_AT);
  return cut;
}

/** A flat battery or a faulty app leaves a file that is sound up to a point, and that part is read. */
async function decode(bytes: Buffer): Promise<ParsedFit[]> {
  const parser = new FitParser({ force: true });
  const dataSize = bytes.readUInt32LE(DATA_SIZE_AT);
  const isCutShort = dataSize === 0 || bytes.readUInt8(0) + dataSize > bytes.length;
  try {
    return await parser.parseFilesAsync(isCutShort ? cutAt(bytes, bytes.length) : Buffer.from(bytes));
  } catch (error) {
    const { byteOffset } = error as { byteOffset?: number };
    if (byteOffset === undefined) throw error;
    return parser.parseFilesAsync(cutAt(bytes, byteOffset));
  }
}

function timerPauses(files: ParsedFit[]): Pause[] {
  const pauses: Pause[] = [];
  let stoppedMs: number | undefined;
  for (const { event, event_type, timestamp } of files.flatMap((file) => file.events ?? [])) {
    if (event !== 'timer' || Number.isNaN(millisOf(timestamp))) continue;
    if (String(event_type).startsWith('stop')) stoppedMs ??= millisOf(timestamp);
    else if (event_type === 'start' && stoppedMs !== undefined) {
      pauses.push({ from: stoppedMs, to: millisOf(timestamp) });
      stoppedMs = undefined;
    }
  }
  return pauses;
}

function utcOffsetOf({ activity }: ParsedFit): number | undefined {
  const minutes = Math.round((millisOf(activity?.local_timestamp) - millisOf(activity?.timestamp)) / 60_000);
  // Many apps copy UTC into the local time.
  return minutes !== 0 && Math.abs(minutes) <= MAX_UTC_OFFSET_MIN ? minutes : undefined;
}

/** An activity for each session, so that a triathlon gives its run apart. */
export async function readFit(bytes: Buffer): Promise<Activity[]> {
  if (bytes.length > IMPORT_LIMITS.fitBytes) {
    throw new OverLimit(`A FIT file can be at most ${describeBytes(IMPORT_LIMITS.fitBytes)}.`);
  }
  const files = await decode(bytes).catch((): ParsedFit[] => []);
  const [first] = files;
  if (!first) throw new UnusableFile('The FIT file is damaged.');
  const fileType = first.file_ids?.[0]?.type ?? 'activity';
  if (fileType === 'course') return [{ isPlanned: true, fixes: [], pauses: [] }];
  if (fileType !== 'activity') throw new UnusableFile('This FIT file holds no recorded activity.');

  const records = files.flatMap((file) => file.records ?? []);
  const pauses = timerPauses(files);
  const stated: Session[] = files.flatMap((file) => file.sessions ?? []);
  if (stated.length > IMPORT_LIMITS.fitSessions) {
    throw new OverLimit(`A FIT file can hold at most ${IMPORT_LIMITS.fitSessions} sessions.`);
  }
  const unstated: Session = {
    sport: first.sports?.[0]?.sport,
    total_distance: records.findLast((record) => record.distance)?.distance,
  };

  return (stated.length > 0 ? stated : [unstated]).map((session) => {
    const startMs = millisOf(session.start_time);
    const endMs = startMs + (session.total_elapsed_time ?? session.total_timer_time ?? NaN) * 1_000;
    const nextMs = Math.min(
      ...stated.map((other) => millisOf(other.start_time)).filter((ms) => ms > startMs),
    );
    const recording = new Recording();
    recording.cover(startMs, endMs);
    for (const record of records) {
      const t = millisOf(record.timestamp);
      // Some devices state the timer time as the elapsed time, so only the next session ends this one.
      if (t < startMs || t > nextMs) continue;
      recording.add(t, record.position_lat ?? NaN, record.position_long ?? NaN);
    }
    return {
      ...recording.activity,
      sport: session.sub_sport === 'treadmill' ? 'running' : session.sport?.toString(),
      utcOffsetMin: utcOffsetOf(first),
      distanceM: session.total_distance,
      timerSec: session.total_timer_time,
      pauses,
    };
  });
}
