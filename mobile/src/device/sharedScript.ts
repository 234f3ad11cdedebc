/** A phone's script is in one piece. */
export function loadSharedScript(): Promise<void> {
  return Promise.resolve();
}
