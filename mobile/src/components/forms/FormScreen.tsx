import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/routes';
import { useWorkspace } from '../../store/context';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { Text } from '../ui/Text';
import { DraftNotices } from './DraftNotices';
import { SubmitButton } from './SubmitButton';
import type { DraftForm } from './use-draft-form';
import { useSubmit, type Form, type Submission } from './use-submit';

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
}: FormScreenProps<Values, Output>): Submission {
  const navigation = useAppNavigation();
  // The screen can still be tapped while it slides away.
  const isFinished = useRef(false);
  const { drafts } = useWorkspace();
  const { submit, problem } = useSubmit(draft.form, async (values) => {
    if (isFinished.current) return;
    await onSubmit(values);
    isFinished.current = true;
    await draft.forget();
    if (!navigation.isFocused()) return;
    if (onDone) onDone();
    else navigation.goBack();
  });
  return { problem, submit: () => drafts.photosAdded.then(submit) };
}

/** A field at fault may be scrolled out of sight, so the footer says that there is one. */
export function FaultHint<Values extends FieldValues, Output>({
  form,
}: {
  form: Form<Values, Output>;
}): ReactNode {
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="caption" color="bad" className="text-center">
      Something above needs another look.
    </Text>
  );
}

export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output> & { children: ReactNode },
): ReactNode {
  const { title, draft, submitTitle, children } = props;
  const footer = (
    <>
      <FaultHint form={draft.form} />
      <SubmitButton title={submitTitle} submission={useFinish(props)} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Body>
        <DraftNotices {...draft} />
        {children}
      </Body>
    </Screen>
  );
}
