import type { Plan, PlanSession } from '@athlete/core/api/coachPlan';
import { trackPlan, type LoggedSession, type TrackedSession } from '@athlete/core/coach/planProgress';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTrainingStore } from '@/stores/training/store';
import { useToday } from './clock';
import { useStartWorkout } from './startWorkout';

/** A plan's sessions, each marked done, missed or still to come from the training on this phone. */
export function useTrackedSessions(plan: Plan | undefined): TrackedSession[] {
  const workouts = useTrainingStore((state) => state.workouts);
  const runs = useTrainingStore((state) => state.runs);
  const today = useToday();
  return useMemo(() => {
    if (!plan) return [];
    const log: LoggedSession[] = [
      ...workouts,
      ...runs.map(({ id, date, title }) => ({ id, date, title, type: 'run' as const })),
    ];
    return trackPlan(plan, log, today);
  }, [plan, workouts, runs, today]);
}

export type Startable = Pick<PlanSession, 'type' | 'title' | 'distanceM' | 'exercises'>;

/** Fills in the live workout, or sets the recorder's target. The title is what later ticks the session off. */
export function useSessionStart(): (session: Startable) => void {
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  return ({ type, title, distanceM, exercises = [] }) => {
    if (type === 'run') navigation.navigate('RunRecorder', { title, distanceM });
    else startWorkout({ title, type, exercises: exercises.map(({ name, sets }) => ({ name, sets })) });
  };
}
