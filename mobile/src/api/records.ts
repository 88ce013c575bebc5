import type { Topic } from '@townbell/contract/live';
import { useUserSession } from '../session/context';
import { useSend } from './sending';

/** A record that can be edited. Its version rises with each edit. */
export interface Editable {
  id: string;
  version: number;
}

/** The requests behind a form that makes or edits a record. */
export interface RecordApi<Saved extends Editable> {
  read: (id: string) => Promise<Saved>;
  create: (details: object, clientId: string) => Promise<Saved>;
  edit: (from: Editable, details: object) => Promise<Saved>;
}

/** For the records under `path`, such as `/news`. `topics` are refetched after each write. */
export function useRecordApi<Saved extends Editable>(
  path: string,
  ...topics: Topic[]
): RecordApi<Saved> {
  const { api } = useUserSession();
  const send = useSend(...topics);
  return {
    read: (id) => api.get(`${path}/${id}`),
    create: (details, clientId) => send('post', path, { ...details, clientId }),
    edit: ({ id, version }, details) => send('put', `${path}/${id}`, { ...details, version }),
  };
}
