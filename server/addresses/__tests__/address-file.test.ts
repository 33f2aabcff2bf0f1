import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readAddressFile } from '../address-file';

const tempDirectory = mkdtempSync(path.join(tmpdir(), 'balise-addresses-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

function readContent(content) {
  writeFileSync(path.join(tempDirectory, 'a.csv'), content);
  return readAddressFile(path.join(tempDirectory, 'a.csv'), () => {});
}

const HEADER = 'STN_LABEL;ADR_NUMBER;ZIP_LABEL;COM_NAME;ADR_STATUS;ADR_EASTING;ADR_NORTHING\n';
const ROW = 'Rue du Marché;12A;1227 Carouge GE;Carouge (GE);real;2499780.5;1115560.0\n';
const CLEAN = HEADER + ROW;

test.each([
  ['as published', `\uFEFF${CLEAN}`],
  ['with Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['with commas', CLEAN.replaceAll(';', ',')],
  ['with tabs', CLEAN.replaceAll(';', '\t')],
  ['with every cell quoted', CLEAN.replace(/[^;\n]+/g, '"$&"')],
  ['with a title and empty rows', `Adresses, 2027\n\n${HEADER};;;;;;\n${ROW}\n`],
  ['with a lower-case header', HEADER.toLowerCase() + ROW],
  ['with a spreadsheet’s numbers', CLEAN.replace('2499780.5', "2'499'780,5")],
  ['with a planned building', CLEAN + ROW.replace('real', 'planned')],
  ['with a row in Bern', `${CLEAN}Bundesplatz;3;3011 Bern;Bern;real;2600420;1199520\n`],
])('swisstopo’s file reads the same %s', async (_form, content) => {
  expect(await readContent(content)).toEqual([
    {
      street: 'Rue du Marché',
      house: { number: 12, suffix: 'a' },
      postcode: '1227',
      locality: 'Carouge',
      commune: 'Carouge',
      lat: expect.closeTo(46.1839, 3),
      lng: expect.closeTo(6.1404, 3),
    },
  ]);
});

test.each([
  ['12 bis', { number: 12, suffix: 'bis' }],
  ['31.1', { number: 31, suffix: '.1' }],
  ['12.0', { number: 12, suffix: '' }],
  ["1'250", { number: 1250, suffix: '' }],
  ['', undefined],
])('adr_number %j is read as %j', async (text, expected) => {
  const [{ house }] = await readContent(CLEAN.replace('12A', text));
  expect(house).toEqual(expected);
});

const FRENCH_HEADER = 'id;numero;rep;nom_voie;code_postal;nom_commune;lon;lat\n';

test.each([
  ['1250.0', '1210.0'],
  ['1 250', '1 210'],
])(
  'a spreadsheet’s numero %j and code_postal %j are read as integers',
  async (number, postcode) => {
    const rows = await readContent(
      `${FRENCH_HEADER}1;${number};bis;Rue de Gex;${postcode};Ferney-Voltaire;6,108;46,256`
    );
    expect(rows).toMatchObject([{ house: { number: 1250, suffix: 'bis' }, postcode: '01210' }]);
  }
);

test('the Base Adresse Nationale is read and clipped to the region', async () => {
  const rows = await readContent(
    FRENCH_HEADER +
      '1;2;bis;Rue de Genève;74100;Annemasse;6.2338;46.1934\n' +
      '2;1;;Rue Royale;74000;Annecy;6.124;45.9\n'
  );
  expect(rows).toMatchObject([
    {
      street: 'Rue de Genève',
      house: { number: 2, suffix: 'bis' },
      postcode: '74100',
      lat: 46.1934,
    },
  ]);
});

test.each([
  ['a.csv has no column adr_easting', CLEAN.replace('ADR_EASTING', 'X')],
  ['a.csv, line 2: adr_easting "east" is not a number', CLEAN.replace('2499780.5', 'east')],
  ['is not a Swiss position in EPSG:2056', CLEAN.replace('2499780.5', '499780.5')],
  ['a.csv, line 3: 2 cells where the header has 7', `${CLEAN}Rue Neuve;1`],
  ['is not a postcode and a locality', CLEAN.replace('1227 ', '')],
  ['column stn_label is empty in every row', CLEAN.replace('Rue du Marché', '')],
  ['contains a control character', CLEAN.replace('Rue', '\u001b[32mRue')],
  ['numero "1,250" is not an integer', `${FRENCH_HEADER}1;1,250;;Rue de Gex;01210;Ferney;6.1;46.2`],
  ['has no address in the Geneva region', HEADER],
  ['is not UTF-8 text', Buffer.from(CLEAN, 'latin1')],
  ['is not UTF-8 text', Buffer.from(CLEAN, 'utf16le')],
])('an invalid file is rejected with “%s”', async (expectedMessage, content) => {
  await expect(readContent(content)).rejects.toThrow(expectedMessage);
});
