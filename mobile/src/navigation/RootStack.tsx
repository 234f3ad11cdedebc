import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useAccountStore } from '@/stores/account';
import type { Routes } from '@/routes';
import { useGateStore } from '@/stores/gate';
import { guardScreen, lazyScreen } from './lazyScreen';
import { stackedScreens } from './stackedScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const SignIn = lazyScreen(async () => (await import('@/screens/account/SignIn')).SignIn);
const ProfileSetup = lazyScreen(async () => (await import('@/screens/account/ProfileSetup')).ProfileSetup);

type Stage = 'guest' | 'SignIn' | 'ProfileSetup' | 'athlete' | 'moderator';

function useStage(): Stage {
  const signingIn = useGateStore((state) => state.signingIn);
  return useAccountStore(({ account }) => {
    if (!account) return signingIn ? 'SignIn' : 'guest';
    return account.handle === null ? 'ProfileSetup' : account.role;
  });
}

/** Sign-in and Profile setup open over whatever is showing, so leaving them returns to the same place. */
function TabsUnderSignIn(): ReactElement {
  const stage = useStage();
  const navigation = useNavigation();
  useEffect(() => {
    if (stage !== 'SignIn' && stage !== 'ProfileSetup') return;
    // The navigator learns of a new screen only after its children's effects have run.
    const timer = setTimeout(() => navigation.navigate(stage));
    return () => clearTimeout(timer);
  }, [stage, navigation]);
  return <Tabs />;
}

/** A screen exists only for those who may see it, so it closes by itself when the session ends. */
export function RootStack(): ReactElement {
  const stage = useStage();
  const isAllowed = (access: 'guest' | 'athlete' | 'moderator' = 'athlete'): boolean =>
    access === 'guest' || access === stage || stage === 'moderator';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      <Stack.Screen name="Tabs" component={TabsUnderSignIn} />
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
