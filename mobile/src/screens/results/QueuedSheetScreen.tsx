import type { ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { QueuedCard } from '../../components/outbox/QueuedCard';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { CircleCheckIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { isRefused } from '../../outbox/item';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { TypedSheet } from './ResultSteps';
import { typedIn } from './sheet-drafts';

/** A sheet that is still in the outbox. It can be read, but not changed: the server may have it. */
export function QueuedSheetScreen({ route }: RouteProps<'QueuedSheet'>): ReactNode {
  const navigation = useAppNavigation();
  const [item] = useQueued(({ clientId }) => clientId === route.params.clientId);

  return (
    <Screen title="Result">
      <Body>
        {item ? (
          <>
            {isRefused(item) && <QueuedCard item={item} />}
            <TypedSheet typed={{ ...typedIn(item), photos: item.files }}>
              <QueuedPill item={item} />
            </TypedSheet>
            {!isRefused(item) && (
              <Notice tone="note" text="You can correct it once it has been sent." />
            )}
          </>
        ) : (
          <EmptyState
            icon={CircleCheckIcon}
            title="This has left the outbox"
            hint="What you have sent is in My reports."
          >
            <Button title="My reports" onPress={() => navigation.popTo('MyReports')} />
          </EmptyState>
        )}
      </Body>
    </Screen>
  );
}
