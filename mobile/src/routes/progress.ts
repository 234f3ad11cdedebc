export type ProgressRoutes = {
  Records: undefined;
  TrainingCalendar: undefined;
  /** `start` is the week's Monday. */
  TrainingWeek: { start: string };
};
