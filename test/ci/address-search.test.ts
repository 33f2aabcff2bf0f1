import { readFileSync } from 'node:fs';

import { foldText } from '@balise/contract/text';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { startGeodataServer } from '../routing/geodata-server';
import { getSamplePath } from './geodata-samples';

const QUERY_COUNT = 500;
const SEED = Number(process.env.ADDRESS_SEED ?? 1);

const TYPOS = {
  deletion: (text, index) => text.slice(0, index) + text.slice(index + 1),
  insertion: (text, index, letter) => text.slice(0, index) + letter + text.slice(index),
  substitution: (text, index, letter) => text.slice(0, index) + letter + text.slice(index + 1),
  transposition: (text, index) =>
    text.slice(0, index) + text.charAt(index + 1) + text[index] + text.slice(index + 2),
};

const QUERY_FORMS = {
  'street and number': (row, addTypo) => `${addTypo(row.STN_LABEL)} ${row.ADR_NUMBER}`,
  'number, street and locality': (row, addTypo) =>
    `${row.ADR_NUMBER} ${addTypo(`${row.STN_LABEL}, ${row.ZIP_LABEL}`)}`,
};

const addressFile = getSamplePath('addresses.csv');
const numberedRows = parse(readFileSync(addressFile), {
  bom: true,
  columns: true,
  delimiter: ';',
}).filter((row) => row.ADR_NUMBER);

const normalizeLabel = (label) => foldText(label).replace(/ ge$|[^a-z0-9]/g, '');

function sampleQueries(formatQuery) {
  const arbitraryQuery = fc
    .record({
      row: fc.constantFrom(...numberedRows),
      applyTypo: fc.constantFrom(...Object.values(TYPOS)),
      index: fc.nat(),
      letter: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
    })
    .map(({ row, applyTypo, index, letter }) => ({
      query: formatQuery(row, (text) => applyTypo(text, index % text.length, letter)),
      correctQuery: formatQuery(row, (text) => text),
      expectedLabel: `${row.STN_LABEL} ${row.ADR_NUMBER}, ${row.ZIP_LABEL}`,
    }))
    .filter(({ query, correctQuery }) => foldText(query) !== foldText(correctQuery));
  return fc.sample(fc.noBias(arbitraryQuery), { numRuns: QUERY_COUNT, seed: SEED });
}

let server;
beforeAll(async () => {
  server = await startGeodataServer();
  await server.importFiles({ addresses: [addressFile] });
});
afterAll(() => server.close());

test.each(Object.entries(QUERY_FORMS))(
  'with one typo in %s, 95% rank first and 99% in the top five',
  async (form, formatQuery) => {
    const ranks = [];
    for (const { query, expectedLabel } of sampleQueries(formatQuery)) {
      const labels = await server.searchLabels(query);
      ranks.push(labels.map(normalizeLabel).indexOf(normalizeLabel(expectedLabel)));
    }
    const firstShare = ranks.filter((rank) => rank === 0).length / QUERY_COUNT;
    const topFiveShare = ranks.filter((rank) => rank >= 0).length / QUERY_COUNT;
    console.log(`${form}, seed ${SEED}: first ${firstShare}, top five ${topFiveShare}`);
    expect(firstShare).toBeGreaterThanOrEqual(0.95);
    expect(topFiveShare).toBeGreaterThanOrEqual(0.99);
  }
);
