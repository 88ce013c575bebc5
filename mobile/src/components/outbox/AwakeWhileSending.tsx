import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { fileToSend } from '../../outbox/item';
import { useDevice, useIsOnline } from '../../session/context';

/** A sleeping phone stops the app, and on 2G a few photos outlast the screen's time-out. */
export function AwakeWhileSending(): ReactNode {
  const { KeepAwake } = useDevice();
  const isOnline = useIsOnline();
  const isSending =
    useQueued((item) => item.attempts === 0 && fileToSend(item) !== undefined).length > 0;
  return isOnline && isSending && <KeepAwake />;
}
