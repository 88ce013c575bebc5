import type { CivicEvent } from '@townbell/contract/events';
import type { ReactNode } from 'react';
import { useTurnout } from '../../api/attendance';
import { useHasPassed } from '../../api/clock';
import { useCancelEvent } from '../../api/events';
import { describeTurnout } from '../../components/events/EventCard';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { CopyIcon, PencilIcon, QrCodeIcon, UsersIcon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { useAppNavigation } from '../../routing/routes';

/** What a coordinator needs at the door. A cancelled event keeps only its list of who came. */
export function DoorTools({ event: { id, cancelledAt } }: { event: CivicEvent }): ReactNode {
  const navigation = useAppNavigation();
  const turnout = useTurnout(id);
  if (cancelledAt && !turnout?.checkedIn) return null;
  return (
    <>
      {!cancelledAt && (
        <RowCard
          icon={QrCodeIcon}
          title="Show check-in code"
          tail={<Chevron />}
          onPress={() => navigation.navigate('CheckInCode', { id })}
        />
      )}
      <RowCard
        icon={UsersIcon}
        title="Attendance"
        caption={turnout && describeTurnout(turnout)}
        tail={<Chevron />}
        onPress={() => navigation.navigate('Attendance', { id })}
      />
    </>
  );
}

function EditButtons({ event: { id, endsAt } }: { event: CivicEvent }): ReactNode {
  const navigation = useAppNavigation();
  const cancel = useCancelEvent(id);
  const hasEnded = useHasPassed(endsAt);
  return (
    <ButtonRow>
      <Button
        grow
        title="Edit event"
        variant="outline"
        icon={PencilIcon}
        onPress={() => navigation.navigate('EditEvent', { id })}
      />
      {!hasEnded && (
        <ConfirmButton
          grow
          title="Cancel event"
          question="Cancel this event?"
          consequence="Those who are going will see that it is off. This cannot be undone."
          answer="Yes, cancel it"
          onPress={cancel}
        />
      )}
    </ButtonRow>
  );
}

export function CoordinatorTools({
  event,
  children,
}: {
  event: CivicEvent;
  children: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      {!event.cancelledAt && (
        <>
          <Heading title="Run this event" />
          {children}
          <EditButtons event={event} />
        </>
      )}
      <Button
        title="Copy to a new event"
        variant="outline"
        icon={CopyIcon}
        onPress={() => navigation.navigate('CopyEvent', { id: event.id })}
      />
    </>
  );
}
