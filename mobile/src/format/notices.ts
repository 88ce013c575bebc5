import { formatNaira } from '@townbell/contract/donations';
import type { InboxNotice, NoticeKind, NoticeSubject } from '@townbell/contract/notices';
import { plainWords } from './labels';
import { formatMoment } from './times';
import { readableName } from './units';
import { countOf, dotted } from './words';

export interface NoticeWords {
  title: string;
  detail?: string | null;
}

/** A subject that has since been deleted has none of its fields. */
type Wording = (subject: Partial<NoticeSubject>) => NoticeWords;

const earned = (points = 0): string => `You earned ${countOf(points, 'point')}`;

/** A task's title is often a sentence of its own, such as "Clear the drains". */
const quoted = (name: string | null | undefined): string | undefined =>
  name ? `“${name}”` : undefined;

const donation =
  (outcome: string): Wording =>
  ({ amountKobo = 0 }) => ({ title: `Your donation ${outcome}`, detail: formatNaira(amountKobo) });

const aboutReport: Wording = () => ({ title: 'One of your reports has news' });

const WORDINGS: Record<NoticeKind, Wording> = {
  'work.approved': ({ name, points }) => ({
    title: `${quoted(name) ?? 'Your work'} was approved`,
    detail: earned(points),
  }),
  'work.rejected': ({ name, note }) => ({
    title: `${quoted(name) ?? 'Your work'} was not approved`,
    detail: note,
  }),
  'task.edited': ({ name, at }) => ({
    title: `${quoted(name) ?? 'Your task'} has changed`,
    detail: at && `Due ${formatMoment(at)}`,
  }),
  'task.closed': ({ name }) => ({
    title: `${quoted(name) ?? 'Your task'} was closed`,
    detail: 'There is no more to do',
  }),
  'task.due': ({ name, at }) => ({
    title: `${quoted(name) ?? 'Your task'} is nearly due`,
    detail: at && `Send it in by ${formatMoment(at)}`,
  }),
  'event.moved': ({ name, at, note }) => ({
    title: `${name ?? 'Your event'} has moved`,
    detail: dotted(at && `Now ${formatMoment(at)}`, note),
  }),
  'event.cancelled': ({ name, at }) => ({
    title: `${name ?? 'Your event'} is cancelled`,
    detail: at && `It was set for ${formatMoment(at)}`,
  }),
  'event.checkInUndone': ({ name }) => ({
    title: 'A coordinator undid your check-in',
    detail: name,
  }),
  'incident.reviewed': aboutReport,
  'result.reviewed': aboutReport,
  'group.approved': ({ name }) => ({ title: `${name ?? 'Your group'} was approved` }),
  'group.rejected': ({ name, note }) => ({
    title: `${name ?? 'Your group'} was not approved`,
    detail: note,
  }),
  'group.changeApproved': ({ name }) => ({
    title: `Your change to ${name ?? 'your group'} was approved`,
  }),
  'group.changeRejected': ({ name, note }) => ({
    title: `Your change to ${name ?? 'your group'} was not approved`,
    detail: note,
  }),
  'group.withdrawn': ({ name, note }) => ({
    title: `${name ?? 'Your group'} is no longer listed`,
    detail: note,
  }),
  'donation.success': donation('was received'),
  'donation.failed': donation('did not go through'),
  'donation.refunded': donation('was refunded'),
  'points.referral': ({ points }) => ({
    title: 'Your friend finished a first task',
    detail: earned(points),
  }),
  'points.reversed': ({ name, points = 0 }) => ({
    title: `An administrator took back ${countOf(points, 'point')}`,
    detail: name,
  }),
  'badge.earned': ({ name }) => ({
    title: name ? `You earned the ${name} badge` : 'You earned a badge',
  }),
  'role.volunteer': () => ({ title: 'You are now a volunteer' }),
  'role.groupLeader': () => ({ title: 'You are now a group leader' }),
  'role.coordinator': ({ name }) => ({
    title: `You now coordinate ${readableName(name ?? 'an area')}`,
  }),
  'role.officer': () => ({ title: 'You are now an officer' }),
  'role.admin': () => ({ title: 'You are now an administrator' }),
  'officer.appointed': () => ({
    title: 'There is a new officer',
    detail: 'Check that you know them',
  }),
  'announcement.urgent': ({ name, note }) => ({
    title: name ?? 'An urgent announcement',
    detail: note && `Urgent, for ${readableName(note)}`,
  }),
};

export const wordsOf = ({ kind, subject }: Pick<InboxNotice, 'kind' | 'subject'>): NoticeWords =>
  kind in WORDINGS ? WORDINGS[kind](subject ?? {}) : { title: plainWords(kind) };

/**
 * Anyone near a phone can read its notifications, and even vague words would stand out if only
 * reports had them. So a report gets none, nor does a later server's kind, which may be about one.
 */
export function notificationFor(
  notice: InboxNotice,
): { noticeId: string; title: string; body: string } | undefined {
  if (!(notice.kind in WORDINGS) || WORDINGS[notice.kind] === aboutReport) return undefined;
  const { title, detail } = wordsOf(notice);
  return { noticeId: notice.id, title, body: detail ?? '' };
}
