import {
  formatNaira,
  isUncounted,
  type Donation,
  type DonationStatus,
} from '@townbell/contract/donations';
import type { ReactNode } from 'react';
import { useInterruptedDonation } from '../../api/donations';
import { Notice } from '../../components/ui/Notice';
import { plainWords } from '../../format/labels';
import { useAppNavigation } from '../../routing/routes';

const WORDS: Record<DonationStatus, string> = {
  success: 'went through',
  pending: 'is still pending',
  failed: 'failed',
};

function outcomeOf(donation: Donation): string {
  const { status } = donation;
  if (isUncounted(donation))
    return donation.isDealtWith ? 'was not counted' : 'is being checked. Do not pay again';
  return status in WORDS ? WORDS[status] : `is marked “${plainWords(status)}”`;
}

/** Android may end the app while its payer is in a bank app. This tells them how it went. */
export function DonationNotice(): ReactNode {
  const navigation = useAppNavigation();
  const { donation, forget } = useInterruptedDonation();
  if (!donation) return null;
  const { status, amountKobo, reference } = donation;

  function open(): void {
    forget();
    navigation.navigate('DonationResult', { reference });
  }
  return (
    <Notice
      tone={status === 'success' ? 'good' : 'caution'}
      text={`Your donation of ${formatNaira(amountKobo)} ${outcomeOf(donation)}.`}
      link={{ title: 'See it', onPress: open }}
    />
  );
}
