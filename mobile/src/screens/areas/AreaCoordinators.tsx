import { mayAppointTo } from '@townbell/contract/administration';
import type { Area } from '@townbell/contract/areas';
import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useAppointments } from '../../api/areas';
import { ContactRow } from '../../components/ContactRow';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { labelOf } from '../../format/labels';
import { LEVEL_LABELS, nameOf } from '../../format/units';
import { useAppNavigation } from '../../routing/routes';

/** Who coordinates an area or that nobody does, with what the user may do about it. */
export function AreaCoordinators({ area: { unit, coordinators } }: { area: Area }): ReactNode {
  const navigation = useAppNavigation();
  const { remove } = useAppointments();
  const mayAppoint = mayAppointTo(useMe(), unit);
  const choose = (): void => navigation.navigate('Appoint', { unit });

  if (coordinators.length === 0) {
    return (
      mayAppoint && (
        <Notice
          tone="caution"
          text={`${nameOf(unit)} has no coordinator.`}
          link={{ title: 'Appoint a coordinator', onPress: choose }}
        />
      )
    );
  }
  return coordinators.map((coordinator) => (
    <Card key={coordinator.id} className="gap-3">
      <ContactRow
        contact={coordinator}
        caption={`${labelOf(LEVEL_LABELS, unit.level)} coordinator`}
      />
      {mayAppoint && (
        <ButtonRow>
          <ConfirmButton
            grow
            title="Remove"
            question="Remove this coordinator?"
            consequence={`${coordinator.name} stops coordinating ${nameOf(unit)} at once, and stays a member.`}
            answer="Yes, remove"
            onPress={() => remove(coordinator.id)}
          />
          {coordinator === coordinators.at(-1) && (
            <Button grow title="Add another" variant="outline" onPress={choose} />
          )}
        </ButtonRow>
      )}
    </Card>
  ));
}
