const { availableParallelism } = require('node:os');

const BABEL_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@hookform',
  'lucide-react-native',
  'hono',
  'i18next',
  'react-i18next',
];

function createProject(platform, testMatch) {
  const {
    watchPlugins: _watchPlugins,
    maxWorkers: _maxWorkers,
    passWithNoTests: _passWithNoTests,
    ...preset
  } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[BABEL_PATTERN];
  // The app is built with the React Compiler, which jest-expo leaves off.
  const babelTransform = [
    babelJest,
    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
  ];

  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch,
    testEnvironment: '<rootDir>/test/server-environment.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [BABEL_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '<rootDir>/test/.*\\.mjs$',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/set-up-jest.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/global-setup.mjs',
  globalTeardown: '<rootDir>/test/global-teardown.mjs',
  testTimeout: 180_000,
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('android', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('ios', ['<rootDir>/test/acceptance/*.test.tsx', '<rootDir>/src/adapters/*.test.ts?(x)']),
  ],
};
