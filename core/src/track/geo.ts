export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Great-circle distance. */
export function metresBetween(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Metres a second between two timed positions. */
export function speedBetween(a: Position & { t: number }, b: Position & { t: number }): number {
  return metresBetween(a, b) / ((b.t - a.t) / 1_000);
}

/** `lng` moved by whole turns to lie beside `near`, so that a line over the date line stays short. */
export function longitudeNear(lng: number, near: number): number {
  return lng - 360 * Math.round((lng - near) / 360);
}

/** Metres east and north of `origin`, on a flat map that holds for the size of a run. */
export function offsetFrom(origin: Position, position: Position): { east: number; north: number } {
  const degreesEast = longitudeNear(position.lng, origin.lng) - origin.lng;
  return {
    east: degreesEast * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS),
    north: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** How far `position` stands from the straight stretch between `from` and `to`. */
export function metresOffChord(position: Position, from: Position, to: Position): number {
  const chord = offsetFrom(from, to);
  const point = offsetFrom(from, position);
  const along =
    (point.east * chord.east + point.north * chord.north) / (chord.east ** 2 + chord.north ** 2 || 1);
  const nearest = Math.min(1, Math.max(0, along));
  return Math.sqrt((point.east - nearest * chord.east) ** 2 + (point.north - nearest * chord.north) ** 2);
}
