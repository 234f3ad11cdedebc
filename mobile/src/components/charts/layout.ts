import type { Mark } from '@/device/drawingShape';
import { colors, tones, type Tone } from '@/theme';

/** Only a few points' words are ever read, so a long series does well to make them getters. */
export interface ChartPoint {
  /** Any rising measure, such as a day or a distance. Bars are evenly spaced whatever it says. */
  x: number;
  y: number;
  /** How much of a bar, from its foot, takes the second tone. */
  part?: number;
  /** Beneath the axis: "4 Jan". */
  tick: string;
  /** What the point stands for: "Week of 4 Jan". */
  label: string;
  /** Its value in words: "21.40 km". */
  reading: string;
}

/** A round value of `x`, named beneath the axis in place of the points' own ticks. */
export type Milestone = Pick<ChartPoint, 'x' | 'tick'>;

export interface ChartLook {
  form: 'bars' | 'line';
  tone: Tone;
  partTone?: Tone;
}

export interface Spot {
  x: number;
  y: number;
}

export interface ChartLayout {
  /** Where each point lies. */
  spots: Spot[];
  tickYs: number[];
  marks: Mark[];
}

/** Keeps dots at the edges whole. */
const INSET = 8;
const MAX_BAR_WIDTH = 28;
const MIN_SPACED_SLOT = 3;
const DOT_DIAMETER = 8;

const at = ({ x, y }: Spot): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

function alongLine(x: number, points: readonly ChartPoint[], width: number): number {
  const [firstX = 0, lastX = 0] = [points[0]?.x, points.at(-1)?.x];
  return INSET + ((x - firstX) / (lastX - firstX)) * (width - 2 * INSET);
}

export function layOutChart(
  points: readonly ChartPoint[],
  ticks: readonly number[],
  { form, tone, partTone = tone }: ChartLook,
  width: number,
  height: number,
): ChartLayout {
  const [footValue = 0, topValue = 1] = [ticks[0], ticks.at(-1)];
  const foot = height - INSET;
  const yOf = (value: number): number =>
    foot - ((value - footValue) / (topValue - footValue)) * (foot - INSET);
  const isEvenlySpaced = form === 'bars' || points[0]?.x === points.at(-1)?.x;
  const slot = width / points.length;
  const spots = points.map(({ x, y }, index) => ({
    x: isEvenlySpaced ? slot * (index + 0.5) : alongLine(x, points, width),
    y: yOf(y),
  }));

  const tickYs = ticks.map(yOf);
  const grid = tickYs.map((y) => `M0 ${Math.round(y)}h${width}v1H0Z`).join('');
  const partSpots = spots.map(({ x }, index) => ({ x, y: yOf(points[index]?.part ?? 0) }));
  const marks: Mark[] =
    form === 'line'
      ? lineMarks(thinned(spots), foot, tone, slot >= DOT_DIAMETER * 1.25)
      : [
          // An empty week shows as a sliver, so that zero does not look like a gap in the data.
          {
            path: bars(
              spots.map(({ x }) => ({ x, y: foot - 2 })),
              foot,
              slot,
            ),
            color: colors.border,
          },
          { path: bars(spots, foot, slot), color: tones[tone].ink },
          { path: bars(partSpots, foot, slot), color: tones[partTone].ink },
        ];
  return {
    spots,
    tickYs,
    marks: [{ path: grid, color: colors.divider }, ...marks].filter(({ path }) => path),
  };
}

/** Keeps the highest and lowest spot in each point of width, so that any history paints as fast as a short one. */
function thinned(spots: readonly Spot[]): Spot[] {
  const columns = new Map<number, { high: Spot; low: Spot }>();
  for (const spot of spots) {
    const { high = spot, low = spot } = columns.get(Math.floor(spot.x)) ?? {};
    columns.set(Math.floor(spot.x), {
      high: spot.y < high.y ? spot : high,
      low: spot.y > low.y ? spot : low,
    });
  }
  return [...columns.values()].flatMap(({ high, low }) =>
    high === low ? [high] : high.x < low.x ? [high, low] : [low, high],
  );
}

/** Bars too narrow for gaps join into one outline. */
function bars(tops: readonly Spot[], foot: number, slot: number): string {
  if (slot < MIN_SPACED_SLOT) {
    const steps = thinned(tops).map(({ x, y }) => `V${y.toFixed(1)}H${(x + slot / 2).toFixed(1)}`);
    return `M0 ${foot}${steps.join('')}V${foot}Z`;
  }
  const width = Math.round(Math.min(slot * 0.7, MAX_BAR_WIDTH) * 2) / 2;
  return tops
    .filter(({ y }) => y < foot)
    .map(({ x, y }) => `M${at({ x: x - width / 2, y })}h${width}V${foot}h${-width}Z`)
    .join('');
}

function lineMarks(spots: readonly Spot[], foot: number, tone: Tone, dotted: boolean): Mark[] {
  const [first, last] = [spots[0], spots.at(-1)];
  if (!first || !last) return [];
  const line = `M${spots.map(at).join('L')}`;
  const { ink, tint } = tones[tone];
  return [
    { path: `${line}V${foot}H${first.x.toFixed(1)}Z`, color: tint },
    { path: line, color: ink, strokeWidth: 2 },
    // A stroke with round ends and next to no length is a dot.
    {
      path: dotted ? spots.map((spot) => `M${at(spot)}h0.01`).join('') : '',
      color: ink,
      strokeWidth: DOT_DIAMETER,
    },
  ];
}

export function nearestSpot(spots: readonly Spot[], x: number): number {
  const gaps = spots.map((spot) => Math.abs(spot.x - x));
  return gaps.lastIndexOf(Math.min(...gaps));
}

/** The milestones that a line passes, each with its `x` on the page. */
export function placeMilestones(
  milestones: readonly Milestone[],
  points: readonly ChartPoint[],
  width: number,
): Milestone[] {
  return milestones
    .map(({ x, tick }) => ({ x: alongLine(x, points, width), tick }))
    .filter(({ x }) => x >= INSET && x <= width);
}

/** The spots whose ticks fit side by side, latest first, each with the left edge of its label. */
export function placeTicks(
  spots: readonly Pick<Spot, 'x'>[],
  width: number,
  labelWidth: number,
): { index: number; left: number }[] {
  const placed: { index: number; left: number }[] = [];
  let freeUpTo = Infinity;
  for (const [index, { x }] of [...spots.entries()].reverse()) {
    // The last label may hang a little into the card's padding.
    const left = Math.min(x - labelWidth / 2, width + INSET * 2 - labelWidth);
    if (left + labelWidth > freeUpTo) continue;
    placed.push({ index, left });
    freeUpTo = left;
  }
  return placed;
}
