export type HistoryRoutes = { Import: undefined };
