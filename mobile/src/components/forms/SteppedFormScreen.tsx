import { useEffect, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { Button, ButtonRow } from '../ui/Button';
import { Text } from '../ui/Text';
import { DraftNotices } from './DraftNotices';
import { useField } from './field';
import { FaultHint, useFinish, type FormScreenProps } from './FormScreen';
import { SubmitButton } from './SubmitButton';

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
  const { control, trigger, subscribe, getFieldState } = draft.form;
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

  async function goOn(): Promise<void> {
    if (await trigger(fields, { shouldFocus: true })) goTo(index + 1);
  }

  const footer = (
    <>
      <FaultHint form={draft.form} />
      <ButtonRow>
        {otherAction}
        {nextStep ? (
          <Button grow title={`Next: ${nextStep.name}`} onPress={goOn} />
        ) : (
          <SubmitButton grow title={submitTitle} submission={submission} />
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
      onBack={index > 0 ? () => goTo(index - 1) : undefined}
      footer={footer}
    >
      <View className="h-1 bg-brand" style={{ width: `${((index + 1) / steps.length) * 100}%` }} />
      <Body key={index}>
        <DraftNotices {...draft} />
        {steps[index]?.content}
      </Body>
    </Screen>
  );
}
