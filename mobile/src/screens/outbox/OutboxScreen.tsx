import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCard } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { CircleCheckIcon, SendIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { countOf } from '../../format/words';
import { hasMoreToSend } from '../../outbox/item';
import { useUserSession } from '../../session/context';

const ALL_SENT = {
  icon: CircleCheckIcon,
  title: 'Everything is sent',
  hint: 'Work that you do with no signal waits here until it can go.',
};

export function OutboxScreen(): ReactNode {
  const { wake, outbox } = useUserSession();
  const { unreadableCount } = outbox.queue;
  const items = useQueued().map((item) => ({ ...item, id: item.clientId }));
  const isAnyWaiting = items.some(hasMoreToSend);

  function sendNow(): Promise<void> {
    wake();
    return Promise.resolve();
  }

  const notices = (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          text={`${countOf(unreadableCount, 'item')} saved on this phone cannot be read, and may not have been sent. If something of yours is missing, send it again.`}
        />
      )}
      {isAnyWaiting && (
        <Notice
          tone="note"
          text="Keep Townbell open. What is waiting goes by itself when there is signal."
        />
      )}
    </>
  );

  return (
    <Screen
      title="Outbox"
      footer={isAnyWaiting && <Button title="Send now" icon={SendIcon} onPress={sendNow} />}
    >
      <List
        read={{ data: items, error: null, refetch: sendNow }}
        header={(isAnyWaiting || unreadableCount > 0) && notices}
        empty={unreadableCount > 0 ? undefined : ALL_SENT}
        renderItem={(item) => <QueuedCard item={item} />}
      />
    </Screen>
  );
}
