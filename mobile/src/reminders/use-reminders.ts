import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMyEvents } from '../api/events';
import type { Permission } from '../device/device';
import { logError } from '../device/log';
import { useAppNavigation } from '../routing/routes';
import { useDevice, useUserSession } from '../session/context';
import { stillGoing, syncReminders } from './sync';

const PERMISSION_KEY = ['notificationPermission'];

/** Read again whenever the app comes to the front, since it can be changed in Settings. */
export function useReminderPermission(): {
  permission: Permission | undefined;
  ask: () => Promise<Permission>;
} {
  const { notifier } = useDevice();
  const { queryClient } = useUserSession();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.permission(),
    staleTime: 0,
  });

  async function ask(): Promise<Permission> {
    const answer = await notifier.askPermission();
    queryClient.setQueryData(PERMISSION_KEY, answer);
    return answer;
  }
  return { permission: data, ask };
}

/** Keeps reminders in step with the server and the outbox, and opens the event of one that is tapped. */
export function useReminders(): void {
  const { notifier } = useDevice();
  const navigation = useAppNavigation();
  const { permission } = useReminderPermission();
  const myEvents = useMyEvents();

  useEffect(() => {
    if (myEvents && permission === 'granted')
      syncReminders(notifier, stillGoing(myEvents)).catch(logError);
  }, [myEvents, notifier, permission]);

  useEffect(
    () => notifier.onOpened((id) => navigation.navigate('EventDetail', { id })),
    [navigation, notifier],
  );
}
