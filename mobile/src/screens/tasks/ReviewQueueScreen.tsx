import type { Review } from '@townbell/contract/common';
import type { WaitingCompletion } from '@townbell/contract/tasks';
import type { ReactNode } from 'react';
import { useEnqueue, usePendingAction, useQueued } from '../../api/queued';
import { assignmentSubject, reviewCompletion, useReviewQueue } from '../../api/tasks';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCard, QueuedCards } from '../../components/outbox/QueuedCard';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { ReviewButtons } from '../../components/ReviewButtons';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ClipboardCheckIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { formatRecent } from '../../format/times';
import { countOf, formatSigned } from '../../format/words';
import { isRefused } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';

function CompletionCard({ completion }: { completion: WaitingCompletion }): ReactNode {
  const navigation = useAppNavigation();
  const enqueue = useEnqueue();
  const decided = usePendingAction(assignmentSubject(completion.id));
  const decide = (review: Review): Promise<void> => enqueue(reviewCompletion(completion, review));
  const { volunteerName, taskTitle, points, updatedAt, arrivedLate, timeIsDoubtful } = completion;
  const openTask = (): void => navigation.navigate('TaskDetail', { id: completion.taskId });

  if (decided) return <QueuedCard item={decided} />;
  return (
    <Card className="gap-3">
      <Row
        lead={<Avatar name={volunteerName} />}
        title={volunteerName}
        caption={formatRecent(updatedAt)}
        tail={<Pill tone="accent" label={formatSigned(points)} />}
      />
      <Notice tone="brand" text={taskTitle} link={{ title: 'Open the task', onPress: openTask }} />
      {completion.earlierRejection ? (
        <Notice
          tone="caution"
          text={`Their earlier try was rejected: ${completion.earlierRejection}`}
        />
      ) : null}
      {arrivedLate && (
        <Pill
          tone="caution"
          label={timeIsDoubtful ? 'Arrived late' : 'Made in time, but arrived late'}
        />
      )}
      {timeIsDoubtful && (
        <Text variant="caption" color="caution">
          The phone’s clock was wrong, so we cannot be sure when this was done.
        </Text>
      )}
      <Text>{completion.note}</Text>
      <PhotoStrip {...completion} />
      <ReviewButtons
        noun="completion"
        consequence={`${volunteerName} gets ${countOf(points, 'point')}.`}
        onDecide={decide}
      />
    </Card>
  );
}

export function ReviewQueueScreen(): ReactNode {
  const refused = useQueued((item) => item.kind === 'assignment.review' && isRefused(item));
  return (
    <Screen title="Review completions">
      <List
        read={useReviewQueue()}
        header={refused.length > 0 && <QueuedCards items={refused} />}
        empty={{
          icon: ClipboardCheckIcon,
          title: 'Nothing to review',
          hint: 'Completions from your area appear here.',
        }}
        renderItem={(completion) => <CompletionCard completion={completion} />}
      />
    </Screen>
  );
}
