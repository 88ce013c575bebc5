import type { ReactNode } from 'react';
import { useQueued } from '../api/queued';
import { countOf } from '../format/words';
import { isDelivered } from '../outbox/item';
import { useSessionManager } from '../session/context';
import type { ButtonProps } from './ui/Button';
import { LogOutIcon } from './ui/icons';
import { ConfirmButton } from './ui/SheetButton';

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const session = useSessionManager();
  const unsent = useQueued((item) => !isDelivered(item)).length;
  const consequence =
    unsent > 0
      ? `You have ${countOf(unsent, 'unsent item')}. What is unsent stays on this phone, and goes only when you sign in here again.`
      : 'You will need signal and your password to sign in again.';
  return (
    <ConfirmButton
      title="Sign out"
      variant={variant}
      icon={LogOutIcon}
      question="Sign out?"
      consequence={consequence}
      answer="Yes, sign out"
      onPress={() => session.signOut()}
    />
  );
}
