import { ruleFor, type Badge, type BadgeProgress } from '@townbell/contract/badges';
import type { Write } from '../outbox/item';
import { useListRead, type Read } from './reading';
import { useSave, useSend } from './sending';

export const useBadges = (): Read<BadgeProgress[]> =>
  useListRead({ topic: 'badges', path: '/badges' });

export function useSaveBadge(id?: string): (badge: Omit<Badge, 'id' | 'rule'>) => Promise<Badge> {
  const save = useSave<Badge>('badges', id);
  return ({ name, description, ...goal }) => save({ name, description, rule: ruleFor(goal) });
}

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
