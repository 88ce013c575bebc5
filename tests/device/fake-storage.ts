import { disk } from './fake-file-system.ts';

// Importing this file first gives each test an empty disk, and fakes of all that sealing needs.

jest.mock('expo-file-system', () => require('./fake-file-system.ts'));
jest.mock('expo-crypto', () => require('./fake-crypto.ts'));
jest.mock('expo-secure-store');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});
