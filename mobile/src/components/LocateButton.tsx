import { useState, type ReactNode } from 'react';
import type { Fix } from '../device/device';
import { useDevice } from '../session/context';
import { Button, type ButtonProps } from './ui/Button';
import { LocateFixedIcon } from './ui/icons';
import { Notice } from './ui/Notice';

interface Props extends Pick<ButtonProps, 'title'> {
  /** What to do when there is no position, such as "Type the address instead." */
  alternative: string;
  onLocated: (fix: Fix) => unknown;
}

/** Asks the phone where it is. Whatever form it is on can be sent without waiting for the answer. */
export function LocateButton({ title, alternative, onLocated }: Props): ReactNode {
  const { locator, handoff } = useDevice();
  const [failure, setFailure] = useState<'refused' | 'unavailable'>();

  async function locate(): Promise<void> {
    const found = await locator.locate();
    setFailure(typeof found === 'string' ? found : undefined);
    if (typeof found !== 'string') await onLocated(found);
  }

  async function openSettings(): Promise<void> {
    setFailure(undefined);
    await handoff.openSettings();
  }

  return (
    <>
      <Button
        title={title}
        variant="outline"
        icon={LocateFixedIcon}
        disabled={failure === 'refused'}
        onPress={locate}
      />
      {failure === 'refused' && (
        <Notice
          tone="caution"
          text={`Location is off for Townbell. ${alternative}`}
          link={{ title: 'Open Settings', onPress: openSettings }}
        />
      )}
      {failure === 'unavailable' && (
        <Notice tone="caution" text={`Your phone could not find where it is. ${alternative}`} />
      )}
    </>
  );
}
