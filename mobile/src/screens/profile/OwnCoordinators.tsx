import type { ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useOwnCoordinators } from '../../api/people';
import { ContactRow } from '../../components/ContactRow';
import { Loaded } from '../../components/layout/Loaded';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { LEVEL_LABELS, nameOf } from '../../format/units';
import { dotted } from '../../format/words';

export function OwnCoordinators(): ReactNode {
  const me = useMe();
  const read = useOwnCoordinators();
  const others = { ...read, data: read.data?.filter(({ id }) => id !== me.id) };
  return (
    <Loaded read={others}>
      {(coordinators) => (
        <Card className="gap-3">
          {coordinators.map(({ scopeUnit, ...contact }) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              caption={dotted(
                `${labelOf(LEVEL_LABELS, scopeUnit.level)} coordinator`,
                nameOf(scopeUnit),
              )}
            />
          ))}
          {coordinators.length === 0 && (
            <Text variant="caption">
              Nobody {me.scopeUnit ? 'else ' : ''}coordinates your ward, LGA or state yet.
            </Text>
          )}
        </Card>
      )}
    </Loaded>
  );
}
