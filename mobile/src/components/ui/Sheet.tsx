import type { ReactElement } from 'react';
import { confirmDanger } from '@/stores/dialog';
import { loadOnUse } from './loadOnUse';
import type { SheetPanelProps } from './SheetPanel';

// The gesture and animation libraries behind it are a third of the app's script.
const LazySheetPanel = loadOnUse(async () => (await import('./SheetPanel')).SheetPanel);

/** A panel that rises from the bottom. It is open for as long as it is rendered. */
export function Sheet({ onClose, ...panel }: SheetPanelProps): ReactElement {
  const close = (): void => {
    if (!panel.holdsTyping) return onClose();
    void confirmDanger('Discard what you typed?', 'It has not been saved.', 'Discard').then(
      (sure) => sure && onClose(),
    );
  };
  return <LazySheetPanel {...panel} onClose={close} />;
}
