import type { UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { RowCard } from '../../components/ui/Row';
import { contestTitle } from '../../format/contests';
import { nameOf } from '../../format/units';
import { dotted } from '../../format/words';

interface Props {
  contestName: string;
  unit: UnitRef;
  children?: ReactNode;
}

/** Which sheet this is: its contest and its polling unit. */
export function SheetHeading({ contestName, unit, children }: Props): ReactNode {
  return (
    <RowCard title={contestTitle(contestName)} caption={dotted(unit.code, nameOf(unit))}>
      {children}
    </RowCard>
  );
}
