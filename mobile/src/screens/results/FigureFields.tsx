import type { ReactNode } from 'react';
import { useWatch, type Path, type PathValue } from 'react-hook-form';
import { TextField } from '../../components/forms/TextField';
import type { Form } from '../../components/forms/use-submit';
import { PartyGrid } from '../../components/reports/PartyGrid';
import { Button } from '../../components/ui/Button';
import type { TypedFigures } from './typed-figures';

interface Props<Values extends TypedFigures, Output> {
  form: Form<Values, Output>;
}

export function CountFields<Values extends TypedFigures, Output>({
  form: { control, setFocus },
  afterAccredited,
}: Props<Values, Output> & { afterAccredited?: ReactNode }): ReactNode {
  const path = (name: keyof TypedFigures): Path<Values> => name as Path<Values>;
  return (
    <>
      <TextField
        control={control}
        name={path('registered')}
        label="Registered voters"
        kind="number"
        onNext={() => setFocus(path('accredited'))}
      />
      <TextField
        control={control}
        name={path('accredited')}
        label="Accredited voters"
        kind="number"
        onNext={() => setFocus(path('rejected'))}
      />
      {afterAccredited}
      <TextField control={control} name={path('rejected')} label="Rejected ballots" kind="number" />
    </>
  );
}

export function PartyFields<Values extends TypedFigures, Output>({
  form,
  parties,
}: Props<Values, Output> & { parties: string[] }): ReactNode {
  const { control, setValue } = form;
  const path = (party: string): Path<Values> => `parties.${party}` as Path<Values>;
  const typed = useWatch({ control, compute: (values: Values) => values.parties });
  const blanks = parties.filter((party) => !typed[party]?.trim());

  function fillBlanks(): void {
    for (const party of blanks) setValue(path(party), '0' as PathValue<Values, Path<Values>>);
  }

  return (
    <>
      <PartyGrid form={form} parties={parties} fieldOf={path} />
      {blanks.length > 0 && (
        <Button title="The rest are 0" variant="outline" onPress={fillBlanks} />
      )}
    </>
  );
}
