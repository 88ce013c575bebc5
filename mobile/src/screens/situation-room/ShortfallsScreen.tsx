import { formatNumber } from '@townbell/contract/common';
import type { Shortfall } from '@townbell/contract/declared';
import { useState, type ReactNode } from 'react';
import { useContest } from '../../api/contests';
import { useShortfalls } from '../../api/declared';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { CircleCheckIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { contestTitle } from '../../format/contests';
import { nameOf, whereIs } from '../../format/units';
import { dotted } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { placeTitle, SHORTFALL_CAUSES, shortfallLabel } from './declared-words';

const SCOPES = { contest: 'This contest', day: 'All that day' };

function ShortfallCard({ item }: { item: Shortfall }): ReactNode {
  const navigation = useAppNavigation();
  const { contestId, contestName, unit, party, inOurSheets, declared, shortfall } = item;
  return (
    <Card onPress={() => navigation.push('Tally', { contestId, unitId: unit.id, party })}>
      <Row
        title={dotted(party, placeTitle(item))}
        caption={dotted(contestTitle(contestName), whereIs(unit))}
        tail={<Pill tone="bad" label={shortfallLabel(shortfall)} />}
      />
      <Text>
        {dotted(`Our sheets ${formatNumber(inOurSheets)}`, `Declared ${formatNumber(declared)}`)}
      </Text>
    </Card>
  );
}

/** Where our verified sheets already give a party more than was declared, largest first. */
export function ShortfallsScreen({ route }: RouteProps<'Shortfalls'>): ReactNode {
  const { contestId, unit } = route.params;
  const pollDate = useContest(contestId).data?.pollDate;
  const [scope, setScope] = useState<keyof typeof SCOPES>('contest');
  const read = useShortfalls({
    unitId: unit.id,
    ...(scope === 'day' ? { pollDate } : { contestId }),
  });

  const header = (
    <>
      {pollDate ? <Segments choices={SCOPES} value={scope} onChange={setScope} /> : null}
      <Notice
        tone="caution"
        text={`${SHORTFALL_CAUSES} Check the sheets, and do not publish these.`}
      />
    </>
  );
  return (
    <Screen title={`Shortfalls in ${nameOf(unit)}`}>
      <List
        read={read}
        header={header}
        empty={{
          icon: CircleCheckIcon,
          title: 'No shortfalls so far',
          hint: 'One appears when our verified sheets give a party more than an officer has recorded as declared.',
        }}
        renderItem={(item) => <ShortfallCard item={item} />}
      />
    </Screen>
  );
}
