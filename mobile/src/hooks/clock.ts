import { localDateOf, type LocalDate } from '@athlete/core/calendar';
import { useCallback, useSyncExternalStore } from 'react';

function useTicking<Value>(everyMs: number, read: () => Value): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, everyMs);
      return () => clearInterval(timer);
    },
    [everyMs],
  );
  return useSyncExternalStore(subscribe, read);
}

const thisSecond = (): number => Math.floor(Date.now() / 1_000) * 1_000;
const thisMinute = (): number => Math.floor(Date.now() / 60_000) * 60_000;
const today = (): LocalDate => localDateOf(Date.now());

/** Epoch milliseconds, changing once a second. Call it in the smallest component that shows a clock. */
export function useNow(): number {
  return useTicking(250, thisSecond);
}

/** The device's date, changing at midnight. */
export function useToday(): LocalDate {
  return useTicking(30_000, today);
}

/** Epoch milliseconds, changing once a minute. */
export function useMinute(): number {
  return useTicking(30_000, thisMinute);
}
