import net from 'node:net';
import tls from 'node:tls';

import { segment, timestamp } from '../../server/intake/hl7/encoding';
import { frame, readFrames } from '../../server/intake/hl7/framing';
import { listenOnLoopback } from './loopback';

type Reaction = 'AA' | 'AE' | 'AR' | 'CA' | 'ignore' | 'hang up';

interface Options {
  port?: number;
  tls?: tls.TlsOptions;
  react?: (message: string) => Reaction | Promise<Reaction>;
}

/** Stands in for a hospital's HL7 v2 listener. */
export async function startMllpHospital({ port, tls: secure, react = () => 'AA' }: Options = {}) {
  const received: { event?: string; controlId?: string; text: string }[] = [];

  async function converse(socket: net.Socket): Promise<void> {
    for await (const text of readFrames(socket)) {
      const [type, controlId] = text.split('|').slice(8);
      received.push({ event: type?.split('^')[1], controlId, text });
      const reaction = await react(text);
      if (reaction === 'hang up') return;
      if (reaction === 'ignore') continue;
      const header = { 2: '^~\\&', 7: timestamp(new Date()), 9: 'ACK', 11: 'P', 12: '2.5.1' };
      const msh = segment('MSH', { ...header, 10: String(received.length) });
      socket.write(frame(msh + segment('MSA', { 1: reaction, 2: controlId })));
    }
  }

  const accept = (socket: net.Socket) => void converse(socket).catch(() => socket.destroy());
  const server = secure ? tls.createServer(secure, accept) : net.createServer(accept);
  const listener = await listenOnLoopback(server, port);
  const intake = { channel: 'mllp', host: '127.0.0.1', port: listener.port };
  return { ...listener, intake, received };
}
