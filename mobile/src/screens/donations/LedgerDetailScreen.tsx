import { formatNaira, PROCESSOR_LABELS, type LedgerDetail } from '@townbell/contract/donations';
import type { ReactNode } from 'react';
import { useLedgerDetail, useLedgerTools } from '../../api/donations';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { PointsRow } from '../../components/PointsRow';
import { TakeBackButton } from '../../components/TakeBackButton';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { UserIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { PillRow } from '../../components/ui/Pill';
import { Chevron, RowCard } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { labelOf } from '../../format/labels';
import { formatMoment } from '../../format/times';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { DELETED_DONOR, FlagPill, StatusPill } from './DonationCard';

function Donor({ entry: { userId, donorName } }: { entry: LedgerDetail }): ReactNode {
  const navigation = useAppNavigation();
  if (!userId || !donorName) return <RowCard icon={UserIcon} title={DELETED_DONOR} />;
  return (
    <RowCard
      lead={<Avatar name={donorName} />}
      title={donorName}
      tail={<Chevron />}
      onPress={() => navigation.navigate('MemberDetail', { id: userId })}
    />
  );
}

function Award({ entry }: { entry: LedgerDetail }): ReactNode {
  const { takeBack } = useLedgerTools();
  const [award, reversal] = entry.points;
  if (!award) return <Notice tone="plain" text="This donation has earned no points." />;
  return (
    <Card>
      <PointsRow entry={award} />
      {reversal ? (
        <PointsRow entry={reversal} />
      ) : (
        <TakeBackButton award={award} onTakeBack={takeBack} />
      )}
    </Card>
  );
}

export function LedgerDetailScreen({ route }: RouteProps<'LedgerDetail'>): ReactNode {
  const { dealWith } = useLedgerTools();
  const footer = (entry: LedgerDetail): ReactNode =>
    entry.flag &&
    !entry.isDealtWith && (
      <ConfirmButton
        title="Mark as dealt with"
        variant="primary"
        question="Mark this flag as dealt with?"
        consequence="It leaves the flagged list, and comes back if something more serious happens. No money or points move."
        answer="Yes, it is dealt with"
        onPress={() => dealWith(entry)}
      />
    );

  return (
    <DetailScreen title="Donation" read={useLedgerDetail(route.params.id)} footer={footer}>
      {(entry) => (
        <>
          <PillRow>
            <StatusPill donation={entry} />
            <FlagPill {...entry} />
          </PillRow>
          <Text role="heading" variant="figure">
            {formatNaira(entry.amountKobo)}
          </Text>
          <Donor entry={entry} />
          {entry.userId !== null && <Award entry={entry} />}
          <Facts
            facts={{
              Through: labelOf(PROCESSOR_LABELS, entry.processor),
              Started: formatMoment(entry.createdAt),
              Reference: entry.reference,
            }}
          />
        </>
      )}
    </DetailScreen>
  );
}
