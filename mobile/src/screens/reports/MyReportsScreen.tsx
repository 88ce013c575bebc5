import type { ReportStatus } from '@townbell/contract/reports';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useQueued } from '../../api/queued';
import { isReport } from '../../api/report-writes';
import { useMyReports } from '../../api/reports';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { ReportCard } from '../../components/reports/ReportCard';
import { LinkButton } from '../../components/ui/Button';
import { FileTextIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { hasMoreToSend } from '../../outbox/item';
import { useUserSession } from '../../session/context';

const UNDECIDED: ReportStatus[] = ['pending', 'open'];

const EMPTY = {
  icon: FileTextIcon,
  title: 'You have no reports',
  hint: 'Send an incident or a result from the Menu, and follow its status here.',
};

const AFTER_RESET =
  "Your password was reset with an administrator's code. To protect you, anything that you " +
  'reported before then is hidden here until an officer has checked with you and gives it back. ' +
  'Officers still have it, and you can go on reporting.';

export function MyReportsScreen(): ReactNode {
  const { wake } = useUserSession();
  const { reportsHidden } = useMe();
  const read = useMyReports();
  const queued = useQueued(isReport);
  const hasQueued = queued.length > 0;
  // The server may have a report's words while its photos are still here. Until there is a
  // decision to tell of, it shows only as the queued item.
  const arrived = read.data?.filter(
    ({ clientId, status }) =>
      !UNDECIDED.includes(status) || !queued.some((item) => item.clientId === clientId),
  );
  const header = (
    <>
      {reportsHidden && <Notice tone="note" text={AFTER_RESET} />}
      {hasQueued && <QueuedCards items={[...queued].reverse()} />}
    </>
  );
  const hasHeader = reportsHidden || hasQueued;

  return (
    <Screen
      title="My reports"
      action={queued.some(hasMoreToSend) && <LinkButton title="Send now" onPress={wake} />}
    >
      <List
        read={{ ...read, data: arrived }}
        header={hasHeader && header}
        empty={hasHeader ? undefined : EMPTY}
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Screen>
  );
}
