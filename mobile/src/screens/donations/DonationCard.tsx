import {
  formatNaira,
  isBeingChecked,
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

const PILLS: Record<DonationStatus, PillProps> = {
  pending: { tone: 'caution', label: 'Pending' },
  success: { tone: 'good', label: 'Success' },
  failed: { tone: 'bad', label: 'Failed' },
};

const BEING_CHECKED: PillProps = { tone: 'caution', label: 'Being checked' };

export const FLAG_LABELS: Record<DonationFlag, string> = {
  mismatch: 'Wrong amount or currency, or paid twice',
  refund: 'Refund',
  chargeback: 'Chargeback',
};

export function DonationCard({
  donation,
  onPress,
}: {
  donation: Donation | LedgerEntry;
  onPress?: () => void;
}): ReactNode {
  const { amountKobo, processor, createdAt, reference, status, flag } = donation;
  const pill = isBeingChecked(donation) ? BEING_CHECKED : pillOf(PILLS, status);
  return (
    <Card onPress={onPress} className="gap-1">
      <Row
        title={formatNaira(amountKobo)}
        caption={dotted(formatRecent(createdAt), labelOf(PROCESSOR_LABELS, processor))}
        tail={<Pill {...pill} />}
      />
      <Text variant="caption">{reference}</Text>
      {flag && <Pill tone="bad" label={labelOf(FLAG_LABELS, flag)} />}
    </Card>
  );
}
