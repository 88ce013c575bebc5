const path = require('node:path');
const maxWorkers = require('./harness/workers.cjs');

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '(jest-)?expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'marked',
  'github-slugger',
  '@jsamr',
  'qr/',
];

/** Android runs every journey. iOS runs those with the acceptance checks and each role's main path. */
const ON_IOS_TOO = [
  'joining',
  'tasks',
  'events',
  'results',
  'incidents',
  'donations',
  'groups',
  'learning',
  'notices',
  'leading',
  'polling-day',
  'unit-codes',
];

const project = (platform, journeys) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/device/*.test.{ts,tsx}', `<rootDir>/journeys/${journeys}.test.{ts,tsx}`],
  testEnvironment: '<rootDir>/harness/jest-environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/harness/jest-mocks.ts'],
  // Looking up a global is slow in Jest's sandbox, and React does it for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'Reflect'],
  transform: {
    '\\.mjs$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.cjs') }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/(nativewind|react-native-css-interop)/(dist/)?babel',
    // These come compiled.
    '/node_modules/react-native-(svg|screens|gesture-handler)/lib/commonjs/.*\\.js$',
    '/harness/jest-(global|environment)',
  ],
});

module.exports = {
  projects: [project('android', '*'), project('ios', `{${ON_IOS_TOO.join()}}`)],
  globalSetup: '<rootDir>/harness/jest-global-setup.cjs',
  globalTeardown: '<rootDir>/harness/jest-global-teardown.cjs',
  testTimeout: 120_000,
  maxWorkers,
  workerIdleMemoryLimit: '2GB',
};
