import {
  disc,
  faint,
  HEIGHT,
  line,
  placed,
  rect,
  repeat,
  ring,
  type Scene,
  shape,
  wash,
  WIDTH,
} from '../drawing';
import { climber, lifter, runner, swimmer } from '../figures';

export const track: Scene = ({ shades: [far, middle, , ground], light, accent }, dice) => {
  const [x, y] = [dice.between(-160, -40), dice.between(1_000, 1_120)];
  return [
    rect(0, 0, WIDTH, HEIGHT, ground),
    ring(x, y, 740, middle, 720),
    repeat(4, (lane) => ring(x, y, 425 + lane * 180, faint(far, 0.3), 90)),
    repeat(9, (lane) => ring(x, y, 380 + lane * 90, light, 5)),
    repeat(8, (lane) => placed(x, y, 1, rect(380 + lane * 90, 0, 90, 9, light), -20 - lane * 2)),
    placed(250, 430, 1.15, runner(ground, light), 8),
    placed(dice.between(440, 520), dice.between(720, 790), 1.8, runner(ground, accent), 8),
  ].join('');
};

export const pool: Scene = ({ shades: [, , , ground], accent }, dice) => {
  const rope = (x: number): string =>
    repeat(60, (float) =>
      rect(x - 8, float * 22 - 160, 16, 18, Math.floor(float / 5) % 2 ? '#ffffff' : accent, 6),
    );
  const lane = (x: number): string => {
    const y = dice.between(430, 800);
    const wake = repeat(26, () =>
      disc(
        x + dice.between(-38, 38),
        y + dice.between(-10, 190),
        dice.between(3, 12),
        faint('#ffffff', 0.45),
      ),
    );
    return (
      rect(x - 13, -160, 26, 1_320, faint('#063a6b', 0.28)) +
      wake +
      placed(x, y, 1.35, swimmer(ground, '#ffffff'))
    );
  };
  const ripples = repeat(46, () =>
    placed(
      dice.between(0, WIDTH),
      dice.between(0, HEIGHT),
      1,
      line('M-40 0Q-20-12 0 0T40 0', faint('#ffffff', 0.22), 4),
    ),
  );
  const lanes = repeat(3, (index) => lane(160 + index * 240)) + repeat(4, (index) => rope(40 + index * 240));
  return `${wash('#5fdde6', '#1479c9')}${ripples}<g transform="rotate(${dice.between(-18, 18)} 400 500)">${lanes}</g>`;
};

export const overheadLift: Scene = (
  { sky: [top, bottom], shades: [far, , near, ground], light, accent },
  dice,
) =>
  [
    wash(top, bottom, 0, 860),
    repeat(12, (ray) => placed(400, 470, 1, shape('M0 0-95-800H95Z', faint(light, 0.1)), ray * 30)),
    disc(400, 470, dice.between(250, 290), faint(far, 0.7)),
    rect(0, 860, WIDTH, 140, ground),
    rect(130, 846, 540, 22, near, 6),
    placed(400, 844, 2.5, lifter(ground, accent)),
  ].join('');

export const barbell: Scene = ({ shades: [far, middle, near, ground], light, accent }, dice) => {
  const plate = (x: number, y: number, radius: number, fill: string): string =>
    disc(x + 14, y + 18, radius, faint('#000000', 0.25)) +
    disc(x, y, radius, fill) +
    ring(x, y, radius * 0.8, faint('#000000', 0.16), radius * 0.07) +
    disc(x, y, radius * 0.26, light) +
    disc(x, y, radius * 0.11, ground);
  const stack = [accent, accent, far, light].map((fill, index) => {
    const height = 330 - Math.max(0, index - 1) * 85;
    return rect(70 + index * 50, -height / 2, 44, height, fill, 11);
  });
  const bar = [
    rect(-760, -11, 1_150, 22, '#cbd5e1', 6),
    repeat(34, (notch) => line(`M${-420 + notch * 10}-8l7 16`, '#64748b', 2)),
    rect(44, -30, 22, 60, '#e2e8f0', 4),
    rect(60, -19, 340, 38, '#e2e8f0', 8),
    ...stack,
    rect(272, -34, 26, 68, ground, 7),
  ].join('');
  return [
    wash(near, ground),
    repeat(4, (seam) =>
      line(`M${seam * 250 + 30} 0V${HEIGHT}M0 ${seam * 250 + 90}H${WIDTH}`, faint(light, 0.07), 3),
    ),
    plate(dice.between(130, 200), dice.between(160, 220), 135, middle),
    plate(dice.between(560, 650), 850, 165, far),
    plate(dice.between(230, 300), 880, 75, accent),
    placed(370, 490, 1, bar, dice.between(-30, -14)),
  ].join('');
};

