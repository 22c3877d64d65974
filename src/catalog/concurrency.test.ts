import { forEachConcurrently } from './concurrency';

const waitForNextTask = () => new Promise((resolve) => setImmediate(resolve));

test('no more items run at once than the concurrency allows', async () => {
  const runningCounts: number[] = [];
  let runningCount = 0;

  await forEachConcurrently([1, 2, 3, 4, 5], 2, async () => {
    runningCounts.push(++runningCount);
    await waitForNextTask();
    runningCount -= 1;
  });

  expect(runningCounts).toEqual([1, 2, 2, 2, 2]);
});

test('a failure lets running items finish and starts no others', async () => {
  const finishedItems: number[] = [];

  const result = forEachConcurrently([1, 2, 3], 2, async (item) => {
    if (item === 1) throw new Error('item failure');
    await waitForNextTask();
    finishedItems.push(item);
  });

  await expect(result).rejects.toThrow('item failure');
  expect(finishedItems).toEqual([2]);
});
