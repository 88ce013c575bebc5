import type { ReactNode } from 'react';
import { useOfficers } from '../../api/officers';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ShieldCheckIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { RowCard } from '../../components/ui/Row';
import { formatMoment } from '../../format/times';
import { dotted } from '../../format/words';

export function OfficersScreen(): ReactNode {
  return (
    <Screen title="All officers">
      <List
        read={useOfficers()}
        header={
          <Notice
            tone="note"
            text="Each of these can ask who made a report. Administrators appoint them. The newest is first."
          />
        }
        renderItem={({ fullName, appointedAt, suspended }) => (
          <RowCard
            icon={ShieldCheckIcon}
            title={fullName}
            caption={dotted(
              appointedAt ? `Appointed ${formatMoment(appointedAt)}` : 'No record of appointment',
              suspended && 'Suspended',
            )}
          />
        )}
      />
    </Screen>
  );
}
