export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. It is not reentrant. */
export function createMutex(): Mutex {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}

/** After a failure no further item starts, and the error is thrown once running ones have settled. */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
) {
  const sharedIterator = items.values();
  const errors: unknown[] = [];
  async function runWorker() {
    for (const item of sharedIterator) {
      if (errors.length > 0) return;
      await processItem(item).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}

export function assertNotAborted(signal: AbortSignal) {
  if (signal.aborted) throw new Error('The operation was aborted');
}
