import { UnusableFile } from '../limits';
import { Recording, type Activity } from './activity';
import { quote } from './text';
import { readXml, xmlNumber, xmlOffset, xmlTime } from './xml';

/** Some apps begin a new track after each pause. Further apart than this, tracks are separate outings. */
const SAME_OUTING_MS = 15 * 60_000;

/** The numbers that older Strava exports give as a track's type. */
const STRAVA_SPORTS = new Map([
  ['1', 'cycling'],
  ['4', 'hiking'],
  ['9', 'running'],
  ['10', 'walking'],
]);

function joinTracks(tracks: Activity[]): Activity[] {
  const outings: Activity[] = [];
  for (const track of tracks) {
    const last = outings.at(-1);
    const pause = { from: last?.endMs ?? NaN, to: track.startMs ?? NaN };
    if (
      last &&
      last.sport === track.sport &&
      pause.to >= pause.from &&
      pause.to - pause.from <= SAME_OUTING_MS
    ) {
      last.endMs = track.endMs;
      for (const fix of track.fixes) last.fixes.push(fix);
      for (const later of [pause, ...track.pauses]) last.pauses.push(later);
    } else outings.push(track);
  }
  return outings;
}

export function readGpx(bytes: Buffer): Activity[] {
  const tracks: Activity[] = [];
  let recording = new Recording();
  let point = { lat: NaN, lng: NaN, t: NaN };
  let hasUntimedPoints = false;

  readXml(bytes, {
    open(name, attributes) {
      if (name === 'trkpt')
        point = { lat: xmlNumber(attributes.lat), lng: xmlNumber(attributes.lon), t: NaN };
      else if (name === 'trk') recording = new Recording();
      else if (name === 'trkseg') recording.breakLine();
      else if (name === 'rtept') hasUntimedPoints = true;
    },
    close(name, text, parent) {
      const { activity } = recording;
      if (name === 'time' && parent === 'trkpt') {
        point.t = xmlTime(text);
        if (Number.isNaN(point.t) && text.trim()) {
          throw new UnusableFile(`${quote(text)} is not a time such as 2025-03-01T08:00:00Z.`);
        }
        if (activity.startMs === undefined) activity.utcOffsetMin = xmlOffset(text);
      } else if (name === 'trkpt') {
        recording.add(point.t, point.lat, point.lng);
        hasUntimedPoints ||= Number.isNaN(point.t);
      } else if (name === 'trk') {
        if (activity.startMs !== undefined) tracks.push(activity);
      } else if (parent === 'trk') {
        if (name === 'name') activity.title = text;
        if (name === 'desc') activity.notes = text;
        if (name === 'type') activity.sport = STRAVA_SPORTS.get(text.trim()) ?? text.trim();
      }
    },
  });
  if (tracks.length > 0) return joinTracks(tracks);
  return [{ isPlanned: hasUntimedPoints, fixes: [], pauses: [] }];
}
