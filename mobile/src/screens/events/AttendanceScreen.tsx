import type { Attendee } from '@townbell/contract/events';
import { useState, type ReactNode } from 'react';
import { checkInByHand, rsvpSubject, useAttendees } from '../../api/attendance';
import { useEnqueue, useQueuedFor } from '../../api/queued';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { QueuedCard } from '../../components/outbox/QueuedCard';
import { PartialSearchNotice } from '../../components/PartialSearchNotice';
import { Avatar } from '../../components/ui/Avatar';
import { LinkButton } from '../../components/ui/Button';
import { IconDisc } from '../../components/ui/IconDisc';
import { CheckIcon, UsersIcon } from '../../components/ui/icons';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { RowCard } from '../../components/ui/Row';
import { formatClock } from '../../format/times';
import { dotted } from '../../format/words';
import type { RouteProps } from '../../routing/routes';

function captionOf({ checkedInAt, arrivedLate, timeIsDoubtful }: Attendee): string {
  if (!checkedInAt) return 'Going';
  return dotted(
    timeIsDoubtful ? 'Checked in, time uncertain' : `Checked in at ${formatClock(checkedInAt)}`,
    arrivedLate && 'sent late',
  );
}

function AttendeeCard({ attendee }: { attendee: Attendee }): ReactNode {
  const enqueue = useEnqueue();
  const queued = useQueuedFor(rsvpSubject(attendee.id)).at(-1);
  const { fullName, checkedInAt } = attendee;
  if (queued) return <QueuedCard item={queued} />;
  return (
    <RowCard
      lead={checkedInAt ? <IconDisc icon={CheckIcon} tone="good" /> : <Avatar name={fullName} />}
      title={fullName}
      caption={captionOf(attendee)}
      tail={
        !checkedInAt && (
          <LinkButton title="Check in" onPress={() => enqueue(checkInByHand(attendee))} />
        )
      }
    />
  );
}

export function AttendanceScreen({ route }: RouteProps<'Attendance'>): ReactNode {
  const [search, setSearch] = useState('');
  const attendees = useAttendees(route.params.id, search);
  return (
    <Screen title="Attendance">
      <List
        read={attendees}
        header={
          <>
            <Input kind="search" label="Search by name" value={search} onChangeText={setSearch} />
            <PartialSearchNotice searchedOnly={attendees.searchedOnly} />
            {!attendees.isWhole && search === '' && (
              <Notice
                tone="note"
                text="This list is too long to show whole. Search to find the rest."
              />
            )}
          </>
        }
        empty={{
          icon: UsersIcon,
          title: search ? 'Nobody by that name' : 'No RSVPs yet',
          hint: 'Members can scan the check-in code without an RSVP.',
        }}
        renderItem={(attendee) => <AttendeeCard attendee={attendee} />}
      />
    </Screen>
  );
}
