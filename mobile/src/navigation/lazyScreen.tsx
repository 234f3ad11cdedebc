import type { ComponentType, ReactElement } from 'react';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { loadOnUse, type LoadedOnUse } from '@/components/ui/loadOnUse';
import { Skeleton } from '@/components/ui/Skeleton';

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LoadedOnUse<Props> {
  return loadOnUse(load, <Skeleton />);
}

interface GuardedScreenProps {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

export function guardScreen({ navigation, children }: GuardedScreenProps): ReactElement {
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashBoundary>
  );
}
