import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet flush title={title} onClose={onClose}>
      {items.map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          icon={item.icon}
          ink={item.danger ? 'danger' : undefined}
          trailing={null}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
