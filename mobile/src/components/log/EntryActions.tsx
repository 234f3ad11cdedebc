import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { showFailure, showToast } from '@/stores/toast';
import { training } from '@/stores/training/store';

const DELETED = { workout: 'Workout deleted', run: 'Run deleted' } as const;

interface EntryActionsProps {
  kind: keyof typeof DELETED;
  id: string;
  onEdit: () => void;
}

/** Edit and Delete, in the header of a workout's or run's page. Delete does not ask, as it can be undone. */
export function EntryActions({ kind, id, onEdit }: EntryActionsProps): ReactElement {
  const navigation = useNavigation();
  const remove = async (): Promise<void> => {
    navigation.goBack();
    const undo = await training.deleteEntry(id);
    showToast({
      message: DELETED[kind],
      action: { label: 'Undo', onPress: () => void undo().catch(showFailure) },
    });
  };
  return (
    <>
      <IconButton icon="create-outline" label={`Edit ${kind}`} onPress={onEdit} />
      <IconButton
        icon="trash-outline"
        label={`Delete ${kind}`}
        onPress={() => void remove().catch(showFailure)}
      />
    </>
  );
}
