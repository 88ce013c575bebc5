import { clockOn, type Answers, type Question } from '@townbell/contract/postings';
import { MINUTE } from '@townbell/contract/time';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { listChoices, type Choices } from '../../components/ui/choices';
import { Labelled } from '../../components/ui/Labelled';
import { Text } from '../../components/ui/Text';
import { describeCount, NOT_HELD_REASONS } from '../../format/answers';
import { formatClock } from '../../format/times';
import { useUserSession } from '../../session/context';

/* No form has a Save button: the last choice sends it, so that no answer takes over four taps. */

interface Props {
  pollDate: string;
  onAnswer: (answers: Answers) => Promise<void>;
}

const HALF_HOURS_OFFERED = 16;

/** Now, and for someone who answers late, the half hours that have passed since `firstClock`. */
function useTimeChoices(pollDate: string, firstClock: string): Choices<string> {
  const { clock } = useUserSession();
  const [now] = useState(() => clock.now());
  const first = clockOn(pollDate, firstClock).getTime();
  const passed = Array.from({ length: HALF_HOURS_OFFERED }, (_, step) => first + step * 30 * MINUTE)
    .filter((time) => time < now)
    .map((time) => [new Date(time).toISOString(), formatClock(time)] as const);
  return {
    [new Date(now).toISOString()]: `Just now, ${formatClock(now)}`,
    ...Object.fromEntries(passed),
  };
}

function ArrivedForm({ pollDate, onAnswer }: Props): ReactNode {
  return (
    <Labelled label="By what time were you there?">
      <Chips
        choices={useTimeChoices(pollDate, '06:30')}
        value={undefined}
        onChange={(at) => onAnswer({ arrived: { at } })}
      />
    </Labelled>
  );
}

const MATERIALS = { complete: 'Complete', missing: 'Some missing' };
const BVAS = { working: 'Working', notWorking: 'Not working' };

interface Opening {
  at?: string;
  materials?: keyof typeof MATERIALS;
  bvas?: keyof typeof BVAS;
}

function OpenedForm({ pollDate, onAnswer }: Props): ReactNode {
  const [opening, setOpening] = useState<Opening>({});

  async function choose(change: Opening): Promise<void> {
    const { at, materials, bvas } = { ...opening, ...change };
    setOpening({ at, materials, bvas });
    if (!at || !materials || !bvas) return;
    await onAnswer({
      opened: { at, materialsComplete: materials === 'complete', bvasWorking: bvas === 'working' },
    });
  }

  return (
    <>
      <Text variant="caption">It is saved once you have answered all three.</Text>
      <Labelled label="By what time had voting opened?">
        <Chips
          choices={useTimeChoices(pollDate, '08:30')}
          value={opening.at}
          onChange={(at) => choose({ at })}
        />
      </Labelled>
      <Labelled label="Were the materials complete?">
        <Chips
          choices={MATERIALS}
          value={opening.materials}
          onChange={(materials) => choose({ materials })}
        />
      </Labelled>
      <Labelled label="Was the BVAS working?">
        <Chips choices={BVAS} value={opening.bvas} onChange={(bvas) => choose({ bvas })} />
      </Labelled>
    </>
  );
}

function CountedForm({ onAnswer }: Props): ReactNode {
  return (
    <>
      <Text>After the count, was the result put up at the unit for all to see?</Text>
      {[true, false].map((resultPosted) => (
        <Button
          key={String(resultPosted)}
          title={describeCount(resultPosted)}
          variant="outline"
          onPress={() => onAnswer({ counted: { resultPosted } })}
        />
      ))}
    </>
  );
}

function NotHeldForm({ onAnswer }: Props): ReactNode {
  return (
    <>
      <Text>Say why. An officer may call you to confirm it.</Text>
      {listChoices(NOT_HELD_REASONS).map(([reason, title]) => (
        <Button
          key={reason}
          title={title}
          variant="outline"
          onPress={() => onAnswer({ notHeld: { reason } })}
        />
      ))}
    </>
  );
}

export const QUESTION_FORMS: Record<Question, ComponentType<Props>> = {
  arrived: ArrivedForm,
  opened: OpenedForm,
  counted: CountedForm,
  notHeld: NotHeldForm,
};
