import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Fix } from '@athlete/core/api/runs';

const NUMBERS_PER_FIX = 4;
const BYTES_PER_FIX = NUMBERS_PER_FIX * Float64Array.BYTES_PER_ELEMENT;

function transpose(bytes: Uint8Array, columns: number): Uint8Array {
  const rows = bytes.length / columns;
  const turned = new Uint8Array(bytes.length);
  for (let column = 0; column < columns; column++) {
    for (let row = 0; row < rows; row++) turned[column * rows + row] = bytes[row * columns + column] ?? 0;
  }
  return turned;
}

/**
 * A route without loss in about a fifth of its JSON. Neighbouring fixes share their leading bytes, so each byte of
 * a fix is put beside the same byte of the others before deflating.
 */
export function packRoute(route: readonly Fix[]): Buffer {
  const numbers = new Float64Array(route.length * NUMBERS_PER_FIX);
  route.forEach(({ lat, lng, t, acc }, index) =>
    numbers.set([lat, lng, t, acc ?? NaN], index * NUMBERS_PER_FIX),
  );
  // A copy, as zlib's result is a window on a larger buffer that it would keep alive.
  return Buffer.from(deflateRawSync(transpose(new Uint8Array(numbers.buffer), BYTES_PER_FIX), { level: 1 }));
}

/** One fix at a time, for a reader that need not hold them all. */
export function* fixesOf(packed: Uint8Array): Generator<Fix> {
  const planes = inflateRawSync(packed);
  const numbers = new Float64Array(transpose(planes, planes.length / BYTES_PER_FIX).buffer);
  const at = (index: number): number => numbers[index] ?? NaN;
  for (let first = 0; first < numbers.length; first += NUMBERS_PER_FIX) {
    const acc = at(first + 3);
    yield { lat: at(first), lng: at(first + 1), t: at(first + 2), acc: Number.isNaN(acc) ? null : acc };
  }
}

export function unpackRoute(packed: Uint8Array): Fix[] {
  return [...fixesOf(packed)];
}
