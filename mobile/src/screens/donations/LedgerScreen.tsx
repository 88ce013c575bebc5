import { formatNumber } from '@townbell/contract/common';
import { formatNaira, type LedgerQuery, type LedgerTotals } from '@townbell/contract/donations';
import { useState, type ReactNode } from 'react';
import { useLedger, useLedgerTotals } from '../../api/donations';
import { useShareCsv } from '../../api/sending';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { LinkButton } from '../../components/ui/Button';
import { Gradient } from '../../components/ui/Gradient';
import { ReceiptTextIcon } from '../../components/ui/icons';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../format/words';
import { LedgerCard } from './DonationCard';

function TotalsCard({
  totals: { paidKobo, paid, pending, failed },
}: {
  totals: LedgerTotals;
}): ReactNode {
  return (
    <Gradient className="rounded-lg p-4">
      <Text variant="caption" color="brand-soft">
        Received, before fees and refunds
      </Text>
      <Text
        variant="figure"
        color="accent"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {formatNaira(paidKobo)}
      </Text>
      <Text variant="caption" color="brand-soft">
        {dotted(
          `${formatNumber(paid)} paid`,
          `${formatNumber(pending)} pending`,
          `${formatNumber(failed)} failed`,
        )}
      </Text>
    </Gradient>
  );
}

export function LedgerScreen(): ReactNode {
  const [view, setView] = useState<LedgerQuery['view']>('all');
  const totals = useLedgerTotals().data;
  const shareCsv = useShareCsv();
  const header = (
    <>
      {totals && <TotalsCard totals={totals} />}
      <Segments
        choices={{ all: 'All', flagged: `Flagged (${totals?.flagged ?? 0})` }}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen
      title="Donation ledger"
      action={<LinkButton title="Share CSV" onPress={() => shareCsv('/ledger.csv', 'donations')} />}
    >
      <List
        read={useLedger(view)}
        header={header}
        empty={{
          icon: ReceiptTextIcon,
          title: view === 'all' ? 'No donations yet' : 'Nothing is flagged',
          hint: 'Wrong amounts, refunds and chargebacks are flagged for you.',
        }}
        renderItem={(entry) => <LedgerCard entry={entry} />}
      />
    </Screen>
  );
}
