import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import type { Submission } from './use-submit';

interface Props extends Omit<ButtonProps, 'onPress'> {
  submission: Submission;
}

export function SubmitButton({ submission: { submit, problem }, ...button }: Props): ReactNode {
  return (
    <>
      {problem ? (
        <Notice tone="bad" text={problem} link={{ title: 'Retry', onPress: submit }} />
      ) : null}
      <Button {...button} onPress={submit} />
    </>
  );
}
