import type { Home } from '@townbell/contract/home';
import { useRead, type Read, type Source } from './reading';

export const HOME: Source = { topic: 'home', path: '/home', essential: true };

export const useHome = (): Read<Home> => useRead(HOME);
