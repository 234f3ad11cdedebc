import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../ui/ListRow';
import type { MenuItem } from '../ui/OverflowMenu';
import { Sheet } from '../ui/Sheet';

export function MenuSheet({
  title,
  items,
  onClose,
  children,
}: {
  children?: ReactNode;
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet flush title={title} onClose={onClose}>
      {children}
      {items.map(({ label, icon, danger, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          ink={danger ? 'danger' : undefined}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
