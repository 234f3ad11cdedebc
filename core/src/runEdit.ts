import type { Fix, RunContent } from './api/runs';
import type { RunEntry } from './api/training';
import { isReachable, isUsable } from './track/fixGate';
import { measureRun } from './track/measureRun';

export type RunFacts = Omit<RunEntry, 'id'>;

export interface EditedRun {
  summary: RunFacts;
  /** The route to store, when the edit brings one. */
  route: Fix[] | undefined;
}

/** Leaves out what measuring ignores: poor, repeated and lone stray fixes, and those from outside the run. */
function soundFixes(route: Fix[], { startedAt, endedAt }: RunContent): Fix[] {
  const [startMs, endMs] = [Date.parse(startedAt), Date.parse(endedAt)];
  let newestMs = -Infinity;
  const usable = route.filter((fix) => {
    if (fix.t < startMs || fix.t > endMs || fix.t <= newestMs || !isUsable(fix)) return false;
    newestMs = fix.t;
    return true;
  });
  return usable.filter((fix, index) => {
    const [before, after] = [usable[index - 1], usable[index + 1]];
    return !before || !after || isReachable(before, fix) || !isReachable(before, after);
  });
}

/**
 * What a save makes of a run, on the phone and the server alike. An edit without a route keeps the stored one, and
 * with it the totals and pauses that it does not state. A phone that lacks `storedRoute` keeps the old best efforts.
 */
export function applyRunEdit(edit: RunContent, before?: RunFacts | null, storedRoute?: Fix[]): EditedRun {
  const route = edit.route && soundFixes(edit.route, edit);
  const kept = route ? undefined : before;
  const { date, startedAt, endedAt, source, title, notes } = edit;
  const pauses = edit.pauses ?? kept?.pauses;
  const measures = measureRun({
    startedAt,
    endedAt,
    pauses,
    route: route ?? storedRoute,
    distanceM: edit.distanceM ?? kept?.distanceM,
    movingSec: edit.movingSec ?? kept?.movingSec,
  });
  if (kept?.hasRoute && !storedRoute) measures.bestEfforts = kept.bestEfforts;
  const hasRoute = route ? route.length > 0 : (kept?.hasRoute ?? Boolean(storedRoute?.length));
  return {
    summary: { date, startedAt, endedAt, source, title, notes, pauses, ...measures, hasRoute },
    route,
  };
}
