import type { Home } from '@townbell/contract/home';
import { useRead, type Read } from './reading';

export const useHome = (): Read<Home> => useRead({ topic: 'home', path: '/home', essential: true });
