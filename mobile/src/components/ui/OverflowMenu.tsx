import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

/** A "…" button and the sheet of actions that it opens. `label` names both, as in "Post options". */
export function OverflowMenu({ label, items }: { label: string; items: readonly MenuItem[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} ink="secondary" onPress={() => setOpen(true)} />
      {open && (
        <Sheet flush title={label} onClose={() => setOpen(false)}>
          {items.map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              ink={item.danger ? 'danger' : undefined}
              trailing={null}
              onPress={() => {
                setOpen(false);
                item.onPress();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
