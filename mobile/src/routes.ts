import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Feed: undefined;
  Train: { segment?: 'log' | 'progress' | 'plans' } | undefined;
  Coach: { prompt?: string } | undefined;
  Messages: undefined;
};

/** The screens that stack over the tabs. */
export type StackedRoutes = {
  Post: { postId: string; commenting?: boolean };
  Profile: { handle: string };
  Search: undefined;
  CreatePost: undefined;
  Conversation: { conversationId: string };
  Settings: undefined;
  EditProfile: undefined;
  Blocked: undefined;
  ModerationQueue: undefined;
  ReportDetail: { reportId: string };

  LiveWorkout: undefined;
  /** Without an id, it enters a workout that is already over. */
  WorkoutEditor: { workoutId?: string } | undefined;
  Workout: { workoutId: string; justFinished?: boolean };
  /** `replacing` is the id of the draft's exercise to swap. */
  ExercisePicker: { slot: string; replacing?: string };
  Exercises: undefined;

  /** Starts a run, with an optional title, target and run to race, or shows the one in progress. */
  RunRecorder: { title?: string; distanceM?: number; raceRunId?: string } | undefined;
  /** Without `runId`, takes a typed run, such as one on a treadmill. */
  RunEditor: { runId?: string } | undefined;
  RunDetail: { runId: string };
  RunTrim: { runId: string };

  Records: undefined;
  TrainingCalendar: undefined;
  /** `start` is the week's Monday. */
  TrainingWeek: { start: string };

  PlanNote: { noteId: string };
  CoachMemory: undefined;

  Import: undefined;
};

export type Routes = StackedRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  ProfileSetup: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
