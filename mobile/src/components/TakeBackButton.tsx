import type { PointsEntry } from '@townbell/contract/points';
import type { ReactNode } from 'react';
import { countOf } from '../format/words';
import { ConfirmButton } from './ui/SheetButton';

interface Props {
  award: PointsEntry;
  onTakeBack: (entryId: string) => Promise<unknown>;
}

/** An admin's way to undo an award of points. */
export function TakeBackButton({ award, onTakeBack }: Props): ReactNode {
  const title = `Take back ${countOf(award.amount, 'point')}`;
  return (
    <ConfirmButton
      title={title}
      variant="quiet"
      question={`${title}?`}
      consequence="This cannot be undone, and they cannot be earned again for the same thing."
      answer="Yes, take them back"
      onPress={() => onTakeBack(award.id)}
    />
  );
}
