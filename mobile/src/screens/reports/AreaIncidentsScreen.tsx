import type { Incident } from '@townbell/contract/incidents';
import type { CivicStatus } from '@townbell/contract/reports';
import { useState, type ReactNode } from 'react';
import { useAreaIncidents } from '../../api/incidents';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ReportCard } from '../../components/reports/ReportCard';
import { Chips } from '../../components/ui/Chips';
import { unlessAll, type Choices } from '../../components/ui/choices';
import { ConstructionIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Segments } from '../../components/ui/Segments';

const KINDS: Choices<Incident['kind']> = { civic: 'Civic', election: 'Election' };
const STATUSES: Choices<CivicStatus | 'all'> = {
  all: 'All',
  open: 'Open',
  inReview: 'In review',
  resolved: 'Resolved',
  dismissed: 'Dismissed',
};

export function AreaIncidentsScreen(): ReactNode {
  const [kind, setKind] = useState<Incident['kind']>('civic');
  const [status, setStatus] = useState<CivicStatus | 'all'>('all');
  const header = (
    <>
      <Segments choices={KINDS} value={kind} onChange={setKind} />
      {kind === 'civic' ? (
        <Chips choices={STATUSES} value={status} onChange={setStatus} />
      ) : (
        <Notice
          tone="note"
          text="To protect observers, these show only the ward and day. Officers verify them."
        />
      )}
    </>
  );

  return (
    <Screen title="Incidents in my area">
      <List
        read={useAreaIncidents({ kind, status: kind === 'civic' ? unlessAll(status) : undefined })}
        header={header}
        empty={{
          icon: ConstructionIcon,
          title: 'No reports here',
          hint: 'Reports from your area appear as they arrive.',
        }}
        renderItem={(incident) => (
          <ReportCard
            report={{
              ...incident,
              excerpt: incident.description,
              corrected: false,
            }}
          />
        )}
      />
    </Screen>
  );
}
