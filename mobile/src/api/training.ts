import type { ModuleDetails, TrainingModule } from '@townbell/contract/training';
import type { Write } from '../outbox/item';
import { useListRead, useRecordRead, type Read } from './reading';
import { useSave, useSend } from './sending';

export const useModules = (): Read<TrainingModule[]> =>
  useListRead({ topic: 'modules', path: '/modules', essential: true });

export const useRetiredModules = (): Read<TrainingModule[]> =>
  useListRead({ topic: 'modules', path: '/modules/retired' });

export const useModule = (id: string): Read<TrainingModule> =>
  useRecordRead('modules', '/modules', id);

export const useSaveModule = (id?: string): ((details: ModuleDetails) => Promise<TrainingModule>) =>
  useSave('modules', id);

export function useModuleTools(): {
  retire: (id: string, retired: boolean) => Promise<unknown>;
  reorder: (ids: string[]) => Promise<unknown>;
} {
  const send = useSend('modules');
  return {
    retire: (id, retired) => send('put', `/modules/${id}/retirement`, { retired }),
    reorder: (ids) => send('put', '/modules/order', { ids }),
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
