import { Client } from 'pg';

import { writeSchematicAddresses } from '../../dev/geodata/write-schematic';
import { expectNoticesAndWaitsServed, startGeodataServer } from './geodata-server';

let server;
beforeAll(async () => {
  server = await startGeodataServer();
  await writeSchematicAddresses(server.getTempPath('addresses.csv'));
  await server.importFiles({ addresses: [server.getTempPath('addresses.csv')] });
});
afterAll(() => server.close());

const QUERIES_BY_LABEL = {
  'Rue de Carouge 12, 1205 Genève': [
    'Rue de Carouge 12, 1205 Genève',
    '12 rue de Carouge',
    '12, r. de carouge',
    'CAROUGE 12',
    'rue de Caroueg 12',
    'rue deCarouge12',
    'reu de carouge 12',
    'avenue de Carouge 12',
    'Genève, rue de Carouge n° 12',
    'rue de Carouge 12 à Genève',
    'Rue de Carouge 12, CH-1205 Genève, Suisse',
    'rue de Carouge 12, 1200 Genève',
    'rue de Carouge 12c',
    '12 rue de caro',
  ],
  'Rue de Carouge 12bis, 1205 Genève': ['12 bis rue de Carouge', 'rue de carouge 12BIS'],
  'Avenue Louis-Casaï 71, 1216 Cointrin': ['av. louis casai 71', '71 av Casai'],
  'Boulevard de Saint-Georges 36, 1205 Genève': ['bd St-Georges 36', '36 bvd de st george'],
  'Chemin des Grangettes 7, 1224 Chêne-Bougeries': ['ch. des Grangettes 7', 'grangetes 7 geneve'],
  'Rue Ancienne 40, 1227 Carouge': ['rue ancienne 40 carouge GE'],
  'Rue du 31-Décembre 8, 1207 Genève': ['rue du 31 decembre 8', '8 rue du 31-Décembre'],
  'Rue du Rhône 48, 1204 Genève': ['48 rue duRhône, 1204 Genève', '48 rue dubRhône, 1204 Genève'],
  'Rue du Parc 4, 1207 Genève': ['rue du Parc 4', '4 rue du Parc, 1207 Genève'],
  'Route de Chancy 98, 1213 Onex': ['rte de Chancy 98'],
  'Route de Chancy, 1233 Bernex': ['route de chancy bernex', 'route de Chancy 302'],
  'Route de Suisse, 1290 Versoix': ['route de Suisse', 'rte suisse'],
  'Rue du Marché 8, 1227 Carouge': ['rue du marche 8 carouge', '1227 rue du Marché 8'],
  'Rue de Genève 2, 74100 Annemasse': ['2 rue de Genève, Annemasse, France'],
  '74100 Annemasse': ['Annemasse', 'anemasse', 'annem', '74100'],
  '1227 Carouge': ['Carouge'],
  '1205 Genève': ['1205', '1205 geneve'],
  '1218 Le Grand-Saconnex': ['gd saconnex'],
  Genève: ['geneve'],
};

describe.each(Object.entries(QUERIES_BY_LABEL))('%s comes first', (label, queries) => {
  test.each(queries)('for “%s”', async (query) =>
    expect((await server.searchLabels(query))[0]).toBe(label)
  );
});

test('an address keeps its position through the Swiss grid', async () => {
  expect((await server.get('/addresses', { q: 'rue de Carouge 58' })).body[0]).toEqual({
    label: 'Rue de Carouge 58, 1205 Genève',
    lat: 46.1935,
    lng: 6.1437,
  });
});

test('a street name that occurs twice returns both streets', async () => {
  expect(await server.searchLabels('rue du Marché 8')).toEqual([
    'Rue du Marché 8, 1204 Genève',
    'Rue du Marché 8, 1227 Carouge',
  ]);
});

test('a query with two typos is found by trigrams', async () => {
  expect(await server.searchLabels('rue de la Coratterrie 10')).toEqual([
    'Rue de la Corraterie 10, 1204 Genève',
  ]);
});

test('a search returns at most five results', async () => {
  expect(await server.searchLabels('Genève')).toHaveLength(5);
});

test.each(['Bahnhofstrasse 1 Zürich', '9999', '%_', "'); --", '\0\0', '🏠🏠', 'x'.repeat(120)])(
  '%j finds nothing',
  async (query) => {
    expect(await server.searchLabels(query)).toEqual([]);
  }
);

test.each(['', ' a ', 'x'.repeat(121)])('%j is rejected', async (q) => {
  expect((await server.get('/addresses', { q })).body.code).toBe('invalid_request');
});

test('notices and waits are served during a flood of blocked searches', async () => {
  const lockingClient = new Client(server.databaseUrl);
  await lockingClient.connect();
  await lockingClient.query('BEGIN; LOCK address_places');
  const pendingResponses = Array.from({ length: 50 }, () =>
    server.get('/addresses', { q: 'Carouge' })
  );
  try {
    expect((await Promise.race(pendingResponses)).status).toBe(429);
    await expectNoticesAndWaitsServed(server.call);
  } finally {
    await lockingClient.end();
    await Promise.all(pendingResponses);
  }
});
