import {
  CODE_LENGTH,
  isWithin,
  readUnitCode,
  type Level,
  type Unit,
  type UnitRef,
} from '@townbell/contract/units';
import { useState } from 'react';
import type { Read } from '../../api/reading';
import { useUnitsIn } from '../../api/units';

/** The labels of the lists below the nation, a state, an LGA and a ward. */
const NEXT_LEVEL: Partial<Record<Level, string>> = {
  national: 'State',
  state: 'LGA',
  lga: 'Ward',
  ward: 'Polling unit',
};

interface Step {
  parent: UnitRef;
  label: string;
  places: Read<Unit[]>;
  chosen: Unit | undefined;
}

export interface UnitChoice {
  /** The deepest place chosen so far. */
  unit: UnitRef;
  steps: Step[];
  /** What the code box says. */
  typedCode: string;
  codeError: string | undefined;
  /** Anything but a whole code undoes the choice, so that none is left from an earlier keystroke. */
  typeCode: (text: string) => void;
  /** Chooses from a list, which empties the code box. */
  choose: (unit: UnitRef) => void;
}

function useStep(parent: UnitRef | undefined, code: string, deepest: Level): Step | undefined {
  const label = parent && parent.level !== deepest ? NEXT_LEVEL[parent.level] : undefined;
  const places = useUnitsIn(label ? parent : undefined);
  if (!parent || !label) return undefined;
  return { parent, label, places, chosen: places.data?.find((unit) => isWithin({ code }, unit)) };
}

function readWholeCode(text: string): string | undefined {
  const code = readUnitCode(text);
  return code?.length === CODE_LENGTH.pu ? code : undefined;
}

function errorIn(typedCode: string, lastStep: Step | undefined): string | undefined {
  if (typedCode.trim() === '') return undefined;
  if (!readWholeCode(typedCode)) return 'Not a whole code. It has 9 digits, like 24-11-01-002.';
  const isMissing = lastStep?.places.data && !lastStep.chosen;
  return isMissing ? 'No polling unit here has that code.' : undefined;
}

/** A code spells out the path to its unit, so it is all the state that the cascade needs. */
export function useUnitChoice(
  within: UnitRef,
  deepest: Level,
  startCode = within.code,
): UnitChoice {
  const [{ code, typedCode }, setEntry] = useState({ code: startCode, typedCode: '' });
  const first = useStep(within, code, deepest);
  const second = useStep(first?.chosen, code, deepest);
  const third = useStep(second?.chosen, code, deepest);
  const fourth = useStep(third?.chosen, code, deepest);
  const steps = [first, second, third, fourth].filter((step) => step !== undefined);
  const last = steps.at(-1);
  return {
    unit: last?.chosen ?? last?.parent ?? within,
    steps,
    typedCode,
    codeError: errorIn(typedCode, last),
    typeCode: (text) => setEntry({ code: readWholeCode(text) ?? within.code, typedCode: text }),
    choose: (unit) => setEntry({ code: unit.code, typedCode: '' }),
  };
}
