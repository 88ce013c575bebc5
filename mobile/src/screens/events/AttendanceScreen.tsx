import { useState, type ReactNode } from 'react';
import { useAttendees } from '../../api/attendance';
import { useCivicEvent } from '../../api/events';
import { describeTurnout } from '../../components/events/EventCard';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { PartialSearchNotice } from '../../components/PartialSearchNotice';
import { UsersIcon } from '../../components/ui/icons';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';
import { AttendeeCard } from './AttendeeCard';

export function AttendanceScreen({ route }: RouteProps<'Attendance'>): ReactNode {
  const [search, setSearch] = useState('');
  const attendees = useAttendees(route.params.id, search);
  const { turnout } = attendees;
  const isCancelled = Boolean(useCivicEvent(route.params.id).data?.cancelledAt);
  return (
    <Screen title="Attendance">
      <List
        read={attendees}
        header={
          <>
            {turnout && (
              <Text variant="strong" color="brand">
                {describeTurnout(turnout)}
              </Text>
            )}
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
        renderItem={(attendee) => <AttendeeCard attendee={attendee} isCancelled={isCancelled} />}
      />
    </Screen>
  );
}
