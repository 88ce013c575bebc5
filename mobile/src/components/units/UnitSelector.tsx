import { Level, NATION, UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { nameOf, whereIs } from '../../format/units';
import { Button } from '../ui/Button';
import { MapPinIcon } from '../ui/icons';
import type { LabelProps } from '../ui/Labelled';
import { Selector } from '../ui/Selector';
import { Sheet } from '../ui/Sheet';
import { choiceLabel } from './labels';
import { UnitChooser } from './UnitChooser';
import { useUnitChoice } from './use-unit-choice';

export interface UnitLimits {
  /** Only this place and those inside it are offered. */
  within?: UnitRef;
  /** The levels that may be chosen, widest first. Any, unless given. */
  levels?: readonly Level[];
  /** The code of the place at which the lists open, until one is chosen. */
  startCode?: string;
}

interface Props extends UnitLimits, LabelProps {
  value: UnitRef | null | undefined;
  onChange: (unit: UnitRef) => unknown;
}

function UnitSheetContent({
  within = NATION,
  levels = Level.options,
  startCode,
  value,
  onChange,
}: Props): ReactNode {
  const deepest = levels.at(-1) ?? 'pu';
  const choice = useUnitChoice(within, deepest, value?.code ?? startCode);
  const isAllowed = levels.includes(choice.unit.level);
  return (
    <>
      <UnitChooser choice={choice} byCode={levels[0] === 'pu'} />
      <Button
        title={isAllowed ? `Use ${choiceLabel(choice.unit)}` : 'Use this place'}
        disabled={!isAllowed}
        onPress={() => onChange(UnitRef.parse(choice.unit))}
      />
    </>
  );
}

/** Shows a place, and opens the cascade to change it. */
export function UnitSelector(props: Props): ReactNode {
  const { label, hint, error, value, onChange } = props;
  const [isOpen, setOpen] = useState(false);

  async function choose(unit: UnitRef): Promise<void> {
    await onChange(unit);
    setOpen(false);
  }

  return (
    <>
      <Selector
        label={label}
        hint={hint}
        error={error}
        icon={MapPinIcon}
        value={value ? nameOf(value) : undefined}
        caption={value ? whereIs(value) : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <UnitSheetContent {...props} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
