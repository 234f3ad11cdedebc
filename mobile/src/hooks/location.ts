import type { Fix } from '@athlete/core/api/runs';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { location } from '@/device/location';
import type { LocationAccess } from '@/device/locationShape';

interface LocationState {
  /** Undefined until it is known. */
  access: LocationAccess | undefined;
  recheck: () => void;
}

/** Asks for location once, and looks again whenever the athlete comes back, perhaps from Settings. */
export function useLocationAccess(): LocationState & { onRefused: () => void } {
  const [access, setAccess] = useState<LocationAccess>();
  const onRefused = useCallback(() => setAccess('denied'), []);
  const read = useCallback(
    (ask: boolean) => void location.readAccess(ask).then(setAccess, onRefused),
    [onRefused],
  );
  useEffect(() => {
    read(true);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && read(false));
    return () => foreground.remove();
  }, [read]);
  return { access, onRefused, recheck: () => read(true) };
}

export function canRecord(access: LocationAccess | undefined): access is 'full' | 'foregroundOnly' {
  return access === 'full' || access === 'foregroundOnly';
}

/** The newest fix before a run. Watching also warms the receiver up, so the first metres are measured well. */
export function useLocationPreview(): LocationState & { fix: Fix | undefined } {
  const { access, recheck, onRefused } = useLocationAccess();
  const [fix, setFix] = useState<Fix>();
  const isWatching = canRecord(access);
  useEffect(() => (isWatching ? location.preview(setFix, onRefused) : undefined), [isWatching, onRefused]);
  return { access, recheck, fix };
}
