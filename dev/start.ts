import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { getPort } from 'get-port-please';

import { openDemoDatabase } from './demo-database';
import { startDemoServer } from './demo-server';
import { spawnExpo } from './expo';
import { startSimulator } from './hospital/simulator';
import { waitUntilServing } from './processes';

const findFreePort = (port: number) =>
  getPort({ port, portRange: [port, port + 100], host: '127.0.0.1' });

// Demo geodata must stay out of the default GEODATA_DIR, which the production server reads.
const defaultGeodataDir = existsSync('geodata/current.json') ? 'geodata' : '.cache/geodata';

async function main(): Promise<void> {
  const { url: apiUrl, server } = await startDemoServer({
    databaseUrl: await openDemoDatabase(),
    geodataDir: process.env.GEODATA_DIR ?? defaultGeodataDir,
    port: await findFreePort(Number(process.env.PORT ?? 3000)),
  });
  await startSimulator(apiUrl);

  const appPort = await findFreePort(8081);
  const appUrl = `http://localhost:${appPort}`;
  const hostFlags = process.argv.includes('--phone') ? ['--lan', '--dev-client'] : ['--localhost'];
  const app = spawnExpo(['start', '--port', String(appPort), ...hostFlags], {
    env: { API_URL: apiUrl },
  });
  process.once('exit', () => app.kill());
  await waitUntilServing(app, appUrl);

  console.log(`\nOpen ${appUrl} (demo data; the first load takes a while).`);
  console.log(`The server is at ${apiUrl}. Ctrl-C stops everything.\n`);
  const [exitCode] = await Promise.race([once(server, 'exit'), once(app, 'exit')]);
  process.exit(exitCode ?? 1);
}

// The exit handlers kill the child processes; the simulator runs in this process.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
