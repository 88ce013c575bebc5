import type { Figures } from '@townbell/contract/figures';
import type { NewCivicIncident, NewElectionIncident, NewNote } from '@townbell/contract/incidents';
import type { ReportReview } from '@townbell/contract/reports';
import type { NewResult } from '@townbell/contract/results';
import type { KeptFile } from '../device/device';
import { plainWords } from '../format/labels';
import { dotted } from '../format/words';
import type { OutboxItem, Write } from '../outbox/item';

/* What observers and officers queue. Nothing here needs React, so the benchmark sends the same. */

export const reportSubject = (id: string): string => `report:${id}`;

export const notesSubject = (id: string): string => `notes:${id}`;

export type ReportTopic = 'incidents' | 'results';

type IncidentWords =
  | Omit<NewElectionIncident, 'clientId' | 'photoCount'>
  | Omit<NewCivicIncident, 'clientId' | 'photoCount'>;

export const reportIncident = (title: string, words: IncidentWords, photos: KeptFile[]): Write => ({
  kind: 'incident.create',
  title,
  path: '/incidents',
  payload: { ...words, photoCount: photos.length },
  attach: { parentKind: 'incident', files: photos },
  topics: ['myReports'],
});

export const submitResult = (
  title: string,
  result: Omit<NewResult, 'clientId'>,
  sheet: KeptFile[],
): Write => ({
  kind: 'result.create',
  title,
  path: '/results',
  payload: result,
  attach: { parentKind: 'result', files: sheet },
  topics: ['myReports'],
});

export const reviewReport = (
  topic: ReportTopic,
  id: string,
  title: string,
  review: ReportReview,
): Write => ({
  kind: 'report.review',
  subject: reportSubject(id),
  title: dotted(`Mark as ${plainWords(review.status).toLowerCase()}`, title),
  path: `/${topic}/${id}/review`,
  payload: review,
  topics: [topic],
});

export const correctResult = (id: string, title: string, figures: Figures): Write => ({
  kind: 'report.correct',
  subject: reportSubject(id),
  title: `Correction: ${title}`,
  path: `/results/${id}/correction`,
  payload: figures,
  topics: ['results'],
});

export const noteIncident = (id: string, title: string, note: NewNote): Write => ({
  kind: 'incident.note',
  subject: notesSubject(id),
  part: dotted(note.passedTo, note.text),
  title,
  path: `/incidents/${id}/notes`,
  payload: note,
  topics: ['incidents'],
});

export const isReport = (item: OutboxItem): boolean =>
  item.kind === 'incident.create' || item.kind === 'result.create';

/** A result, or a sheet sent as irregular. Neither is worth anything without its photo. */
export const isSheet = (item: OutboxItem): boolean => item.form?.name === 'SubmitResult';

export const isDecision = (item: OutboxItem): boolean =>
  item.kind === 'report.review' || item.kind === 'report.correct';

/** The id of the incident or result that an officer's queued review or correction is about. */
export function decidedId(topic: ReportTopic, item: OutboxItem): string | undefined {
  const [, collection, id] = item.path.split('/');
  return isDecision(item) && collection === topic ? id : undefined;
}
