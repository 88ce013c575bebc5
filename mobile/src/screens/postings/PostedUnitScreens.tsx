import type { NotHeldReview, Posting } from '@townbell/contract/postings';
import type { VerificationStatus } from '@townbell/contract/reports';
import { Fragment, type ReactNode } from 'react';
import { usePostedUnit, usePosting } from '../../api/overview';
import { notHeldSubject, reviewNotHeld, type UnitOnDay } from '../../api/posting-writes';
import { useEnqueue, usePendingAction, useQueuedFor } from '../../api/queued';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { ShowReporter } from '../../components/reports/ShowReporter';
import { ButtonRow } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Facts } from '../../components/ui/Facts';
import { Heading } from '../../components/ui/Heading';
import { MapPinIcon, UsersIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { describeAnswers, doubtAboutNotHeld } from '../../format/answers';
import { labelOf } from '../../format/labels';
import { formatDay, formatRecent } from '../../format/times';
import { nameOf, whereIs } from '../../format/units';
import { dotted } from '../../format/words';
import type { RouteProps } from '../../routing/routes';

/* What officers see of postings. */

const NOT_HELD_WORDS: Record<VerificationStatus, string> = {
  pending: 'An observer says that no election was held here. Call them before you decide.',
  verified: 'An officer has confirmed that no election was held here.',
  rejected: 'An officer has rejected the report that no election was held here.',
};

function NotHeldDecision({
  status,
  postings,
  ...day
}: UnitOnDay & { status: VerificationStatus; postings: Posting[] }): ReactNode {
  const enqueue = useEnqueue();
  const isDecided = usePendingAction(notHeldSubject(day)) !== undefined;
  const doubt = status !== 'rejected' && doubtAboutNotHeld(postings.map(({ answers }) => answers));
  const decide = (to: NotHeldReview['status']): Promise<void> =>
    enqueue(reviewNotHeld(day, { from: status, status: to }));

  return (
    <>
      <Notice
        tone={status === 'pending' ? 'caution' : 'note'}
        text={labelOf(NOT_HELD_WORDS, status)}
      />
      {doubt ? <Notice tone="bad" text={doubt} /> : null}
      <QueuedCards items={useQueuedFor(notHeldSubject(day))} />
      {!isDecided && (
        <ButtonRow>
          {status !== 'rejected' && (
            <ConfirmButton
              grow
              title="It was held"
              question="Was an election held here?"
              consequence="The tally will wait for this unit's sheets."
              answer="Yes, it was held"
              onPress={() => decide('rejected')}
            />
          )}
          {status !== 'verified' && (
            <ConfirmButton
              grow
              variant="primary"
              title="Confirm not held"
              question="Was no election held here?"
              consequence="The unit will count as not held in each of the day's contests that has no verified sheet from it."
              answer="Yes, confirm"
              onPress={() => decide('verified')}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}

function UnitCard({ unit, pollDate }: UnitOnDay): ReactNode {
  return (
    <RowCard
      icon={MapPinIcon}
      title={nameOf(unit)}
      caption={dotted(whereIs(unit), formatDay(pollDate))}
    />
  );
}

function Observer({ posting }: { posting: Posting }): ReactNode {
  const { arrived, opened, counted, notHeld } = describeAnswers(posting.answers);
  return (
    <>
      <Facts
        facts={{
          Posting: posting.status === 'withdrawn' && 'Has left this unit',
          'Not held': notHeld,
          Arrived: arrived ?? 'No answer',
          Opened: opened ?? 'No answer',
          Count: counted ?? 'No answer',
          'Last word': formatRecent(posting.changedAt),
        }}
      />
      <ShowReporter reportId={posting.id} />
    </>
  );
}

export function PostedUnitScreen({ route }: RouteProps<'PostedUnit'>): ReactNode {
  const { pollDate, unitId } = route.params;
  return (
    <DetailScreen title="Polling unit" read={usePostedUnit(pollDate, unitId)}>
      {({ unit, postings, notHeld }) => (
        <>
          <UnitCard unit={unit} pollDate={pollDate} />
          {notHeld && (
            <NotHeldDecision unit={unit} pollDate={pollDate} status={notHeld} postings={postings} />
          )}
          {postings.map((posting, index) => (
            <Fragment key={posting.id}>
              <Heading title={postings.length > 1 ? `Observer ${index + 1}` : 'Observer'} />
              <Observer posting={posting} />
            </Fragment>
          ))}
          {postings.length === 0 && (
            <EmptyState
              icon={UsersIcon}
              title="Nobody is posted here"
              hint="An observer at a unit nearby may be able to look in."
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}

export function PostingDetailScreen({ route }: RouteProps<'PostingDetail'>): ReactNode {
  return (
    <DetailScreen title="Posting" read={usePosting(route.params.id)}>
      {(posting) => (
        <>
          <UnitCard unit={posting.unit} pollDate={posting.pollDate} />
          <Observer posting={posting} />
        </>
      )}
    </DetailScreen>
  );
}
