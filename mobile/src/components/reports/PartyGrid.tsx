import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../forms/TextField';
import type { Form } from '../forms/use-submit';

interface Props<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  parties: string[];
  fieldOf: (party: string) => Path<Values>;
  placeholder?: string;
}

/** A box for each party's votes, two to a row. */
export function PartyGrid<Values extends FieldValues, Output>({
  form: { control, setFocus },
  parties,
  fieldOf,
  placeholder,
}: Props<Values, Output>): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-y-3">
      {parties.map((party, index) => {
        const next = parties[index + 1];
        return (
          <View key={party} className="w-[48%]">
            <TextField
              control={control}
              name={fieldOf(party)}
              label={party}
              kind="number"
              placeholder={placeholder}
              onNext={next ? () => setFocus(fieldOf(next)) : undefined}
            />
          </View>
        );
      })}
    </View>
  );
}
