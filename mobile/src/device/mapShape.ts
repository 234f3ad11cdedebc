import type { Position } from '@athlete/core/track/geo';
import type { RouteLine } from '@athlete/core/track/routeLines';
import type { FeatureCollection } from 'geojson';
import { colors, tones } from '@/theme';

export interface RouteDrawing {
  lines: RouteLine[];
  /** Where the athlete is, on a live map. */
  here?: Position;
}

export interface StreetMapProps extends RouteDrawing {
  token: string;
  /** Told true once the map has drawn, and false if it cannot. */
  onReady: (isReady: boolean) => void;
}

export const MAP_STYLE = 'mapbox://styles/mapbox/dark-v11';
export const MAP_PADDING = 32;
/** About 100 m, the least that a map shows on each side of its centre. */
const LEAST_REACH_DEGREES = 0.001;

export const ROUTE_LOOK = {
  color: tones.run.ink,
  width: 4,
  dashes: [0.5, 2],
  hereColor: colors.text,
  hereRadius: 7,
};

type LngLat = [lng: number, lat: number];

/** The south-west and north-east corners of a drawing. */
export function cornersOf({ lines, here }: RouteDrawing): [LngLat, LngLat] {
  const positions = [...lines.flatMap((line) => line.positions), ...(here ? [here] : [])];
  const span = (axis: keyof Position): [number, number] => {
    const least = positions.reduce((found, position) => Math.min(found, position[axis]), Infinity);
    const most = positions.reduce((found, position) => Math.max(found, position[axis]), -Infinity);
    const middle = (least + most) / 2;
    return [Math.min(least, middle - LEAST_REACH_DEGREES), Math.max(most, middle + LEAST_REACH_DEGREES)];
  };
  const [[west, east], [south, north]] = [span('lng'), span('lat')];
  return [
    [west, south],
    [east, north],
  ];
}

/** A drawing as GeoJSON. Each feature's `kind` is `solid`, `dashed` or `here`. */
export function featuresOf({ lines, here }: RouteDrawing): FeatureCollection {
  const features: FeatureCollection['features'] = lines.map(({ dashed, positions }) => ({
    type: 'Feature',
    properties: { kind: dashed ? 'dashed' : 'solid' },
    geometry: { type: 'LineString', coordinates: positions.map(({ lng, lat }) => [lng, lat]) },
  }));
  if (here) {
    const coordinates = [here.lng, here.lat];
    features.push({
      type: 'Feature',
      properties: { kind: 'here' },
      geometry: { type: 'Point', coordinates },
    });
  }
  return { type: 'FeatureCollection', features };
}

export const ofKind = (kind: 'solid' | 'dashed' | 'here'): ['==', ['get', 'kind'], string] => [
  '==',
  ['get', 'kind'],
  kind,
];
