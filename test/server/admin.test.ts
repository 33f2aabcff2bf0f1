import { writeFileSync } from 'node:fs';

import { queryOnce } from '../../dev/database';
import { createScratchDatabase } from '../support/scratch-database';
import { aDepartment } from '../support/test-server';
import { afterTest, runAdmin, scratchFolder, serverWith } from './support';

test('departments import migrates, then adds or updates, all or nothing', async () => {
  const { url, drop } = await createScratchDatabase();
  afterTest(drop);
  const file = `${scratchFolder()}/departments.json`;
  const importing = (records) => {
    writeFileSync(file, JSON.stringify(records));
    return runAdmin(url, 'departments', 'import', file);
  };
  const stored = () => queryOnce(url, 'SELECT id, name FROM departments ORDER BY id');
  const renamed = aDepartment({ name: 'Renamed' });

  expect((await importing([aDepartment({ name: 'First' })])).code).toBe(0);
  expect(await importing([renamed, aDepartment({ id: 'onex', lat: 460 })])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Department 2 (onex): lat'),
  });
  expect(await stored()).toEqual([{ id: 'hug-adult', name: 'First' }]);
  await importing([renamed, aDepartment({ id: 'onex' })]);
  expect(await stored()).toMatchObject([{ name: 'Renamed' }, { id: 'onex' }]);
});

test('a key works from its creation until it is revoked', async () => {
  const server = await serverWith({ departments: [aDepartment()] });
  const keys = (...args) => runAdmin(server.databaseUrl, 'keys', ...args);
  const statusWith = async (bearer) =>
    (await server.call('GET', '/hospital/announcements', { bearer })).status;
  const first = server.hospital('hug-adult').key;
  const second = (await keys('create', 'hug-adult')).stdout.trimEnd().split('\n').at(-1);
  expect(await statusWith(second)).toBe(200);
  expect((await keys('list')).stdout).toMatch(/^1\thug-adult\t\S+\n2\thug-adult\t\S+\n$/);

  await keys('revoke', '2');
  expect([await statusWith(first), await statusWith(second)]).toEqual([200, 401]);
  await keys('revoke', first);
  expect(await statusWith(first)).toBe(401);
  expect((await keys('revoke', '2')).code).toBe(1);
  expect((await keys('create', 'nowhere')).stderr).toMatch('No department has the id "nowhere".');
});
