import type { ReactNode } from 'react';
import { Input } from '../ui/Input';
import { LevelPicker } from './LevelPicker';
import type { UnitChoice } from './use-unit-choice';

interface Props {
  choice: UnitChoice;
  byCode: boolean;
}

/** State, LGA, ward and polling unit, each list opening once the one above is chosen. */
export function UnitChooser({ choice, byCode }: Props): ReactNode {
  return (
    <>
      {byCode && (
        <Input
          label="Polling unit code"
          kind="code"
          keyboardType="phone-pad"
          placeholder="Like 24-11-01-002"
          hint="The 9 digits on your voter's card. Or choose below."
          error={choice.codeError}
          value={choice.typedCode}
          onChangeText={choice.typeCode}
        />
      )}
      {choice.steps.map(({ parent, ...step }) => (
        <LevelPicker key={parent.id} {...step} onChoose={(unit) => choice.choose(unit ?? parent)} />
      ))}
    </>
  );
}
