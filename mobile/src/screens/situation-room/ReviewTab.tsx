import { NATION } from '@townbell/contract/places';
import { useState, type ReactNode } from 'react';
import { useQueued } from '../../api/queued';
import { Body } from '../../components/layout/Body';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { PlaceSelector } from '../../components/places/PlaceSelector';
import { Button } from '../../components/ui/Button';
import { ClipboardCheckIcon } from '../../components/ui/icons';
import { RowCard } from '../../components/ui/Row';
import { useAppNavigation } from '../../navigation/routes';

export function ReviewTab(): ReactNode {
  const navigation = useAppNavigation();
  const [area, setArea] = useState(NATION);
  const decisions = useQueued((item) => item.kind === 'report.review');
  return (
    <Body>
      <RowCard
        icon={ClipboardCheckIcon}
        title="Check each sheet against its figures"
        caption="You get the oldest waiting result, and no other officer is handed it for five minutes."
      />
      <PlaceSelector
        label="Results from"
        value={area}
        levels={['national', 'state']}
        onChange={setArea}
      />
      <Button
        title="Review next"
        onPress={() => navigation.navigate('ReviewResult', { unitId: area.id })}
      />
      <QueuedCards items={decisions} />
    </Body>
  );
}
