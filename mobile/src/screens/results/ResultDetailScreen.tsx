import type { Result } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { usePendingAction, useQueuedFor } from '../../api/queued';
import { reportSubject } from '../../api/reports';
import { useResult } from '../../api/results';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import type { RouteProps } from '../../navigation/routes';
import { ResultSheet, ResultVerdict } from './ResultSheet';

export function ResultDetailScreen({ route }: RouteProps<'ResultDetail'>): ReactNode {
  const { id } = route.params;
  const isOfficer = useMe().role === 'officer';
  const queued = useQueuedFor(reportSubject(id));
  const isDeciding = usePendingAction(reportSubject(id)) !== undefined;
  const mayDecide = (result: Result): boolean => isOfficer && !isDeciding && !result.clientId;

  return (
    <DetailScreen
      title="Result"
      read={useResult(id)}
      footer={(result) => mayDecide(result) && <ResultVerdict result={result} />}
    >
      {(result) => (
        <>
          <QueuedCards items={queued} />
          <ResultSheet result={result} />
        </>
      )}
    </DetailScreen>
  );
}
