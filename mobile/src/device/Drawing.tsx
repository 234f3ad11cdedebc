import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DrawingProps } from './drawingShape';

export function Drawing({ width, height, marks }: DrawingProps): ReactElement {
  return (
    <Canvas style={{ width, height }}>
      {marks.map(({ path, color, strokeWidth }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          style={strokeWidth ? 'stroke' : 'fill'}
          strokeWidth={strokeWidth ?? 0}
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
    </Canvas>
  );
}
