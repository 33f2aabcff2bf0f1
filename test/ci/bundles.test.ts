import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const { EXPORT_DIR } = process.env;
if (!EXPORT_DIR) {
  throw new Error(
    'EXPORT_DIR must name the output of `expo export --source-maps --dump-assetmap`.'
  );
}

const ROUTER_ASSET_DIRECTORY = 'node_modules/expo-router/assets/';
const MAX_ROUTER_ASSET_BYTES = 32_000;
// ASCII only: Hermes stores other strings as UTF-16, and the minifier escapes them.
const DEMO_STRINGS = ['test-key-', 'local-push-token', 'balise.secure.', 'Grangettes'];

const readExportFile = (file) => readFileSync(path.join(EXPORT_DIR, file));
const readExportJson = (file) => JSON.parse(readExportFile(file).toString());

describe.each(['ios', 'android'])('the production %s bundle', (platform) => {
  const { bundle: bundlePath } = readExportJson('metadata.json').fileMetadata[platform];
  const bundle = readExportFile(bundlePath);
  const { sources, sourcesContent } = readExportJson(`${bundlePath}.map`);

  test('contains the production entry and the screens', () => {
    expect(sources).toEqual(expect.arrayContaining(['/index.ts', '/src/app/index.tsx']));
  });

  test('contains the compiled NativeWind styles', () => {
    expect(bundle.includes('--emergency')).toBe(true);
  });

  test('contains no development, test or server file', () => {
    const forbiddenPath = /^\/(dev|test|bench|tools|server)\/|^\/(src|contract)\/.*__tests__/;
    expect(sources.filter((source) => forbiddenPath.test(source))).toEqual([]);
  });

  test('contains no demo key or demo department', () => {
    expect(bundle.includes('HUG Urgences adultes')).toBe(true);
    expect(DEMO_STRINGS.filter((text) => bundle.includes(text))).toEqual([]);
  });

  test('contains no demo banner', () => {
    const findSources = (text) =>
      sources.filter((_, index) => sourcesContent[index]?.includes(text));
    expect(findSources('Fièvre')).not.toEqual([]);
    expect(findSources('Données de démonstration')).toEqual([]);
  });
});

describe('the exported assets', () => {
  const files = Object.values(readExportJson('assetmap.json')).flatMap(({ files }) => files);
  const isRouterAsset = (file) => file.includes(ROUTER_ASSET_DIRECTORY);

  // The app's fonts and icons are native resources: test/native checks them.
  test('include no font or image beside expo-router’s icons', () => {
    expect(files.filter((file) => !isRouterAsset(file))).toEqual([]);
  });

  // expo-router imports these unconditionally, for headers and pages that the app never shows.
  test('include at most 32 kB of expo-router’s icons', () => {
    const sizes = files.filter(isRouterAsset).map((file) => statSync(file).size);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(MAX_ROUTER_ASSET_BYTES);
  });
});
