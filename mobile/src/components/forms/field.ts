import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { messagesIn } from './error-messages';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: messagesIn(fieldState.error)[0] };
}
