import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import manifest from '../server/package.json';

const server = path.join(__dirname, '../server');
const outdir = path.join(server, 'dist');

// The contract is TypeScript, so it is bundled. The server's other dependencies are installed.
const external = Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }).filter(
  (name) => name !== '@balise/contract'
);

rmSync(outdir, { recursive: true, force: true });
buildSync({
  absWorkingDir: server,
  entryPoints: ['main.ts', 'admin.ts', 'routing/engine-process.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  external,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
copyFileSync(path.join(server, 'geodata/time-zone.sqlite'), path.join(outdir, 'time-zone.sqlite'));
