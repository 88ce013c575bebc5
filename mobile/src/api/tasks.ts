import type { Review } from '@townbell/contract/common';
import type {
  AssignmentStatus,
  NewTask,
  SlotHolder,
  Task,
  TasksQuery,
  TaskSummary,
  WaitingCompletion,
} from '@townbell/contract/tasks';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
import { useUserSession } from '../session/context';
import { useHasPassed } from './clock';
import { useQueued } from './queued';
import { usePagedRead, useRecordRead, type PagedRead, type Read, type Source } from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useSend } from './sending';

export const tasksIn = (params: TasksQuery): Source => ({
  topic: 'tasks',
  path: '/tasks',
  params,
  essential: params.view === 'mine',
});

export const useTasks = (params: TasksQuery): PagedRead<Task> => usePagedRead(tasksIn(params));

export const useTask = (id: string): Read<Task> => useRecordRead('tasks', '/tasks', id);

export const useReviewQueue = (): PagedRead<WaitingCompletion> =>
  usePagedRead({ topic: 'completions', path: '/assignments' }, { staleTime: 0 });

export const useHolders = (taskId: string): PagedRead<SlotHolder> =>
  usePagedRead({ topic: 'completions', path: `/tasks/${taskId}/holders` }, { staleTime: 0 });

export const useTaskApi = (): RecordApi<Task> => useRecordApi('/tasks', 'tasks', 'home');

export function useCloseTask(id: string): () => Promise<Task> {
  const send = useSend('tasks', 'home');
  return () => send('post', `/tasks/${id}/close`);
}

export const taskSubject = (id: string): string => `task:${id}`;
export const assignmentSubject = (id: string): string => `assignment:${id}`;

/** What the user's assignment will be once each kind of queued action has arrived. */
export const STATUS_AFTER: Record<string, AssignmentStatus | null> = {
  'task.accept': 'accepted',
  'task.withdraw': null,
  'task.complete': 'submitted',
};

/** The tasks in hand or in review, as they will be once all that is queued has arrived. */
export function useMyTasks(): PagedRead<Task> {
  const confirmed = useTasks({ view: 'mine' });
  const queued = useQueued(({ kind, words }) => kind in STATUS_AFTER && words !== 'refused');
  if (queued.length === 0) return confirmed;

  const bySubject = new Map(confirmed.data?.map((task) => [taskSubject(task.id), task]));
  for (const { kind, subject = '', expected } of queued) {
    const task = bySubject.get(subject) ?? (expected as Task | undefined);
    if (task) bySubject.set(subject, { ...task, myStatus: STATUS_AFTER[kind] ?? null });
  }
  return { ...confirmed, data: [...bySubject.values()].filter(({ myStatus }) => myStatus) };
}

/** A saved copy does not know that its deadline has passed since. This is what the server would say. */
export function useTaskAsOfNow(task: TaskSummary): TaskSummary {
  const isOverdue = useHasPassed(task.deadline);
  if (!isOverdue) return task;
  const myStatus = task.myStatus === 'accepted' ? 'expired' : task.myStatus;
  return { ...task, status: 'closed', myStatus };
}

/** How many tasks count toward the user's limit. */
export function useAcceptedCount(): number {
  const { clock } = useUserSession();
  const { data = [] } = useMyTasks();
  return data.filter(
    ({ myStatus, deadline }) => myStatus === 'accepted' && !clock.hasPassed(deadline),
  ).length;
}

export const acceptTask = (task: Task): Write => ({
  kind: 'task.accept',
  subject: taskSubject(task.id),
  title: `Accept: ${task.title}`,
  path: `/tasks/${task.id}/accept`,
  expected: { ...task, myStatus: 'accepted' },
  topics: ['tasks', 'home'],
});

export const withdrawFromTask = ({ id, title }: TaskSummary): Write => ({
  kind: 'task.withdraw',
  subject: taskSubject(id),
  title: `Withdraw: ${title}`,
  path: `/tasks/${id}/withdraw`,
  topics: ['tasks', 'home'],
});

export const completeTask = (
  { id, title }: Pick<Task, 'id' | 'title'>,
  note: string,
  photos: KeptFile[],
): Write => ({
  kind: 'task.complete',
  subject: taskSubject(id),
  title: `Completion: ${title}`,
  path: `/tasks/${id}/completion`,
  payload: { note, photoCount: photos.length },
  attach: { parentKind: 'assignment', files: photos },
  topics: ['tasks'],
});

export const createTask = (task: Omit<NewTask, 'clientId'>): Write => ({
  kind: 'task.create',
  title: `New task: ${task.title}`,
  path: '/tasks',
  payload: task,
  topics: ['tasks', 'home'],
});

export const reviewCompletion = (completion: WaitingCompletion, review: Review): Write => ({
  kind: 'assignment.review',
  subject: assignmentSubject(completion.id),
  title: `${review.status === 'approved' ? 'Approve' : 'Reject'}: ${completion.volunteerName}`,
  path: `/assignments/${completion.id}/review`,
  payload: review,
  // A rejection frees a slot.
  topics: review.status === 'approved' ? ['completions'] : ['completions', 'tasks'],
});
