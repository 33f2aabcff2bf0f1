import { spawn } from 'node:child_process';
import path from 'node:path';

import { ensureDemoGeodata } from './geodata/ensure';
import { seedDemoHospitals } from './hospital/seed';
import { waitUntilServing } from './processes';

interface DemoServerOptions {
  databaseUrl: string;
  geodataDir: string;
  port: number;
}

/** Seeds the demo departments and geodata, then spawns the unmodified production server. */
export async function startDemoServer({ databaseUrl, geodataDir, port }: DemoServerOptions) {
  await seedDemoHospitals(databaseUrl);
  await ensureDemoGeodata({ databaseUrl, geodataDir });
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '..'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: databaseUrl,
      GEODATA_DIR: geodataDir,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  });
  process.once('exit', () => server.kill());
  const url = `http://127.0.0.1:${port}`;
  await waitUntilServing(server, `${url}/health/ready`);
  return { url, server };
}
