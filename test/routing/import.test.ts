import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { writeSwisstopoCsv } from '../../dev/geodata/file-formats';
import { writeSchematicRoads, writeSchematicTimetable } from '../../dev/geodata/write-schematic';
import { readNetwork, timetableState } from '../../server/geodata/network';
import { getDateInDays } from './dates';
import { describeWithEngine, getInstructions, startGeodataServer } from './geodata-server';

const createRoadXml = (longitude) => `<osm version="0.6">
  <node id="1" lat="46.4" lon="${longitude}"/><node id="2" lat="46.41" lon="${longitude}"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/></way>
</osm>`;

let server, addressFile;
beforeAll(async () => {
  server = await startGeodataServer();
  await server.ensureSchematic();
  addressFile = server.getTempPath('nyon.csv');
  await writeSwisstopoCsv(addressFile, [
    { label: 'Rue Neuve 1, 1260 Nyon', lat: 46.38, lng: 6.24 },
  ]);
});
afterAll(() => server.close());

test('an import without files is rejected', async () => {
  await expect(server.importFiles({})).rejects.toThrow('Give at least one of');
});

test('a missing file is rejected', async () => {
  await expect(server.importFiles({ osm: server.getTempPath('absent.pbf') })).rejects.toThrow(
    'absent.pbf is not a file'
  );
});

describeWithEngine('imports while the schematic network is in service', () => {
  test.each([
    ['osm', 'empty.osm.pbf', '', 'empty.osm.pbf is empty'],
    ['osm', 'page.osm.pbf', '<html>Not found</html>', 'is not a valid OpenStreetMap PBF file'],
    [
      'osm',
      'truncated.osm',
      createRoadXml(6.2).slice(0, 100),
      'is not a valid OpenStreetMap XML file',
    ],
    ['osm', 'ticino.osm', createRoadXml(8.8), 'has no road in the Geneva region'],
    ['osm', 'nyon.osm', createRoadXml(6.2), 'The roads give no car route across the centre'],
    ['gtfs', 'feed.zip', 'PK', 'A timetable needs roads'],
  ])(
    '--%s %s is rejected, and the data in service stays',
    async (option, name, content, expectedMessage) => {
      const entriesBefore = await readdir(server.geodataDir);
      await writeFile(server.getTempPath(name), content);

      const files = { [option]: server.getTempPath(name), addresses: [addressFile] };
      await expect(server.importFiles(files)).rejects.toThrow(expectedMessage);

      expect(await readdir(server.geodataDir)).toEqual(entriesBefore);
      expect((await server.getRoute()).status).toBe(200);
      expect(await server.searchLabels('Annemasse')).toEqual(['74100 Annemasse']);
    }
  );

  test('an invalid second address file is rejected, and the addresses in service stay', async () => {
    const invalidFile = server.getTempPath('page.csv');
    await writeFile(invalidFile, '<html>Not found</html>');
    await expect(server.importFiles({ addresses: [addressFile, invalidFile] })).rejects.toThrow(
      'page.csv has no column stn_label'
    );
    expect(await server.searchLabels('Annemasse')).toEqual(['74100 Annemasse']);
  });

  test('the demo set-up keeps an up-to-date network', async () => {
    const network = await readNetwork(server.geodataDir);
    await server.ensureSchematic();
    expect(await readNetwork(server.geodataDir)).toEqual(network);
  });

  test('the demo set-up rebuilds a network whose timetable is ending', async () => {
    const network = await readNetwork(server.geodataDir);
    network.timetable.lastDate = getDateInDays(1);
    await writeFile(path.join(server.geodataDir, 'current.json'), JSON.stringify(network));
    await server.ensureSchematic();
    expect(timetableState(await readNetwork(server.geodataDir), Date.now())).toBe('ok');
  });
});

describeWithEngine('an operator’s import into a running server', () => {
  const RENAMED_STREET_STEP = 'Tournez à gauche sur la route Dupont & Fils.';
  const getCarInstructions = async () => getInstructions((await server.getRoute()).body);
  let messages;

  beforeAll(async () => {
    const osm = server.getTempPath('operator.osm');
    await writeSchematicRoads(osm);
    await writeFile(
      osm,
      (await readFile(osm, 'utf8')).replace('Route de Meyrin', 'Route Dupont &amp; Fils')
    );
    messages = await server.importFiles({ osm, addresses: [addressFile] });
    // A later `npm run dev` must not restore the schematic data.
    await server.ensureSchematic();
  });

  test('reports its progress', () => {
    expect(messages).toEqual(
      expect.arrayContaining(['nyon.csv: 1 addresses in the region', 'Building the routing tiles'])
    );
  });

  test('replaces the schematic roads', async () => {
    expect(await getCarInstructions()).toContain(RENAMED_STREET_STEP);
  });

  test('replaces the schematic addresses', async () => {
    expect(await server.searchLabels('rue Neuve 1')).toEqual(['Rue Neuve 1, 1260 Nyon']);
    expect(await server.searchLabels('Annemasse')).toEqual([]);
  });

  test('drops the schematic timetable', async () => {
    expect((await server.getRoute({ mode: 'transit' })).status).toBe(503);
  });

  test('rejects a truncated GTFS zip', async () => {
    const gtfs = server.getTempPath('truncated.zip');
    await writeFile(gtfs, 'PK');
    await expect(server.importFiles({ gtfs })).rejects.toThrow(
      'truncated.zip is not a valid zip file'
    );
  });

  describe('followed by an import of a timetable only', () => {
    beforeAll(async () => {
      const gtfs = server.getTempPath('operator.zip');
      await writeSchematicTimetable(gtfs);
      await server.importFiles({ gtfs });
    });

    test('serves transit routes', async () => {
      expect((await server.getRoute({ mode: 'transit' })).status).toBe(200);
    });

    test('keeps the roads', async () => {
      expect(await getCarInstructions()).toContain(RENAMED_STREET_STEP);
    });

    test('keeps only the last two builds', async () => {
      const entries = await readdir(server.geodataDir);
      expect(entries.filter((name) => name.startsWith('network-'))).toHaveLength(2);
    });
  });
});