export const kettlebells: Scene = (
  { sky: [top, bottom], shades: [, middle, near, ground], light, accent },
  dice,
) => {
  const bell = (fill: string): string =>
    line('M-52-140Q-82-232-36-232H36Q82-232 52-140', fill, 24) +
    shape('M-52 0A96 96 0 1 1 52 0Z', fill) +
    line('M-68-96A70 70 0 0 1-26-146', faint('#ffffff', 0.4), 9) +
    ring(0, -76, 32, faint('#ffffff', 0.3), 5);
  const x = dice.between(90, 330);
  return [
    wash(top, bottom, 0, 780),
    repeat(6, (pane) =>
      rect(x + (pane % 3) * 130, 100 + Math.floor(pane / 3) * 170, 118, 158, faint(light, 0.35), 6),
    ),
    rect(0, 780, WIDTH, 220, ground),
    shape(`M${x} 780h380l190 220h-620Z`, faint(light, 0.1)),
    placed(150, 820, 1.05, bell(middle)),
    placed(655, 830, 1.25, bell(near)),
    placed(390, 890, 1.8, bell(accent)),
  ].join('');
};

export const boulderWall: Scene = (
  { sky: [, bottom], shades: [far, middle, near, ground], light, accent },
  dice,
) => {
  const hold = (x: number, y: number, fill: string): string =>
    placed(
      x,
      y,
      dice.between(8, 15) / 10,
      shape('M-20 4Q-18-16 4-15T21 6Q6 20-20 4Z', fill) + disc(0, 0, 2.5, ground),
      dice.between(0, 359),
    );
  const grips = [
    [488, 292],
    [264, 394],
    [540, 678],
    [322, 792],
  ] as const;
  return [
    wash(bottom, far),
    shape(`M0 0H${dice.between(180, 330)}L110 520 0 700Z`, faint(middle, 0.55)),
    shape(`M800 ${dice.between(60, 260)}L610 600 690 1000H800Z`, faint(near, 0.5)),
    repeat(30, (cell) =>
      hold(
        (cell % 5) * 170 + dice.between(10, 110),
        Math.floor(cell / 5) * 165 + dice.between(20, 130),
        dice.pick([light, middle, near]),
      ),
    ),
    ...grips.map(([x, y]) => hold(x, y, accent)),
    placed(400, 770, 2.2, climber(ground, accent)),
  ].join('');
};

export const routeMap: Scene = ({ shades: [far, middle, near, ground], light, accent }, dice) => {
  const corners = Array.from({ length: 12 }, (_, index) => {
    const [angle, reach] = [(index * Math.PI) / 6, dice.between(190, 320)];
    return [
      Math.round((Math.cos(angle) * reach) / 70) * 70,
      Math.round((Math.sin(angle) * reach) / 70) * 70,
    ] as const;
  });
  const [startX = 0, startY = 0] = corners[0] ?? [];
  const loop = `M${startX} ${startY}${corners.map(([x, y]) => `H${x}V${y}`).join('')}H${startX}Z`;
  const blocks = repeat(400, (block) =>
    rect(
      (block % 20) * 70 - 694,
      Math.floor(block / 20) * 70 - 694,
      58,
      58,
      faint(near, dice.between(35, 90) / 100),
      7,
    ),
  );
  const town = [
    blocks,
    rect(-134, -134, 198, 198, faint(far, 0.45), 14),
    line(`M-700 ${dice.between(200, 400)}C-200 0 100 500 700 ${dice.between(-200, 100)}`, middle, 64),
    line(loop, faint(accent, 0.25), 30),
    line(loop, accent, 11),
    disc(startX, startY, 22, light) + disc(startX, startY, 11, ground),
  ].join('');
  const climb = repeat(21, (step) => `L${step * 40} ${930 - Math.sin(step / 3) * 28 - dice.between(0, 22)}`);
  return [
    rect(0, 0, WIDTH, HEIGHT, ground),
    placed(400, 440, 0.95, town, dice.between(-28, 28)),
    shape(`M0 ${HEIGHT}${climb}V${HEIGHT}Z`, ground),
    line(`M0 930${climb}`, light, 4),
  ].join('');
};
