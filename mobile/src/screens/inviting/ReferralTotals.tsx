import { formatNumber } from '@townbell/contract/common';
import { REFERRAL_POINTS } from '@townbell/contract/points';
import type { ReactNode } from 'react';
import { useReferrals } from '../../api/inviting';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { countOf, dotted } from '../../format/words';

export function ReferralTotals(): ReactNode {
  const referrals = useReferrals().data;
  const rule = `You earn ${REFERRAL_POINTS} points when a friend who joins with your code has a first task approved.`;
  if (!referrals) return <Text variant="caption">{rule}</Text>;
  const { joined, points } = referrals;
  return (
    <Row
      title={dotted(`${formatNumber(joined)} joined`, `${countOf(points, 'point')} earned`)}
      caption={rule}
    />
  );
}
