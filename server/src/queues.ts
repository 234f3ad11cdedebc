type Enqueue = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time for each key, in the order given. */
export function createQueues(): Enqueue {
  const tails = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const result = (tails.get(key) ?? Promise.resolve()).then(work);
    const tail: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => tails.get(key) === tail && tails.delete(key));
    tails.set(key, tail);
    return result;
  };
}
