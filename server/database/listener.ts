import { Client, escapeIdentifier } from 'pg';

import { connectionOptions } from './connection';

/** Calls `onNotify` for each NOTIFY on `channel`. Call `connect` again to mend a lost connection. */
export function createListener(url: string, channel: string, onNotify: () => void) {
  let current: Client | undefined;

  async function connect(): Promise<void> {
    if (current) return;
    const client = new Client(connectionOptions(url));
    const drop = () => {
      if (current === client) current = undefined;
      void client.end();
    };
    current = client.on('notification', onNotify).on('error', drop);
    try {
      await client.connect();
      await client.query(`LISTEN ${escapeIdentifier(channel)}`);
    } catch (error) {
      drop();
      throw error;
    }
  }

  return { connect, close: async () => current?.end() };
}
