import { lazy, Suspense, type ReactElement } from 'react';
import { Overlay } from '@/device/Overlay';
import type { SheetPanelProps } from './SheetPanel';

// The gesture and animation libraries behind it are a third of the app's script.
const SheetPanel = lazy(async () => ({ default: (await import('./SheetPanel')).SheetPanel }));

/** A panel that rises from the bottom. It is open for as long as it is rendered. */
export function Sheet(props: SheetPanelProps): ReactElement {
  return (
    <Suspense>
      <Overlay label={props.title} onDismiss={props.onClose}>
        <SheetPanel {...props} />
      </Overlay>
    </Suspense>
  );
}
