import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { Notice } from '../../components/ui/Notice';
import { countOf } from '../../format/words';
import { isDelivered, isRefused } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';

/** Work that has not reached the server must not go unnoticed. What was refused is in Needs you. */
export function UnsentNotice(): ReactNode {
  const navigation = useAppNavigation();
  const items = useQueued((item) => !isDelivered(item) && !isRefused(item));
  if (items.length === 0) return null;
  return (
    <Notice
      tone="caution"
      text={`${countOf(items.length, 'item')} not sent yet.`}
      link={{ title: 'See what is waiting', onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
