export type WorkoutRoutes = {
  LiveWorkout: undefined;
  /** Without an id, it enters a workout that is already over. */
  WorkoutEditor: { workoutId?: string } | undefined;
  Workout: { workoutId: string; justFinished?: boolean };
  /** `replacing` is the id of the draft's exercise to swap. */
  ExercisePicker: { slot: string; replacing?: string };
  Exercises: undefined;
};
