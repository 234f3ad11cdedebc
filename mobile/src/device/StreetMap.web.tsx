import mapboxgl from 'mapbox-gl';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  MAP_PADDING,
  MAP_STYLE,
  ROUTE_LOOK,
  cornersOf,
  featuresOf,
  ofKind,
  type StreetMapProps,
} from './mapShape';

const SOURCE = 'route';
// Apart, because the published types lack this option of mapbox-gl 2.15.
const NO_TELEMETRY = { performanceMetricsCollection: false };

function addRouteLayers(map: mapboxgl.Map): void {
  const paint = { 'line-color': ROUTE_LOOK.color, 'line-width': ROUTE_LOOK.width };
  const line = {
    type: 'line',
    source: SOURCE,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  map.addSource(SOURCE, { type: 'geojson', data: featuresOf({ lines: [] }) });
  map.addLayer({ ...line, id: 'solid', filter: ofKind('solid'), paint });
  map.addLayer({
    ...line,
    id: 'dashed',
    filter: ofKind('dashed'),
    paint: { ...paint, 'line-dasharray': ROUTE_LOOK.dashes },
  });
  map.addLayer({
    type: 'circle',
    source: SOURCE,
    id: 'here',
    filter: ofKind('here'),
    paint: { 'circle-color': ROUTE_LOOK.hereColor, 'circle-radius': ROUTE_LOOK.hereRadius },
  });
}

// @rnmapbox/maps has no line layer in a browser.
export function StreetMap({ token, onReady, lines, here }: StreetMapProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<mapboxgl.Map>();
  const [bounds] = useState(() => cornersOf({ lines, here }));

  useEffect(() => {
    if (!container.current || !mapboxgl.supported()) return;
    const map = new mapboxgl.Map({
      container: container.current,
      accessToken: token,
      style: MAP_STYLE,
      bounds,
      interactive: false,
      ...NO_TELEMETRY,
    });
    map.on('error', () => onReady(false));
    map.on('load', () => {
      addRouteLayers(map);
      setLoadedMap(map);
      onReady(true);
    });
    return () => map.remove();
  }, [token, onReady, bounds]);

  useEffect(() => {
    if (!loadedMap) return;
    (loadedMap.getSource(SOURCE) as mapboxgl.GeoJSONSource).setData(featuresOf({ lines, here }));
    loadedMap.resize().fitBounds(cornersOf({ lines, here }), { padding: MAP_PADDING, animate: false });
  }, [loadedMap, lines, here]);

  // Expo would link an imported style sheet from every page, map or not.
  return (
    <>
      <link rel="stylesheet" href="/app/mapbox-gl.css" />
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
    </>
  );
}
