import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  ShapeSource,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  MAP_PADDING,
  MAP_STYLE,
  ROUTE_LOOK,
  cornersOf,
  featuresOf,
  ofKind,
  type StreetMapProps,
} from './mapShape';

const LINE = {
  lineColor: ROUTE_LOOK.color,
  lineWidth: ROUTE_LOOK.width,
  lineCap: 'round',
  lineJoin: 'round',
} as const;
const PADDING = {
  paddingTop: MAP_PADDING,
  paddingRight: MAP_PADDING,
  paddingBottom: MAP_PADDING,
  paddingLeft: MAP_PADDING,
};

export function StreetMap({ token, onReady, ...drawing }: StreetMapProps): ReactElement | null {
  const [hasToken, setHasToken] = useState(false);
  useEffect(() => {
    setAccessToken(token)
      .then(() => {
        setTelemetryEnabled(false);
        setHasToken(true);
      })
      .catch(() => onReady(false));
  }, [token, onReady]);
  if (!hasToken) return null;

  const [sw, ne] = cornersOf(drawing);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={MAP_STYLE}
      scaleBarEnabled={false}
      scrollEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onDidFinishLoadingMap={() => onReady(true)}
      onMapLoadingError={() => onReady(false)}
    >
      <Camera bounds={{ sw, ne }} padding={PADDING} animationMode="none" />
      <ShapeSource id="route" shape={featuresOf(drawing)}>
        <LineLayer id="solid" filter={ofKind('solid')} style={LINE} />
        <LineLayer
          id="dashed"
          filter={ofKind('dashed')}
          style={{ ...LINE, lineDasharray: ROUTE_LOOK.dashes }}
        />
        <CircleLayer
          id="here"
          filter={ofKind('here')}
          style={{ circleColor: ROUTE_LOOK.hereColor, circleRadius: ROUTE_LOOK.hereRadius }}
        />
      </ShapeSource>
    </MapView>
  );
}
