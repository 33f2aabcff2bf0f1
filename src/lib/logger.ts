import { consoleTransport, logger } from 'react-native-logs';

const log = logger.createLogger({ transport: consoleTransport, severity: 'warn' });

/**
 * For faults, not for expected failures such as being offline.
 * Logs the error's kind only: its message may quote what was being read or sent.
 */
export function logFault(task: string, error: unknown): void {
  const { code, name } = Object(error) as { code?: string; name?: string };
  log.warn(`Could not ${task} (${code ?? name})`);
}

export async function succeeds(task: string, work: Promise<unknown>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    logFault(task, error);
    return false;
  }
}
