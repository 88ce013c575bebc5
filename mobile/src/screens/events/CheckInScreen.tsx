import { useIsFocused } from '@react-navigation/native';
import { tidyCode } from '@townbell/contract/common';
import {
  CHECK_IN_CODE_LENGTH,
  presenceFault,
  type CheckIn,
  type CivicEvent,
} from '@townbell/contract/events';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { checkInAt, eventSubject, useCivicEvent } from '../../api/events';
import { useEnqueue, useHeldUpFor, useQueuedFor } from '../../api/queued';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { WithRecord } from '../../components/layout/WithRecord';
import { LocateButton } from '../../components/LocateButton';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { toast } from '../../components/ui/toast';
import type { Fix } from '../../device/device';
import { messageOf } from '../../network/api-error';
import { useLeave, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';

// A hopeless check-in is stopped here. Queued, it would be refused only after the user had left.
const CodeForm = z.object({
  code: z
    .string()
    .transform(tidyCode)
    .pipe(
      z
        .string()
        .length(
          CHECK_IN_CODE_LENGTH,
          `A check-in code has ${CHECK_IN_CODE_LENGTH} letters and digits.`,
        ),
    ),
});

interface CheckingIn {
  send: (proof: CheckIn) => Promise<void>;
  isAwaitingAnswer: boolean;
  refusal: string | undefined;
}

/**
 * Leaves the screen once the check-in is accepted, or has to wait for signal. After a refusal the
 * user stays, to correct the code or try another way.
 */
function useCheckingIn(event: CivicEvent): CheckingIn {
  const leave = useLeave();
  const enqueue = useEnqueue();
  const [hasTried, setTried] = useState(false);
  const subject = eventSubject(event.id);
  const lastTry = useQueuedFor(subject)
    .filter(({ kind }) => kind === 'event.checkIn')
    .at(-1);
  const isHeldUp = useHeldUpFor(subject).length > 0;
  const isAwaitingAnswer = lastTry?.words === 'waiting' && !isHeldUp;
  const isRefused = lastTry?.words === 'refused';

  const isDone = hasTried && !isAwaitingAnswer && !isRefused;
  useEffect(() => {
    if (isDone) leave();
  }, [isDone, leave]);

  async function send(proof: CheckIn): Promise<void> {
    await enqueue(checkInAt(event, proof));
    setTried(true);
  }

  return { send, isAwaitingAnswer, refusal: hasTried && isRefused ? lastTry.lastError : undefined };
}

function Ways({ event }: { event: CivicEvent }): ReactNode {
  const { Scanner } = useDevice();
  const isFocused = useIsFocused();
  const checkingIn = useCheckingIn(event);
  const [camera, setCamera] = useState<'scanning' | 'stopped' | 'refused'>('scanning');
  const [whyNotSent, setWhyNotSent] = useState<string>();
  const form = usePlainForm(CodeForm, { code: '' });
  const submission = useSubmit(form, send);
  const problem = whyNotSent ?? checkingIn.refusal;

  function send(proof: CheckIn): Promise<void> {
    setWhyNotSent(undefined);
    return checkingIn.send(proof);
  }

  function sendScanned(code: string): void {
    setCamera('stopped');
    if (!CodeForm.safeParse({ code }).success)
      setWhyNotSent('That QR code is not a check-in code.');
    else send({ code }).catch((error: unknown) => toast(messageOf(error)));
  }

  async function sendPosition(fix: Fix): Promise<void> {
    const fault = presenceFault(event, fix);
    if (fault) setWhyNotSent(fault.message);
    else await send(fix);
  }

  const footer = (
    <>
      {checkingIn.isAwaitingAnswer && <Notice tone="note" text="Sending your check-in…" />}
      {problem ? <Notice tone="bad" text={problem} /> : null}
      <LocateButton
        title="Check in by location"
        alternative="Use the QR code."
        onLocated={sendPosition}
      />
    </>
  );

  return (
    <Screen title="Check in" footer={footer}>
      <Body>
        {camera === 'refused' ? (
          <Notice
            tone="caution"
            text="The camera is not available. Type the code under the QR code instead."
          />
        ) : (
          <>
            <Text color="muted">
              Point your camera at the QR code that the coordinator is showing.
            </Text>
            <View className="h-52 items-center justify-center overflow-hidden rounded-lg bg-ink">
              {camera === 'stopped' && (
                <Button title="Scan again" onPress={() => setCamera('scanning')} />
              )}
              {camera === 'scanning' && isFocused && (
                <Scanner onScan={sendScanned} onRefused={() => setCamera('refused')} />
              )}
            </View>
          </>
        )}
        <TextField
          control={form.control}
          name="code"
          label="Check-in code"
          kind="code"
          onDone={() => void submission.submit()}
        />
        <SubmitButton title="Send code" variant="outline" submission={submission} />
      </Body>
    </Screen>
  );
}

export function CheckInScreen({ route }: RouteProps<'CheckIn'>): ReactNode {
  return (
    <WithRecord title="Check in" read={useCivicEvent(route.params.id)}>
      {(event) => <Ways event={event} />}
    </WithRecord>
  );
}
