import {
  CODE_LENGTH,
  isWithin,
  readUnitCode,
  type Level,
  type Unit,
  type UnitRef,
} from '@townbell/contract/places';
import { useState, type ReactNode } from 'react';
import { usePlacesIn } from '../../api/places';
import type { Read } from '../../api/reading';
import { Input } from '../ui/Input';
import { LevelPicker } from './LevelPicker';

/** The labels of the lists below the nation, a state, an LGA and a ward. */
const NEXT_LEVEL: Partial<Record<Level, string>> = {
  national: 'State',
  state: 'LGA',
  lga: 'Ward',
  ward: 'Polling Unit',
};

export interface PlaceChoice {
  /** The deepest place chosen so far. */
  unit: UnitRef;
  steps: { parent: UnitRef; label: string; places: Read<Unit[]>; chosen: Unit | undefined }[];
  code: string;
  setCode: (code: string) => void;
}

function useStep(
  parent: UnitRef | undefined,
  code: string,
  deepest: Level,
): PlaceChoice['steps'][number] | undefined {
  const label = parent && parent.level !== deepest ? NEXT_LEVEL[parent.level] : undefined;
  const places = usePlacesIn(label ? parent : undefined);
  if (!parent || !label) return undefined;
  return { parent, label, places, chosen: places.data?.find((unit) => isWithin({ code }, unit)) };
}

/** A code spells out the path to its unit, so it is all the state that the cascade needs. */
export function usePlaceChoice(
  within: UnitRef,
  deepest: Level,
  startCode = within.code,
): PlaceChoice {
  const [code, setCode] = useState(startCode);
  const first = useStep(within, code, deepest);
  const second = useStep(first?.chosen, code, deepest);
  const third = useStep(second?.chosen, code, deepest);
  const fourth = useStep(third?.chosen, code, deepest);
  const steps = [first, second, third, fourth].filter((step) => step !== undefined);
  const last = steps.at(-1);
  return { unit: last?.chosen ?? last?.parent ?? within, steps, code, setCode };
}

function CodeEntry({ choice }: { choice: PlaceChoice }): ReactNode {
  const [typed, setTyped] = useState('');
  const isUnknown =
    readUnitCode(typed) === choice.code &&
    choice.unit.code !== choice.code &&
    choice.steps.at(-1)?.places.data;

  function enter(text: string): void {
    setTyped(text);
    const code = readUnitCode(text);
    if (code?.length === CODE_LENGTH.pu) choice.setCode(code);
  }

  return (
    <Input
      label="Polling unit code"
      kind="code"
      keyboardType="numbers-and-punctuation"
      placeholder="24-11-01-002"
      hint="It is on your voter's card. Or choose below."
      error={isUnknown ? 'No polling unit here has that code.' : undefined}
      value={typed}
      onChangeText={enter}
    />
  );
}

/** State, LGA, ward and polling unit, each list opening once the one above is chosen. */
export function PlaceChooser({
  choice,
  byCode,
}: {
  choice: PlaceChoice;
  byCode: boolean;
}): ReactNode {
  return (
    <>
      {byCode && <CodeEntry choice={choice} />}
      {choice.steps.map(({ parent, ...step }) => (
        <LevelPicker
          key={parent.id}
          {...step}
          onChoose={(unit) => choice.setCode((unit ?? parent).code)}
        />
      ))}
    </>
  );
}
