import type { PointsEntry } from '@townbell/contract/points';
import { usePagedRead, type PagedRead } from './reading';

export const usePointsHistory = (): PagedRead<PointsEntry> =>
  usePagedRead({ topic: 'points', path: '/me/points' });
