export type WorkoutRoutes = Record<never, never>;
