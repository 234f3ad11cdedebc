import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useIsAthlete } from '@/hooks/account';
import type { TabRoutes } from '@/routes';
import { FeedTab } from '@/screens/feed/FeedTab';
import { guardScreen, lazyScreen } from './lazyScreen';
import { useSignUpJourney } from './signUpJourney';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TrainTab = lazyScreen(async () => (await import('@/screens/train/TrainTab')).TrainTab);
const CoachTab = lazyScreen(async () => (await import('@/screens/coach/CoachTab')).CoachTab);
const MessagesTab = lazyScreen(async () => (await import('@/screens/chat/MessagesTab')).MessagesTab);

/** Feed goes first. Then Train is made ready, since most athletes open it next. */
const PRELOAD_TRAIN_AFTER_MS = 300;

export function Tabs(): ReactElement {
  const isAthlete = useIsAthlete();
  // The tabs lie at the bottom of the stack for as long as the app runs.
  useSignUpJourney();
  useEffect(() => {
    if (!isAthlete) return;
    const timer = setTimeout(TrainTab.preload, PRELOAD_TRAIN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isAthlete]);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedTab} />
      {isAthlete && (
        <>
          <Tab.Screen name="Train" component={TrainTab} />
          <Tab.Screen name="Coach" component={CoachTab} />
          <Tab.Screen name="Messages" component={MessagesTab} />
        </>
      )}
    </Tab.Navigator>
  );
}
