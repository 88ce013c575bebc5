import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem, Write } from '../outbox/item';
import { useIsOnline, useUserSession } from '../session/context';

/** The items in the outbox that pass `test`, oldest first. */
export const useQueued = (test: (item: OutboxItem) => boolean = () => true): OutboxItem[] =>
  useStore(
    useUserSession().outbox.queue.state,
    useShallow(({ items }) => items.filter(test)),
  );

export const useQueuedFor = (subject: string): OutboxItem[] =>
  useQueued((item) => item.subject === subject);

/** The user's latest action on a record that the server has not yet confirmed or refused. */
export const usePendingAction = (subject: string): OutboxItem | undefined =>
  useQueued((item) => item.subject === subject && item.words !== 'refused').at(-1);

/** The actions on a record that could not be sent at once. */
export function useHeldUpFor(subject: string): OutboxItem[] {
  const isOnline = useIsOnline();
  return useQueued(
    (item) =>
      item.subject === subject && item.words === 'waiting' && (item.attempts > 0 || !isOnline),
  );
}

/** How much of the item's current file has gone, while one is going. */
export const useUploadFraction = (clientId: string): number | undefined =>
  useStore(useUserSession().outbox.queue.state, ({ upload }) =>
    upload?.clientId === clientId ? upload.fraction : undefined,
  );

export function useEnqueue(): (write: Write) => Promise<void> {
  const { outbox } = useUserSession();
  return (write) => outbox.add(write);
}
