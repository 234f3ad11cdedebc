import type { Dice } from './dice';

export const WIDTH = 800;
export const HEIGHT = 1000;

/** A sky, a light, and four shades from the far distance to the foreground. */
export interface Palette {
  sky: [top: string, horizon: string];
  light: string;
  shades: [string, string, string, string];
  accent: string;
}

/** Draws the inside of an SVG of WIDTH by HEIGHT. */
export type Scene = (palette: Palette, dice: Dice) => string;

export const PALETTES: Palette[] = [
  {
    sky: ['#5b4b9a', '#ffb88c'],
    light: '#fff1d0',
    shades: ['#d4788c', '#96527f', '#573768', '#1f1a3d'],
    accent: '#ffd166',
  },
  {
    sky: ['#2a7fc4', '#d4f1f4'],
    light: '#fffbe6',
    shades: ['#86bfd0', '#4b93a8', '#23637a', '#0c2f40'],
    accent: '#ff6b4a',
  },
  {
    sky: ['#e8553d', '#ffd98a'],
    light: '#fff8e1',
    shades: ['#ee9558', '#cc5b3c', '#8a3030', '#38141f'],
    accent: '#2ec4b6',
  },
  {
    sky: ['#0b1740', '#4f74c9'],
    light: '#eef3ff',
    shades: ['#3d5aa8', '#2a4087', '#192860', '#090f2b'],
    accent: '#b6f542',
  },
  {
    sky: ['#58b3a4', '#f6f0c4'],
    light: '#ffffff',
    shades: ['#9cc79b', '#5a9f7d', '#2c6e5c', '#0f332f'],
    accent: '#ff8a3d',
  },
  {
    sky: ['#34206b', '#ff7aa2'],
    light: '#ffe9a8',
    shades: ['#c2559b', '#853a8f', '#4c2572', '#1a1038'],
    accent: '#4ee1f0',
  },
];

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function rect(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function ring(x: number, y: number, radius: number, colour: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number, dashes = 'none'): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function placed(x: number, y: number, scale: number, content: string, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`;
}

/** Makes a six-digit colour see-through. */
export function faint(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function wash(top: string, bottom: string, from = 0, to = HEIGHT): string {
  const id = `wash${from}`;
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>${rect(0, from, WIDTH, to - from, `url(#${id})`)}`;
}

export function picture(content: string, width = WIDTH, height = HEIGHT): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}
