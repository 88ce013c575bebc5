import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips } from '../ui/Chips';
import type { Choices } from '../ui/choices';
import { Labelled } from '../ui/Labelled';
import { useField, type FieldProps } from './field';

export function ChoiceField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { choices: Choices<string> },
): ReactNode {
  const { value, onChange, error } = useField<string | undefined, Values, Output>(props);
  return (
    <Labelled label={props.label} hint={props.hint} error={error}>
      <Chips choices={props.choices} value={value} onChange={onChange} />
    </Labelled>
  );
}
