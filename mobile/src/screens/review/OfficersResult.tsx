import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { usePendingAction, useQueuedFor } from '../../api/queued';
import { reportSubject } from '../../api/report-writes';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { ReportHistory } from '../../components/reports/ReportHistory';
import { useAppNavigation } from '../../routing/routes';
import { UnitReview } from './UnitReview';

/** A result that an officer has opened from the feed or the tally, among its unit's others. */
export function OfficersResult({ result }: { result: Result }): ReactNode {
  const navigation = useAppNavigation();
  const subject = reportSubject(result.id);

  return (
    <UnitReview
      result={result}
      chosenId={result.id}
      onChoose={(id) => navigation.setParams({ id })}
      verifyTitle="Verify"
      isDeciding={usePendingAction(subject) !== undefined}
      above={<QueuedCards items={useQueuedFor(subject)} />}
      below={<ReportHistory {...result} />}
    />
  );
}
