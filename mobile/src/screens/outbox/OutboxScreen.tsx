import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCard } from '../../components/outbox/QueuedCard';
import { Button } from '../../components/ui/Button';
import { CircleCheckIcon, SendIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { useWorkspace } from '../../store/context';

export function OutboxScreen(): ReactNode {
  const { wake } = useWorkspace();
  const items = useQueued().map((item) => ({ ...item, id: item.clientId }));
  const hasItems = items.length > 0;

  function sendNow(): Promise<void> {
    wake();
    return Promise.resolve();
  }

  return (
    <Screen
      title="Outbox"
      footer={hasItems && <Button title="Send now" icon={SendIcon} onPress={sendNow} />}
    >
      <List
        read={{ data: items, error: null, refetch: sendNow }}
        header={
          hasItems && (
            <Notice
              tone="note"
              text="Keep Townbell open. It sends these by itself when there is signal."
            />
          )
        }
        empty={{
          icon: CircleCheckIcon,
          title: 'Everything is sent',
          hint: 'Work that you do with no signal waits here until it can go.',
        }}
        renderItem={(item) => <QueuedCard item={item} />}
      />
    </Screen>
  );
}
