import { useIsFocused } from '@react-navigation/native';
import { tidyCode } from '@townbell/contract/common';
import {
  CHECK_IN_CODE_LENGTH,
  presenceFault,
  type CheckIn,
  type CivicEvent,
} from '@townbell/contract/events';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { checkInAt, useCivicEvent } from '../../api/events';
import { useEnqueue } from '../../api/queued';
import { SheetForm } from '../../components/forms/SheetForm';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm } from '../../components/forms/use-submit';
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

function Ways({ event }: { event: CivicEvent }): ReactNode {
  const leave = useLeave();
  const enqueue = useEnqueue();
  const { Scanner } = useDevice();
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState<'scanning' | 'stopped' | 'refused'>('scanning');
  const [problem, setProblem] = useState<string>();
  const form = usePlainForm(CodeForm, { code: '' });

  /** The event's screen shows what becomes of it. */
  async function send(proof: CheckIn): Promise<void> {
    await enqueue(checkInAt(event, proof));
    leave();
  }

  function sendScanned(code: string): void {
    setCamera('stopped');
    if (!CodeForm.safeParse({ code }).success) setProblem('That QR code is not a check-in code.');
    else send({ code }).catch((error: unknown) => toast(messageOf(error)));
  }

  async function sendPosition(fix: Fix): Promise<void> {
    const fault = presenceFault(event, fix);
    if (fault) setProblem(fault.message);
    else await send(fix);
  }

  const footer = (
    <>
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
        <SheetForm form={form} submitTitle="Send code" variant="outline" onSubmit={send}>
          <TextField control={form.control} name="code" label="Check-in code" kind="code" />
        </SheetForm>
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
