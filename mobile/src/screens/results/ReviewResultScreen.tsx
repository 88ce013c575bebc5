import { formatNumber } from '@townbell/contract/common';
import { MOST_WAITING_COUNTED } from '@townbell/contract/results';
import type { ReactNode } from 'react';
import { useReviewLine } from '../../api/results';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { CircleCheckIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../navigation/routes';
import { ResultSheet, ResultVerdict } from './ResultSheet';

export function ReviewResultScreen({ route }: RouteProps<'ReviewResult'>): ReactNode {
  const line = useReviewLine(route.params.unitId);
  return (
    <DetailScreen
      key={line.data?.result?.id}
      title="Review result"
      read={line}
      action={({ waiting }) => (
        <Text variant="caption">
          {formatNumber(waiting)}
          {waiting === MOST_WAITING_COUNTED && '+'} waiting
        </Text>
      )}
      footer={({ result }) =>
        result && <ResultVerdict result={result} onDecided={() => line.moveOn(result.id)} />
      }
    >
      {({ result }) =>
        result ? (
          <>
            <ResultSheet result={result} />
            <Button title="Skip this one" variant="quiet" onPress={() => line.moveOn(result.id)} />
          </>
        ) : (
          <EmptyState
            icon={CircleCheckIcon}
            title="Nothing for you to review"
            hint="Any result still waiting is with another officer, has no sheet yet, or is one that you sent or skipped."
          >
            <Button title="Check again" variant="outline" onPress={() => line.refetch()} />
          </EmptyState>
        )
      }
    </DetailScreen>
  );
}
