import type { ReactNode } from 'react';

/** One SVG path, filled, or stroked when it has a width. */
export interface Mark {
  path: string;
  color: string;
  strokeWidth?: number;
}

export interface DrawingProps {
  width: number;
  height: number;
  /** Painted in order. */
  marks: readonly Mark[];
  /** Shown when a browser cannot fetch Skia. Phones always have it. */
  whenUnavailable: ReactNode;
}
