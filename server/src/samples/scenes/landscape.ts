import type { Dice } from '../dice';
import {
  disc,
  faint,
  HEIGHT,
  line,
  type Palette,
  placed,
  rect,
  repeat,
  shape,
  wash,
  WIDTH,
} from '../drawing';

/** A sky down to the horizon, with a sun, a few streaks of cloud and birds. */
export function sky(
  { sky: [top, bottom], light }: Palette,
  dice: Dice,
  horizon: number,
  sunX: number,
): string {
  const sunY = horizon - dice.between(170, 280);
  const radius = dice.between(70, 115);
  return [
    rect(0, 0, WIDTH, HEIGHT, bottom),
    wash(top, bottom, 0, horizon),
    repeat(3, (halo) => disc(sunX, sunY, radius + 42 * (halo + 1), faint(light, 0.09))),
    disc(sunX, sunY, radius, light),
    repeat(4, (row) =>
      rect(dice.between(-80, 660), 70 + row * 75, dice.between(130, 280), 18, faint(light, 0.22), 9),
    ),
    repeat(3, () =>
      placed(dice.between(80, 720), dice.between(90, 230), 1, line('M-14-5Q-6-8 0 0Q6-8 14-5', light, 2.5)),
    ),
  ].join('');
}

export function peaks(dice: Dice, base: number, rise: number, fill: string): string {
  const ridge = repeat(9, (index) => {
    const height = index % 2 ? dice.between(rise * 0.55, rise) : dice.between(0, rise * 0.35);
    return `L${index * 115 - 60 + dice.between(-35, 35)} ${base - height}`;
  });
  return shape(`M-100 ${HEIGHT}${ridge}L900 ${HEIGHT}Z`, fill);
}

export function hills(dice: Dice, base: number, fill: string): string {
  const [left, middle, right] = [0, 0, 0].map(() => base + dice.between(-60, 60));
  const crest = dice.between(280, 520);
  return shape(
    `M0 ${left}C140 ${left} ${crest - 160} ${middle} ${crest} ${middle}S680 ${right} ${WIDTH} ${right}V${HEIGHT}H0Z`,
    fill,
  );
}

export function pine(x: number, y: number, scale: number, fill: string): string {
  return placed(
    x,
    y,
    scale,
    shape('M0-150 22-100H11L34-56H18L44-14H5V30H-5V-14H-44L-18-56H-34L-11-100H-22Z', fill),
  );
}

export function lake(
  { sky: [top, bottom], light }: Palette,
  dice: Dice,
  horizon: number,
  sunX: number,
): string {
  return (
    wash(bottom, top, horizon) +
    repeat(16, (row) => {
      const width = dice.between(70, 240) - row * 3;
      const x = sunX - width / 2 + dice.between(-30, 30);
      return rect(x, horizon + 14 + row * 23, width, 6, faint(light, 0.6 - row * 0.03), 3);
    })
  );
}
