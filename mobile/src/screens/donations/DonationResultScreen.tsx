import {
  formatNaira,
  isUncounted,
  pointsForDonation,
  PROCESSOR_LABELS,
  type Donation,
  type DonationStatus,
} from '@townbell/contract/donations';
import { useEffect, type ReactNode } from 'react';
import { useDonation, useForgetCheckout } from '../../api/donations';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';
import { Facts } from '../../components/ui/Facts';
import {
  CircleCheckIcon,
  CircleXIcon,
  HourglassIcon,
  ReceiptTextIcon,
} from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { toast } from '../../components/ui/toast';
import { logError } from '../../device/log';
import { labelOf, plainWords } from '../../format/labels';
import { formatMoment } from '../../format/times';
import { countOf } from '../../format/words';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { useDevice } from '../../session/context';
import { FLAG_LABELS } from './DonationCard';

const BEING_CHECKED: EmptyStateProps = {
  icon: ReceiptTextIcon,
  tone: 'caution',
  title: 'Being checked',
  hint: 'A payment was made, and an administrator needs to look at it. Do not pay again.',
};

const NOT_COUNTED: EmptyStateProps = {
  icon: ReceiptTextIcon,
  title: 'Not counted',
  hint: 'An administrator has looked at this payment, and it does not count as a donation. If your money has not come back, give them the reference below.',
};

function outcomeOf(donation: Donation): EmptyStateProps {
  if (isUncounted(donation)) return donation.isDealtWith ? NOT_COUNTED : BEING_CHECKED;
  const { status, amountKobo } = donation;
  const points = pointsForDonation(amountKobo);
  const outcomes: Record<DonationStatus, EmptyStateProps> = {
    success: {
      icon: CircleCheckIcon,
      tone: 'good',
      title: 'Success',
      hint:
        points > 0 ? `Thank you. You earned ${countOf(points, 'point')}.` : 'Thank you for giving.',
    },
    pending: {
      icon: HourglassIcon,
      tone: 'caution',
      title: 'Pending',
      hint: 'No payment has reached us yet. If you have paid, it will be counted even if you leave this screen.',
    },
    failed: {
      icon: CircleXIcon,
      tone: 'bad',
      title: 'Failed',
      hint: 'The payment did not go through. You can open the checkout and try again.',
    },
  };
  if (status in outcomes) return outcomes[status];
  return { icon: ReceiptTextIcon, title: plainWords(status), hint: 'Update Townbell to see more.' };
}

export function DonationResultScreen({ route }: RouteProps<'DonationResult'>): ReactNode {
  const { reference, opening } = route.params;
  const navigation = useAppNavigation();
  const { handoff } = useDevice();
  const forgetCheckout = useForgetCheckout();

  useEffect(() => {
    if (opening)
      handoff
        .openPage(opening)
        .catch(() => toast('The checkout needs a web browser on this phone.'));
  }, [handoff, opening]);

  // A user who leaves this screen has seen where the donation stands.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void forgetCheckout().catch(logError)),
    [forgetCheckout, navigation],
  );

  const footer = ({ checkoutUrl }: Donation): ReactNode =>
    checkoutUrl ? (
      <Button title="Open the checkout again" onPress={() => handoff.openPage(checkoutUrl)} />
    ) : (
      <Button title="Done" onPress={() => navigation.goBack()} />
    );

  return (
    <DetailScreen title="Your donation" read={useDonation(reference)} footer={footer}>
      {(donation) => (
        <>
          <EmptyState {...outcomeOf(donation)} />
          {donation.lastCheckFailed && donation.status !== 'success' && (
            <Notice
              tone="caution"
              text={`${labelOf(PROCESSOR_LABELS, donation.processor)} is not answering. We will keep asking, so do not pay twice.`}
            />
          )}
          <Facts
            facts={{
              Amount: formatNaira(donation.amountKobo),
              Through: labelOf(PROCESSOR_LABELS, donation.processor),
              Note: donation.flag && labelOf(FLAG_LABELS, donation.flag),
              Started: formatMoment(donation.createdAt),
              Reference: reference,
            }}
          />
        </>
      )}
    </DetailScreen>
  );
}
