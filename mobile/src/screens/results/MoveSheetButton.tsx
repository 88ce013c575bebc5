import type { Contest } from '@townbell/contract/contests';
import { useState, type ReactNode } from 'react';
import { useUnitContests } from '../../api/contests';
import type { Form } from '../../components/forms/use-submit';
import { Loaded } from '../../components/layout/Loaded';
import { Chevron, RowCard } from '../../components/ui/Row';
import { SheetButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { contestTitle } from '../../format/contests';
import { formatDay } from '../../format/times';
import type { TypedResult } from './result-form';

interface Props {
  form: Form<TypedResult, TypedResult>;
}

function SheetChoices({ form, onChosen }: Props & { onChosen: () => void }): ReactNode {
  const [unit, setUnit] = useState(form.getValues('unit'));

  function choose({ id, name, parties }: Contest): void {
    form.setValue('unit', unit);
    form.setValue('contest', { id, name, parties });
    onChosen();
  }

  return (
    <>
      <UnitSelector label="Polling unit" levels={['pu']} value={unit} onChange={setUnit} />
      <Loaded read={useUnitContests(unit)}>
        {(contests) =>
          contests.length === 0 ? (
            <Text color="muted">No contest is open at this unit.</Text>
          ) : (
            contests.map((contest) => (
              <RowCard
                key={contest.id}
                title={contestTitle(contest.name)}
                caption={formatDay(contest.pollDate)}
                tail={<Chevron />}
                onPress={() => choose(contest)}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}

/** For a refused result whose unit or contest was the trouble. Its figures and photo are kept. */
export function MoveSheetButton({ form }: Props): ReactNode {
  return (
    <SheetButton title="Change unit or contest">
      {(close) => <SheetChoices form={form} onChosen={close} />}
    </SheetButton>
  );
}
