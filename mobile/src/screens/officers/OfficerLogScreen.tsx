import type { OfficerLogEntry } from '@townbell/contract/officers';
import type { ReactNode } from 'react';
import { useOfficerLog } from '../../api/officers';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { EyeIcon, KeyRoundIcon, ScrollTextIcon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { formatRecent } from '../../format/times';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

const SUBJECTS = {
  incident: { deed: 'Saw who reported an incident', screen: 'IncidentDetail' },
  result: { deed: 'Saw who reported a result', screen: 'ResultDetail' },
  posting: { deed: 'Saw who is posted at a unit', screen: 'PostingDetail' },
} as const;

const EMPTY = {
  icon: ScrollTextIcon,
  title: 'Nothing recorded yet',
  hint: 'Each time an officer asks who reported, or gives back reports, it is listed here.',
};

function EntryCard({ entry }: { entry: OfficerLogEntry }): ReactNode {
  const navigation = useAppNavigation();
  const { subject, memberName } = entry;
  const officer = entry.officerName ?? 'A former member';
  const when = formatRecent(entry.createdAt);

  if (!subject) {
    const deed = `Gave back any reports to ${memberName ?? 'a former member'}`;
    return <RowCard icon={KeyRoundIcon} title={officer} caption={dotted(deed, when)} />;
  }
  // A later server may log a kind of record that this release cannot open.
  if (!(subject.kind in SUBJECTS))
    return <RowCard icon={EyeIcon} title={officer} caption={dotted('Saw who reported', when)} />;

  const { deed, screen } = SUBJECTS[subject.kind];
  return (
    <RowCard
      icon={EyeIcon}
      title={officer}
      caption={dotted(deed, when)}
      tail={<Chevron />}
      onPress={() => navigation.navigate(screen, { id: subject.id })}
    />
  );
}

export function OfficerLogScreen(): ReactNode {
  return (
    <Screen title="Officers' log">
      <List
        read={useOfficerLog()}
        empty={EMPTY}
        renderItem={(entry) => <EntryCard entry={entry} />}
      />
    </Screen>
  );
}
