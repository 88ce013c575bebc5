import type { ReactNode } from 'react';
import { isDelivered, isRefused, type OutboxItem } from '../../outbox/item';
import { Pill, type PillProps } from '../ui/Pill';

function statusOf(item: OutboxItem): PillProps {
  if (isRefused(item))
    return { tone: 'bad', label: item.words === 'refused' ? 'Not accepted' : 'File not accepted' };
  if (isDelivered(item)) return { tone: 'good', label: 'Sent' };
  if (item.words === 'waiting') return { tone: 'caution', label: 'Waiting to send' };
  return {
    tone: 'note',
    label: item.parentKind === 'group' ? 'Document waiting to send' : 'Photo waiting to send',
  };
}

export function QueuedPill({ item }: { item: OutboxItem }): ReactNode {
  return <Pill {...statusOf(item)} />;
}
