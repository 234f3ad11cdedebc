import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { Skeleton } from '@/components/ui/Skeleton';

/** React remembers an import that failed, so one that does is replaced and Try again fetches anew. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const attempt = (): ComponentType<Props> =>
    lazy(async () => {
      try {
        return { default: await load() };
      } catch (error) {
        latest.Screen = attempt();
        throw error;
      }
    });
  const latest = { Screen: attempt() };
  return function LazyScreen(props: Props): ReactElement {
    return <latest.Screen {...props} />;
  };
}

interface GuardedScreenProps {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

export function guardScreen({ navigation, children }: GuardedScreenProps): ReactElement {
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      <Suspense fallback={<Skeleton />}>{children}</Suspense>
    </CrashBoundary>
  );
}
