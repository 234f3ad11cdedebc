import type { SampleAthlete } from './cast';
import { seededDice } from './dice';
import { type Palette, PALETTES, picture, placed, rect, type Scene } from './drawing';

const AVATAR_SIZE = 240;

function paletteAt(turn: number): Palette {
  return PALETTES[turn % PALETTES.length] as Palette;
}

export function drawPost(scene: Scene, turn: number, seed: number): Buffer {
  return picture(scene(paletteAt(turn), seededDice(seed)));
}

export function drawAvatar({ figure }: SampleAthlete, turn: number): Buffer {
  const { shades, light, accent } = paletteAt(turn);
  const content =
    rect(0, 0, AVATAR_SIZE, AVATAR_SIZE, turn < PALETTES.length ? shades[2] : shades[1]) +
    placed(120, 190, 0.64, figure(light, accent));
  return picture(content, AVATAR_SIZE, AVATAR_SIZE);
}
