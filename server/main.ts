import closeWithGrace from 'close-with-grace';

import { exitWith } from './lib/exit';
import { readSettings } from './settings';
import { startServer } from './start';

const CLOSE_TIMEOUT_SECONDS = 30;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { log, close } = await startServer(settings);
  const delay = (settings.SHUTDOWN_DRAIN_SECONDS + CLOSE_TIMEOUT_SECONDS) * 1000;
  closeWithGrace({ delay, logger: false }, async ({ err, signal }) => {
    if (err) log.error({ err }, 'stopping after an error');
    else log.info({ signal }, 'stopping');
    await close();
  });
}

main().catch(exitWith);
