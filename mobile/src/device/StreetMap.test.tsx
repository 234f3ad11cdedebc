import { setTelemetryEnabled } from '@rnmapbox/maps';
import { render, screen, waitFor } from '@testing-library/react-native';
import { StreetMap } from './StreetMap';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  LineLayer: 'LineLayer',
  CircleLayer: 'CircleLayer',
  setAccessToken: async () => null,
  setTelemetryEnabled: jest.fn(),
}));

it('switches telemetry off before it shows a map, and gives Mapbox longitude first', async () => {
  const positions = [
    { lat: 47, lng: 8 },
    { lat: 48, lng: 9 },
  ];
  render(<StreetMap token="pk.test" lines={[{ dashed: true, positions }]} onReady={jest.fn()} />);
  expect(screen.toJSON()).toBeNull();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.UNSAFE_getByProps({ animationMode: 'none' }).props.bounds).toEqual({
    sw: [8, 47],
    ne: [9, 48],
  });
  expect(screen.UNSAFE_getByProps({ id: 'route' }).props.shape.features).toMatchObject([
    {
      properties: { kind: 'dashed' },
      geometry: {
        coordinates: [
          [8, 47],
          [9, 48],
        ],
      },
    },
  ]);
});
