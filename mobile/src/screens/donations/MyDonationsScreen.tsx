import type { ReactNode } from 'react';
import { useDonationHistory } from '../../api/donations';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { HeartHandshakeIcon } from '../../components/ui/icons';
import { useAppNavigation } from '../../routing/routes';
import { DonationCard } from './DonationCard';

export function MyDonationsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="My donations">
      <List
        read={useDonationHistory()}
        empty={{
          icon: HeartHandshakeIcon,
          title: 'No donations yet',
          hint: 'Choose Donate in the Menu. Each gift is listed here, with its reference.',
        }}
        renderItem={(donation) => (
          <DonationCard
            donation={donation}
            onPress={() => navigation.navigate('DonationResult', { reference: donation.reference })}
          />
        )}
      />
    </Screen>
  );
}
