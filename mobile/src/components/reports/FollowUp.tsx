import type { Incident, IncidentNote } from '@townbell/contract/incidents';
import type { ReactNode } from 'react';
import { useShowReporter } from '../../api/officers';
import { useQueuedFor } from '../../api/queued';
import { notesSubject } from '../../api/report-writes';
import { formatRecent } from '../../format/times';
import { dotted } from '../../format/words';
import { useDevice } from '../../session/context';
import { QueuedCards } from '../outbox/QueuedCard';
import { Button, ButtonRow } from '../ui/Button';
import { PencilIcon, PhoneIcon, SendIcon } from '../ui/icons';
import { RowCard } from '../ui/Row';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { noteTitle } from './labels';
import { AddNoteButton, PassedToButton } from './NoteButtons';

/** Asks for the reporter as "Show reporter" does, so the call is in the officers' log. */
function CallReporterButton({ reportId }: { reportId: string }): ReactNode {
  const showReporter = useShowReporter(reportId);
  const { handoff } = useDevice();

  async function call(): Promise<void> {
    const { phone } = await showReporter();
    if (phone) await handoff.dial(phone);
    else toast('This reporter has no phone number on record.');
  }
  return <Button grow compact title="Call" variant="outline" icon={PhoneIcon} onPress={call} />;
}

function NoteCard({ note }: { note: IncidentNote }): ReactNode {
  return (
    <RowCard
      icon={note.passedTo ? SendIcon : PencilIcon}
      title={noteTitle(note)}
      caption={dotted(note.officerName ?? 'A former member', formatRecent(note.createdAt))}
    >
      {note.text ? <Text selectable>{note.text}</Text> : null}
    </RowCard>
  );
}

/** What officers can do about an incident besides deciding on it, and what they have done. */
export function FollowUp({ incident }: { incident: Incident }): ReactNode {
  return (
    <>
      <ButtonRow>
        {!incident.isMine && <CallReporterButton reportId={incident.id} />}
        <AddNoteButton incident={incident} />
        <PassedToButton incident={incident} />
      </ButtonRow>
      <Text variant="caption" className="text-center">
        Only officers see notes, and who called.
      </Text>
      {incident.notes?.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      <QueuedCards items={useQueuedFor(notesSubject(incident.id))} />
    </>
  );
}
