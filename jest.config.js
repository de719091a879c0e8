const ESM_PACKAGES = [
  'birpc',
  'foliate-js',
  '@exodus',
  '@noble',
  '@sqlite.org',
  '@zip.js',
  'jose',
  'cookie',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')})/)`,
    '/engine/dist/',
  ];
}

const roots = ['contracts', 'engine/src', 'frontend/src', 'server', 'dev', 'test'].map(
  (directory) => `<rootDir>/${directory}`,
);

module.exports = {
  testTimeout: 60_000,
  // Importing the Sentry SDK starts an interval that it never clears.
  forceExit: true,
  projects: [
    {
      displayName: 'unit',
      roots,
      testMatch: ['**/*.tests.ts'],
      // Each global lookup crosses the vm context, which slows pixel loops.
      sandboxInjectedGlobals: ['Math'],
      transform: {
        '\\.(tsx?|m?js)$': [
          '@swc/jest',
          { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
        ],
      },
      transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
      setupFiles: ['<rootDir>/test/support/configure-property-tests.ts'],
    },
    {
      displayName: 'component',
      preset: 'jest-expo',
      roots,
      testMatch: ['**/*.tests.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }],
        '\\.mjs$': '@swc/jest',
      },
      transformIgnorePatterns: createIgnorePatterns([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
  ],
};
