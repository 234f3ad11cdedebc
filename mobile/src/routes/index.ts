import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CoachRoutes } from './coach';
import type { HistoryRoutes } from './history';
import type { ProgressRoutes } from './progress';
import type { RunRoutes } from './runs';
import type { SocialRoutes } from './social';
import type { WorkoutRoutes } from './workouts';

export type TabRoutes = {
  Feed: undefined;
  Train: { segment?: 'log' | 'progress' | 'plans' } | undefined;
  Coach: { prompt?: string } | undefined;
  Messages: undefined;
};

/** The screens that stack over the tabs. */
export type StackedRoutes = SocialRoutes &
  WorkoutRoutes &
  RunRoutes &
  ProgressRoutes &
  CoachRoutes &
  HistoryRoutes;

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
