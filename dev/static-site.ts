import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo } from 'node:net';

import sirv from 'sirv';

import createApiProxy from './api-proxy';
import { spawnExpo } from './expo';

/** Writes a minified web build of the dev entry to `outputDirectory`, an absolute path. */
export async function exportSite(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}

/** Serves `siteDirectory` on a random loopback port, and proxies /api to `apiUrl`. */
export async function serveSite(siteDirectory: string, apiUrl: string) {
  const serveFile = sirv(siteDirectory, { single: true, dotfiles: true });
  const apiProxy = createApiProxy(apiUrl);
  const server = createServer((request, response) =>
    apiProxy(request, response, () => serveFile(request, response))
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
