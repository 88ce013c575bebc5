import type { UnverifiedStatus } from '@townbell/contract/tally';
import { useState, type ReactNode } from 'react';
import { useShareCsv } from '../../api/sending';
import { useUnverifiedUnits } from '../../api/tally';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import type { Choices } from '../../components/ui/choices';
import { CircleCheckIcon, Share2Icon } from '../../components/ui/icons';
import { Chevron, RowCard } from '../../components/ui/Row';
import { Segments } from '../../components/ui/Segments';
import { labelOf } from '../../format/labels';
import { nameOf, whereIs } from '../../format/units';
import { useAppNavigation, type RouteProps } from '../../routing/routes';

const STATUSES: Choices<UnverifiedStatus> = {
  silent: 'Silent',
  pending: 'Waiting',
  irregular: 'Irregular',
  notHeld: 'Not held',
};

/** The polling units of an area that are not in a contest's tally, by why not. */
export function UnverifiedUnitsScreen({ route }: RouteProps<'UnverifiedUnits'>): ReactNode {
  const { contestId, unitId } = route.params;
  const navigation = useAppNavigation();
  const shareCsv = useShareCsv();
  const [status, setStatus] = useState<UnverifiedStatus>('silent');
  const word = labelOf(STATUSES, status).toLowerCase();

  const share = (): Promise<void> =>
    shareCsv(
      `/contests/${contestId}/units.csv?unitId=${unitId}&status=${status}`,
      `${word.replace(' ', '-')}-units`,
    );

  return (
    <Screen
      title="Units not tallied"
      footer={<Button title="Share this list (CSV)" icon={Share2Icon} onPress={share} />}
    >
      <List
        read={useUnverifiedUnits(contestId, { unitId, status })}
        header={<Segments choices={STATUSES} value={status} onChange={setStatus} />}
        empty={{
          icon: CircleCheckIcon,
          title:
            status === 'notHeld'
              ? 'No unit here is confirmed as not held'
              : `No ${word} units here`,
          hint: 'Pull down to check again.',
        }}
        renderItem={({ unit }) => (
          <RowCard
            title={nameOf(unit)}
            caption={whereIs(unit)}
            tail={<Chevron />}
            onPress={() => navigation.push('Tally', { contestId, unitId: unit.id })}
          />
        )}
      />
    </Screen>
  );
}
