import type { IncidentNote, NewNote } from '@townbell/contract/incidents';
import type { Sql } from '../../core/database.ts';
import type { Services } from '../../core/services.ts';

interface NoteRow extends Omit<IncidentNote, 'text' | 'officerName'> {
  sealedText: Buffer | null;
  sealedName: Buffer | null;
}

/** For officers alone, oldest first. */
export async function readNotes(
  { db, vault }: Services,
  incidentId: string,
): Promise<IncidentNote[]> {
  const notes = await db.rows<NoteRow>(
    `select note.id, note.sealed_text as "sealedText", note.passed_to as "passedTo",
       note.created_at as "createdAt", officer.sealed_name as "sealedName"
     from incident_notes note left join users officer on officer.id = note.officer_id
     where note.incident_id = $1 order by note.id`,
    [incidentId],
  );
  return notes.map(({ sealedText, sealedName, ...note }) => ({
    ...note,
    text: sealedText && vault.open(sealedText),
    officerName: sealedName && vault.open(sealedName),
  }));
}

export async function insertNote(
  { vault, now }: Services,
  sql: Sql,
  { incidentId, officerId, text, passedTo }: NewNote & { incidentId: string; officerId: string },
): Promise<void> {
  await sql.run(
    `insert into incident_notes (incident_id, officer_id, sealed_text, passed_to, created_at)
     values ($1, $2, $3, $4, $5)`,
    [incidentId, officerId, text ? vault.seal(text) : null, passedTo, now()],
  );
}

/** When a user wrote notes, and not what they say: the user may no longer be an officer. */
export const listNoteTimesBy = (sql: Sql, userId: string): Promise<{ createdAt: string }[]> =>
  sql.rows(
    'select created_at as "createdAt" from incident_notes where officer_id = $1 order by id',
    [userId],
  );
