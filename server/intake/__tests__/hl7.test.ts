import { Readable } from 'node:stream';

import { formattedText, text, timestamp } from '../hl7/encoding';
import { frame, readFrames } from '../hl7/framing';

async function framesIn(chunks) {
  const frames = [];
  for await (const message of readFrames(Readable.from(chunks))) frames.push(message);
  return frames;
}

test('typed text can start no field, segment or frame, and erase nothing', () => {
  expect(text('|^~\\&')).toBe('\\F\\\\S\\\\R\\\\E\\\\T\\');
  expect(text('a\x1c\r\x0bb')).toBe('a   b');
  expect(text('""')).toBe('\\X2222\\');
  expect(formattedText('a\r\nPID|1\n\\.br\\')).toBe('a\\.br\\PID\\F\\1\\.br\\\\E\\.br\\E\\');
});

test.each([
  ['2027-01-07T23:30:59Z', '20270108003059+0100'],
  ['2027-10-31T00:30:05Z', '20271031023005+0200'],
  ['2027-10-31T01:30:05Z', '20271031023005+0100'],
])('%s is written in Geneva’s time', (instant, written) => {
  expect(timestamp(new Date(instant))).toBe(written);
});

test('frames are read wherever the stream is cut', async () => {
  const bytes = Buffer.from(frame('Zoé\r') + frame('🥜\r'));
  for (let cut = 1; cut <= bytes.length; cut += 1) {
    const chunks = [bytes.subarray(0, cut), bytes.subarray(cut)];
    expect(await framesIn(chunks)).toEqual(['Zoé\r', '🥜\r']);
  }
});

test('a frame that never ends is given up', async () => {
  await expect(framesIn([Buffer.alloc(100_000, 'x')])).rejects.toThrow('MLLP_FRAME_TOO_LONG');
});
