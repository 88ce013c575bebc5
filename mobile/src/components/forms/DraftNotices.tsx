import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '../ui/Notice';
import { ConfirmButton } from '../ui/SheetButton';
import { Text } from '../ui/Text';
import type { DraftForm } from './use-draft-form';

type Props = Pick<DraftForm<FieldValues, unknown>, 'wasRestored' | 'refusal' | 'startAgain'>;

/** Says why a form did not open empty. */
export function DraftNotices({ wasRestored, refusal, startAgain }: Props): ReactNode {
  return (
    <>
      {refusal ? <Notice tone="bad" text={`Not accepted: ${refusal}`} /> : null}
      {wasRestored && (
        <View className="flex-row items-center rounded-md bg-brand-soft pl-3">
          <Text variant="caption" color="brand" className="flex-1">
            This is your saved draft.
          </Text>
          <ConfirmButton
            title="Start again"
            variant="quiet"
            question="Start again?"
            consequence="What you entered on this form will be cleared."
            answer="Clear the form"
            onPress={startAgain}
          />
        </View>
      )}
    </>
  );
}
