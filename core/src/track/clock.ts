import type { Pause } from '../api/runs';

/** Pauses in order, inside the run, with overlapping ones joined. */
export function tidyPauses(pauses: readonly Pause[], startMs: number, endMs: number): Pause[] {
  const inside = pauses
    .map(({ from, to }) => ({ from: Math.max(from, startMs), to: Math.min(to, endMs) }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);
  const joined: Pause[] = [];
  for (const pause of inside) {
    const previous = joined.at(-1);
    if (previous && pause.from < previous.to) previous.to = Math.max(previous.to, pause.to);
    else joined.push(pause);
  }
  return joined;
}

/** Seconds from the start to `atMs`, less the time spent paused. */
export function movingSecAt(atMs: number, startMs: number, pauses: readonly Pause[]): number {
  const pausedMs = tidyPauses(pauses, startMs, atMs).reduce((total, { from, to }) => total + to - from, 0);
  return Math.max(0, atMs - startMs - pausedMs) / 1_000;
}
