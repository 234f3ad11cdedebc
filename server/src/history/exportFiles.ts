import type { Fix, RunSummary } from '@athlete/core/api/runs';
import type { Workout } from '@athlete/core/api/workouts';
import escapeHtml from 'escape-html';
import Papa from 'papaparse';
import { toInstant } from '../db/instants';

const SET_HEADINGS = [
  'Date',
  'Started At',
  'Workout Name',
  'Duration (sec)',
  'Exercise Name',
  'Set Order',
  'Weight (kg)',
  'Reps',
  'Distance (meters)',
  'Seconds',
];
/** Papa's own pattern lets through a formula that has a line break in it. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const BYTE_ORDER_MARK = '\uFEFF';

const toCsv = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: (cell) => typeof cell === 'string' })}\r\n`;

/** A row for each set, under the headings of Strong's export, which other apps read. */
export function* setsCsv(workouts: Workout[]): Generator<string> {
  yield BYTE_ORDER_MARK + toCsv([SET_HEADINGS]);
  for (const { date, startedAt, title, durationMin, exercises } of workouts) {
    const rows = exercises.flatMap(({ name, sets }) => {
      let order = 0;
      return sets.map(({ warmup, weightKg, reps, distanceM, seconds }) => [
        ...[date, startedAt, title, durationMin * 60, name],
        ...[warmup ? 'W' : ++order, weightKg, reps, distanceM, seconds],
      ]);
    });
    if (rows.length > 0) yield toCsv(rows);
  }
}

/** XML 1.0 has no way to write most control characters. */
const xmlText = (text: string): string =>
  escapeHtml(text.replace(/(?![\t\n\r])[\p{Control}\uFFFE\uFFFF]/gu, ''));
const degrees = (value: number): string => value.toFixed(7);

/** A pause starts a new segment. A run without a route has a track without points. */
export function* runGpx(
  { title, notes, startedAt, pauses = [] }: RunSummary,
  route: Iterable<Fix>,
): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Athlete Social Fitness" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><time>${toInstant(Date.parse(startedAt))}</time></metadata>
<trk><name>${xmlText(title || 'Run')}</name>${notes ? `<desc>${xmlText(notes)}</desc>` : ''}<type>running</type><trkseg>\n`;
  const ahead = pauses.toSorted((a, b) => b.from - a.from);
  for (const { lat, lng, t } of route) {
    const pausesBefore = ahead.length;
    while ((ahead.at(-1)?.to ?? Infinity) <= t) ahead.pop();
    if (ahead.length < pausesBefore) yield '</trkseg><trkseg>\n';
    if ((ahead.at(-1)?.from ?? Infinity) >= t) {
      yield `<trkpt lat="${degrees(lat)}" lon="${degrees(lng)}"><time>${toInstant(t)}</time></trkpt>\n`;
    }
  }
  yield '</trkseg></trk>\n</gpx>\n';
}

export function* routeJson(route: Iterable<Fix>): Generator<string> {
  let comma = '';
  yield '[';
  for (const fix of route) {
    yield comma + JSON.stringify(fix);
    comma = ',';
  }
  yield ']';
}
