import {
  formatNaira,
  pointsForDonation,
  PROCESSOR_LABELS,
  ProcessorName,
  TypedAmount,
  type Donation,
} from '@townbell/contract/donations';
import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useProcessors, useStartDonation } from '../../api/donations';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm } from '../../components/forms/use-draft-form';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { Gradient } from '../../components/ui/Gradient';
import { HeartHandshakeIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { countOf } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

const DonateForm = z.object({ amount: TypedAmount, processor: ProcessorName });

const PRESETS = Object.fromEntries(
  ['1,000', '2,000', '5,000', '10,000', '50,000'].map((naira) => [naira, `₦${naira}`]),
);

function earnings(amountKobo: number | undefined): string {
  const points = pointsForDonation(amountKobo ?? 0);
  return points > 0
    ? `This earns ${countOf(points, 'point')}.`
    : 'Each full ₦1,000 earns 1 point, up to 100.';
}

function Donate({ processors }: { processors: ProcessorName[] }): ReactNode {
  const navigation = useAppNavigation();
  const startDonation = useStartDonation();
  const started = useRef<Donation>(undefined);
  const draft = useDraftForm(DonateForm, { amount: '', processor: processors[0] });
  const { control } = draft.form;
  const amount = useController({ control, name: 'amount' }).field;
  const amountKobo = TypedAmount.safeParse(amount.value).data;

  async function start(values: z.output<typeof DonateForm>): Promise<void> {
    started.current = await startDonation({
      amountKobo: values.amount,
      processor: values.processor,
    });
  }

  return (
    <FormScreen
      title="Donate"
      draft={draft}
      submitTitle={amountKobo ? `Pay ${formatNaira(amountKobo)}` : 'Continue to payment'}
      onSubmit={start}
      onDone={() =>
        started.current &&
        navigation.replace('DonationResult', {
          reference: started.current.reference,
          opening: started.current.checkoutUrl,
        })
      }
    >
      <Gradient className="gap-1 rounded-lg p-4">
        <Text variant="title" color="card">
          Keep the bell ringing
        </Text>
        <Text color="brand-soft">
          You pay on the processor’s own page. Townbell never sees your card or bank details.
        </Text>
      </Gradient>
      <TextField
        control={control}
        name="amount"
        label="Amount in naira"
        kind="number"
        placeholder="₦100 to ₦5,000,000"
        hint={earnings(amountKobo)}
      />
      <Chips choices={PRESETS} value={amount.value} onChange={amount.onChange} />
      <ChoiceField
        control={control}
        name="processor"
        label="Pay with"
        choices={Object.fromEntries(
          processors.map((name) => [name, labelOf(PROCESSOR_LABELS, name)]),
        )}
      />
    </FormScreen>
  );
}

export function DonateScreen(): ReactNode {
  const read = useProcessors();
  if (read.data?.length) return <Donate processors={read.data} />;
  return (
    <DetailScreen title="Donate" read={read}>
      {() => (
        <EmptyState
          icon={HeartHandshakeIcon}
          title="Donations are not open yet"
          hint="The movement has not set up a way to pay. Check again later."
        />
      )}
    </DetailScreen>
  );
}
