import { useEffect, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '../layout/Screen';
import { Button, ButtonRow } from '../ui/Button';
import { scrollToFirstProblem } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { useField } from './field';
import { FormBody, useFinish, type FormScreenProps } from './FormScreen';
import { SubmitProblem } from './SubmitButton';

export interface Step<Values extends FieldValues> {
  /** Reads on from "Next:". */
  name: string;
  /** What must be right before going on. */
  fields: Path<Values>[];
  content: ReactNode;
}

interface Props<Values extends FieldValues, Output> extends FormScreenProps<Values, Output> {
  steps: Step<Values>[];
  /** Beside the main button. */
  otherAction?: ReactNode;
}

/** A long form in steps. The step is one of the form's values, so a draft reopens where it was left. */
export function SteppedFormScreen<Values extends { step: number }, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { title, draft, submitTitle, steps, otherAction } = props;
  const { control, trigger, subscribe, getFieldState, clearErrors } = draft.form;
  const { value: index, onChange: goTo } = useField<number, Values, Output>({
    control,
    name: 'step' as Path<Values>,
  });
  const submission = useFinish(props);
  const fields = steps[index]?.fields;
  const nextStep = steps[index + 1];

  // Until the last step is submitted, nothing else clears an error as it is put right.
  useEffect(() => {
    const recheck = (): void => {
      const atFault = fields?.filter((name) => getFieldState(name).invalid) ?? [];
      if (atFault.length > 0) void trigger(atFault);
    };
    return subscribe({ formState: { values: true }, callback: recheck });
  }, [fields, getFieldState, subscribe, trigger]);

  /** Each step is checked again on the way forward, so the errors of the others can wait. */
  function open(step: number): void {
    clearErrors(steps.flatMap((other, i) => (i === step ? [] : other.fields)));
    goTo(step);
  }

  async function goOn(): Promise<void> {
    if (await trigger(fields)) open(index + 1);
    else scrollToFirstProblem();
  }

  async function finish(): Promise<void> {
    await submission.submit();
    const atFault = steps.findIndex((step) =>
      step.fields.some((name) => getFieldState(name).invalid),
    );
    if (atFault >= 0) open(atFault);
  }

  const footer = (
    <>
      <SubmitProblem submission={submission} />
      <ButtonRow>
        {otherAction}
        {nextStep ? (
          <Button grow title={`Next: ${nextStep.name}`} onPress={goOn} />
        ) : (
          <Button grow title={submitTitle} onPress={finish} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={title}
      action={
        <Text variant="caption">
          Step {index + 1} of {steps.length}
        </Text>
      }
      onBack={index > 0 ? () => open(index - 1) : undefined}
      footer={footer}
    >
      <View className="h-1 bg-brand" style={{ width: `${((index + 1) / steps.length) * 100}%` }} />
      <FormBody key={index} draft={draft}>
        {steps[index]?.content}
      </FormBody>
    </Screen>
  );
}
