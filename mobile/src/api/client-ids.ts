import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { failureOf } from '../network/api-error';

type WithClientId = <Reply>(
  request: unknown,
  send: (clientId: string) => Promise<Reply>,
) => Promise<Reply>;

/**
 * Gives each write a `clientId`. When a write may have arrived without our hearing so, trying the
 * same `request` again uses the same id, and the server answers as it did the first time.
 */
export function useClientIds(): WithClientId {
  const unanswered = useRef<{ request: string; clientId: string }>(undefined);

  return async (request, send) => {
    const json = JSON.stringify(request);
    if (unanswered.current?.request !== json)
      unanswered.current = { request: json, clientId: uuid.v4() };
    try {
      const reply = await send(unanswered.current.clientId);
      unanswered.current = undefined;
      return reply;
    } catch (error) {
      if (failureOf(error) === 'refused') unanswered.current = undefined;
      throw error;
    }
  };
}
