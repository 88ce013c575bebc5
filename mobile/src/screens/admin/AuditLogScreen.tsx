import type { AuditEntry, AuditTopic } from '@townbell/contract/audit';
import { useState, type ReactNode } from 'react';
import { useAuditLog } from '../../api/administration';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Chips } from '../../components/ui/Chips';
import { ScrollTextIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { actorOf, AuditCard } from './AuditCard';

const TOPICS: Record<AuditTopic, string> = {
  all: 'All',
  members: 'Members',
  tasks: 'Tasks',
  events: 'Events',
  groups: 'Groups',
  content: 'Content',
  elections: 'Elections',
  donations: 'Donations',
};

const NOTHING_RECORDED = {
  title: 'Nothing recorded yet',
  hint: 'Each privileged action is listed here.',
};
const NOTHING_MATCHES = { title: 'No entries match', hint: 'Try another filter.' };

export function AuditLogScreen(): ReactNode {
  const [topic, setTopic] = useState<AuditTopic>('all');
  const [actor, setActor] = useState<{ id: string; name: string }>();
  const filterByActorOf = (entry: AuditEntry): void =>
    setActor({ id: entry.actorId, name: actorOf(entry) });

  const header = (
    <>
      <Chips choices={TOPICS} value={topic} onChange={setTopic} />
      {actor && (
        <Notice
          tone="brand"
          text={`Only what ${actor.name} did.`}
          link={{ title: 'Show everyone', onPress: () => setActor(undefined) }}
        />
      )}
    </>
  );

  return (
    <Screen title="Audit log">
      <List
        // A person is chosen far down the list, so it starts again from the top.
        key={actor?.id}
        read={useAuditLog({ topic, actorId: actor?.id })}
        header={header}
        empty={{
          icon: ScrollTextIcon,
          ...(topic === 'all' && !actor ? NOTHING_RECORDED : NOTHING_MATCHES),
        }}
        renderItem={(entry) => (
          <AuditCard entry={entry} onFilterByActor={() => filterByActorOf(entry)} />
        )}
      />
    </Screen>
  );
}
