import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';
import tls from 'node:tls';

import { type MllpIntake } from '../intake-schema';
import { type Answer, LinkError, type Message, type Sender } from '../sender';
import { readTlsFiles } from '../tls';
import { adtOf, controlIdOf } from './adt';
import { frame, readFrames } from './framing';

// Firewalls forget idle connections without telling either end.
const IDLE_MS = 30_000;
// A relay with nothing behind it, or a peer that dislikes our certificate, accepts and then hangs up.
const PROBE_HOLD_MS = 250;

async function connect({ host, port, tls: files }: MllpIntake, signal: AbortSignal) {
  const servername = net.isIP(host) ? undefined : host;
  const socket = files
    ? tls.connect({ host, port, servername, ...(await readTlsFiles(files)) })
    : net.connect({ host, port });
  const destroy = () => socket.destroy();
  socket.setNoDelay().on('error', destroy).on('timeout', destroy);
  try {
    await once(socket, files ? 'secureConnect' : 'connect', { signal });
  } catch (error) {
    destroy();
    throw error;
  }
  return { socket, frames: readFrames(socket) };
}
type Connection = Awaited<ReturnType<typeof connect>>;

function answerIn(ack: string, controlId: string): Answer | undefined {
  const [, code, answeredId] = /^MSA\|([AC][AER])\|?([^|\r\n]*)/m.exec(ack) ?? [];
  if (!code) return undefined;
  const accepted = code.endsWith('A');
  // A receiver that could not parse the message cannot echo its id.
  return answeredId === controlId || (!accepted && !answeredId) ? { accepted, code } : undefined;
}

export function createMllpSender(site: MllpIntake): Sender {
  let kept: Connection | undefined;
  const close = () => void kept?.socket.destroy();

  async function exchange({ socket, frames }: Connection, message: Message, deadline: AbortSignal) {
    const giveUp = () => socket.destroy(new LinkError('MLLP_NO_ACK'));
    deadline.addEventListener('abort', giveUp);
    try {
      socket.setTimeout(0).write(frame(adtOf(message, site)));
      for (let ack = await frames.next(); !ack.done; ack = await frames.next()) {
        const answer = answerIn(ack.value, controlIdOf(message));
        if (answer) return answer;
      }
      throw new LinkError('MLLP_CLOSED');
    } finally {
      deadline.removeEventListener('abort', giveUp);
      socket.setTimeout(IDLE_MS);
    }
  }

  return {
    async send(message, deadline) {
      if (kept?.socket.writable) {
        try {
          return await exchange(kept, message, deadline);
        } catch (error) {
          // Otherwise the receiver may be one that hangs up after each message.
          if (deadline.aborted) throw error;
        }
      }
      close();
      kept = await connect(site, deadline);
      return exchange(kept, message, deadline);
    },
    async probe(deadline) {
      close();
      const { socket } = await connect(site, deadline);
      socket.resume();
      await setTimeout(PROBE_HOLD_MS);
      const held = socket.writable;
      socket.destroy();
      if (!held) throw new LinkError('MLLP_CLOSED');
    },
    close,
  };
}
