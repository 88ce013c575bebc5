import { DAYS_NOTICES_ARE_KEPT, type InboxNotice } from '@townbell/contract/notices';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useInbox, useMarkRead, useNewestNotices } from '../../api/notices';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { lookOf } from '../../components/notices/looks';
import { useOpenNotice } from '../../components/notices/use-open-notice';
import { LinkButton } from '../../components/ui/Button';
import { IconDisc } from '../../components/ui/IconDisc';
import { BellIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { RowCard } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { wordsOf } from '../../format/notices';
import { daysFromToday, formatClock, formatDay } from '../../format/times';
import { useReminderPermission } from '../../reminders/use-reminders';
import { useDevice } from '../../session/context';

const EMPTY = {
  icon: BellIcon,
  title: 'Nothing here yet',
  hint: `News of your tasks and events, and urgent announcements, stay here for ${DAYS_NOTICES_ARE_KEPT} days.`,
};

const isToday = ({ createdAt }: InboxNotice): boolean => daysFromToday(createdAt) === 0;

function NoticeCard({ notice }: { notice: InboxNotice }): ReactNode {
  const open = useOpenNotice();
  const { title, detail } = wordsOf(notice);
  const { icon, tone } = lookOf(notice);
  const { createdAt, readAt } = notice;
  const time = isToday(notice) ? formatClock(createdAt) : formatDay(createdAt);
  return (
    <RowCard
      lead={<IconDisc icon={icon} tone={tone} />}
      title={title}
      caption={detail ?? undefined}
      onPress={() => open(notice)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <Text variant="caption">{time}</Text>
        {!readAt && <Pill tone="note" label="New" />}
      </View>
    </RowCard>
  );
}

function NotificationsOff(): ReactNode {
  const { handoff } = useDevice();
  const { permission, ask } = useReminderPermission();
  return (
    <Notice
      tone="note"
      text="Your phone can tell you of news while Townbell is closed. It looks only now and then, so news can come late."
      link={
        permission === 'unasked'
          ? { title: 'Turn on notifications', onPress: ask }
          : { title: 'Open Settings', onPress: handoff.openSettings }
      }
    />
  );
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const { items, unread } = useNewestNotices();
  const { markAll } = useMarkRead();
  const { permission = 'granted' } = useReminderPermission();
  const [newest] = items;

  function startsGroup(notice: InboxNotice, index: number): boolean {
    const above = inbox.data?.[index - 1];
    return !above || isToday(above) !== isToday(notice);
  }

  return (
    <Screen
      title="Inbox"
      action={
        newest && unread > 0 && <LinkButton title="Mark all read" onPress={() => markAll(newest)} />
      }
    >
      <List
        read={inbox}
        empty={EMPTY}
        header={permission !== 'granted' && <NotificationsOff />}
        renderItem={(notice, index) => (
          <View className="gap-3">
            {startsGroup(notice, index) && (
              <Text role="heading" variant="heading">
                {isToday(notice) ? 'Today' : 'Earlier'}
              </Text>
            )}
            <NoticeCard notice={notice} />
          </View>
        )}
      />
    </Screen>
  );
}
