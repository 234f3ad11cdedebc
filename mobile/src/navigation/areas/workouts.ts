import type { WorkoutRoutes } from '@/routes/workouts';
import type { ScreenTable } from '../screenTable';

export const workoutScreens: ScreenTable<WorkoutRoutes> = {
  LiveWorkout: {
    path: 'workout/live',
    load: async () => (await import('@/screens/workouts/LiveWorkout')).LiveWorkout,
  },
  WorkoutEditor: {
    path: 'workout/edit/:workoutId?',
    load: async () => (await import('@/screens/workouts/WorkoutEditor')).WorkoutEditor,
  },
  Workout: {
    path: 'workouts/:workoutId',
    load: async () => (await import('@/screens/workouts/WorkoutPage')).WorkoutPage,
  },
  ExercisePicker: {
    path: 'workout/pick/:slot',
    load: async () => (await import('@/screens/workouts/ExercisePicker')).ExercisePicker,
  },
  Exercises: {
    path: 'exercises',
    load: async () => (await import('@/screens/workouts/Exercises')).Exercises,
  },
};
