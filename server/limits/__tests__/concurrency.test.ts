import { createAddressQueues } from '../concurrency';

const FLOOD_ADDRESS = '198.51.100.1';

function enqueuePendingTasks(count) {
  const enqueueTask = createAddressQueues();
  const runningTasks = [];
  const task = () => new Promise((resolve, reject) => runningTasks.push({ resolve, reject }));
  const results = Array.from({ length: count }, () => enqueueTask(FLOOD_ADDRESS, task));
  return { enqueueTask, runningTasks, results };
}

test('an address runs 32 tasks at once', () => {
  expect(enqueuePendingTasks(100).runningTasks).toHaveLength(32);
});

test('a task that fails frees its slot', async () => {
  const { runningTasks, results } = enqueuePendingTasks(100);
  runningTasks[0].reject(new Error('task failed'));
  await expect(results[0]).rejects.toThrow('task failed');
  expect(runningTasks).toHaveLength(33);
});

test('an address with a full queue is refused', async () => {
  const { enqueueTask } = enqueuePendingTasks(1032);
  await expect(enqueueTask(FLOOD_ADDRESS, () => 'done')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a full queue does not delay another address', async () => {
  const { enqueueTask } = enqueuePendingTasks(1032);
  expect(await enqueueTask('192.0.2.1', () => 'done')).toBe('done');
});
