import { faint, HEIGHT, line, placed, rect, repeat, type Scene, shape, WIDTH } from '../drawing';
import { cyclist, rower, runner, yogi } from '../figures';
import { hills, lake, peaks, pine, sky } from './landscape';

export const ridgeRun: Scene = (palette, dice) => {
  const [far, middle, near, ground] = palette.shades;
  const x = dice.between(260, 480);
  return [
    sky(palette, dice, 640, dice.between(180, 620)),
    peaks(dice, 620, 230, far),
    peaks(dice, 740, 170, middle),
    peaks(dice, 900, 120, near),
    shape(`M0 900L${WIDTH} 740V${HEIGHT}H0Z`, ground),
    pine(60, 890, 1.1, ground) + pine(690, 770, 1.3, ground) + pine(765, 750, 1.8, ground),
    placed(x, 898 - x / 5, 1.45, runner(ground, palette.accent), -4),
  ].join('');
};

export const forestRun: Scene = (palette, dice) => {
  const [far, middle, near, ground] = palette.shades;
  const trees = (count: number, y: number, scale: number, fill: string): string =>
    repeat(count, (index) =>
      pine(
        (index * WIDTH) / (count - 1) + dice.between(-20, 20),
        y,
        scale * (dice.between(75, 125) / 100),
        fill,
      ),
    ) + rect(0, y - 16, WIDTH, HEIGHT, fill);
  return [
    sky(palette, dice, 600, dice.between(300, 500)),
    trees(14, 620, 1.2, far),
    trees(9, 770, 1.6, middle),
    hills(dice, 850, near),
    pine(20, 880, 4.8, ground) + pine(790, 880, 4.1, ground),
    rect(0, 890, WIDTH, 110, ground),
    placed(dice.between(330, 450), 888, 1.5, runner(ground, palette.accent)),
  ].join('');
};

export const cityRun: Scene = (palette, dice) => {
  const [far, middle, near, ground] = palette.shades;
  const towers = (low: number, high: number, fill: string): string =>
    repeat(11, (index) => {
      const [x, top] = [index * 76 - dice.between(0, 24), dice.between(high, low)];
      const windows = repeat(18, (pane) =>
        dice.chance(0.3)
          ? rect(
              x + 12 + (pane % 3) * 19,
              top + 16 + Math.floor(pane / 3) * 26,
              9,
              13,
              faint(palette.light, 0.55),
            )
          : '',
      );
      return rect(x, top, 72, HEIGHT, fill) + windows;
    });
  return [
    sky(palette, dice, 600, dice.between(160, 640)),
    towers(560, 340, far),
    towers(700, 540, middle),
    line('M0 790H800', near, 8) + repeat(21, (post) => rect(post * 40 - 3, 790, 6, 90, near)),
    rect(0, 870, WIDTH, 130, ground),
    placed(dice.between(170, 240), 868, 1.3, runner(ground, palette.light)),
    placed(dice.between(460, 580), 868, 1.45, runner(ground, palette.accent)),
  ].join('');
};

export const hillRide: Scene = (palette, dice) => {
  const [far, middle, near, ground] = palette.shades;
  const x = dice.between(320, 480);
  return [
    sky(palette, dice, 620, dice.between(180, 620)),
    peaks(dice, 600, 130, far),
    hills(dice, 660, middle),
    hills(dice, 850, near),
    shape(`M0 910L${WIDTH} 798V${HEIGHT}H0Z`, ground),
    line('M0 965 800 853', faint(palette.light, 0.7), 6, '50 46'),
    placed(x, 910 - x * 0.14, 1.7, cyclist(ground, palette.accent), -8),
  ].join('');
};

export const lakeRow: Scene = (palette, dice) => {
  const [far, middle, , ground] = palette.shades;
  const sunX = dice.between(220, 580);
  return [
    sky(palette, dice, 580, sunX),
    peaks(dice, 560, 190, far),
    peaks(dice, 600, 90, middle),
    lake(palette, dice, 600, sunX),
    line('M90 806H330M420 820H690M200 880H330', faint(palette.light, 0.5), 4),
    placed(400, 790, 1.4, rower(ground, palette.accent)),
  ].join('');
};

export const shoreStretch: Scene = (palette, dice) => {
  const [far, , , ground] = palette.shades;
  const sunX = dice.between(330, 470);
  return [
    sky(palette, dice, 700, sunX),
    peaks(dice, 690, 70, far),
    lake(palette, dice, 680, sunX),
    rect(0, 850, 640, 24, ground) + repeat(5, (pile) => rect(30 + pile * 140, 870, 18, 130, ground)),
    placed(370, 850, 2.2, yogi(ground, palette.accent)),
  ].join('');
};
