import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Problem } from '../ui/ScrollArea';
import type { Submission } from './use-submit';

interface Props extends Omit<ButtonProps, 'onPress'> {
  submission: Submission;
}

/** Says what went wrong that no field on screen shows. */
export function SubmitProblem({
  submission: { submit, problem, canRetry },
}: Pick<Props, 'submission'>): ReactNode {
  if (!problem) return null;
  return (
    // Under a name of its own: under the error's, the error would count as shown by a field.
    <Problem message="Not sent">
      <Notice
        tone="bad"
        text={problem}
        link={canRetry ? { title: 'Retry', onPress: submit } : undefined}
      />
    </Problem>
  );
}

export function SubmitButton({ submission, ...button }: Props): ReactNode {
  return (
    <>
      <SubmitProblem submission={submission} />
      <Button {...button} onPress={submission.submit} />
    </>
  );
}
