import { type Readable } from 'node:stream';

import { LinkError } from '../sender';

const START = '\x0b';
const END = '\x1c\r';
const MAX_FRAME_LENGTH = 64 * 1024;

export const frame = (message: string) => START + message + END;

/** The messages of an MLLP stream, however TCP cut or joined them. */
export async function* readFrames(stream: Readable): AsyncGenerator<string, void> {
  let unfinished = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const frames = `${unfinished}${chunk}`.split(END);
    unfinished = frames.pop() ?? '';
    yield* frames.map((framed) => framed.slice(framed.indexOf(START) + 1));
    if (unfinished.length > MAX_FRAME_LENGTH) throw new LinkError('MLLP_FRAME_TOO_LONG');
  }
}
