import { useState, type ReactElement } from 'react';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './MenuSheet';

export type { MenuItem };

/** A "…" button and the sheet of actions that it opens. `label` names both, as in "Post options". */
export function OverflowMenu({ label, items }: { label: string; items: readonly MenuItem[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} ink="secondary" onPress={() => setOpen(true)} />
      {open && <MenuSheet title={label} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
