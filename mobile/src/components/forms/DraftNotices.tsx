import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '../ui/Notice';
import { Problem } from '../ui/ScrollArea';
import { ConfirmButton } from '../ui/SheetButton';
import { Text } from '../ui/Text';
import type { Description } from './stale-edits';
import type { DraftForm } from './use-draft-form';

type Props = Pick<
  DraftForm<FieldValues, unknown>,
  'wasRestored' | 'refusal' | 'changes' | 'startAgain'
> & { hasErrors: boolean };

const CHANGED = 'Changed while you were editing';

export function ChangesCard({ changes }: { changes: Description }): ReactNode {
  return (
    <View accessibilityLiveRegion="polite" className="gap-1 rounded-md bg-caution-soft p-3">
      <Text variant="label" color="caution">
        {CHANGED}
      </Text>
      {Object.entries(changes).map(([label, text]) => (
        <Text key={label} variant="caption" color="ink" numberOfLines={6} selectable>
          {label} is now: {text || 'empty'}
        </Text>
      ))}
      <Text variant="caption" color="caution">
        What you typed is kept, and the rest is up to date. Check it, then save again.
      </Text>
    </View>
  );
}

/** Says why a form did not open empty. */
export function DraftNotices({
  wasRestored,
  refusal,
  changes,
  startAgain,
  hasErrors,
}: Props): ReactNode {
  return (
    <>
      {refusal ? <Notice tone="bad" text={`Not accepted: ${refusal}`} /> : null}
      {changes && (
        // The card stays after it has been read, and must not draw the form away from an error.
        <Problem message={hasErrors ? undefined : CHANGED}>
          <ChangesCard changes={changes} />
        </Problem>
      )}
      {wasRestored && (
        <View className="flex-row flex-wrap items-center justify-end rounded-md bg-brand-soft pl-3">
          <Text variant="caption" color="brand" className="max-w-full grow py-1">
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
