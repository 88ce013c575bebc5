import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from '../forms/field';
import { TextField } from '../forms/TextField';
import { Card } from '../ui/Card';
import { Segments } from '../ui/Segments';
import { Markdown } from './Markdown';

const MODES = { write: 'Write', preview: 'Preview' };

export function MarkdownField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const [mode, setMode] = useState<keyof typeof MODES>('write');
  const { value, error } = useField<string, Values, Output>(props);
  return (
    <>
      <Segments choices={MODES} value={mode} onChange={setMode} />
      {mode === 'write' || error ? (
        <TextField
          {...props}
          kind="paragraph"
          hint="Start a line with ## for a heading or - for a list. Put **stars** around bold words."
        />
      ) : (
        <Card>
          <Markdown>{value || 'Nothing is written yet.'}</Markdown>
        </Card>
      )}
    </>
  );
}
