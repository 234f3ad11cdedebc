export type RunRoutes = {
  /** Starts a run, with an optional title, target and run to race, or shows the one in progress. */
  RunRecorder: { title?: string; distanceM?: number; raceRunId?: string } | undefined;
  /** Without `runId`, takes a typed run, such as one on a treadmill. */
  RunEditor: { runId?: string } | undefined;
  RunDetail: { runId: string };
  RunTrim: { runId: string };
};
