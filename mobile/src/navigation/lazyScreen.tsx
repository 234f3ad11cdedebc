import type { ComponentType, ReactElement } from 'react';
import { InAnotherTab } from '@/components/sync/InAnotherTab';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { loadOnUse, type LoadedOnUse } from '@/components/ui/loadOnUse';
import { Skeleton } from '@/components/ui/Skeleton';
import { tabs } from '@/device/tabs';
import type { Routes, TabRoutes } from '@/routes';

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LoadedOnUse<Props> {
  return loadOnUse(load, <Skeleton />);
}

type ScreenName = keyof Routes | keyof TabRoutes;

/** These keep nothing of an athlete's on the device, so they open in any number of browser tabs. */
const WITHOUT_STORE: readonly ScreenName[] = [
  'Tabs',
  'SignIn',
  'ProfileSetup',
  'Feed',
  'Post',
  'Profile',
  'Search',
  'EditProfile',
  'Blocked',
  'Messages',
  'Conversation',
  'ModerationQueue',
  'ReportDetail',
];

interface GuardedScreenProps {
  route: { name: ScreenName };
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

export function guardScreen({ route: { name }, navigation, children }: GuardedScreenProps): ReactElement {
  if (!tabs.holdsStore() && !WITHOUT_STORE.includes(name)) {
    const isTab = name === 'Train' || name === 'Coach';
    return <InAnotherTab title={isTab ? name : 'Athlete'} isTab={isTab} />;
  }
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashBoundary>
  );
}
