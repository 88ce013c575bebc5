import type { Attendee } from '@townbell/contract/events';
import type { ReactNode } from 'react';
import { checkInByHand, rsvpSubject, undoCheckIn, willBeCheckedIn } from '../../api/attendance';
import { useEnqueue, useQueuedFor } from '../../api/queued';
import { QueuedCard } from '../../components/outbox/QueuedCard';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconDisc } from '../../components/ui/IconDisc';
import { CheckIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatClock, formatMonth } from '../../format/times';
import { readableName } from '../../format/units';
import { dotted } from '../../format/words';
import { isRefused } from '../../outbox/item';

/** What tells namesakes apart: their ward, and under it `Joined Mar 2026`. */
function describePerson({ ward, joinedMonth }: Attendee): string {
  const joined = joinedMonth && `Joined ${formatMonth(joinedMonth)}`;
  return [ward && readableName(ward), joined].filter(Boolean).join('\n');
}

function describeStatus(
  { checkedInAt, arrivedLate, timeIsDoubtful, byHand }: Attendee,
  isCancelled: boolean,
): string {
  if (!checkedInAt) return isCancelled ? 'Was going' : 'Going';
  return dotted(
    timeIsDoubtful ? 'Checked in, time uncertain' : `Checked in at ${formatClock(checkedInAt)}`,
    byHand && 'by hand',
    arrivedLate && 'sent late',
  );
}

function UndoButton({ attendee }: { attendee: Attendee }): ReactNode {
  const enqueue = useEnqueue();
  return (
    <ConfirmButton
      compact
      title="Undo"
      variant="quiet"
      question="Undo this check-in?"
      consequence={`${attendee.fullName} loses the points that it gave, and can check in again while the event is on.`}
      answer="Yes, undo it"
      onPress={() => enqueue(undoCheckIn(attendee))}
    />
  );
}

interface Props {
  attendee: Attendee;
  /** Nobody can be checked in to a cancelled event. */
  isCancelled: boolean;
}

export function AttendeeCard({ attendee, isCancelled }: Props): ReactNode {
  const enqueue = useEnqueue();
  const queued = useQueuedFor(rsvpSubject(attendee.id)).at(-1);
  if (queued && isRefused(queued)) return <QueuedCard item={queued} />;

  const isCheckedIn = willBeCheckedIn(attendee, queued);
  const canUndo = queued ? isCheckedIn : attendee.byHand;
  return (
    <RowCard
      lead={
        isCheckedIn ? (
          <IconDisc icon={CheckIcon} tone="good" />
        ) : (
          <Avatar name={attendee.fullName} />
        )
      }
      title={attendee.fullName}
      caption={describePerson(attendee)}
      tail={
        isCheckedIn
          ? canUndo && <UndoButton attendee={attendee} />
          : !isCancelled && (
              <Button
                compact
                title="Check in"
                variant="quiet"
                onPress={() => enqueue(checkInByHand(attendee))}
              />
            )
      }
    >
      {queued ? (
        <QueuedPill item={queued} />
      ) : (
        <Text variant="tiny" color={isCheckedIn ? 'good' : 'muted'}>
          {describeStatus(attendee, isCancelled)}
        </Text>
      )}
    </RowCard>
  );
}
