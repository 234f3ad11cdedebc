import { longitudeNear, metresBetween, type Position } from './geo';
import type { TrackPoint } from './trackMeter';

export const HIDDEN_END_M = 200;

/** An unbroken part of a route, as a map draws it. Longitudes run on past ±180° rather than jump. */
export interface RouteLine {
  dashed: boolean;
  positions: Position[];
}

/** The track without any point near where it starts or ends, even one passed in the middle of the run. */
export function hideEnds(track: readonly TrackPoint[]): TrackPoint[] {
  const ends = [track[0], track.at(-1)].filter((end) => end !== undefined);
  const isHidden = track.map((point) => ends.some((end) => metresBetween(end, point) <= HIDDEN_END_M));
  return track.flatMap((point, index): TrackPoint[] => {
    if (isHidden[index]) return [];
    return [isHidden[index - 1] ? { ...point, link: 'none' } : point];
  });
}

/** A track as lines of about `mostPoints` in all: none across a pause, and a dashed one over lost signal. */
export function routeLines(track: readonly TrackPoint[], mostPoints: number): RouteLine[] {
  const every = Math.ceil(track.length / mostPoints);
  const lines: RouteLine[] = [];
  let previous: Position | undefined;
  track.forEach((point, index) => {
    const isInside = point.link === 'measured' && track[index + 1]?.link === 'measured';
    if (isInside && index % every !== 0) return;
    const position = { lat: point.lat, lng: longitudeNear(point.lng, previous?.lng ?? point.lng) };
    if (previous && point.link === 'bridged') lines.push({ dashed: true, positions: [previous, position] });
    if (previous && point.link === 'measured') lines.at(-1)?.positions.push(position);
    else lines.push({ dashed: false, positions: [position] });
    previous = position;
  });
  return lines.filter((line) => line.positions.length > 1);
}
