import type { BestEffort, Fix } from '@athlete/core/api/runs';
import type { RunEntry } from '@athlete/core/api/training';
import { timelineOf, trackOf } from '@athlete/core/track/measureRun';
import { coarsened, effortTimeline } from '@athlete/core/track/race';
import type { TrackPoint } from '@athlete/core/track/trackMeter';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Rival } from '@/stores/liveRun/journal';
import { training } from '@/stores/training/store';

const RIVAL_MARKS = 500;

export interface RunRoute {
  route: Fix[];
  track: readonly TrackPoint[];
}

/** A saved run's fixes and measured line, both empty for a run that has no route. */
export function useRunRoute(run: RunEntry | undefined): UseQueryResult<RunRoute> {
  return useQuery({
    // A trim changes the times, and so the key.
    queryKey: ['runRoute', run?.id, run?.startedAt, run?.endedAt, run?.hasRoute],
    queryFn: async () => {
      const route = run?.hasRoute ? await training.loadRoute(run.id) : [];
      return { route, track: run ? trackOf({ ...run, route }) : [] };
    },
    enabled: run !== undefined,
    retry: false,
    structuralSharing: false,
  });
}

export interface RivalChoice {
  label: string;
  run: RunEntry;
  /** Races this part of the run rather than all of it. */
  effort?: BestEffort;
}

/** The chosen past run, paced as it was run. Until its route is at hand, it keeps an even pace. */
export function useRival(choice: RivalChoice | undefined): Rival | undefined {
  const track = useRunRoute(choice?.run).data?.track;
  const { label, run, effort } = choice ?? {};
  return useMemo(() => {
    if (label === undefined || !run) return undefined;
    const timeline = effort
      ? effortTimeline(track ?? [], run.distanceM, effort)
      : timelineOf(track ?? [], run);
    return { label, timeline: coarsened(timeline, RIVAL_MARKS) };
  }, [label, run, effort, track]);
}
