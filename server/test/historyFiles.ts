import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Fix } from '@athlete/core/api/runs';
import { FitBaseType, FitEncoder } from 'fit-file-parser';
import { ZipFile } from 'yazl';

const iso = (ms: number) => new Date(ms).toISOString();

export function gpxOf(segments: Fix[][], details = '<type>running</type>'): string {
  const point = ({ lat, lng, t }: Fix) =>
    `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><ele>35.2</ele><time>${iso(t)}</time></trkpt>\n`;
  const track = segments.map((fixes) => `<trkseg>\n${fixes.map(point).join('')}</trkseg>`).join('');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk>${details}${track}</trk></gpx>`;
}

export function tcxOf(
  fixes: Fix[],
  { distanceM = 0, timerSec = 0, sport = 'Running', indoors = false },
): string {
  const position = ({ lat, lng }: Fix) =>
    `<Position><LatitudeDegrees>${lat.toFixed(7)}</LatitudeDegrees><LongitudeDegrees>${lng.toFixed(7)}</LongitudeDegrees></Position>`;
  const points = fixes.map(
    (fix) => `<Trackpoint><Time>${iso(fix.t)}</Time>${indoors ? '' : position(fix)}</Trackpoint>\n`,
  );
  const totals = `<TotalTimeSeconds>${timerSec}</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters>`;
  return `  <?xml version="1.0"?>\n<TrainingCenterDatabase><Activities><Activity Sport="${sport}"><Lap StartTime="${iso(fixes[0]!.t)}">${totals}<Track>${points.join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

const FIT_SPORTS = { running: 1, cycling: 2 };
const FIT_MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34 };

interface FitSession {
  sport: keyof typeof FIT_SPORTS;
  startMs: number;
  elapsedSec: number;
  timerSec: number;
  distanceM: number;
}

export function fitOf(
  fixes: Fix[],
  sessions: FitSession[],
  { pauses = [] as { from: number; to: number }[], utcOffsetHours = 0 } = {},
): Buffer {
  const word = (number: number, value: number, baseType = FitBaseType.Uint32) => ({
    number,
    size: 4,
    baseType,
    value: Math.round(value),
  });
  const choice = (number: number, value: number) => ({ number, size: 1, baseType: FitBaseType.Enum, value });
  const time = (number: number, ms: number) => word(number, FitEncoder.toFitTimestamp(new Date(ms)));
  const angle = (number: number, degrees: number) =>
    word(number, (degrees * 2 ** 31) / 180, FitBaseType.Sint32);

  const fit = new FitEncoder().writeMessage(FIT_MESSAGES.fileId, [choice(0, 4)]);
  for (const { lat, lng, t } of fixes)
    fit.writeMessage(FIT_MESSAGES.record, [time(253, t), angle(0, lat), angle(1, lng)]);
  for (const { from, to } of pauses) {
    fit.writeMessage(FIT_MESSAGES.event, [time(253, from), choice(0, 0), choice(1, 4)]);
    fit.writeMessage(FIT_MESSAGES.event, [time(253, to), choice(0, 0), choice(1, 0)]);
  }
  for (const { sport, startMs, elapsedSec, timerSec, distanceM } of sessions) {
    const totals = [word(7, elapsedSec * 1_000), word(8, timerSec * 1_000), word(9, distanceM * 100)];
    fit.writeMessage(FIT_MESSAGES.session, [time(2, startMs), choice(5, FIT_SPORTS[sport]), ...totals]);
  }
  const endMs = fixes.at(-1)!.t;
  fit.writeMessage(FIT_MESSAGES.activity, [time(253, endMs), time(5, endMs + utcOffsetHours * 3_600_000)]);
  return Buffer.from(fit.close());
}

export function zipOf(files: Record<string, Buffer | string>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) {
    zip.addReadStreamLazy(name, { compress: !name.endsWith('.gz') }, (deliver) =>
      deliver(null, Readable.from([Buffer.from(content)])),
    );
  }
  zip.end();
  return buffer(zip.outputStream);
}

export function uploadOf(
  content: Buffer | string,
  fields: Record<string, string> = {},
  name = 'history',
): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([Buffer.from(content)]), name);
  return form;
}

export const STRONG_CSV = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE
2026-03-02 18:05:11,"Push",1h 4m,"Bench Press (Barbell)",W,40.0,10.0,0,0,"","Felt good",
2026-03-02 18:05:11,"Push",1h 4m,"Bench Press (Barbell)",Rest Timer,0,0,0,120,,,
2026-03-02 18:05:11,"Push",1h 4m,"Bench Press (Barbell)",1,62.5,8,0,0,"Paused",,
2026-03-02 18:05:11,"Push",1h 4m,"Plank",F,0,0,0,90,,,
2026-03-14 09:30:00,"Legs",38min,"Squat (Barbell)",1,100,5,0,0,,,
`;

export const HEVY_CSV = `"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_lbs","reps","distance_miles","duration_seconds","rpe"
"Pull","2 Sep 2025, 21:53","2 Sep 2025, 22:40","","Deadlift (Barbell)",,"",0,"warmup",135,5,,,
"Pull","2 Sep 2025, 21:53","2 Sep 2025, 22:40","","Deadlift (Barbell)",,"",1,"dropset",225,5,,,8.5
"Easy","1 Sep 2025, 07:00","1 Sep 2025, 07:30","","Treadmill",,"",0,"normal",,,2.5,1500,
`;

export const FITNOTES_CSV = `Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment
2025-01-20,Barbell Curl,Biceps,45.0,lbs,10,,,,
2025-01-20,Rowing Machine,Cardio,,,,2000.0,m,0:08:30,
2025-01-20,Barbell Curl,Biceps,25.0,kgs,8,,,,
`;

export const STRAVA_HEADER =
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Filename,Elapsed Time,Moving Time,Distance';
