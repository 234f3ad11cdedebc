import type { TrainingLog } from '@athlete/core/progress/log';
import { useShallow } from 'zustand/react/shallow';
import { useTrainingStore } from '@/stores/training/store';

/** Every workout and run on this phone, synced or not. The object changes only when they do. */
export function useTrainingLog(): TrainingLog {
  return useTrainingStore(useShallow(({ workouts, runs }) => ({ workouts, runs })));
}
