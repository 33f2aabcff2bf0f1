import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { OsmElement } from './read-osm';

function xml(name: string, attributes: object, children: string[] = []): string {
  const written = Object.entries(attributes).map(([key, value]) => {
    const text = String(value).replace(/\p{Cc}/gu, ' ');
    return ` ${key}="${text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`)}"`;
  });
  return `<${name}${written.join('')}${children.length ? `>${children.join('')}</${name}` : '/'}>`;
}

function elementXml({ tags = {}, ...element }: OsmElement): string {
  const { type, id } = element;
  const tagList = Object.entries(tags).map(([k, v]) => xml('tag', { k, v }));
  if (type === 'node') return xml(type, { id, lat: element.lat, lon: element.lon }, tagList);
  const parts =
    type === 'way'
      ? element.refs.map((ref) => xml('nd', { ref }))
      : element.members.map((member) => xml('member', member));
  return xml(type, { id }, [...parts, ...tagList]);
}

/** The engine wants nodes, then ways, then relations, each in rising order of id. */
export async function writeOsm(file: string, elements: Iterable<OsmElement>): Promise<void> {
  await pipeline(function* () {
    yield '<osm version="0.6">\n';
    for (const element of elements) yield `${elementXml(element)}\n`;
    yield '</osm>\n';
  }, createWriteStream(file));
}
