import type { TrainingModule } from '@townbell/contract/training';
import type { Write } from '../outbox/item';
import { useListRead, useRecordRead, type Read, type Source } from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useSend } from './sending';

export const MODULES: Source = { topic: 'modules', path: '/modules', essential: true };

export const useModules = (): Read<TrainingModule[]> => useListRead(MODULES);

export const useRetiredModules = (): Read<TrainingModule[]> =>
  useListRead({ topic: 'modules', path: '/modules/retired' });

export const useModule = (id: string): Read<TrainingModule> =>
  useRecordRead('modules', '/modules', id);

export const useModuleApi = (): RecordApi<TrainingModule> => useRecordApi('/modules', 'modules');

export function useModuleTools(): {
  retire: (id: string, retired: boolean) => Promise<unknown>;
  reorder: (ids: string[], seenIds: string[]) => Promise<unknown>;
} {
  const send = useSend('modules');
  return {
    retire: (id, retired) => send('put', `/modules/${id}/retirement`, { retired }),
    reorder: (ids, seenIds) => send('put', '/modules/order', { ids, seenIds }),
  };
}

export const moduleSubject = (id: string): string => `module:${id}`;

export const completeModule = ({ id, title }: TrainingModule): Write => ({
  kind: 'module.complete',
  subject: moduleSubject(id),
  title: `Finished: ${title}`,
  path: `/modules/${id}/complete`,
  topics: ['modules', 'home'],
});
