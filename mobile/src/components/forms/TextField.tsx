import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input, type InputProps } from '../ui/Input';
import { messagesIn } from './error-messages';
import type { FieldProps } from './field';

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<InputProps, 'kind' | 'placeholder'> {
  /** What the keyboard's return key does: move to another field, or send the form. */
  onNext?: () => void;
  onDone?: () => void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  onDone,
  ...input
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const returnKey: TextInputProps = onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : { onSubmitEditing: onDone };
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={messagesIn(fieldState.error)[0]}
      {...returnKey}
      {...input}
    />
  );
}
