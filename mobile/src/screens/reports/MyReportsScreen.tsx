import type { ReportStatus } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { isReport } from '../../api/report-writes';
import { useMyReports } from '../../api/reports';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { ReportCard } from '../../components/reports/ReportCard';
import { LinkButton } from '../../components/ui/Button';
import { FileTextIcon } from '../../components/ui/icons';
import { useWorkspace } from '../../store/context';

const UNDECIDED: ReportStatus[] = ['pending', 'open'];

const EMPTY = {
  icon: FileTextIcon,
  title: 'You have no reports',
  hint: 'Incidents and results that you send appear here, with their status.',
};

export function MyReportsScreen(): ReactNode {
  const { wake } = useWorkspace();
  const read = useMyReports();
  const queued = useQueued(isReport);
  const hasQueued = queued.length > 0;
  // The server may have a report's words while its photos are still here. Until there is a
  // decision to tell of, it shows only as the queued item.
  const arrived = read.data?.filter(
    ({ clientId, status }) =>
      !UNDECIDED.includes(status) || !queued.some((item) => item.clientId === clientId),
  );

  return (
    <Screen title="My reports" action={hasQueued && <LinkButton title="Send now" onPress={wake} />}>
      <List
        read={{ ...read, data: arrived }}
        header={hasQueued && <QueuedCards items={[...queued].reverse()} />}
        empty={hasQueued ? undefined : EMPTY}
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Screen>
  );
}
