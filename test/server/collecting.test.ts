import { MINUTE_MS } from '@balise/contract/geneva-time';

import { isAccepting, phoneOf, problem, serverWith, untilAccepting } from './support';

test('a department that leaves a notice uncollected stops accepting until it collects', async () => {
  const server = await serverWith();
  const first = phoneOf(server);
  await first.send();
  server.advanceClock(3 * MINUTE_MS);
  const second = phoneOf(server);
  expect((await second.send()).status).toBe(201);
  expect(await first.status()).toMatchObject({ delivery: 'pending' });

  server.advanceClock(2 * MINUTE_MS);
  expect(await first.status()).toMatchObject({ state: 'sent', delivery: 'stuck' });
  await untilAccepting(server, false);
  expect(await second.status()).toMatchObject({ delivery: 'stuck' });
  expect(await isAccepting(server, 'la-tour-adult')).toBe(true);

  await Promise.all([first.cancel(), second.cancel()]);
  expect(await phoneOf(server).send()).toMatchObject(problem(422, 'department_not_accepting'));

  await server.hospital('hug-adult').list();
  expect((await phoneOf(server).send()).status).toBe(201);
  await untilAccepting(server, true);
});

test('a notice that was cancelled, or acknowledged at the desk, is not waiting', async () => {
  const server = await serverWith();
  const cancelled = phoneOf(server, { departmentId: 'la-tour-adult' });
  await cancelled.send();
  await cancelled.cancel();
  const { body } = await phoneOf(server, { departmentId: 'la-tour-adult' }).send();
  await server.hospital('la-tour-adult').received(body.reference);
  await phoneOf(server).send();

  server.advanceClock(6 * MINUTE_MS);
  await untilAccepting(server, false);
  expect(await isAccepting(server, 'la-tour-adult')).toBe(true);
});
