import { createAdmission } from '../admission';

let admit, blockedTask, unblockTasks;
beforeEach(() => {
  admit = createAdmission('searches');
  blockedTask = new Promise((resolve) => (unblockTasks = resolve));
});

const runTask = (address) => admit(address, () => blockedTask);
const fillQuota = (address) => Array.from({ length: 32 }, () => runTask(address));

test('rejects a 33rd concurrent task from one address', async () => {
  fillQuota('first');
  await expect(runTask('first')).rejects.toMatchObject({ code: 'rate_limited' });
});

test('rejects a 65th concurrent task from any address', async () => {
  fillQuota('first');
  fillQuota('second');
  await expect(runTask('third')).rejects.toMatchObject({ code: 'unavailable' });
});

test('admits an address again after its tasks finish', async () => {
  const tasks = fillQuota('first');
  unblockTasks('done');
  await Promise.all(tasks);
  expect(await runTask('first')).toBe('done');
});
