import path from 'node:path';

import { readNetwork } from '../../server/geodata/network';
import { EngineClient } from '../../server/routing/engine-client';
import { waitUntil } from '../support/wait-until';
import {
  describeWithEngine,
  expectNoticesAndWaitsServed,
  startGeodataServer,
} from './geodata-server';

describeWithEngine('failures of the engine’s process', () => {
  let server;
  beforeAll(async () => {
    server = await startGeodataServer();
    await server.ensureSchematic();
  });
  afterAll(() => server.close());

  const getEnginePid = () =>
    server.logLines.map((line) => JSON.parse(line).enginePid).findLast(Boolean);
  const waitUntilRouting = () =>
    waitUntil(async () => expect((await server.getRoute()).status).toBe(200));

  describe('after a crash', () => {
    // The engine restarts only on the next route request.
    beforeEach(async () => {
      await waitUntilRouting();
      process.kill(getEnginePid(), 'SIGKILL');
      await waitUntil(async () => expect((await server.getRoutingHealth()).engine).toBe('failing'));
    });

    test('notices and waits are served', () => expectNoticesAndWaitsServed(server.call));

    test('the engine restarts', async () => {
      await waitUntilRouting();
      expect((await server.getRoutingHealth()).engine).toBe('ok');
    });
  });

  describe('during a flood of requests to a hung engine', () => {
    let hungPid, pendingResponses;
    beforeEach(async () => {
      await waitUntilRouting();
      hungPid = getEnginePid();
      process.kill(hungPid, 'SIGSTOP');
      pendingResponses = Array.from({ length: 50 }, () => server.getRoute());
      // The first response is a rejection, so the queue is full from here on.
      await Promise.race(pendingResponses);
    });
    afterEach(() => Promise.all(pendingResponses));

    test('notices and waits are served', () => expectNoticesAndWaitsServed(server.call));

    test('each request is rejected or times out, and the engine is replaced', async () => {
      const statuses = (await Promise.all(pendingResponses)).map(({ status }) => status);
      expect(new Set(statuses)).toEqual(new Set([429, 503]));
      await waitUntilRouting();
      expect(getEnginePid()).not.toBe(hungPid);
    });
  });

  test('close waits for pending searches', async () => {
    const { build } = await readNetwork(server.geodataDir);
    const engine = new EngineClient(path.join(server.geodataDir, build), 60_000);
    const request = {
      from: { lat: 46.2098, lng: 6.1425 },
      destinations: [{ lat: 46.1926, lng: 6.147 }],
      mode: 'walk',
      departAt: 0,
    };
    const searches = Array.from({ length: 4 }, () => engine.plan(request));
    await engine.close();
    for (const [route] of await Promise.all(searches)) expect(route.meters).toBeGreaterThan(1900);
  });
});
