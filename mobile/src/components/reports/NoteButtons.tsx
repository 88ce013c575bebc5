import { NoteText, PassedTo, type Incident, type NewNote } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useEnqueue } from '../../api/queued';
import { noteIncident } from '../../api/report-writes';
import { ChoiceField } from '../forms/ChoiceField';
import { SheetForm } from '../forms/SheetForm';
import { TextField } from '../forms/TextField';
import { usePlainForm } from '../forms/use-submit';
import { SheetButton } from '../ui/SheetButton';
import { incidentTitle, noteTitle, PASSED_TO } from './labels';

const NoteForm = z.object({ text: NoteText.min(1, 'Enter a note.') });
const PassedToForm = z.object({ passedTo: PassedTo, text: NoteText });

const WHO_READS = 'Only officers can read this.';

function useAddNote(incident: Incident): (note: NewNote) => Promise<void> {
  const enqueue = useEnqueue();
  return (note) =>
    enqueue(noteIncident(incident.id, `${noteTitle(note)}: ${incidentTitle(incident)}`, note));
}

export function AddNoteButton({ incident }: { incident: Incident }): ReactNode {
  const form = usePlainForm(NoteForm, { text: '' });
  const addNote = useAddNote(incident);
  return (
    <SheetButton grow compact title="Add note">
      {(close) => (
        <SheetForm form={form} submitTitle="Save note" onSubmit={addNote} onDone={close}>
          <TextField
            control={form.control}
            name="text"
            label="Note"
            kind="paragraph"
            hint={WHO_READS}
          />
        </SheetForm>
      )}
    </SheetButton>
  );
}

export function PassedToButton({ incident }: { incident: Incident }): ReactNode {
  const form = usePlainForm(PassedToForm, { text: '' });
  const addNote = useAddNote(incident);
  return (
    <SheetButton grow compact title="Passed to">
      {(close) => (
        <SheetForm form={form} submitTitle="Record it" onSubmit={addNote} onDone={close}>
          <ChoiceField
            control={form.control}
            name="passedTo"
            label="Who have you told?"
            hint="This only keeps a record. Townbell sends them nothing."
            choices={PASSED_TO}
          />
          <TextField
            control={form.control}
            name="text"
            label="Note (optional)"
            kind="paragraph"
            hint={WHO_READS}
          />
        </SheetForm>
      )}
    </SheetButton>
  );
}
