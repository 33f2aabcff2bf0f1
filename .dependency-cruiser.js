// A layer may import only from the layers that follow it.
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'api',
  'triage',
  'lib',
  'models',
  'translations',
];
const TEST_FILES = '/__tests__/';

function forbidImports(name, fromPath, toPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: TEST_FILES },
    to: { path: toPath },
  };
}

const layerRules = APP_LAYERS.slice(1).map((layer) => {
  const higherLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  return forbidImports(
    `${layer}-imports-upwards`,
    `^src/${layer}/`,
    `^src/(${higherLayers.join('|')})/`
  );
});

module.exports = {
  forbidden: [
    { name: 'import-cycle', severity: 'error', from: {}, to: { circular: true } },
    { name: 'unresolved-import', severity: 'error', from: {}, to: { couldNotResolve: true } },
    ...layerRules,
    forbidImports(
      'product-imports-tooling',
      '^(index\\.ts|src/|server/|contract/)',
      `^(dev|test|bench|tools)/|${TEST_FILES}`
    ),
    forbidImports('app-imports-server', '^(index\\.ts|src/)', '^server/'),
    forbidImports('server-imports-app', '^server/', '^src/'),
    forbidImports('contract-imports-consumer', '^contract/', '^(src|server)/'),
    forbidImports('triage-imports-react', '^src/triage/', 'node_modules/(react|expo)'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|dev)/(dist|\\.expo)/|expo-env\\.d\\.ts$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
