import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { loadSharedScript } from '@/device/sharedScript';

export type LoadedOnUse<Props> = ComponentType<Props> & {
  /** Loads it ahead of its first use. A failure is left for that use to show. */
  preload: () => void;
};

/**
 * A component whose script is fetched when it first renders. React's own `lazy` holds its placeholder for
 * at least 300 ms, and never tries a failed import again; this one does when it is mounted anew.
 */
export function loadOnUse<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder: ReactNode = null,
): LoadedOnUse<Props> {
  const loaded: { Component?: ComponentType<Props> } = {};
  const fetchOnce = async (): Promise<void> => {
    await loadSharedScript();
    loaded.Component ??= await load();
  };

  function OnUse(props: Props): ReactElement {
    const [{ Component, failure }, setOutcome] = useState<typeof loaded & { failure?: Error }>({ ...loaded });
    useEffect(() => {
      if (Component) return;
      fetchOnce().then(
        () => setOutcome({ ...loaded }),
        (error: Error) => setOutcome({ failure: error }),
      );
    }, [Component]);

    if (failure) throw failure;
    return Component ? <Component {...props} /> : <>{placeholder}</>;
  }
  return Object.assign(OnUse, { preload: () => void fetchOnce().catch(() => undefined) });
}
