import type { Fix, RunContent } from '../api/runs';
import { movingSecAt, tidyPauses } from './clock';
import { isUsable } from './fixGate';
import { speedBetween } from './geo';
import { fitTrack, trackOf } from './measureRun';

/** 2:05 /km, held for longer than anyone can hold it. */
const VEHICLE = { metresPerSec: 8, atOnceMs: 5_000, heldMs: 120_000 };

export type RoutedRun = RunContent & { route: Fix[]; distanceM: number; movingSec: number };

/** Cuts a run down to any part of it. The whole is measured once, so that trying many cuts is quick. */
export function trimmerOf(run: RoutedRun): (fromMs: number, toMs: number) => RoutedRun {
  const pauses = run.pauses ?? [];
  const whole = trackOf(run);
  const wholeM = whole.at(-1)?.distanceM ?? 0;
  const clockSec = movingSecAt(Date.parse(run.endedAt), Date.parse(run.startedAt), pauses);
  // Totals that came from a watch keep their proportion to what the route and the clock give.
  const fits = fitTrack(whole, run.distanceM) !== null;
  const distanceScale = fits ? run.distanceM / wholeM : 1;
  // Ground that the GPS missed and the athlete typed is spread evenly over the time.
  const missedM = fits ? 0 : Math.max(0, run.distanceM - wholeM);
  const timeScale = Math.abs(run.movingSec - clockSec) <= 1 ? 1 : run.movingSec / (clockSec || 1);

  return (fromMs, toMs) => {
    const part = {
      ...run,
      startedAt: new Date(fromMs).toISOString(),
      endedAt: new Date(toMs).toISOString(),
      route: run.route.filter(({ t }) => t >= fromMs && t <= toMs),
      pauses: tidyPauses(pauses, fromMs, toMs),
    };
    const partSec = movingSecAt(toMs, fromMs, pauses);
    return {
      ...part,
      distanceM:
        (trackOf(part).at(-1)?.distanceM ?? 0) * distanceScale + (missedM * partSec) / (clockSec || 1),
      movingSec: Math.round(partSec * timeScale),
    };
  };
}

/** When the athlete seems to have got into a vehicle, if they did. */
export function vehicleStartMs(route: readonly Fix[]): number | undefined {
  const fixes = route.filter(isUsable);
  let [soon, later] = [0, 0];
  return fixes.find((fix) => {
    while ((fixes[soon]?.t ?? Infinity) < fix.t + VEHICLE.atOnceMs) soon++;
    while ((fixes[later]?.t ?? Infinity) < fix.t + VEHICLE.heldMs) later++;
    return (
      fix !== fixes[0] &&
      [fixes[soon], fixes[later]].every((to) => to && speedBetween(fix, to) > VEHICLE.metresPerSec)
    );
  })?.t;
}
