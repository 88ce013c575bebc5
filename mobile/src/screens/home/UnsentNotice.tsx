import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { Notice } from '../../components/ui/Notice';
import { countOf } from '../../format/words';
import { isDelivered, isRefused } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';

/** Work that has not reached the server must not go unnoticed. */
export function UnsentNotice(): ReactNode {
  const navigation = useAppNavigation();
  const items = useQueued((item) => !isDelivered(item));
  const refused = items.filter(isRefused).length;
  if (items.length === 0) return null;
  return (
    <Notice
      tone={refused > 0 ? 'bad' : 'caution'}
      text={
        refused > 0
          ? `${countOf(refused, 'item')} not accepted.`
          : `${countOf(items.length, 'item')} not sent yet.`
      }
      link={{ title: 'See what is waiting', onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
