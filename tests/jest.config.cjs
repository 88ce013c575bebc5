const path = require('node:path');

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

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/{journeys,device}/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/harness/jest-environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/harness/jest-mocks.ts'],
  transform: {
    '\\.mjs$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.cjs') }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/(nativewind|react-native-css-interop)/(dist/)?babel',
    '/harness/jest-(global|environment)',
  ],
});

module.exports = {
  projects: [project('android'), project('ios')],
  globalSetup: '<rootDir>/harness/jest-global-setup.cjs',
  globalTeardown: '<rootDir>/harness/jest-global-teardown.cjs',
  testTimeout: 120_000,
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  workerIdleMemoryLimit: '2GB',
};
