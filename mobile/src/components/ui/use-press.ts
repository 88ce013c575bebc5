import { useRef, useState } from 'react';
import { logError } from '../../device/log';
import { failureOf, messageOf } from '../../network/api-error';
import { toast } from './toast';

export type PressHandler = () => unknown;

/** Runs an action once at a time, so that a double tap does nothing, and shows its failure. */
export function usePress(action: PressHandler | undefined): { press: () => void; isBusy: boolean } {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      if (!failureOf(error)) logError(error);
      toast(messageOf(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { press: () => void run(), isBusy };
}
