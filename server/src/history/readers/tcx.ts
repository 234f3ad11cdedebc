import { Recording, type Activity } from './activity';
import { readXml, xmlNumber, xmlOffset, xmlTime } from './xml';

const plus = (total: number | undefined, more: number): number | undefined =>
  more >= 0 ? (total ?? 0) + more : total;

export function readTcx(bytes: Buffer): Activity[] {
  const activities: Activity[] = [];
  let recording = new Recording();
  let lap = { startMs: NaN, tracks: 0 };
  let point = { lat: NaN, lng: NaN, t: NaN };
  let odometerM = 0;

  readXml(bytes, {
    open(name, attributes) {
      if (name === 'Trackpoint') point = { lat: NaN, lng: NaN, t: NaN };
      else if (name === 'Activity' || name === 'Course') {
        recording = new Recording();
        odometerM = 0;
        Object.assign(recording.activity, { sport: attributes.Sport, isPlanned: name === 'Course' });
      } else if (name === 'Lap') {
        lap = { startMs: xmlTime(attributes.StartTime), tracks: 0 };
        recording.activity.utcOffsetMin ??= xmlOffset(attributes.StartTime ?? '');
      } else if (name === 'Track' && lap.tracks++ > 0) recording.breakLine();
    },
    close(name, text, parent) {
      const { activity } = recording;
      if (name === 'LatitudeDegrees') point.lat = xmlNumber(text);
      else if (name === 'LongitudeDegrees') point.lng = xmlNumber(text);
      else if (name === 'Trackpoint') recording.add(point.t, point.lat, point.lng);
      else if (parent === 'Trackpoint') {
        if (name === 'Time') point.t = xmlTime(text);
        if (name === 'DistanceMeters') odometerM = xmlNumber(text) || odometerM;
      } else if (parent === 'Lap') {
        if (name === 'DistanceMeters') activity.distanceM = plus(activity.distanceM, xmlNumber(text));
        if (name === 'TotalTimeSeconds') {
          activity.timerSec = plus(activity.timerSec, xmlNumber(text));
          recording.cover(lap.startMs, lap.startMs + xmlNumber(text) * 1_000);
        }
      } else if (name === 'Notes' && parent === 'Activity') activity.notes = text;
      else if (name === 'Activity' || name === 'Course') {
        activities.push({ ...activity, distanceM: activity.distanceM || odometerM });
      }
    },
  });
  return activities;
}
