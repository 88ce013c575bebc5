import type { Approval } from '@townbell/contract/common';
import type {
  NewTask,
  Task,
  TaskDetails,
  TasksQuery,
  TaskSummary,
  WaitingCompletion,
} from '@townbell/contract/tasks';
import type { KeptFile } from '../device/device';
import type { Write } from '../outbox/item';
import { usePagedRead, useRecordRead, type PagedRead, type Read, type Source } from './reading';
import { useSend } from './sending';

export const tasksIn = (params: TasksQuery): Source => ({ topic: 'tasks', path: '/tasks', params });

export const useTasks = (params: TasksQuery): PagedRead<Task> => usePagedRead(tasksIn(params));

export const useTask = (id: string): Read<Task> => useRecordRead('tasks', '/tasks', id);

export const useReviewQueue = (): PagedRead<WaitingCompletion> =>
  usePagedRead({ topic: 'tasks', path: '/assignments' }, { staleTime: 0 });

export function useEditTask(id: string): (details: TaskDetails) => Promise<Task> {
  const send = useSend('tasks', 'home');
  return (details) => send('put', `/tasks/${id}`, details);
}

export function useCloseTask(id: string): () => Promise<Task> {
  const send = useSend('tasks', 'home');
  return () => send('post', `/tasks/${id}/close`);
}

export const taskSubject = (id: string): string => `task:${id}`;
export const assignmentSubject = (id: string): string => `assignment:${id}`;

export const acceptTask = ({ id, title }: TaskSummary): Write => ({
  kind: 'task.accept',
  subject: taskSubject(id),
  title: `Accept: ${title}`,
  path: `/tasks/${id}/accept`,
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

export const reviewCompletion = (completion: WaitingCompletion, review: Approval): Write => ({
  kind: 'assignment.review',
  subject: assignmentSubject(completion.id),
  title: `${review.status === 'approved' ? 'Approve' : 'Reject'}: ${completion.volunteerName}`,
  path: `/assignments/${completion.id}/review`,
  payload: review,
  topics: ['tasks'],
});
