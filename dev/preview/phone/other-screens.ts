import { CHECK_IN_CODE_LENGTH } from '@townbell/contract/events';
import { SECOND } from '@townbell/contract/time';

type Message = { type: 'looking' } | { type: 'showing'; code: string };

const otherPhones = new BroadcastChannel('screens');
const tell = (message: Message): void => otherPhones.postMessage(message);

/** The app prints a check-in code right under its QR code. */
const CODE_ON_SCREEN = '[aria-label="QR code"]:not([aria-hidden=true] *) + *';

/** Lets the phones in this browser's other tabs scan the code that this one is showing. */
export function showScreenToOthers(): void {
  otherPhones.addEventListener('message', ({ data }: MessageEvent<Message>) => {
    const code = document.querySelector(CODE_ON_SCREEN)?.textContent;
    if (data.type === 'looking' && code?.length === CHECK_IN_CODE_LENGTH)
      tell({ type: 'showing', code });
  });
}

/** Undefined when no other phone is showing one. */
export function findCodeOnOtherScreens(): Promise<string | undefined> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(2 * SECOND);
    const onMessage = ({ data }: MessageEvent<Message>): void => {
      if (data.type === 'showing') resolve(data.code);
    };
    signal.addEventListener('abort', () => resolve(undefined));
    otherPhones.addEventListener('message', onMessage, { signal });
    tell({ type: 'looking' });
  });
}
