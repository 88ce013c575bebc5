import type { Badge, BadgeProgress } from '@townbell/contract/badges';
import type { Write } from '../outbox/item';
import { useListRead, useRecordRead, type Read } from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useSend } from './sending';

export const useBadges = (): Read<BadgeProgress[]> =>
  useListRead({ topic: 'badges', path: '/badges' });

export const useBadge = (id: string): Read<Badge> => useRecordRead('badges', '/badges', id);

export const useBadgeApi = (): RecordApi<Badge> => useRecordApi('/badges', 'badges');

export function useDeleteBadge(): (id: string) => Promise<Badge> {
  const send = useSend('badges');
  return (id) => send('delete', `/badges/${id}`);
}

export const acknowledgeBadge = ({ id, name }: Badge): Write => ({
  kind: 'badge.seen',
  title: `Badge received: ${name}`,
  path: `/badges/${id}/seen`,
  topics: ['badges'],
});
