import type { Readable } from 'node:stream';

/** First and last byte, both included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where pictures and video are kept. A key is a flat file name, such as `<uuid>.jpg`. */
export interface MediaStore {
  /** Stores bytes, or a copy of the file at a path. Once it resolves, they survive a crash. */
  put(key: string, content: Buffer | { path: string }): Promise<void>;
  /** The size in bytes, or null if there is no such key. */
  size(key: string): Promise<number | null>;
  /** Null if there is no such key. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Succeeds if there is no such key. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}

export function isMediaKey(name: string): boolean {
  return /^\w[\w.-]*$/.test(name);
}

export function checkKey(key: string): string {
  if (!isMediaKey(key)) throw new Error(`Not a media key: ${key}`);
  return key;
}
