import type { EntryKind } from '@athlete/core/api/training';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenEntry(): (kind: EntryKind, id: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (kind, id) =>
      kind === 'workout'
        ? navigation.navigate('Workout', { workoutId: id })
        : navigation.navigate('RunDetail', { runId: id }),
    [navigation],
  );
}
