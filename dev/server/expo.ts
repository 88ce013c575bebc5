import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
