import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { Routes } from '@/routes';
import { guardScreen, lazyScreen } from './lazyScreen';
import { stackedScreens } from './stackedScreens';
import { useStage } from './stage';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

// From iOS 26 a swipe anywhere goes back, which would take the drags meant for sliders and charts.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SignIn = lazyScreen(async () => (await import('@/screens/account/SignIn')).SignIn);
const ProfileSetup = lazyScreen(async () => (await import('@/screens/account/ProfileSetup')).ProfileSetup);

/** A screen exists only for those who may see it, so it closes by itself when the session ends. */
export function RootStack(): ReactElement {
  const stage = useStage();
  const isAllowed = (access: 'guest' | 'athlete' | 'moderator' = 'athlete'): boolean =>
    access === 'guest' || access === stage || stage === 'moderator';

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={guardScreen}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {stackedScreens
        .filter(({ access }) => isAllowed(access))
        .map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        {stage === 'SignIn' && <Stack.Screen name="SignIn" component={SignIn} />}
        {stage === 'ProfileSetup' && <Stack.Screen name="ProfileSetup" component={ProfileSetup} />}
      </Stack.Group>
    </Stack.Navigator>
  );
}
