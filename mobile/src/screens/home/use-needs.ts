import { MOST_REVIEWS_COUNTED, type WaitingReviews } from '@townbell/contract/home';
import { NEARLY_DUE_MS, type InboxNotice } from '@townbell/contract/notices';
import { useMyEvents } from '../../api/events';
import { useWaitingReviews } from '../../api/home';
import { useNewestNotices } from '../../api/notices';
import { useQueued } from '../../api/queued';
import { useMyTasks } from '../../api/tasks';
import { lookOf } from '../../components/notices/looks';
import { useOpenNotice } from '../../components/notices/use-open-notice';
import {
  CircleAlertIcon,
  ClipboardCheckIcon,
  ConstructionIcon,
  KeyRoundIcon,
  SirenIcon,
  UsersIcon,
  VoteIcon,
  type LucideIcon,
} from '../../components/ui/icons';
import type { Tone } from '../../components/ui/tones';
import { wordsOf, type NoticeWords } from '../../format/notices';
import { formatRecent } from '../../format/times';
import { countOf } from '../../format/words';
import { isRefused } from '../../outbox/item';
import { useAppNavigation, useOpenScreen, type PlainRoute } from '../../routing/routes';
import { useUserSession } from '../../session/context';

export interface Need extends NoticeWords {
  key: string;
  icon: LucideIcon;
  tone?: Tone;
  open: () => void;
}

/** A need with the words and the icon that its notice has in the inbox. */
function needLike(notice: Pick<InboxNotice, 'kind' | 'subject'>, open: () => void): Need {
  const { icon, tone } = lookOf(notice);
  return { key: [notice.kind, notice.subject?.id].join(), ...wordsOf(notice), icon, tone, open };
}

function useRefusedWork(): Need[] {
  const navigation = useAppNavigation();
  const count = useQueued(isRefused).length;
  if (count === 0) return [];
  return [
    {
      key: 'refused',
      title: `${countOf(count, 'item')} not accepted`,
      detail: 'See why, and what you can do',
      icon: CircleAlertIcon,
      tone: 'bad',
      open: () => navigation.navigate('Outbox'),
    },
  ];
}

/** Each stays until its notice has been read, or the event's time has passed. */
function useChangedEvents(): Need[] {
  const navigation = useAppNavigation();
  const { clock } = useUserSession();
  const notices = useNewestNotices().items;
  const openNotice = useOpenNotice();
  return (useMyEvents() ?? [])
    .filter(
      ({ cancelledAt, hasMoved, endsAt }) =>
        (cancelledAt !== null || hasMoved) && !clock.hasPassed(endsAt),
    )
    .flatMap(({ id, title, venue, startsAt, cancelledAt }) => {
      const kind = cancelledAt ? 'event.cancelled' : 'event.moved';
      const notice = notices.find((each) => each.kind === kind && each.subject?.id === id);
      if (notice?.readAt) return [];
      return needLike({ kind, subject: { id, name: title, note: venue, at: startsAt } }, () =>
        notice ? openNotice(notice) : navigation.navigate('EventDetail', { id }),
      );
    });
}

function useTasksNearlyDue(): Need[] {
  const navigation = useAppNavigation();
  const { clock } = useUserSession();
  return (useMyTasks().data ?? [])
    .filter(({ myStatus, deadline }) => myStatus === 'accepted' && !clock.hasPassed(deadline))
    .filter(({ deadline }) => Date.parse(deadline) - clock.now() <= NEARLY_DUE_MS)
    .map(({ id, title, deadline }) =>
      needLike({ kind: 'task.due', subject: { id, name: title, at: deadline } }, () =>
        navigation.navigate('TaskDetail', { id }),
      ),
    );
}

const REVIEWS: Record<
  WaitingReviews['kind'],
  { noun: string; icon: LucideIcon; screen: PlainRoute }
> = {
  completions: { noun: 'completion', icon: ClipboardCheckIcon, screen: 'ReviewQueue' },
  civicReports: { noun: 'civic report', icon: ConstructionIcon, screen: 'AreaIncidents' },
  groups: { noun: 'group application', icon: UsersIcon, screen: 'Applications' },
  incidents: { noun: 'incident', icon: SirenIcon, screen: 'TriageIncident' },
  results: { noun: 'result', icon: VoteIcon, screen: 'ReviewResult' },
  adminResets: { noun: 'reset account', icon: KeyRoundIcon, screen: 'ResetAccounts' },
};

function useReviews(): Need[] {
  const openScreen = useOpenScreen();
  return useWaitingReviews()
    .filter(({ kind }) => kind in REVIEWS)
    .map(({ kind, count, oldestAt }) => {
      const { noun, icon, screen } = REVIEWS[kind];
      const isAll = count < MOST_REVIEWS_COUNTED;
      return {
        key: kind,
        title: `${isAll ? '' : 'At least '}${countOf(count, noun)} to review`,
        detail: isAll && oldestAt ? `Oldest: ${formatRecent(oldestAt)}` : undefined,
        icon,
        open: () => openScreen(screen),
      };
    });
}

/** What waits on this user, their own work first. */
export const useNeeds = (): Need[] => [
  ...useRefusedWork(),
  ...useChangedEvents(),
  ...useTasksNearlyDue(),
  ...useReviews(),
];
