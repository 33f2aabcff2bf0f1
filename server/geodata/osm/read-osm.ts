import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';
import { SaxesParser } from 'saxes';

interface Member {
  type: string;
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: Record<string, string> } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

type OnElement = (element: OsmElement) => void;

// Fed by hand, because the parser throws from `write`, where a pipe would crash the process.
async function readPbf(file: string, onElement: OnElement) {
  const parser = new OSMTransform();
  for await (const chunk of createReadStream(file)) {
    parser.write(chunk);
    for (let batch; (batch = parser.read());) batch.forEach(onElement);
  }
  await finished(parser.end().resume());
}

async function readXml(file: string, onElement: OnElement) {
  const parser = new SaxesParser();
  let element: OsmElement | undefined;
  parser.on('opentag', ({ name, attributes }) => {
    const { id, lat, lon, ref, type = '', role = '', k = '', v = '' } = attributes;
    const base = { id: Number(id), tags: {} };
    if (name === 'node') element = { ...base, type: name, lat: Number(lat), lon: Number(lon) };
    else if (name === 'way') element = { ...base, type: name, refs: [] };
    else if (name === 'relation') element = { ...base, type: name, members: [] };
    else if (name === 'tag' && element?.tags) element.tags[k] = v;
    else if (name === 'nd' && element?.type === 'way') element.refs.push(Number(ref));
    else if (name === 'member' && element?.type === 'relation') {
      element.members.push({ type, ref: Number(ref), role });
    }
  });
  parser.on('closetag', ({ name }) => {
    if (name === element?.type) onElement(element);
  });
  for await (const chunk of createReadStream(file, 'utf8')) parser.write(chunk);
  parser.close();
}

export async function readOsm(file: string, onElement: OnElement): Promise<void> {
  const isPbf = /\.pbf$/i.test(file);
  await (isPbf ? readPbf : readXml)(file, onElement).catch((cause: Error) => {
    const format = isPbf ? 'PBF' : 'XML';
    throw new Error(`${file} is not a valid OpenStreetMap ${format} file: ${cause.message}`);
  });
}
