export type CoachRoutes = Record<never, never>;
