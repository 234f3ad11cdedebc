/** How far the athlete had come at a reading of the run's clock. Along a timeline neither figure ever falls. */
export interface Mark {
  distanceM: number;
  movingSec: number;
}

/** The index of the first mark whose `known` figure is at least `value`, or the length if there is none. */
function indexReaching(timeline: readonly Mark[], known: keyof Mark, value: number): number {
  let [low, high] = [0, timeline.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((timeline[middle]?.[known] ?? Infinity) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function readOff(timeline: readonly Mark[], known: keyof Mark, value: number, wanted: keyof Mark): number {
  const index = indexReaching(timeline, known, value);
  const before = timeline[index - 1];
  const after = timeline[index];
  if (!before || !after) return (before ?? after)?.[wanted] ?? 0;
  const share = (value - before[known]) / (after[known] - before[known]);
  return before[wanted] + share * (after[wanted] - before[wanted]);
}

/** When the athlete first reached `distanceM`. Past either end of the timeline it is that end's time. */
export function secondsAt(timeline: readonly Mark[], distanceM: number): number {
  return readOff(timeline, 'distanceM', distanceM, 'movingSec');
}

export function metresAt(timeline: readonly Mark[], movingSec: number): number {
  return readOff(timeline, 'movingSec', movingSec, 'distanceM');
}
