import type { ReactNode } from 'react';
import { useDevice } from '../session/context';
import { Button } from './ui/Button';
import { PhoneIcon } from './ui/icons';

export function CallButton({ phone, grow }: { phone: string; grow?: boolean }): ReactNode {
  const { handoff } = useDevice();
  return (
    <Button
      title="Call"
      variant="outline"
      icon={PhoneIcon}
      grow={grow}
      onPress={() => handoff.dial(phone)}
    />
  );
}
