import { moveItem, removeItem, restoreItem } from '@athlete/core/workouts/edits';
import { showToast } from '@/stores/toast';
import type { MenuItem } from '@/components/ui/MenuSheet';

/** The menu entries that sets and exercises share: move up, move down, and remove with Undo. */
export function listActions<Item extends { id: number }>(
  noun: string,
  item: Item,
  items: readonly Item[],
  changeItems: (change: (items: Item[]) => Item[]) => void,
): MenuItem[] {
  const index = items.indexOf(item);
  const move = (label: string, icon: MenuItem['icon'], by: -1 | 1): MenuItem[] =>
    items[index + by]
      ? [{ label, icon, onPress: () => changeItems((all) => moveItem(all, item.id, by)) }]
      : [];
  const remove = (): void => {
    changeItems((all) => removeItem(all, item.id));
    const undo = (): void => changeItems((all) => restoreItem(all, item, index));
    showToast({ message: `Removed the ${noun}`, action: { label: 'Undo', onPress: undo } });
  };
  return [
    ...move('Move up', 'arrow-up', -1),
    ...move('Move down', 'arrow-down', 1),
    { label: `Remove ${noun}`, icon: 'trash-outline', danger: true, onPress: remove },
  ];
}
