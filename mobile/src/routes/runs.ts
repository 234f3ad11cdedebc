export type RunRoutes = Record<never, never>;
