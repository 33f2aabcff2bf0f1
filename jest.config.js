const aliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' };
const generated = ['<rootDir>/\\.cache/', '<rootDir>/(server/|dev/)?dist/'];

const PHONE_SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gluestack-ui',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];
const ESM_ONLY_PACKAGES = ['fastify-type-provider-zod', 'osm-pbf-parser-node'];

// A `.test.tsx` file runs as each phone platform, an `.android.test.tsx` file as Android only, and a
// `.test.ts` file in plain Node.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.css$': '<rootDir>/test/support/screens/css-transformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${PHONE_SOURCE_PACKAGES.join('|')})`,
    'node_modules/@react-native/babel-preset/',
    'node_modules/react-native-reanimated/plugin/',
  ],
  moduleNameMapper: aliases,
  modulePathIgnorePatterns: generated,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/ci/'],
      transform: { '\\.m?[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [`node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
      moduleNameMapper: aliases,
      modulePathIgnorePatterns: generated,
    },
    { ...phone('ios'), testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test\\.tsx$'] },
    phone('android'),
  ],
};
