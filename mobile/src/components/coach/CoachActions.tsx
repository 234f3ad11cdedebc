import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { OverflowMenu, type MenuItem } from '@/components/ui/OverflowMenu';
import { useCoachAllowance, useThreadClearing } from '@/hooks/coach';
import { confirmDanger } from '@/stores/dialog';

const FEW_REQUESTS = 5;

/** The right side of the Coach tab's header. */
export function CoachActions({ canClear }: { canClear: boolean }): ReactElement {
  const navigation = useNavigation();
  const remaining = useCoachAllowance()?.remaining;
  const clearing = useThreadClearing();

  async function clear(): Promise<void> {
    const message = 'Your saved plans and what the coach remembers stay.';
    if (await confirmDanger('Clear the conversation?', message, 'Clear')) clearing.mutate();
  }

  const items: MenuItem[] = [
    {
      label: 'Saved plans',
      icon: 'bookmark-outline',
      onPress: () => navigation.navigate('Tabs', { screen: 'Train', params: { segment: 'plans' } }),
    },
  ];
  if (canClear)
    items.push({ label: 'Clear conversation', icon: 'trash-outline', danger: true, onPress: clear });

  return (
    <>
      {remaining !== undefined && (
        <Chip label={`${remaining} left today`} tone={remaining > FEW_REQUESTS ? 'plan' : 'warning'} />
      )}
      <IconButton
        icon="options-outline"
        label="What the coach remembers"
        ink="secondary"
        onPress={() => navigation.navigate('CoachMemory')}
      />
      <OverflowMenu label="Coach options" items={items} />
    </>
  );
}
