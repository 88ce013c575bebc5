import {
  formatNaira,
  isUncounted,
  PROCESSOR_LABELS,
  type Donation,
  type DonationFlag,
  type DonationStatus,
  type LedgerEntry,
} from '@townbell/contract/donations';
import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Pill, pillOf, type PillProps } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { formatRecent } from '../../format/times';
import { dotted } from '../../format/words';
import { useAppNavigation } from '../../routing/routes';

const PILLS: Record<DonationStatus, PillProps> = {
  pending: { tone: 'caution', label: 'Pending' },
  success: { tone: 'good', label: 'Success' },
  failed: { tone: 'bad', label: 'Failed' },
};

const BEING_CHECKED: PillProps = { tone: 'caution', label: 'Being checked' };
const NOT_COUNTED: PillProps = { tone: 'plain', label: 'Not counted' };

export const FLAG_LABELS: Record<DonationFlag, string> = {
  mismatch: 'Wrong amount or currency, or paid twice',
  refund: 'Refund',
  chargeback: 'Chargeback',
};

export const DELETED_DONOR = 'A deleted member';

type PaymentState = Pick<Donation, 'status' | 'flag' | 'isDealtWith'>;

export function StatusPill({ donation }: { donation: PaymentState }): ReactNode {
  if (isUncounted(donation))
    return <Pill {...(donation.isDealtWith ? NOT_COUNTED : BEING_CHECKED)} />;
  return <Pill {...pillOf(PILLS, donation.status)} />;
}

export function FlagPill({ flag, isDealtWith }: PaymentState): ReactNode {
  if (!flag) return null;
  const label = labelOf(FLAG_LABELS, flag);
  return isDealtWith ? (
    <Pill label={dotted(label, 'Dealt with')} />
  ) : (
    <Pill tone="bad" label={label} />
  );
}

/** `don-8cdba7a4…` tells rows apart. The donation's own screen has all of it. */
const startOf = (reference: string): string => `${reference.slice(0, 12)}…`;

interface DonationCardProps {
  donation: Donation | LedgerEntry;
  /** Who gave it, unless that is the reader. */
  donor?: string | null;
  onPress: () => void;
}

export function DonationCard({ donation, donor, onPress }: DonationCardProps): ReactNode {
  const { amountKobo, processor, createdAt, reference } = donation;
  return (
    <Card onPress={onPress} className="gap-1">
      <Row
        title={dotted(formatNaira(amountKobo), donor)}
        tail={<StatusPill donation={donation} />}
      />
      <Text variant="caption">
        {dotted(formatRecent(createdAt), labelOf(PROCESSOR_LABELS, processor))}
      </Text>
      <Text variant="caption">Reference {startOf(reference)}</Text>
      <FlagPill {...donation} />
    </Card>
  );
}

export function LedgerCard({ entry }: { entry: LedgerEntry }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <DonationCard
      donation={entry}
      donor={entry.userId ? entry.donorName : DELETED_DONOR}
      onPress={() => navigation.navigate('LedgerDetail', { id: entry.id })}
    />
  );
}
