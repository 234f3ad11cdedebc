import { disc, line, rect, ring, shape } from './drawing';

// Each figure is about 200 units tall and stands on (0, 0), facing right.

export function runner(body: string, shirt: string): string {
  return [
    line('M16-146 46-122 72-146', body, 12),
    line('M-4-92-30-52-78-66-86-52', body, 15),
    line('M-4-92 42-72 30-18 46-10', body, 15),
    line('M14-144-2-98', shirt, 29),
    line('M12-148-26-140-36-108', body, 12),
    disc(29, -180, 16, body),
  ].join('');
}

export function cyclist(body: string, shirt: string): string {
  return [
    ring(-68, -46, 43, body, 6),
    ring(72, -46, 43, body, 6),
    line('M-68-46-8-42-30-112ZM-8-42 52-108-26-102M72-46 48-120 68-120Q80-110 66-102', body, 6),
    line('M-34-128 2-104-20-60-8-56', body, 13),
    line('M-30-132Q-6-162 28-158', shirt, 27),
    line('M-32-126 16-88 4-34 18-32', body, 15),
    line('M28-158 38-126 66-122', body, 11),
    disc(58, -174, 15, body),
  ].join('');
}

export function lifter(body: string, shirt: string): string {
  const plates = [-1, 1].map(
    (side) => rect(side * 92 - 8, -254, 16, 76, shirt, 4) + rect(side * 108 - 6, -244, 12, 56, body, 4),
  );
  return [
    line('M-128-216H128', body, 5),
    line('M-52-216-14-146M52-216 14-146', body, 12),
    line('M-46-6H-34L-28-48-9-88M46-6H34L28-48 9-88', body, 15),
    shape('M-24-152H24L17-84H-17Z', shirt),
    disc(0, -172, 15, body),
    ...plates,
  ].join('');
}

export function yogi(body: string, shirt: string): string {
  return [
    line('M0-78 48-58 50-7H64M0-78-40-42-76-7', body, 15),
    line('M-80-136H84', body, 11),
    line('M0-130V-88', shirt, 29),
    disc(3, -166, 15, body),
  ].join('');
}

export function rower(body: string, shirt: string): string {
  return [
    line('M-14-22 30-50 66-18', body, 14),
    line('M-34-74-14-26', shirt, 27),
    line('M-32-78 0-58 28-70', body, 11),
    disc(-40, -108, 15, body),
    shape('M-230-20H230Q120 4 0 4T-230-20Z', body),
    line('M28-70-96 26', body, 5),
    line('M-92 23-116 42', shirt, 14),
  ].join('');
}

/** Seen from above, swimming up the page. */
export function swimmer(body: string, cap: string): string {
  return [
    line('M14-140 24-186 18-232M-14-140-46-126-40-84', body, 12),
    line('M-7-72-12-24-8 18M7-72 13-28 20 10', body, 14),
    shape('M-22-148H22L15-80H-15Z', body),
    rect(-16, -88, 32, 26, cap, 7),
    disc(0, -164, 15, cap),
  ].join('');
}

export function climber(body: string, shirt: string): string {
  return [
    line('M8-140 36-170 40-214M-12-138-52-132-62-168', body, 12),
    line('M4-88 50-100 56-52 68-50M-6-88-24-46-30 0-42 2', body, 15),
    line('M-2-134 0-96', shirt, 30),
    disc(-4, -170, 15, body),
  ].join('');
}
