export type CoachRoutes = {
  PlanNote: { noteId: string };
  CoachMemory: undefined;
};
