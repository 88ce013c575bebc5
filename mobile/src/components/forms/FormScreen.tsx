import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { ConfirmButton, type Confirmation } from '../ui/SheetButton';
import { DraftNotices } from './DraftNotices';
import { SubmitButton, SubmitProblem } from './SubmitButton';
import type { DraftForm } from './use-draft-form';
import { useSubmit, type Submission } from './use-submit';

export interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  draft: DraftForm<Values, Output>;
  submitTitle: string;
  onSubmit: (values: Output) => Promise<unknown>;
  /** Where to go afterwards. Back, unless given. */
  onDone?: () => void;
}

/** Sends a form, forgets its draft and leaves the screen. */
export function useFinish<Values extends FieldValues, Output>({
  draft,
  onSubmit,
  onDone,
}: Omit<FormScreenProps<Values, Output>, 'title' | 'submitTitle'>): Submission {
  const navigation = useAppNavigation();
  // The screen can still be tapped while it slides away.
  const isFinished = useRef(false);
  const { drafts } = useUserSession();
  const submission = useSubmit(draft.form, async (values) => {
    if (isFinished.current) return;
    await onSubmit(values);
    isFinished.current = true;
    await draft.forget();
    if (!navigation.isFocused()) return;
    if (onDone) onDone();
    else navigation.goBack();
  });
  return { ...submission, submit: () => drafts.photosAdded.then(submission.submit) };
}

/** A draft's notices, and then its fields. */
export function FormBody<Values extends FieldValues, Output>({
  draft,
  children,
}: {
  draft: DraftForm<Values, Output>;
  children: ReactNode;
}): ReactNode {
  const { errors } = useFormState({ control: draft.form.control });
  return (
    // An emptied field falls back to the value it was mounted with, so Start again mounts them anew.
    <Body key={draft.wasRestored ? 'restored' : 'new'}>
      <DraftNotices {...draft} hasErrors={Object.keys(errors).length > 0} />
      {children}
    </Body>
  );
}

export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output> & {
    /** Asked before the form is sent. */
    confirmation?: Confirmation;
    children: ReactNode;
  },
): ReactNode {
  const { title, draft, submitTitle, confirmation, children } = props;
  const submission = useFinish(props);
  const footer = confirmation ? (
    <>
      <SubmitProblem submission={submission} />
      <ConfirmButton
        title={submitTitle}
        variant="primary"
        {...confirmation}
        onPress={submission.submit}
      />
    </>
  ) : (
    <SubmitButton title={submitTitle} submission={submission} />
  );
  return (
    <Screen title={title} footer={footer}>
      <FormBody draft={draft}>{children}</FormBody>
    </Screen>
  );
}
